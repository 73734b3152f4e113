import type { DeviceLocation } from './types';

async function getPermissionState(): Promise<PermissionState> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

// expo-location's web build accepts a cached position of any age, so it would miss a move.
export const deviceLocation: DeviceLocation = {
  hasPermission: async () => (await getPermissionState()) === 'granted',
  // A browser prompts on the first position request.
  requestPermission: async () => (await getPermissionState()) !== 'denied',
  getCoordinates: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition((position) => resolve(position.coords), reject),
    ),
  async watchCoordinates(listener) {
    const watchId = navigator.geolocation.watchPosition((position) => listener(position.coords));
    return () => navigator.geolocation.clearWatch(watchId);
  },
  async watchPositionFix(listener) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        listener({ latitude, longitude, accuracyKm: accuracy / 1000 }),
      null,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
  openSettings: null,
};
