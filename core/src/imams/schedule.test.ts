import { MADINAH, prayerDay } from '../prayer';
import { EMPTY_ASSIGNMENT, getWeekStart, groupWeekByImam, isValidSlot, listMosquePrayers } from '.';

const FRIDAY = '2027-01-15';

function createEntry(date, prayer, imamName) {
  return { ...EMPTY_ASSIGNMENT, date, prayer, imamName };
}

function listPrayerNames(date, entries = []) {
  return listMosquePrayers('masjid_al_haram', date, entries).map(({ prayer }) => prayer);
}

test.each([
  ['2027-01-10', '2027-01-10'],
  ['2027-01-16', '2027-01-10'],
  ['2027-01-01', '2026-12-27'],
])('the week of %s starts on Sunday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test("Jumu'ah replaces Dhuhr on a Friday", () => {
  expect(listPrayerNames(FRIDAY)).toEqual(['fajr', 'jumuah', 'asr', 'maghrib', 'isha']);
});

test("each prayer has its own mosque's time", () => {
  const { fajr, dhuhr, asr, maghrib, isha } = prayerDay(MADINAH, FRIDAY);
  const startTimes = listMosquePrayers('masjid_nabawi', FRIDAY, []).map(({ startsAt }) => startsAt);
  expect(startTimes).toEqual([fajr, dhuhr, asr, maghrib, isha]);
});

// Umm al-Qura: 1 Ramadan 1448 is 2027-02-08, and 1 Shawwal is 2027-03-09.
test.each([
  ['2027-02-06', false],
  ['2027-02-07', true],
  ['2027-03-07', true],
  ['2027-03-08', false],
])('Taraweeh is listed on the evening of %s: %s', (date, expected) => {
  expect(listPrayerNames(date).includes('taraweeh')).toBe(expected);
});

test.each([
  ['2027-02-05', false],
  ['2027-02-06', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
])('Taraweeh can be assigned on %s: %s', (date, expected) => {
  expect(isValidSlot({ date, prayer: 'taraweeh' })).toBe(expected);
});

test('Taraweeh that staff assigned outside the calendar month is listed', () => {
  const entries = [createEntry('2027-03-08', 'taraweeh', 'Idris')];
  expect(listPrayerNames('2027-03-08', entries)).toContain('taraweeh');
});

test('groupWeekByImam orders names, prayers and dates, and excludes other weeks', () => {
  const entries = [
    createEntry('2027-01-17', 'fajr', 'Yunus'),
    createEntry('2027-01-12', 'isha', 'Idris'),
    createEntry('2027-01-12', 'fajr', 'Idris'),
    createEntry('2027-01-10', 'fajr', 'Idris'),
    createEntry('2027-01-10', 'asr', 'Harun'),
  ];
  expect(groupWeekByImam(entries, '2027-01-10')).toEqual([
    { imamName: 'Harun', prayers: [{ prayer: 'asr', dates: ['2027-01-10'] }] },
    {
      imamName: 'Idris',
      prayers: [
        { prayer: 'fajr', dates: ['2027-01-10', '2027-01-12'] },
        { prayer: 'isha', dates: ['2027-01-12'] },
      ],
    },
  ]);
});
