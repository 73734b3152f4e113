import { toRadians } from '../angles';

import { SAUDI_ZONE } from '../time';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Place extends Coordinates {
  name: string;
  /** ISO 3166-1 alpha-2, or an empty string far from any known town. */
  country: string;
  /** IANA time zone identifier. */
  timeZone: string;
  /** State or province, which distinguishes towns of the same name. */
  region?: string;
  /** JAKIM zone code such as `WLY01`, in the zoning of 2027. Set only in Malaysia. */
  jakimZone?: string;
  /** True in the Indonesian regencies for which Kemenag lowers the horizon. */
  isHighland?: boolean;
}

export const MAKKAH: Place = {
  name: 'Makkah',
  country: 'SA',
  latitude: 21.4225,
  longitude: 39.8262,
  timeZone: SAUDI_ZONE,
};

export const MADINAH: Place = {
  name: 'Madinah',
  country: 'SA',
  latitude: 24.4683,
  longitude: 39.6108,
  timeZone: SAUDI_ZONE,
};

export const HOLY_CITIES = { mecca: MAKKAH, medina: MADINAH };
export type HolyCity = keyof typeof HOLY_CITIES;

const EARTH_RADIUS_KM = 6371.0088;
/** Includes Mina, Arafat and Madinah's airport. */
const HOLY_CITY_RADIUS_KM = 22;

/** Great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function findHolyCity(coordinates: Coordinates): HolyCity | undefined {
  if (getDistanceKm(coordinates, MAKKAH) <= HOLY_CITY_RADIUS_KM) return 'mecca';
  if (getDistanceKm(coordinates, MADINAH) <= HOLY_CITY_RADIUS_KM) return 'medina';
  return undefined;
}
