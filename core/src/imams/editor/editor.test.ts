import { EMPTY_ASSIGNMENT } from '..';
import {
  copyPreviousWeek,
  fillPrayerAcrossWeek,
  listChanges,
  mergeEntries,
  publishImamWeek,
  suggestNames,
} from '.';

const WEEK_START = '2027-01-10';

function createEntry(fields) {
  return { ...EMPTY_ASSIGNMENT, date: WEEK_START, prayer: 'fajr', imamName: 'Idris', ...fields };
}

describe('drafts', () => {
  test('an override replaces the entry for its slot only', () => {
    const asr = createEntry({ prayer: 'asr' });
    const override = createEntry({ imamName: 'Harun' });
    expect(mergeEntries([createEntry(), asr], [override])).toEqual([asr, override]);
  });

  test('an edit equal to the published entry is not a change', () => {
    expect(listChanges([createEntry()], [createEntry()])).toEqual([]);
  });

  test('clearing a published slot is a change', () => {
    const cleared = createEntry(EMPTY_ASSIGNMENT);
    expect(listChanges([createEntry()], [cleared])).toEqual([cleared]);
  });

  test('clearing an unpublished slot is not a change', () => {
    expect(listChanges([], [createEntry(EMPTY_ASSIGNMENT)])).toEqual([]);
  });

  test('filling Dhuhr across the week skips Friday', () => {
    const edits = fillPrayerAcrossWeek(WEEK_START, 'dhuhr', createEntry());
    expect(edits.map(({ date }) => date.slice(-2))).toEqual(['10', '11', '12', '13', '14', '16']);
  });

  test('copying moves only the previous week forward by seven days', () => {
    const published = [
      createEntry({ date: '2027-01-04', muezzinName: 'Anas' }),
      createEntry({ date: '2026-12-29' }),
    ];
    expect(copyPreviousWeek(published, WEEK_START)).toEqual([
      createEntry({ date: '2027-01-11', muezzinName: 'Anas' }),
    ]);
  });

  test('copying drops Taraweeh once Ramadan has ended', () => {
    const published = [createEntry({ date: '2027-03-05', prayer: 'taraweeh' })];
    expect(copyPreviousWeek(published, '2027-03-07')).toEqual([]);
  });
});

describe('suggestNames', () => {
  const history = [
    createEntry({ imamName: 'Harun', muezzinName: 'Anas' }),
    createEntry({ imamName: 'Harun', prayer: 'asr' }),
    createEntry({ imamName: 'Al-Idrīs', prayer: 'isha' }),
  ];
  const query = { field: 'imamName', prayer: 'isha', text: '' };

  test('ranks the usual imam of the prayer first', () => {
    expect(suggestNames(history, query)).toEqual(['Al-Idrīs', 'Harun']);
  });

  test('matches regardless of case, accents and punctuation', () => {
    expect(suggestNames(history, { ...query, text: 'al idris' })).toEqual(['Al-Idrīs']);
  });

  test('offers only muezzins for the muezzin field', () => {
    expect(suggestNames(history, { ...query, field: 'muezzinName' })).toEqual(['Anas']);
  });
});

test.each([
  ['dateOutsideWeek', [{ date: '2027-01-17' }]],
  ['required', [{ date: 'tomorrow' }]],
  ['invalidSlot', [{ prayer: 'jumuah' }]],
  ['invalidSlot', [{ date: '2027-01-15', prayer: 'dhuhr' }]],
  ['invalidSlot', [{ prayer: 'taraweeh' }]],
  ['duplicateSlot', [{}, {}]],
  ['required', [{ imamName: ' ', muezzinName: 'Anas' }]],
  ['tooLong:80', [{ imamName: 'x'.repeat(81) }]],
  ['required', []],
])('publishImamWeek reports %s for the changes %j', (expected, changes) => {
  const input = {
    mosque: 'masjid_nabawi',
    weekStart: WEEK_START,
    changes: changes.map(createEntry),
  };
  expect(publishImamWeek.input.safeParse(input).error.issues[0].message).toBe(expected);
});
