import { parseAmount, placeAt, planItinerary, prayerDay, qiblaBearing, searchCities } from '.';
import { clockIn } from './time';

test('a searched city has prayer times', () => {
  const [makkah] = searchCities('mecca');
  expect(clockIn(prayerDay(makkah, '2026-02-18').isha, makkah.timeZone)).toBe('20:20');
});

test('a located place has a Qibla bearing', () => {
  expect(qiblaBearing(placeAt({ latitude: 3.139, longitude: 101.6869 }))).toBeCloseTo(292.5, 0);
});

test('a trip with only its required fields can be planned', () => {
  const items = planItinerary({
    arrival: '2027-03-01',
    departure: '2027-03-04',
    meccaNights: 2,
    medinaNights: 1,
    pace: 'standard',
    travellers: 2,
    firstCity: 'mecca',
  });
  const firstDayRites = items.filter(({ day, kind }) => day === 1 && kind === 'rite');
  expect(firstDayRites.map(({ riteId }) => riteId)).toEqual(['ihram', 'tawaf', 'sai', 'tahallul']);
});

test('an amount is parsed to cents', () => {
  expect(parseAmount('RM 20,50', 'ms')).toEqual({ ok: true, cents: 2050 });
});
