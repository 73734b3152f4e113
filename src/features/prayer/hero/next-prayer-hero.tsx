import { prayerDay, PRAYERS, type Place, type PrayerEvent } from '@marhala/core/prayer';
import { clockIn } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/platform/i18n';
import { Button, Column, Hero, Icon, IconWell, makeStyles, radius, Row, space, Text } from '@/ui';
import { getPrayerName } from '../labels';
import { useLocationStatus } from '../place/locate';
import { OutdatedPlaceBanner } from '../place/outdated-place-banner';
import { locateOrPickPlace, pickPlace } from '../place/place-picker';
import { usePlace } from '../place/place-store';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { resetView } from '../times/view-store';
import { NextPrayerSummary, usePrayerStatus } from './next-prayer-summary';
import { PlaceHeading } from './place-heading';

/** The five times of the day to which `next` belongs. */
function DayStrip({ place, next }: { place: Place; next: PrayerEvent }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const day = prayerDay(place, next.date, usePrayerSettings());
  return (
    <View style={styles.strip}>
      {PRAYERS.map((prayer) => {
        const isNext = prayer === next.prayer;
        return (
          <View key={prayer} style={[styles.cell, isNext && styles.nextCell]}>
            <Text variant="caption" color={isNext ? 'heroGold' : 'onHeroSoft'}>
              {getPrayerName(prayer, day.date, language)}
            </Text>
            <Text variant="label" color={isNext ? 'heroGold' : 'onHero'} tabular>
              {clockIn(day[prayer], place.timeZone)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function openPrayerScreen(): void {
  resetView();
  router.navigate('/prayer');
}

function LocatedHero({ place }: { place: Place }): ReactNode {
  const status = usePrayerStatus(place);
  return (
    <Hero onPress={openPrayerScreen}>
      <PlaceHeading
        place={place}
        date={status.today}
        trailing={<Icon name="chevron-right" color="onHeroSoft" />}
      />
      <NextPrayerSummary place={place} status={status} />
      <DayStrip place={place} next={status.next} />
    </Hero>
  );
}

function MissingPlaceHero(): ReactNode {
  const t = useStrings();
  const isLocating = useLocationStatus((status) => status.isLocating);
  return (
    <Hero>
      <Row>
        <IconWell icon="mosque" tone="glass" size={48} />
        <Text role="heading" aria-level={2} variant="title" color="onHero" grow>
          {t('hero.missingPlace')}
        </Text>
      </Row>
      <Text variant="detail" color="onHeroSoft">
        {t('hero.missingPlaceHelp')} {t('place.privacy')}
      </Text>
      <Column gap="sm">
        <Button
          variant="glass"
          icon="crosshairs-gps"
          label={t('place.useLocation')}
          busy={isLocating}
          onPress={locateOrPickPlace}
        />
        <Button variant="glass" icon="magnify" label={t('place.chooseCity')} onPress={pickPlace} />
      </Column>
    </Hero>
  );
}

export function NextPrayerHero(): ReactNode {
  const place = usePlace();
  if (!place) return <MissingPlaceHero />;
  return (
    <>
      <LocatedHero place={place} />
      <OutdatedPlaceBanner place={place} requiresTimeZoneChange />
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: color.heroGlass,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  nextCell: { backgroundColor: color.heroShade },
}));
