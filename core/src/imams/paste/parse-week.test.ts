import fc from 'fast-check';
import { EMPTY_ASSIGNMENT } from '..';
import { publishImamWeek } from '../editor';
import { MAX_PASTE_LENGTH, parsePastedWeek } from '.';

const OPTIONS = { mosque: 'masjid_al_haram', weekStart: '2027-01-10' };
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

function createEntry(date, prayer, imamName, otherNames = {}) {
  return { ...EMPTY_ASSIGNMENT, date, prayer, imamName, ...otherNames };
}

function parseText(text, options = {}) {
  return parsePastedWeek(text, { ...OPTIONS, ...options });
}

const GRID = 'Day,Fajr,Dhuhr\nThursday,Idris,Harun\nFriday,Yunus,Ilyas';
const GRID_ENTRIES = [
  createEntry(THURSDAY, 'fajr', 'Idris'),
  createEntry(THURSDAY, 'dhuhr', 'Harun'),
  createEntry(FRIDAY, 'fajr', 'Yunus'),
  createEntry(FRIDAY, 'jumuah', 'Ilyas'),
];

test.each(
  Object.entries({
    commas: GRID,
    tabs: GRID.replaceAll(',', '\t'),
    semicolons: GRID.replaceAll(',', ';'),
    'padded cells': GRID.replaceAll(',', ' ,\u00A0'),
    'a byte-order mark and mixed line endings': `\uFEFF${GRID.replace('\n', '\r\n')}\r`,
    'empty rows': `\n${GRID.replaceAll('\n', '\n\n,,\n')}\n\n`,
    'empty columns': GRID.replace(/^|$/gm, ','),
    'a title': `Imam schedule, Masjid al-Haram\n10 Jan,16 Jan\n\n${GRID}`,
    'a title with another delimiter': `Imams, week 2; final\n${GRID.replaceAll(',', '\t')}`,
    'a title made of heading words': `Jadual Imam, Solat Fardu\n${GRID}`,
    'a repeated header': GRID.replace('\nFriday', '\nDay,Fajr,Dhuhr\nFriday'),
    'an empty corner cell': GRID.replace('Day', ''),
    'mixed-case headings': GRID.replace('Day,Fajr,Dhuhr\nThursday', 'DAY,fajr,DhUhR\nTHURSDAY'),
    'Malay headings': 'Hari,Subuh,Zohor / Jumaat\nKhamis,Idris,Harun\nJumaat,Yunus,Ilyas',
    'Indonesian headings':
      "No.;Hari/Tanggal;Sholat Shubuh;Dzuhur\n1;Kamis, 14/1;Idris;Harun\n2;Jum'at, 15/1;Yunus;Ilyas",
    'a Khatib column': 'Day,Fajr,Dhuhr,Khatib\nThu,Idris,Harun,-\nFri,Yunus,,Ilyas',
    'days across the top': 'Imams\nPrayer,Thu,Friday\nFajr,Idris,Yunus\nDhuhr,Harun,Ilyas',
    'Malay days across the top': 'Hari,Khamis,Jumaat\nSubuh,Idris,Yunus\nZohor,Harun,Ilyas',
    'prayers in the last column': 'Friday,Thu,Prayer\nYunus,Idris,Fajr\nIlyas,Harun,Dhuhr',
    'one row per prayer':
      "Imam,Prayer,Date,Notes\nIlyas,Jumu'ah,15/1,x\nYunus,Fajr,15/1\nHarun,Dhuhr,14/1\nIdris,Fajr,14/1",
    'merged day cells':
      'Tarikh,Solat,Waktu,Nama Imam\n14/1,Subuh,5:40,Idris\n,Zohor,12:30,Harun\n15/1,Subuh,5:41,Yunus\n,Jumaat,12:30,Ilyas',
  }),
)('a table with %s gives the same entries', (_name, text) => {
  expect(parseText(text)).toEqual({ ok: true, entries: GRID_ENTRIES });
});

test.each([
  'Date,Prayer,Imam,Reserve imam,Muezzin name\nThu,Fajr,Idris,Harun,Anas',
  'Hari,Subuh,Imam cadangan Subuh,Bilal Subuh\nKamis,Idris,Harun,Anas',
  ',Thu\nFajr,Idris\nFajr (reserve),Harun\nFajr muezzin,Anas',
])('a reserve and a muezzin are read from %j', (text) => {
  expect(parseText(text).entries).toEqual([
    createEntry(THURSDAY, 'fajr', 'Idris', { reserveName: 'Harun', muezzinName: 'Anas' }),
  ]);
});

test('Taraweeh is read in Ramadan', () => {
  expect(parseText('Hari,Tarawih\nAhad,Idris', { weekStart: '2027-02-07' }).entries).toEqual([
    createEntry('2027-02-07', 'taraweeh', 'Idris'),
  ]);
});

