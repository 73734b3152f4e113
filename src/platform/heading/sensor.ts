import {
  getMagneticHeading,
  isFieldDistorted,
  normalizeDegrees,
  type Vector,
} from '@marhala/core/qibla';
import {
  getForegroundPermissionsAsync,
  watchHeadingAsync,
  type LocationHeadingObject,
} from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Heading, HeadingListener, HeadingSubscription } from './types';

/** Only this exact value means unknown. Android can report a known heading as slightly negative. */
const UNKNOWN_TRUE_HEADING = -1;
/** expo-location reports accuracy as a level: 0 none, 1 low, 2 medium, 3 high. */
const MIN_ACCURACY_LEVEL = 2;
const SENSOR_INTERVAL_MS = 200;

function toHeading({ trueHeading, magHeading, accuracy }: LocationHeadingObject): Heading {
  const isTrueNorth = trueHeading !== UNKNOWN_TRUE_HEADING;
  return {
    degrees: normalizeDegrees(isTrueNorth ? trueHeading : magHeading),
    isTrueNorth,
    needsCalibration: accuracy < MIN_ACCURACY_LEVEL,
  };
}

/** At rest, the accelerometer's vector points up on Android and down on iOS. */
function toUpVector({ x, y, z }: Vector): Vector {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

function combineSubscriptions(...subscriptions: HeadingSubscription[]): HeadingSubscription {
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

function watchMagnetometer(listener: HeadingListener): HeadingSubscription {
  let up: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
    up = toUpVector(acceleration);
  });
  const magnetometerSubscription = Magnetometer.addListener((field) => {
    listener({
      degrees: getMagneticHeading(field, up),
      isTrueNorth: false,
      needsCalibration: isFieldDistorted(field),
    });
  });
  return combineSubscriptions(accelerometerSubscription, magnetometerSubscription);
}

async function watchSystemCompass(listener: HeadingListener): Promise<HeadingSubscription> {
  // On Android, `accuracy` can be the accelerometer's, so the field strength is checked as well.
  let isDistorted = false;
  const headingSubscription = await watchHeadingAsync(
    (reading) => {
      const heading = toHeading(reading);
      listener({ ...heading, needsCalibration: heading.needsCalibration || isDistorted });
    },
    () => listener(null),
  );
  if (Platform.OS !== 'android') return headingSubscription;
  const magnetometerSubscription = Magnetometer.addListener((field) => {
    isDistorted = isFieldDistorted(field);
  });
  return combineSubscriptions(headingSubscription, magnetometerSubscription);
}

/** Rejects if the device has no magnetometer. */
export async function watchHeading(listener: HeadingListener): Promise<HeadingSubscription> {
  if (!(await Magnetometer.isAvailableAsync())) throw new Error('No magnetometer is available');
  // The system compass needs the location permission, and on iOS also Location Services.
  const { granted } = await getForegroundPermissionsAsync();
  if (!granted) return watchMagnetometer(listener);
  try {
    return await watchSystemCompass(listener);
  } catch {
    return watchMagnetometer(listener);
  }
}
