import { act, screen, waitFor } from '@testing-library/react-native';
import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { router } from 'expo-router';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform, StyleSheet } from 'react-native';
import { haptics } from '@/platform/haptics';
import { openApp } from '../../../test/support/phone';
import { saveManualPlace } from '../prayer/place/place-store';

jest.mock('@/platform/haptics');
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const removeHeadingWatch = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  watchHeadingAsync.mockResolvedValue({ remove: removeHeadingWatch });
  saveManualPlace({
    name: 'Kuala Lumpur',
    country: 'MY',
    latitude: 3.139,
    longitude: 101.6869,
    timeZone: 'Asia/Kuala_Lumpur',
  });
});

async function emitReading(subscribe, reading) {
  await waitFor(() => expect(subscribe).toHaveBeenCalled());
  const [listener] = subscribe.mock.lastCall;
  await act(async () => listener(reading));
}

function emitHeading(trueHeading, overrides = {}) {
  return emitReading(watchHeadingAsync, {
    trueHeading,
    magHeading: 180,
    accuracy: 3,
    ...overrides,
  });
}

test('facing north in Kuala Lumpur, the needle points left', async () => {
  await openApp('/qibla');
  await emitHeading(0);
  const { transform } = StyleSheet.flatten(screen.getByLabelText('Qibla needle').props.style);
  expect(parseFloat(transform[0].rotate)).toBeCloseTo(-67.5, 0);
});

test('a slightly negative true heading is preferred to the magnetic heading', async () => {
  await openApp('/qibla');
  await emitHeading(-0.4);
  expect(screen.getByText('Turn left')).toBeOnTheScreen();
});

test('an unknown true heading falls back to the magnetic heading', async () => {
  await openApp('/qibla');
  await emitHeading(-1);
  expect(screen.getByText('Turn right')).toBeOnTheScreen();
});

test('jitter around the Qibla gives one haptic', async () => {
  await openApp('/qibla');
  for (const trueHeading of [310, 295, 297, 295, 292]) await emitHeading(trueHeading);
  expect(haptics.success).toHaveBeenCalledTimes(1);
});

test('poor accuracy shows the calibration prompt', async () => {
  await openApp('/qibla');
  await emitHeading(0, { accuracy: 1 });
  expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
});

test('an uncalibrated compass does not confirm alignment', async () => {
  await openApp('/qibla');
  await emitHeading(293, { accuracy: 1 });
  expect(screen.queryByText('You are facing the Qibla')).toBeNull();
});

test('without a magnetometer, only the bearing is shown', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(false);
  await openApp('/qibla');
  expect(await screen.findByText('293°')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Qibla needle')).toBeNull();
});

test('without the location permission, the compass reads the magnetometer', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp('/qibla');
  await emitReading(Accelerometer.addListener, { x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1 });
  // Magnetic north lies 67 degrees to the right of the top edge.
  await emitReading(Magnetometer.addListener, { x: 36.8, y: 15.6, z: 8 });
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
});

test('the sensor stops when another screen covers the compass', async () => {
  await openApp('/qibla');
  await emitHeading(0);
  removeHeadingWatch.mockClear();
  await act(async () => router.push('/no/such/page'));
  expect(removeHeadingWatch).toHaveBeenCalledTimes(1);
});
