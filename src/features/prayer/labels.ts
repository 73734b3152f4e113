import { formatHijriDate, toHijriDate } from '@marhala/core/hijri';
import { getJakimZoneOnDate, resolveMethod, type Place, type TimeName } from '@marhala/core/prayer';
import { dateIn, isFriday, MINUTE_MS, offsetMinutes, type IsoDate } from '@marhala/core/time';
import dayjs from 'dayjs';
import { commonIn, currentLanguage, useFormat, useLanguage } from '@/platform/i18n';
import { isDeviceTimeZone } from '@/platform/time-zone';
import { useNow } from '@/platform/visibility';
import type { IconName } from '@/ui';
import { usePlace } from './place/place-store';
import { usePrayerSettings } from './settings/settings-store';
import { useStrings } from './strings';

export type RowName = TimeName | 'imsak';

export const TIME_ICONS: Record<RowName, IconName> = {
  imsak: 'silverware-fork-knife',
  fajr: 'weather-sunset',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

const INDONESIAN_ZONE_NAMES: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

/** Returns the translated name. Dhuhr on a Friday is Jumu'ah. */
export function getPrayerName(name: RowName, date: IsoDate, language = currentLanguage()): string {
  return commonIn(language)(`prayer.${name === 'dhuhr' && isFriday(date) ? 'jumuah' : name}`);
}

export function joinLabels(...labels: (string | false | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Formats as `UTC+3`, `UTC+5:30` or `WIB, UTC+7`. */
export function formatTimeZone(timeZone: string, instant: number): string {
  const offset = offsetMinutes(instant, timeZone);
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  const utcLabel = `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
  const zoneName = INDONESIAN_ZONE_NAMES[timeZone];
  return zoneName ? `${zoneName}, ${utcLabel}` : utcLabel;
}

/** Names the place's time zone, or returns undefined when the device shows the same time. */
export function useForeignZoneLabel(place: Place, instant: number): string | undefined {
  const t = useStrings();
  if (isDeviceTimeZone(place.timeZone, instant)) return undefined;
  return t('source.timeZone', { place: place.name, zone: formatTimeZone(place.timeZone, instant) });
}

/** Names the authority, its zone, and any change that the user made to its times. */
export function useSourceLabel(place: Place, date: IsoDate): string {
  const t = useStrings();
  const settings = usePrayerSettings();
  const method = resolveMethod(place, settings.method);
  const zone = method === 'jakim' && place.jakimZone && getJakimZoneOnDate(place.jakimZone, date);
  return joinLabels(
    zone ? t('source.jakimZone', { zone }) : t(`method.${method}`),
    settings.asrSchool === 'hanafi' && t('source.hanafi'),
    Object.values(settings.adjustmentMinutes).some(Boolean) && t('source.adjusted'),
  );
}

export function useHijriLabel(date: IsoDate): string {
  return formatHijriDate(toHijriDate(date, usePrayerSettings().hijriOffsetDays), useLanguage());
}

/** Returns the current date at `place`, or on the device if there is no place. */
export function useToday(place: Place | null): IsoDate {
  const now = useNow(MINUTE_MS);
  return place ? dateIn(now, place.timeZone) : dayjs(now).format('YYYY-MM-DD');
}

/** Today's Gregorian and Hijri dates at the user's place. */
export function useTodayLine(): string {
  const today = useToday(usePlace());
  return joinLabels(useFormat().date(today, 'weekdayShort'), useHijriLabel(today));
}

/** Describes the method setting, as in `Automatic · JAKIM`. */
export function useMethodSummary(): string {
  const t = useStrings();
  const place = usePlace();
  const { method } = usePrayerSettings();
  if (method !== 'auto' || !place) return t(`method.${method}`);
  return joinLabels(t('method.auto'), t(`method.${resolveMethod(place, method)}`));
}
