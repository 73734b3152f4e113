import { normalizeDegrees } from '@marhala/core/qibla';
import type { HeadingListener, HeadingSubscription } from './types';

/** A browser cannot be queried for a compass, so this reports none until a reading arrives. */
export async function watchHeading(listener: HeadingListener): Promise<HeadingSubscription> {
  function handleOrientation({ alpha }: DeviceOrientationEvent): void {
    if (alpha === null) return;
    // `alpha` increases anticlockwise.
    listener({ degrees: normalizeDegrees(-alpha), isTrueNorth: false, needsCalibration: false });
  }
  listener(null);
  window.addEventListener('deviceorientationabsolute', handleOrientation);
  return {
    remove: () => window.removeEventListener('deviceorientationabsolute', handleOrientation),
  };
}
