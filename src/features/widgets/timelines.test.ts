import { MAKKAH, prayerDay } from '@marhala/core/prayer';
import { clockIn, MINUTE_MS } from '@marhala/core/time';
import { clearDevice } from '@/platform/storage';
import { saveManualPlace } from '../prayer/place/place-store';
import { updatePrayerSettings } from '../prayer/settings/settings-store';
import { createTimeline } from './timelines';

const thursday = prayerDay(MAKKAH, '2027-03-04');
const friday = prayerDay(MAKKAH, '2027-03-05');
const getContentAt = (now) => createTimeline('NextPrayer', now)[0].content;

beforeEach(async () => {
  await clearDevice('device');
  saveManualPlace(MAKKAH);
});

test("the next prayer is shown at its clock time in the place's own zone", () => {
  expect(getContentAt(thursday.asr - 1)).toMatchObject({
    title: 'Asr',
    value: clockIn(thursday.asr, 'Asia/Riyadh'),
  });
});

test('the timeline advances exactly at each prayer time', () => {
  const entries = createTimeline('NextPrayer', thursday.sunrise).slice(0, 6);
  expect(entries.map(({ startsAt, content }) => [startsAt, content.title])).toEqual([
    [thursday.sunrise, 'Dhuhr'],
    [thursday.dhuhr, 'Asr'],
    [thursday.asr, 'Maghrib'],
    [thursday.maghrib, 'Isha'],
    [thursday.isha, 'Fajr'],
    [friday.fajr, "Jumu'ah"],
  ]);
});

test("after Isha, Fajr carries tomorrow's date", () => {
  expect(getContentAt(thursday.isha).detail).toBe('Fri, 5 Mar\nMakkah');
});

test('the rows list the four prayers after the next one', () => {
  const labels = getContentAt(thursday.dhuhr).rows.map(({ label }) => label);
  expect(labels).toEqual(['Maghrib', 'Isha', 'Fajr', "Jumu'ah"]);
});

test("the user's minute adjustments apply", () => {
  updatePrayerSettings({ adjustmentMinutes: { asr: 5 } });
  const expectedTime = clockIn(thursday.asr + 5 * MINUTE_MS, 'Asia/Riyadh');
  expect(getContentAt(thursday.dhuhr).value).toBe(expectedTime);
});

test('without a place, the widget links to the Prayer tab and shows no time', async () => {
  await clearDevice('device');
  expect(getContentAt(thursday.fajr)).toMatchObject({
    title: 'Choose your city',
    value: '',
    url: 'marhala://prayer',
  });
});
