import { iosWidgets, readWidget, renderIosLayout } from '../../../test/support/widget-host';
import { MAKKAH, prayerDay } from '@marhala/core/prayer';
import { clockIn } from '@marhala/core/time';
import { saveManualPlace } from '../prayer/place/place-store';
import { updateWidget } from './widget-host';

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T10:00+03:00') });
  saveManualPlace(MAKKAH);
  await updateWidget('NextPrayer');
});

test('the stored timeline is still right 13 days after the app was last opened', () => {
  const { asr, maghrib } = prayerDay(MAKKAH, '2027-03-14');
  jest.setSystemTime(asr);
  expect(readWidget('NextPrayer').texts.slice(1, 4)).toEqual([
    'Maghrib',
    clockIn(maghrib, MAKKAH.timeZone),
    'Sun, 14 Mar\nMakkah',
  ]);
});

test('an expired timeline shows no prayer time', () => {
  jest.setSystemTime(Date.parse('2027-03-15T10:00+03:00'));
  expect(readWidget('NextPrayer').texts).toEqual([
    'Next prayer',
    'Open Marhala',
    'Tap to update prayer times.',
  ]);
});

test('the small widget omits the later prayers', () => {
  const { layout, entries } = iosWidgets.get('NextPrayer');
  expect(renderIosLayout(layout, entries[0].props, 'systemMedium').texts).toContain('Asr');
  expect(renderIosLayout(layout, entries[0].props, 'systemSmall').texts).not.toContain('Asr');
});

test("the layout renders WidgetKit's placeholder, which has no props", () => {
  expect(renderIosLayout(iosWidgets.get('NextPrayer').layout, {}).texts).toEqual(['Marhala']);
});
