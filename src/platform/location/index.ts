import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import type { DeviceLocation } from './types';

const MAX_POSITION_AGE_MS = 120_000;
const WATCH_DISTANCE_METERS = 500;
const WATCH_INTERVAL_MS = 60_000;

export const deviceLocation: DeviceLocation = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getCoordinates({ mayPrompt }) {
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Below High, Android locates by network only, which fails without mobile data.
      (await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: mayPrompt,
      }));
    return position.coords;
  },
  async watchCoordinates(listener) {
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.Balanced,
        distanceInterval: WATCH_DISTANCE_METERS,
        timeInterval: WATCH_INTERVAL_MS,
        mayShowUserSettingsDialog: false,
      },
      (position) => listener(position.coords),
    );
    return () => subscription.remove();
  },
  async watchPositionFix(listener) {
    const subscription = await watchPositionAsync(
      { accuracy: Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      ({ coords: { latitude, longitude, accuracy } }) => {
        if (accuracy !== null) listener({ latitude, longitude, accuracyKm: accuracy / 1000 });
      },
    );
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
