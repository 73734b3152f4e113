import { MADINAH, MAKKAH, prayerDay } from '@marhala/core/prayer';
import { dateIn, MINUTE_MS } from '@marhala/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { loadDeviceState } from '@/platform/storage';
import { openApp } from '../../../../test/support/phone';
import { selectCity } from '../place/locate';
import { updatePrayerSettings } from '../settings/settings-store';
import { useAlertSettings, useAlertStatus } from './alert-store';

const pendingRequests = new Map();

function setPermission(granted) {
  const status = { granted, canAskAgain: false };
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  Notifications.requestPermissionsAsync.mockResolvedValue(status);
}

/** Returns the distinct intervals, in minutes, from Fajr at `place` to each pending Fajr alert. */
function getFajrOffsets(place) {
  const offsets = [...pendingRequests.values()]
    .filter(({ content }) => content.title.includes('Fajr'))
    .map(
      ({ trigger: { date } }) =>
        (date - prayerDay(place, dateIn(date, place.timeZone)).fajr) / MINUTE_MS,
    );
  return new Set(offsets);
}

async function openWithFajrEnabled() {
  const user = await openApp('/prayer/alerts');
  await user.press(await screen.findByRole('switch', { name: /Fajr/ }));
  await screen.findByText(/Alerts are set until/);
  return user;
}

beforeEach(async () => {
  await loadDeviceState();
  pendingRequests.clear();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    pendingRequests.delete(identifier),
  );
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  setPermission(true);
  selectCity(MAKKAH);
  updatePrayerSettings({ adjustmentMinutes: {} });
  useAlertSettings.setState(useAlertSettings.getInitialState());
  useAlertStatus.setState(useAlertStatus.getInitialState());
});

test('enabling a prayer schedules alerts at its times', async () => {
  await openWithFajrEnabled();
  expect(getFajrOffsets(MAKKAH)).toEqual(new Set([0]));
});

test('a lead time adds reminders', async () => {
  const user = await openWithFajrEnabled();
  await user.press(screen.getByRole('radio', { name: '15 min' }));
  await waitFor(() => expect(getFajrOffsets(MAKKAH)).toEqual(new Set([-15, 0])));
});

test('changing the place reschedules the alerts', async () => {
  await openWithFajrEnabled();
  await act(async () => selectCity(MADINAH));
  await waitFor(() => expect(getFajrOffsets(MADINAH)).toEqual(new Set([0])));
});

test('changing the prayer settings reschedules the alerts', async () => {
  await openWithFajrEnabled();
  await act(async () => updatePrayerSettings({ adjustmentMinutes: { fajr: 4 } }));
  await waitFor(() => expect(getFajrOffsets(MAKKAH)).toEqual(new Set([4])));
});

test('disabling the last prayer cancels prayer alerts only', async () => {
  pendingRequests.set('other', { identifier: 'other' });
  const user = await openWithFajrEnabled();
  await user.press(screen.getByRole('switch', { name: /Fajr/ }));
  await waitFor(() => expect([...pendingRequests.keys()]).toEqual(['other']));
});

test('the last notification asks the user to open the app', async () => {
  await openWithFajrEnabled();
  const requests = [...pendingRequests.values()].sort((a, b) => a.trigger.date - b.trigger.date);
  expect(requests.at(-1).content.title).toBe('Keep your prayer alerts going');
});

test('a denied permission is reported, and nothing is scheduled', async () => {
  setPermission(false);
  const user = await openApp('/prayer/alerts');
  await user.press(await screen.findByRole('switch', { name: /All five prayers/ }));
  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(pendingRequests.size).toBe(0);
});

test('a scheduling failure is reported', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Alarm limit reached'));
  const user = await openApp('/prayer/alerts');
  await user.press(await screen.findByRole('switch', { name: /Fajr/ }));
  expect(await screen.findByText("Your phone couldn't set the alerts.")).toBeOnTheScreen();
});

test('launching the app from an alert opens the Prayer tab', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {
      request: { identifier: 'prayer-alerts:2027-01-09-fajr-0', content: { data: {} } },
    },
  });
  await openApp('/');
  expect(await screen.findByRole('tab', { name: 'Prayer', selected: true })).toBeOnTheScreen();
});
