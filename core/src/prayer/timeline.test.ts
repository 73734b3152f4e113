import { getLastThirdOfNight, getPrayerStatus, listUpcomingPrayers, MAKKAH, prayerDay } from '.';
import { placeAt } from '../places';
import { clockIn, instantAt, MINUTE_MS } from '../time';

const KUALA_LUMPUR = placeAt({ latitude: 3.139, longitude: 101.6869 });
const REYKJAVIK = placeAt({ latitude: 64.1466, longitude: -21.9426 });

function getStatusAt(place, date, clock) {
  return getPrayerStatus(place, instantAt(date, clock, place.timeZone));
}

test("after Isha, the next prayer is tomorrow's Fajr at tomorrow's time", () => {
  const { next } = getStatusAt(KUALA_LUMPUR, '2026-01-01', '22:00');
  expect(next).toMatchObject({ prayer: 'fajr', startsAt: Date.parse('2026-01-02T06:07:00+08:00') });
});

test("after midnight, the current prayer is yesterday's Isha", () => {
  expect(getStatusAt(MAKKAH, '2026-01-02', '01:00').current).toMatchObject({
    prayer: 'isha',
    date: '2026-01-01',
  });
});

test('no prayer is current between sunrise and Dhuhr', () => {
  expect(getStatusAt(MAKKAH, '2026-01-01', '09:00').current).toBeNull();
});

test('a prayer becomes current exactly at its start', () => {
  const { asr } = prayerDay(MAKKAH, '2026-01-01');
  expect(getPrayerStatus(MAKKAH, asr - 1).current.prayer).toBe('dhuhr');
  expect(getPrayerStatus(MAKKAH, asr).current.prayer).toBe('asr');
});

test("at midnight in Reykjavik, the next prayer is still yesterday's Maghrib", () => {
  const midnight = instantAt('2023-06-26', '00:00', REYKJAVIK.timeZone);
  const { next } = getPrayerStatus(REYKJAVIK, midnight);
  expect(next).toMatchObject({ prayer: 'maghrib', date: '2023-06-25' });
  expect(next.startsAt - midnight).toBeLessThan(10 * MINUTE_MS);
});

test('upcoming prayers continue into the next day', () => {
  const events = listUpcomingPrayers(MAKKAH, instantAt('2026-01-01', '18:00', MAKKAH.timeZone), 3);
  expect(events.map(({ date, prayer }) => `${date} ${prayer}`)).toEqual([
    '2026-01-01 isha',
    '2026-01-02 fajr',
    '2026-01-02 dhuhr',
  ]);
});

test('the last third of the night is measured from Maghrib to the next Fajr', () => {
  // The night from 18:20 to 05:33 lasts 673 minutes, and two thirds of it is 7 h 29 min.
  expect(clockIn(getLastThirdOfNight(MAKKAH, '2026-02-17'), MAKKAH.timeZone)).toBe('01:49');
});
