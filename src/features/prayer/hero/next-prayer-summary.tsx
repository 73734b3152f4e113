import {
  findHolyCity,
  getPrayerStatus,
  HOLY_CITIES,
  prayerDay,
  type Place,
  type PrayerStatus,
} from '@marhala/core/prayer';
import { clockIn, isFriday, MINUTE_MS } from '@marhala/core/time';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useImamName } from '@/features/imams';
import { useNow } from '@/platform/visibility';
import { Column, Icon, Ring, Row, Text, type IconName } from '@/ui';
import { getPrayerName, useForeignZoneLabel } from '../labels';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { Countdown, RING_MAX_FONT_SCALE } from './countdown';

interface LivePrayerStatus extends PrayerStatus {
  /** The elapsed fraction of the interval from `previous` to `next`. */
  progress: number;
}

/** Updates every minute, which is exact because prayer times fall on whole minutes. */
export function usePrayerStatus(place: Place): LivePrayerStatus {
  const settings = usePrayerSettings();
  const now = useNow(MINUTE_MS);
  return useMemo(() => {
    const status = getPrayerStatus(place, now, settings);
    const { previous, next } = status;
    return { ...status, progress: (now - previous.startsAt) / (next.startsAt - previous.startsAt) };
  }, [place, now, settings]);
}

function HeroNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="heroGold" />
      <Text variant="label" color="onHero" grow>
        {text}
      </Text>
    </Row>
  );
}

export function NextPrayerSummary({
  place,
  status,
}: {
  place: Place;
  status: LivePrayerStatus;
}): ReactNode {
  const t = useStrings();
  const { prayer, date, startsAt, isEstimated } = status.next;
  const holyCity = findHolyCity(place);
  const mosqueStartsAt = holyCity ? prayerDay(HOLY_CITIES[holyCity], date)[prayer] : startsAt;
  const imamName = useImamName(holyCity, date, prayer);
  const zoneLabel = useForeignZoneLabel(place, startsAt);
  const imamRole = prayer === 'dhuhr' && isFriday(date) ? 'khatib' : 'imam';
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Column gap={0} testID="next-prayer" style={styles.summary}>
          <Text variant="eyebrow" color="heroGold" maxFontSizeMultiplier={1.3}>
            {t(date > status.today ? 'hero.tomorrow' : 'hero.next')}
          </Text>
          <Text variant="headline" color="onHero">
            {getPrayerName(prayer, date)}
          </Text>
          <Text variant="display" color="onHero">
            {clockIn(startsAt, place.timeZone)}
          </Text>
        </Column>
        <Ring progress={status.progress} color="heroGold" track="heroGlass">
          <Countdown endsAt={startsAt} />
          <Text variant="caption" color="onHeroSoft" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {t('hero.remaining')}
          </Text>
        </Ring>
      </Row>
      {mosqueStartsAt !== startsAt && (
        <HeroNote
          icon="mosque-outline"
          text={t('day.mosqueTime', { time: clockIn(mosqueStartsAt, place.timeZone) })}
        />
      )}
      {imamName ? (
        <HeroNote icon="account-voice" text={t(`hero.${imamRole}`, { name: imamName })} />
      ) : null}
      {zoneLabel ? <HeroNote icon="earth" text={zoneLabel} /> : null}
      {isEstimated && <HeroNote icon="approximately-equal" text={t('hero.estimated')} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1 } });
