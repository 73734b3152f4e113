import type { Coordinates } from '../prayer/place';
import { normalizeDegrees, toDegrees, toRadians } from '../angles';

export const KAABA_COORDINATES = { latitude: 21.4225, longitude: 39.8262 };

/** Returns the initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function qiblaBearing(origin: Coordinates): number {
  const originLatitude = toRadians(origin.latitude);
  const kaabaLatitude = toRadians(KAABA_COORDINATES.latitude);
  const longitudeDelta = toRadians(KAABA_COORDINATES.longitude - origin.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(kaabaLatitude);
  const north =
    Math.cos(originLatitude) * Math.sin(kaabaLatitude) -
    Math.sin(originLatitude) * Math.cos(kaabaLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}