test.each(['Dr. Idris, Lc.', 'الشيخ إدريس', 'Идрис', '<b>Idris</b>', "'Imran"])(
  'the name %s is preserved',
  (name) => {
    expect(parseText(`Day,Fajr\nThu,"${name}"`).entries).toEqual([
      createEntry(THURSDAY, 'fajr', name),
    ]);
  },
);

test('a semicolon inside a name is not taken as the delimiter', () => {
  expect(parseText('Prayer,Thu\nFajr,Idris; Harun').entries).toEqual([
    createEntry(THURSDAY, 'fajr', 'Idris; Harun'),
  ]);
});

test('a known name takes its stored letter case', () => {
  const history = [createEntry('2027-01-03', 'asr', 'Sheikh Idris')];
  expect(parseText('Day,Fajr\nThu,SHEIKH IDRIS', { history }).entries[0].imamName).toBe(
    'Sheikh Idris',
  );
});

test("a Mosque column selects this mosque's rows", () => {
  const text = 'Mosque,Day,Fajr\nMasjid Nabawi,Thu,Dawud\nMasjidil Haram,Thu,Idris';
  expect(parseText(text).entries).toEqual([createEntry(THURSDAY, 'fajr', 'Idris')]);
});

test.each([
  ['unknownHeading', 'Day,Fajr,Magirb\nThu,Idris,Harun', 1, 3],
  ['unknownHeading', 'Day,Fajr,Muezzin\nThu,Idris,Anas', 1, 3],
  ['unknownHeading', 'Day,Fajr,Maghrib & Isha\nThu,Idris,Harun', 1, 3],
  ['missingHeading', 'Day,Fajr\nThu,Dr. Idris, Lc.', 2, 3],
  ['invalidDay', 'Title\n\nDay,Fajr\n21/01/2027,Idris', 4, 1],
  ['invalidDay', 'Date,Prayer,Imam\n21/1,Fajr,Idris\n,Asr,Harun', 2, 1],
  ['invalidDay', 'Prayer,Thu,21/1\nFajr,Idris,Harun', 1, 3],
  ['missingDay', 'Day,Fajr\nThu,Idris\n,Harun', 3, 2],
  ['conflictingDay', 'Day,Date,Fajr\nThu,15/1,Idris', 2, 2],
  ['unknownPrayer', 'Date,Prayer,Imam\nThu,Duha,Idris', 2, 2],
  ['missingPrayer', 'Date,Prayer,Imam\nThu,,Idris', 2, 3],
  ['notFriday', 'Date,Prayer,Imam\nThu,Jumuah,Idris', 2, 3],
  ['notRamadan', 'Day,Taraweeh\nThu,Idris', 2, 2],
  ['unknownMosque', 'Mosque,Day,Fajr\nQuba,Thu,Idris', 2, 1],
  ['otherMosque', `Jadual Masjid Nabawi\n${GRID}`, 1, 1],
  ['invalidName', 'Day,Fajr\nThu,#REF!', 2, 2],
  ['invalidName', 'Day,Fajr\nThu,5:40 AM', 2, 2],
  ['invalidName', 'Day,Fajr\nThu,sda', 2, 2],
  ['nameTooLong', `Day,Fajr\nThu,${'x'.repeat(81)}`, 2, 2],
  ['conflictingName', 'Day,Fajr\nThu,Idris\n14/1,Harun', 3, 2],
  ['missingImam', 'Date,Prayer,Imam,Muezzin\nThu,Fajr,,Anas', 2, 4],
  ['malformedQuotes', 'Day,Fajr\nThu,"Idris\nFri,Harun', 2, 2],
])('%s is reported for %j at row %i, column %i', (code, text, row, column) => {
  expect(parseText(text)).toEqual({
    ok: false,
    reason: 'invalidCells',
    issues: [expect.objectContaining({ code, row, column })],
  });
});

test.each([
  ['noHeader', 'Thursday,Idris,Harun'],
  ['noNames', 'Day,Fajr,Asr\nThu,TBA,-'],
  ['tooLarge', GRID.padEnd(MAX_PASTE_LENGTH + 1, '\n')],
])('the whole input is rejected as %s', (reason, text) => {
  expect(parseText(text)).toEqual({ ok: false, reason });
});

test('any table is either rejected or accepted by the publish schema', () => {
  const cell = fc.constantFrom(
    '',
    'Day',
    'Prayer',
    'Imam',
    'Fajr',
    'Jumaat',
    'Thu',
    '14/1',
    'Idris',
    '1',
    '"',
  );
  const table = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 4 });
  fc.assert(
    fc.property(table, (rows) => {
      const result = parseText(rows.map((cells) => cells.join(',')).join('\n'));
      return (
        !result.ok ||
        publishImamWeek.input.safeParse({ ...OPTIONS, changes: result.entries }).success
      );
    }),
    { seed: 1448, numRuns: 5000 },
  );
});
