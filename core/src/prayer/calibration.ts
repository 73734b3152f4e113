import { DAY_MS, utcMidnight, type IsoDate } from '../time';
import fitted from './fitted-offsets.json';
import { getJakimZoneOnDate, REZONING_DATE } from './jakim-rezoning';
import type { Method } from './methods';
import { findHolyCity, type Coordinates, type HolyCity, type Place } from './place';
import type { TimeName } from './settings';

/** For each time, the coefficients in seconds of the terms of `getSeasonalTerms`. */
export type Offsets = Partial<Record<TimeName, number[]>>;

/** How an authority's published timetable differs from plain astronomy at the user's position. */
export interface Calibration {
  /** The reference point for which the authority calculates. */
  point: Coordinates;
  offsets: Offsets;
  /** The sun's depression at sunrise and sunset in degrees, where it is not the standard 0.833. */
  horizonAngle?: number;
}

const TROPICAL_YEAR_MS = 365.2422 * DAY_MS;

export const UMM_AL_QURA_POINTS: Record<HolyCity, Coordinates> = {
  mecca: { latitude: 21.42, longitude: 39.83 },
  medina: { latitude: 24.54, longitude: 39.63 },
};
export const MUIS_POINT: Coordinates = { latitude: 1.3521, longitude: 103.8198 };
const JAKIM_2026_CALIBRATIONS: Record<string, Calibration> = fitted.jakim2026;
/** Only the zones that changed on `REZONING_DATE`. */
const JAKIM_2027_CALIBRATIONS: Record<string, Calibration> = fitted.jakim2027;

/** JAKIM and MUIS start Dhuhr once the sun's disc has cleared the meridian. */
const DHUHR_MARGIN: Offsets = { dhuhr: [65] };

/** Kemenag's ihtiyat of 2 minutes (3 for Dhuhr), plus a 9-second margin. */
const KEMENAG_OFFSETS: Offsets = {
  fajr: [129],
  sunrise: [-129],
  dhuhr: [189],
  asr: [129],
  maghrib: [129],
  isha: [129],
};

function findJakimCalibration(place: Place, date: IsoDate): Calibration | undefined {
  if (!place.jakimZone) return undefined;
  const zone = getJakimZoneOnDate(place.jakimZone, date);
  const revised = date >= REZONING_DATE ? JAKIM_2027_CALIBRATIONS[zone] : undefined;
  return revised ?? JAKIM_2026_CALIBRATIONS[zone];
}

export function getCalibration(place: Place, method: Method, date: IsoDate): Calibration {
  switch (method) {
    case 'ummAlQura': {
      const holyCity = findHolyCity(place);
      return { point: holyCity ? UMM_AL_QURA_POINTS[holyCity] : place, offsets: fitted.ummAlQura };
    }
    case 'jakim':
      return findJakimCalibration(place, date) ?? { point: place, offsets: DHUHR_MARGIN };
    case 'muis':
      return place.country === 'SG'
        ? { point: MUIS_POINT, offsets: fitted.muis }
        : { point: place, offsets: DHUHR_MARGIN };
    case 'kemenag':
      return { point: place, offsets: KEMENAG_OFFSETS, horizonAngle: place.isHighland ? 2 : 1 };
    default:
      return { point: place, offsets: {} };
  }
}

/** Returns a constant term and the first two harmonics of the tropical year at `date`. */
export function getSeasonalTerms(date: IsoDate): number[] {
  const phase = (2 * Math.PI * utcMidnight(date)) / TROPICAL_YEAR_MS;
  return [1, Math.cos(phase), Math.sin(phase), Math.cos(2 * phase), Math.sin(2 * phase)];
}

export function getOffsetSeconds(coefficients: number[], terms: number[]): number {
  return terms.reduce((sum, term, index) => sum + term * (coefficients[index] ?? 0), 0);
}
