import type { Language } from '../account/profile';
import type { Place } from '../prayer';
import { CITY_DATA } from './cities.generated';
import type { Area } from './city-row';

export interface City {
  name: string;
  latitude: number;
  longitude: number;
  area: Area;
  populationThousands: number;
  radiusKm?: number;
}

/** Sorted by descending population. */
export const CITIES: City[] = CITY_DATA.rows.map(
  ([name, latitude, longitude, areaIndex, populationThousands, radiusKm]) => ({
    name,
    latitude,
    longitude,
    area: CITY_DATA.areas[areaIndex]!,
    populationThousands,
    radiusKm,
  }),
);

export function toPlace({ name, latitude, longitude, area }: City): Place {
  return { name, latitude, longitude, ...area };
}

const MAJOR_CITY_NAMES = ['Kuala Lumpur', 'Jakarta', 'Surabaya', 'Singapore', 'Jeddah'];

/** The main departure and arrival cities, which the picker offers without a search. */
export const MAJOR_CITIES = MAJOR_CITY_NAMES.map((name) =>
  toPlace(CITIES.find((city) => city.name === name)!),
);

export function getCountryName(country: string, language: Language): string {
  return CITY_DATA.countryNames[country]?.[language] ?? country;
}
