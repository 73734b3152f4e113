import { MADINAH } from '@marhala/core/prayer';
import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { openApp } from '../../../../test/support/phone';
import { requestLocation, selectCity, useLocationStatus } from './locate';
import { getPlace, overrideJakimZone, usePlaceStore } from './place-store';

const IPOH = { coords: { latitude: 4.5975, longitude: 101.0901 } };
const JEDDAH = { coords: { latitude: 21.5, longitude: 39.17 } };

function setPermission(granted) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
}

/** Leaves position requests pending, and returns the function that resolves them. */
function deferPosition() {
  let resolvePosition;
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  return resolvePosition;
}

async function locateAt(position) {
  Location.getCurrentPositionAsync.mockResolvedValue(position);
  await requestLocation();
}

beforeEach(() => {
  usePlaceStore.setState(usePlaceStore.getInitialState());
  useLocationStatus.setState(useLocationStatus.getInitialState());
  setPermission(true);
});

test("the Prayer screen shows the authority of the device's position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(IPOH);
  await openApp('/prayer');
  expect(await screen.findByText('JAKIM zone PRK02')).toBeOnTheScreen();
});

test('without permission, times appear after a city is picked', async () => {
  setPermission(false);
  const user = await openApp('/prayer');
  await user.type(await screen.findByLabelText('Search for a city or town'), 'bandung');
  await user.press(await screen.findByText('Jawa Barat, Indonesia'));
  expect(await screen.findByText('Kemenag')).toBeOnTheScreen();
});

test('a position that arrives after the timeout replaces the picker with times', async () => {
  const resolvePosition = deferPosition();
  await openApp('/prayer');
  await screen.findByText(/We couldn't find your location/);
  await act(async () => resolvePosition(IPOH));
  expect(await screen.findByText('Ipoh')).toBeOnTheScreen();
  expect(screen.queryByText(/We couldn't/)).toBeNull();
});

test('a pending position does not replace a city that was picked meanwhile', async () => {
  const resolvePosition = deferPosition();
  const request = requestLocation();
  selectCity(MADINAH);
  resolvePosition(IPOH);
  await request;
  expect(getPlace()).toEqual(MADINAH);
});

test('a picked city stays when "Use my location" fails', async () => {
  selectCity(MADINAH);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await requestLocation();
  expect(usePlaceStore.getState()).toMatchObject({ place: MADINAH, isManual: true });
});

test('a chosen JAKIM zone is restored after a trip', async () => {
  await locateAt(IPOH);
  overrideJakimZone(getPlace(), 'PRK05');
  await locateAt(JEDDAH);
  await locateAt(IPOH);
  expect(getPlace().jakimZone).toBe('PRK05');
});
