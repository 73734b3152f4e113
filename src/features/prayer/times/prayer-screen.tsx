import { findHolyCity, HOLY_CITIES, type HolyCity, type Place } from '@marhala/core/prayer';
import { addDays, type IsoDate } from '@marhala/core/time';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { ImamSchedule } from '@/features/imams';
import { useCommon, useFormat } from '@/platform/i18n';
import {
  Banner,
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
import { useLocationStatus } from '../place/locate';
import { pickPlace } from '../place/place-picker';
import { MissingPlaceView } from '../place/place-required';
import { usePlace, usePlaceStore } from '../place/place-store';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { DayTimes } from './day-times';
import { PeriodPager } from './period-pager';
import { PrayerLinks } from './prayer-links';
import { useViewStore } from './view-store';

const MemoizedImamSchedule = memo(ImamSchedule);

function StaleLocationBanner({ place }: { place: Place }): ReactNode {
  const t = useStrings();
  const isManual = usePlaceStore((state) => state.isManual);
  const lastResult = useLocationStatus((status) => status.lastResult);
  if (isManual || !lastResult || lastResult === 'located') return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message={t('place.stale', { place: place.name })}
    />
  );
}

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

function PlaceTimes({ place }: { place: Place }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { city, selectedDate } = useViewStore();
  const { hijriOffsetDays } = usePrayerSettings();
  const status = usePrayerStatus(place);
  const date = selectedDate ?? status.today;
  const isToday = date === status.today;
  const hijriLabel = useHijriLabel(date);
  const selectDate = (newDate: IsoDate): void =>
    useViewStore.setState({ selectedDate: newDate === status.today ? undefined : newDate });

  return (
    <>
      <Hero>
        <PlaceHeading place={place} date={date} trailing={<HeroAccessory city={city} />} />
        <NextPrayerSummary place={place} status={status} />
      </Hero>
      {!city && <StaleLocationBanner place={place} />}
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
    </>
  );
}

export function PrayerScreen(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const ownPlace = usePlace();
  const { city, selectedDate } = useViewStore();
  const place = city ? HOLY_CITIES[city] : ownPlace;

  // The sections below the fold are updated after the times.
  const imamCity = useDeferredValue(place ? findHolyCity(place) : undefined);
  const imamDate = useDeferredValue(selectedDate);
  const linkCity = useDeferredValue(city);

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
      {place ? <PlaceTimes place={place} /> : <MissingPlaceView />}
      <MemoizedImamSchedule city={imamCity} date={imamDate} />
      <PrayerLinks city={linkCity} />
    </Screen>
  );
}
