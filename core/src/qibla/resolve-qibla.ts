import { getDistanceKm, type Coordinates } from '../prayer/place';
import { KAABA_COORDINATES, qiblaBearing } from './bearing';

export interface PositionFix extends Coordinates {
  /** Radius of uncertainty. */
  accuracyKm: number;
}

export interface QiblaDirection {
  kind: 'direction';
  bearing: number;
  distanceKm: number;
}

type Qibla =
  | QiblaDirection
  | { kind: 'besideKaaba' }
  /** The Kaaba is so near that the position's uncertainty makes any bearing unreliable. */
  | { kind: 'positionTooCoarse' };

/** A prayer place is a city centre, or a position that is kept until the user moves 10 km. */
const PLACE_ACCURACY_KM = 10;
/** Beyond this distance, `PLACE_ACCURACY_KM` changes the bearing by less than 2 degrees. */
const POSITION_FIX_RANGE_KM = 300;
/** A fix further than this from the place means the user chose a city that they are not in. */
const SAME_CITY_RADIUS_KM = 30;
const BESIDE_KAABA_RADIUS_KM = 0.15;
/** Limits the error of a bearing to asin(1 / 4), which is under 15 degrees. */
const MIN_DISTANCE_TO_ACCURACY_RATIO = 4;

/** Whether `place` is near enough to the Kaaba for the user's exact position to matter. */
export function needsPositionFix(place: Coordinates): boolean {
  return getDistanceKm(place, KAABA_COORDINATES) < POSITION_FIX_RANGE_KM;
}

/** Returns the Qibla from `fix` if it lies in the same city as `place`, or else from `place`. */
export function resolveQibla(place: Coordinates, fix?: PositionFix): Qibla {
  const isFixUsable = fix && getDistanceKm(place, fix) <= SAME_CITY_RADIUS_KM;
  const origin = isFixUsable ? fix : { ...place, accuracyKm: PLACE_ACCURACY_KM };
  const distanceKm = getDistanceKm(origin, KAABA_COORDINATES);

  if (distanceKm + origin.accuracyKm <= BESIDE_KAABA_RADIUS_KM) return { kind: 'besideKaaba' };
  if (distanceKm < origin.accuracyKm * MIN_DISTANCE_TO_ACCURACY_RATIO)
    return { kind: 'positionTooCoarse' };
  return { kind: 'direction', bearing: qiblaBearing(origin), distanceKm };
}
