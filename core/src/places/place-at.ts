import lookUpTimeZone from '@photostructure/tz-lookup';
import { findHolyCity, getDistanceKm, HOLY_CITIES, type Coordinates, type Place } from '../prayer';
import { CITIES, type City } from './cities';
import { DETAILED_COUNTRIES } from './city-row';

interface Candidate {
  city: City;
  distanceKm: number;
}

/** Beyond this distance from every town, a place is named by its coordinates. */
const MAX_NAMING_DISTANCE_KM = 60;

const DETAILED_TIME_ZONES = new Set(
  CITIES.filter(({ area }) => DETAILED_COUNTRIES.includes(area.country)).map(
    ({ area }) => area.timeZone,
  ),
);

function findMinimum(
  candidates: Candidate[],
  getValue: (candidate: Candidate) => number,
): Candidate {
  return candidates.reduce((best, other) => (getValue(other) < getValue(best) ? other : best));
}

function findNearest(candidates: Candidate[]): Candidate {
  return findMinimum(candidates, (candidate) => candidate.distanceKm);
}

/** Within this distance, the town's own time zone is more reliable than the coarse lookup grid. */
function getTrustedDistanceKm(town: City, gridTimeZone: string): number {
  const isTownDetailed = DETAILED_TIME_ZONES.has(town.area.timeZone);
  const isGridDetailed = DETAILED_TIME_ZONES.has(gridTimeZone);
  if (isTownDetailed && isGridDetailed) return Infinity;
  return isTownDetailed || isGridDetailed ? 35 : 8;
}

/** Finds the town whose country and zones apply. There is none on the open sea. */
function findReferenceTown(candidates: Candidate[], gridTimeZone: string): Candidate | undefined {
  const nearest = findNearest(candidates);
  if (nearest.distanceKm <= getTrustedDistanceKm(nearest.city, gridTimeZone)) return nearest;
  const inTimeZone = candidates.filter(({ city }) => city.area.timeZone === gridTimeZone);
  return inTimeZone.length > 0 ? findNearest(inTimeZone) : undefined;
}

/** Distance in multiples of the city's approximate radius, so that a city outranks its suburbs. */
function getRelativeDistance({ city, distanceKm }: Candidate): number {
  return (distanceKm + 1) / Math.max(1, Math.sqrt(city.populationThousands) / 5);
}

function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(2)}°, ${longitude.toFixed(2)}°`;
}

function getPlaceName(point: Coordinates, reference: Candidate, candidates: Candidate[]): string {
  const holyCity = findHolyCity(point);
  if (holyCity) return HOLY_CITIES[holyCity].name;
  if (reference.distanceKm > MAX_NAMING_DISTANCE_KM) return formatCoordinates(point);
  const nearby = candidates.filter(
    ({ city, distanceKm }) =>
      city.area === reference.city.area && distanceKm <= MAX_NAMING_DISTANCE_KM,
  );
  return findMinimum(nearby, getRelativeDistance).city.name;
}

/** Resolves coordinates offline to a name, a country, a time zone and any JAKIM zone. */
export function placeAt({ latitude, longitude }: Coordinates): Place {
  const point = { latitude, longitude };
  const gridTimeZone = lookUpTimeZone(latitude, longitude);
  const candidates = CITIES.map((city) => ({
    city,
    distanceKm: getDistanceKm(point, city),
  })).filter(({ city, distanceKm }) => distanceKm <= (city.radiusKm ?? Infinity));
  const reference = findReferenceTown(candidates, gridTimeZone);
  if (!reference) {
    return { name: formatCoordinates(point), ...point, country: '', timeZone: gridTimeZone };
  }
  return { name: getPlaceName(point, reference, candidates), ...point, ...reference.city.area };
}
