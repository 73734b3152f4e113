import {
  Coordinates as AdhanCoordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  Rounding,
  type CalculationParameters,
} from 'adhan';

import { isRamadan } from '../hijri';
import { addDays, DAY_MS, dateIn, daysBetween, type IsoDate } from '../time';
import type { Calibration } from './calibration';
import { createParameters, type Method } from './methods';
import type { Coordinates, Place } from './place';
import type { DayTimes, PrayerSettings } from './settings';

export interface SolarQuery {
  place: Place;
  date: IsoDate;
  method: Method;
  asrSchool: PrayerSettings['asrSchool'];
}

export interface SolarTimes extends DayTimes {
  /** True when a high-latitude rule replaced at least one astronomical time. */
  isEstimated: boolean;
}

const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

export function hasRamadanIsha(method: Method, date: IsoDate): boolean {
  return method === 'ummAlQura' && isRamadan(date);
}

/** True where the midsummer sun never, or barely, sinks to `fajrAngle`. */
function isHighLatitude(latitude: number, fajrAngle: number): boolean {
  return Math.abs(latitude) > Math.min(48, 66 - fajrAngle);
}

function runAdhan(point: Coordinates, date: IsoDate, parameters: CalculationParameters): DayTimes {
  // adhan reads the calendar day from the Date's fields in the device's own time zone.
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const times = new PrayerTimes(
    new AdhanCoordinates(point.latitude, point.longitude),
    new Date(year, month - 1, day, 12),
    parameters,
  );
  // adhan can lower only the evening horizon. Sunrise is earlier by the same interval.
  const dipMs = parameters.maghribAngle ? times.maghrib.getTime() - times.sunset.getTime() : 0;
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime() - dipMs,
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
  };
}

/**
 * Calculates unrounded times at the calibration's point, without its offsets. Times are NaN on a
 * day without a sunrise or a sunset.
 */
export function calculateSolarTimes(
  { place, date, method, asrSchool }: SolarQuery,
  { point, horizonAngle }: Omit<Calibration, 'offsets'>,
): SolarTimes {
  const parameters = createParameters(method, place.jakimZone);
  parameters.rounding = Rounding.None;
  parameters.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  if (hasRamadanIsha(method, date)) parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  if (horizonAngle) parameters.maghribAngle = horizonAngle;

  // Near the date line, a zone's civil date is a day away from the solar date that adhan expects.
  let times = runAdhan(point, date, parameters);
  let solarDate = date;
  const civilDate = dateIn(times.dhuhr, place.timeZone);
  if (civilDate !== date) {
    solarDate = addDays(date, daysBetween(civilDate, date));
    times = runAdhan(point, solarDate, parameters);
  }
  if (!isHighLatitude(point.latitude, parameters.fajrAngle))
    return { ...times, isEstimated: false };

  // The angle-based rule limits each twilight to angle / 60 of the night.
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  const limited = runAdhan(point, solarDate, parameters);
  if (parameters.ishaInterval > 0) {
    // adhan does not limit a fixed interval, which can be longer than the night.
    const nightMs = DAY_MS - (times.maghrib - times.sunrise);
    limited.isha = Math.min(times.isha, times.maghrib + (nightMs * parameters.fajrAngle) / 60);
  }
  // With the noon sun on the horizon there is no shadow length to define Asr.
  const hasAsr = times.asr > times.dhuhr && times.asr < times.maghrib;
  if (!hasAsr) limited.asr = (times.dhuhr + times.maghrib) / 2;
  return {
    ...limited,
    isEstimated: !hasAsr || limited.fajr !== times.fajr || limited.isha !== times.isha,
  };
}
