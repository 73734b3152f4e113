import {
  MEDIUM_WIDGET_WIDTH_DP,
  mockNativeModules,
  readWidget,
} from '../../../test/support/widget-host';
import { MAKKAH, prayerDay } from '@marhala/core/prayer';
import { clockIn } from '@marhala/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { stateKey } from '@/platform/storage/device';
import { registerWidgets } from './widget-host';

const SAVED_STATES = {
  preferences: { language: 'ms' },
  place: { place: MAKKAH },
  quran: { lastRead: { surah: 2, ayah: 255, updatedAt: 0 } },
};

const { scheduleUpdate } = mockNativeModules.WidgetAlarm;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { asr, maghrib } = prayerDay(MAKKAH, '2027-09-14');

/** Runs the task that an `APPWIDGET_UPDATE` broadcast starts, with no React tree mounted. */
function runHeadlessTask(widgetName, overrides = {}) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  const defaults = { widgetId: 1, width: MEDIUM_WIDGET_WIDTH_DP, widgetAction: 'WIDGET_UPDATE' };
  return getTask()({ ...defaults, widgetName, ...overrides });
}

beforeAll(async () => {
  for (const [name, state] of Object.entries(SAVED_STATES)) {
    await AsyncStorage.setItem(stateKey('device', name), JSON.stringify({ version: 1, state }));
  }
  registerWidgets();
});

beforeEach(() => {
  jest.useFakeTimers({ now: asr });
  scheduleUpdate.mockClear();
});

test('the task draws the last-read ayah from storage', async () => {
  await runHeadlessTask('LastRead');
  expect(readWidget('LastRead').texts).toContain('2:255');
});

test('the task draws the next prayer for the saved place, in the saved language', async () => {
  await runHeadlessTask('NextPrayer');
  expect(readWidget('NextPrayer').texts.slice(0, 3)).toEqual([
    'Solat seterusnya',
    'Maghrib',
    clockIn(maghrib, MAKKAH.timeZone),
  ]);
});

test('the task sets an alarm for the prayer that it shows', async () => {
  await runHeadlessTask('NextPrayer');
  expect(scheduleUpdate.mock.calls).toEqual([['NextPrayer', maghrib]]);
});

test('deleting the widget sets no further alarm', async () => {
  await runHeadlessTask('NextPrayer', { widgetAction: 'WIDGET_DELETED' });
  expect(scheduleUpdate).not.toHaveBeenCalled();
});

test.each([
  [160, false],
  [MEDIUM_WIDGET_WIDTH_DP, true],
])('at %i dp wide, the later prayers are shown: %s', async (width, expected) => {
  await runHeadlessTask('NextPrayer', { width });
  expect(readWidget('NextPrayer').texts.includes('Isyak')).toBe(expected);
});
