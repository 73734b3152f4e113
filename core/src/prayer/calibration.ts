import { DAY_MS, utcMidnight, type IsoDate } from '../time';
import fitted from './fitted-offsets.json';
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
  elevationMeters?: number;
}

const TROPICAL_YEAR_MS = 365.2422 * DAY_MS;

const UMM_AL_QURA_POINTS: Record<HolyCity, Coordinates> = {
  mecca: { latitude: 21.42, longitude: 39.83 },
  medina: { latitude: 24.54, longitude: 39.63 },
};
const MUIS_POINT: Coordinates = { latitude: 1.3521, longitude: 103.8198 };
const JAKIM_CALIBRATIONS: Record<string, Calibration> = fitted.jakim;

/** JAKIM and MUIS start Dhuhr once the sun's disc has cleared the meridian. */
const DHUHR_MARGIN: Offsets = { dhuhr: [65] };

/** Kemenag's ihtiyat (2 minutes; Dhuhr 3; Maghrib and sunrise 2.7), plus a 9-second margin. */
const KEMENAG_OFFSETS: Offsets = {
  fajr: [129],
  sunrise: [-171],
  dhuhr: [189],
  asr: [129],
  maghrib: [171],
  isha: [129],
};

export function getCalibration(place: Place, method: Method): Calibration {
  switch (method) {
    case 'ummAlQura': {
      const holyCity = findHolyCity(place);
      return { point: holyCity ? UMM_AL_QURA_POINTS[holyCity] : place, offsets: fitted.ummAlQura };
    }
    case 'jakim':
      return JAKIM_CALIBRATIONS[place.jakimZone ?? ''] ?? { point: place, offsets: DHUHR_MARGIN };
    case 'muis':
      return place.country === 'SG'
        ? { point: MUIS_POINT, offsets: fitted.muis }
        : { point: place, offsets: DHUHR_MARGIN };
    case 'kemenag':
      return { point: place, offsets: KEMENAG_OFFSETS, elevationMeters: place.elevationMeters };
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
