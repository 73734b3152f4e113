import { getShortestRotation, normalizeDegrees, toDegrees } from '../angles';

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export type Turn = 'left' | 'right' | 'aligned';

// The two tolerances differ so that sensor jitter at the boundary does not toggle the alignment.
const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 6;

// The Earth's field is about 22 to 67 microtesla everywhere on its surface.
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

/** Returns the shorter turn from `heading` to `bearing`. */
export function getTurn(heading: number, bearing: number, wasAligned: boolean): Turn {
  const rotation = getShortestRotation(heading, bearing);
  const tolerance = wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES;
  if (Math.abs(rotation) <= tolerance) return 'aligned';
  return rotation < 0 ? 'left' : 'right';
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

/**
 * Returns the heading of the device's top edge in degrees from magnetic north, compensated for
 * tilt. `up` points away from the ground and may have any length.
 */
export function getMagneticHeading(magneticField: Vector, up: Vector): number {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  // `north` is longer than `east` by a factor of the length of `up`.
  return normalizeDegrees(toDegrees(Math.atan2(east.y * getMagnitude(up), north.y)));
}

/** Whether `magneticField`, in microtesla, is too weak or too strong to be the Earth's alone. */
export function isFieldDistorted(magneticField: Vector): boolean {
  const magnitude = getMagnitude(magneticField);
  return magnitude < MIN_FIELD_MICROTESLA || magnitude > MAX_FIELD_MICROTESLA;
}
