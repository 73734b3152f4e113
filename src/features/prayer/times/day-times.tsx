import { MOSQUE_BY_CITY } from '@marhala/core/mosques';
import {
  findHolyCity,
  getLastThirdOfNight,
  HOLY_CITIES,
  prayerDay,
  TIME_NAMES,
  type HolyCity,
  type Place,
  type PrayerDay,
  type PrayerStatus,
  type TimeName,
} from '@marhala/core/prayer';
import { addDays, clockIn, dateIn, type IsoDate } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Banner, GroupedList } from '@/ui';
import { getPrayerName, joinLabels, TIME_ICONS } from '../labels';
import { updatePrayerSettings, usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { TimeRow } from './time-row';

interface DayTimesProps {
  place: Place;
  date: IsoDate;
  status: PrayerStatus;
}

function getMarker(
  status: PrayerStatus,
  name: TimeName,
  date: IsoDate,
): 'current' | 'next' | undefined {
  return (['current', 'next'] as const).find(
    (marker) => status[marker]?.prayer === name && status[marker].date === date,
  );
}

/** Before today's Fajr, the night in progress is the one that began yesterday. */
function getNightDate({ today, next }: PrayerStatus, date: IsoDate): IsoDate {
  const isBeforeFajr = date === today && next.date === today && next.prayer === 'fajr';
  return isBeforeFajr ? addDays(date, -1) : date;
}

function MosqueMethodBanner({ holyCity, day }: { holyCity: HolyCity; day: PrayerDay }): ReactNode {
  const t = useStrings();
  const mosque = useCommon()(`mosque.${MOSQUE_BY_CITY[holyCity]}`);
  return (
    <Banner
      tone="gold"
      icon="mosque-outline"
      message={t('day.otherMethod', { mosque, method: t(`method.${day.method}`) })}
      // Automatic gives Umm al-Qura here, and the local authority again after the trip.
      action={{
        label: t('day.useMosqueTimes'),
        onPress: () => updatePrayerSettings({ method: 'auto' }),
      }}
    />
  );
}

export function DayTimes({ place, date, status }: DayTimesProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const settings = usePrayerSettings();
  const day = prayerDay(place, date, settings);
  const holyCity = findHolyCity(place);
  const mosqueDay = holyCity ? prayerDay(HOLY_CITIES[holyCity], date) : day;
  const lastThird = getLastThirdOfNight(place, getNightDate(status, date), settings);
  const hasRamadanJustEnded =
    !day.hasRamadanIsha && prayerDay(place, addDays(date, -1), settings).hasRamadanIsha;

  const formatClock = (instant: number): string => clockIn(instant, place.timeZone);
  const formatOtherDate = (instant: number): string | undefined => {
    const instantDate = dateIn(instant, place.timeZone);
    return instantDate === date ? undefined : format.date(instantDate, 'weekdayShort');
  };

  return (
    <>
      {holyCity && day.method !== mosqueDay.method && (
        <MosqueMethodBanner holyCity={holyCity} day={day} />
      )}
      <GroupedList>
        {day.imsak !== null && (
          <TimeRow
            testID="time-imsak"
            icon={TIME_ICONS.imsak}
            title={getPrayerName('imsak', date)}
            clock={formatClock(day.imsak)}
            isPrayer={false}
          />
        )}
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            testID={`time-${name}`}
            icon={TIME_ICONS[name]}
            title={getPrayerName(name, date)}
            detail={joinLabels(
              formatOtherDate(day[name]),
              mosqueDay[name] !== day[name] &&
                t('day.mosqueTime', { time: formatClock(mosqueDay[name]) }),
            )}
            clock={formatClock(day[name])}
            isPrayer={name !== 'sunrise'}
            marker={getMarker(status, name, date)}
          />
        ))}
        <TimeRow
          testID="time-last-third"
          icon="star-crescent"
          title={t('day.lastThird')}
          detail={formatOtherDate(lastThird)}
          clock={formatClock(lastThird)}
          isPrayer={false}
        />
      </GroupedList>
      {day.hasRamadanIsha && (
        <Banner tone="accent" icon="weather-night" message={t('day.ramadanIsha')} />
      )}
      {hasRamadanJustEnded && (
        <Banner tone="accent" icon="weather-night" message={t('day.ramadanEnded')} />
      )}
      {day.isEstimated && <Banner message={t('day.estimated')} />}
    </>
  );
}
