import { getDistanceKm, HOLY_CITIES } from '../../prayer';
import { roundUpToStep } from '../intervals';
import type { CataloguePlace, Cluster, DayTripCluster } from './types';

// Rates on the straight-line distance. The hotel is taken to be at the city's mosque.
const WALK_MINUTES_PER_KM = 15;
const CAR_BASE_MINUTES = 15;
const CAR_MINUTES_PER_KM = 2;

const MAX_WALK_KM = 1.5;
/** The edge of the mosque's courtyards, where no taxi can shorten the walk. */
const MAX_LIMITED_WALK_KM = 0.6;
const ADJACENT_KM = 0.2;

export const DAY_TRIP_DRIVE_MINUTES: Record<DayTripCluster, number> = {
  taif: 120,
  jeddah: 90,
  badr: 120,
};

export interface Travel {
  mode: 'walk' | 'car';
  minutes: number;
}

export function isDayTripCluster(cluster: Cluster): cluster is DayTripCluster {
  return cluster in DAY_TRIP_DRIVE_MINUTES;
}

function getHotelDistanceKm(place: CataloguePlace): number {
  return getDistanceKm(HOLY_CITIES[place.city], place);
}

export function isWalkable(place: CataloguePlace, limitedWalking: boolean): boolean {
  return getHotelDistanceKm(place) <= (limitedWalking ? MAX_LIMITED_WALK_KM : MAX_WALK_KM);
}

/** Suitable for the day after Umrah: no effort, and beside the mosque. */
export function isLightPlace(place: CataloguePlace): boolean {
  return place.effort === 1 && getHotelDistanceKm(place) <= MAX_LIMITED_WALK_KM;
}

function estimateTravel(mode: Travel['mode'], distanceKm: number): Travel {
  const minutes =
    mode === 'walk'
      ? distanceKm * WALK_MINUTES_PER_KM
      : CAR_BASE_MINUTES + distanceKm * CAR_MINUTES_PER_KM;
  return { mode, minutes: roundUpToStep(minutes) };
}

/** One way. A second Umrah has no separate travel, because its duration includes the drive. */
export function getTravelFromHotel(place: CataloguePlace, limitedWalking = false): Travel {
  if (place.category === 'umrah') return { mode: 'car', minutes: 0 };
  if (isDayTripCluster(place.cluster)) {
    return { mode: 'car', minutes: DAY_TRIP_DRIVE_MINUTES[place.cluster] };
  }
  const mode = isWalkable(place, limitedWalking) ? 'walk' : 'car';
  return estimateTravel(mode, getHotelDistanceKm(place));
}

export function getTravelBetween(
  from: CataloguePlace,
  to: CataloguePlace,
  limitedWalking: boolean,
): Travel {
  const distanceKm = getDistanceKm(from, to);
  const isOnFoot =
    distanceKm <= ADJACENT_KM ||
    (isWalkable(from, limitedWalking) && isWalkable(to, limitedWalking) && from.city === to.city);
  return estimateTravel(isOnFoot ? 'walk' : 'car', distanceKm);
}
