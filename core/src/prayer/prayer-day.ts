import { isRamadan } from '../hijri';
import { HOUR_MS, MINUTE_MS, offsetMinutes, type IsoDate } from '../time';
import {
  getCalibration,
  getOffsetSeconds,
  getSeasonalTerms,
  type Calibration,
} from './calibration';
import { resolveMethod, type Method } from './methods';
import type { Place } from './place';
import {
  DEFAULT_PRAYER_SETTINGS,
  TIME_NAMES,
  type DayTimes,
  type Prayer,
  type PrayerSettings,
  type TimeName,
} from './settings';
import {
  calculateSolarTimes,
  hasRamadanIsha,
  type SolarQuery,
  type SolarTimes,
} from './solar-times';

/** Every time is an instant in epoch milliseconds, on a whole minute. */
export interface PrayerDay extends SolarTimes {
  date: IsoDate;
  method: Method;
  /** Null outside Ramadan, and in Perlis, whose timetable has no imsak. */
  imsak: number | null;
  /** True when Umm al-Qura puts Isha 120 minutes after Maghrib instead of 90. */
  hasRamadanIsha: boolean;
}

const IMSAK_INTERVAL_MS = 10 * MINUTE_MS;
const PERLIS_ZONE = 'PLS01';
/** Substituted during midnight sun and polar night. Its shortest night lasts three hours. */
const POLAR_FALLBACK_LATITUDE = 64;
const MINUTES_PER_DEGREE = 4;
/** A fixed instant, so that daylight saving does not move a time zone's meridian. */
const MERIDIAN_REFERENCE_INSTANT = Date.UTC(2026, 6, 1);
/** Keeps Isha before solar midnight and Fajr after it, so that consecutive days never overlap. */
const MAX_INTERVAL_FROM_DHUHR_MS = 12 * HOUR_MS - MINUTE_MS;

/** Rounds to the safe side: the start of a prayer up, and sunrise, which ends Fajr, down. */
function roundToMinute(name: TimeName, instant: number): number {
  const round = name === 'sunrise' ? Math.floor : Math.ceil;
  return round(instant / MINUTE_MS) * MINUTE_MS;
}

function calculateRoundedTimes(query: SolarQuery, calibration: Calibration): SolarTimes {
  const times = calculateSolarTimes(query, calibration);
  const terms = getSeasonalTerms(query.date);
  for (const name of TIME_NAMES) {
    const offsetSeconds = getOffsetSeconds(calibration.offsets[name] ?? [], terms);
    times[name] = roundToMinute(name, times[name] + offsetSeconds * 1000);
  }
  return times;
}

/** False also when any time is NaN. */
function isOrdered({ fajr, sunrise, dhuhr, asr, maghrib, isha }: DayTimes): boolean {
  return (
    dhuhr - MAX_INTERVAL_FROM_DHUHR_MS < fajr &&
    fajr < sunrise &&
    sunrise < dhuhr &&
    dhuhr < asr &&
    asr < maghrib &&
    maghrib < isha &&
    isha < dhuhr + MAX_INTERVAL_FROM_DHUHR_MS
  );
}

/**
 * Near the poles a time zone spans every longitude, so solar noon can fall at the zone's midnight.
 * Returns the zone's central meridian if `place` is more than six hours from it.
 */
function findSubstituteLongitude({ latitude, longitude, timeZone }: Place): number | undefined {
  if (Math.abs(latitude) <= POLAR_FALLBACK_LATITUDE) return undefined;
  const meridian = offsetMinutes(MERIDIAN_REFERENCE_INSTANT, timeZone) / MINUTES_PER_DEGREE;
  const separation = Math.abs(meridian - longitude);
  return separation > 90 && separation < 270 ? meridian : undefined;
}

function calculateTimetableRow(query: SolarQuery): SolarTimes {
  const calibration = getCalibration(query.place, query.method, query.date);
  const substituteLongitude = findSubstituteLongitude(query.place);
  const times = calculateRoundedTimes(query, calibration);
  if (isOrdered(times) && substituteLongitude === undefined) return times;
  const point = {
    latitude: Math.sign(calibration.point.latitude) * POLAR_FALLBACK_LATITUDE,
    longitude: substituteLongitude ?? calibration.point.longitude,
  };
  return { ...calculateRoundedTimes(query, { ...calibration, point }), isEstimated: true };
}

/** Applies the user's minutes, clamped so that the times keep their order. */
function applyAdjustments(times: DayTimes, minutes: PrayerSettings['adjustmentMinutes']): DayTimes {
  const adjustTime = (prayer: Prayer): number => times[prayer] + (minutes[prayer] ?? 0) * MINUTE_MS;
  const { sunrise } = times;
  const fajr = Math.min(adjustTime('fajr'), sunrise - MINUTE_MS);
  const dhuhr = Math.max(adjustTime('dhuhr'), sunrise + MINUTE_MS);
  const asr = Math.max(adjustTime('asr'), dhuhr + MINUTE_MS);
  const maghrib = Math.max(adjustTime('maghrib'), asr + MINUTE_MS);
  const isha = Math.max(adjustTime('isha'), maghrib + MINUTE_MS);
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}

/**
 * Calculates the prayer times of `date`, a calendar day in `place.timeZone`. Without `settings`,
 * they are those of the place's own authority.
 */
export function prayerDay(
  place: Place,
  date: IsoDate,
  settings?: Partial<PrayerSettings>,
): PrayerDay {
  const {
    method: methodSetting,
    asrSchool,
    adjustmentMinutes,
    hijriOffsetDays,
  } = {
    ...DEFAULT_PRAYER_SETTINGS,
    ...settings,
  };
  const method = resolveMethod(place, methodSetting);
  const row = calculateTimetableRow({ place, date, method, asrSchool });
  const times = applyAdjustments(row, adjustmentMinutes);
  const isFastingDay = isRamadan(date, method === 'ummAlQura' ? 0 : hijriOffsetDays);
  const isPerlis = method === 'jakim' && place.jakimZone === PERLIS_ZONE;
  return {
    ...times,
    date,
    method,
    imsak: isFastingDay && !isPerlis ? times.fajr - IMSAK_INTERVAL_MS : null,
    isEstimated: row.isEstimated,
    hasRamadanIsha: hasRamadanIsha(method, date),
  };
}
