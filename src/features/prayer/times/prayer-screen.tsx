import {
  findHolyCity,
  HOLY_CITIES,
  type HolyCity,
  type Place,
  type PrayerStatus,
} from '@marhala/core/prayer';
import { addDays, type IsoDate } from '@marhala/core/time';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { ImamSchedule } from '@/features/imams';
import { useCommon, useFormat } from '@/platform/i18n';
import {
  Button,
  Column,
  GreenDome,
  Hero,
  IconButton,
  Kaaba,
  Screen,
  Segments,
  size,
  Text,
} from '@/ui';
import { NextPrayerSummary, usePrayerStatus } from '../hero/next-prayer-summary';
import { PlaceHeading } from '../hero/place-heading';
import { joinLabels, useHijriLabel } from '../labels';
import { OutdatedPlaceBanner } from '../place/outdated-place-banner';
import { pickPlace } from '../place/place-picker';
import { MissingPlaceView } from '../place/place-required';
import { usePlace } from '../place/place-store';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { DayTimes } from './day-times';
import { PeriodPager } from './period-pager';
import { PrayerLinks } from './prayer-links';
import { useViewStore } from './view-store';

const MemoizedImamSchedule = memo(ImamSchedule);

function HeroAccessory({ city }: { city?: HolyCity }): ReactNode {
  const t = useStrings();
  if (city === 'mecca') return <Kaaba size={size.touch} />;
  if (city === 'medina') return <GreenDome size={size.touch} />;
  return (
    <Button
      compact
      variant="glass"
      label={t('place.change')}
      spokenLabel={t('place.changeSpoken')}
      onPress={pickPlace}
    />
  );
}

function DaySection({ place, status }: { place: Place; status: PrayerStatus }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { hijriOffsetDays } = usePrayerSettings();
  const date = useViewStore((view) => view.selectedDate) ?? status.today;
  const isToday = date === status.today;
  const hijriLabel = useHijriLabel(date);
  const selectDate = (newDate: IsoDate): void =>
    useViewStore.setState({ selectedDate: newDate === status.today ? undefined : newDate });

  return (
    <Column>
      <PeriodPager
        title={`${format.date(date, 'weekdayLong')}, ${format.date(date)}`}
        subtitle={joinLabels(isToday && t('day.today'), hijriLabel)}
        previousLabel={t('day.previous')}
        nextLabel={t('day.following')}
        onStep={(direction) => selectDate(addDays(date, direction))}
      />
      {!isToday && (
        <Button
          compact
          variant="tonal"
          icon="calendar-today"
          label={t('day.backToToday')}
          onPress={() => selectDate(status.today)}
        />
      )}
      <DayTimes place={place} date={date} status={status} />
      <Text variant="caption" color="muted" center>
        {joinLabels(t('day.calendar'), hijriOffsetDays !== 0 && t('source.adjusted'))}
      </Text>
    </Column>
  );
}

function PlaceTimes({ place, city }: { place: Place; city?: HolyCity }): ReactNode {
  const status = usePrayerStatus(place);
  return (
    <>
      <Hero>
        <PlaceHeading place={place} date={status.today} trailing={<HeroAccessory city={city} />} />
        <NextPrayerSummary place={place} status={status} />
      </Hero>
      {!city && <OutdatedPlaceBanner place={place} />}
      <DaySection place={place} status={status} />
    </>
  );
}

/** Outside the initial viewport, so its props are deferred until the prayer times render. */
function ImamSection({ city }: { city?: HolyCity }): ReactNode {
  const deferredCity = useDeferredValue(city);
  const deferredDate = useDeferredValue(useViewStore((view) => view.selectedDate));
  return <MemoizedImamSchedule city={deferredCity} date={deferredDate} />;
}

function PrayerContent(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const ownPlace = usePlace();
  const city = useViewStore((view) => view.city);
  const place = city ? HOLY_CITIES[city] : ownPlace;
  return (
    <>
      <Segments<HolyCity | 'here'>
        label={t('settings.place')}
        value={city ?? 'here'}
        options={[
          { value: 'here', label: t('screen.here') },
          { value: 'mecca', label: common('city.mecca') },
          { value: 'medina', label: common('city.medina') },
        ]}
        onChange={(value) => useViewStore.setState({ city: value === 'here' ? undefined : value })}
      />
      {place ? <PlaceTimes place={place} city={city} /> : <MissingPlaceView />}
      <ImamSection city={place ? findHolyCity(place) : undefined} />
    </>
  );
}

export function PrayerScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen
      tab
      wash
      title={t('screen.title')}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('settings.title')}
          onPress={() => router.navigate('/prayer/settings')}
        />
      }
    >
      <PrayerContent />
      <PrayerLinks />
    </Screen>
  );
}
