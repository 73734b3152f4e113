import fc from 'fast-check';
import { searchQuran } from './search';
import { isValidReference, SURAHS } from './structure';

test.each([
  '2:255',
  '2 255',
  ' 2.255 ',
  'QS 2 : 255',
  'surah 2 ayat 255',
  'baqarah 255',
  'Al-Baqarah ayat 255',
  'Al-Baqarah 2:255',
  'ayat kursi',
  'Ayatul Kursi',
  'ayat al-kursi',
  'kursiy',
])('"%s" finds 2:255 first', (query) => {
  expect(searchQuran(query)[0].reference).toEqual({ surah: 2, ayah: 255 });
});

test.each([
  ['baqarah', 2],
  ['albaqoroh', 2],
  ['bakara', 2],
  ['baqrah', 2],
  ['fatehah', 1],
  ['Ali Imran', 3],
  ['taubah', 9],
  ['kahfi', 18],
  ['toha', 20],
  ['Yasin', 36],
  ['Yaseen', 36],
  ['surat yaasiin', 36],
  ['36', 36],
  ['ar rohman', 55],
  ['waqiah', 56],
  ['Asy-Syams', 91],
  ['dhuha', 93],
  ['insyirah', 94],
  ['al kautsar', 108],
  ['lahab', 111],
  ['nas', 114],
])('"%s" finds surah %i first', (query, surah) => {
  expect(searchQuran(query)[0]).toEqual({ kind: 'surah', reference: { surah, ayah: 1 } });
});

test.each(['name', 'arabicName'])('every surah is the first result for its own %s', (field) => {
  const firstResults = SURAHS.map((surah) => searchQuran(surah[field])[0]?.reference.surah);
  expect(firstResults).toEqual(SURAHS.map(({ number }) => number));
});

test.each(['juz 30', 'Juzuk 30', 'juz30', 'juz amma'])('"%s" finds the last juz', (query) => {
  expect(searchQuran(query)).toEqual([{ kind: 'juz', reference: { surah: 78, ayah: 1 } }]);
});

test.each(['page 42', 'halaman 42', 'muka surat 42'])('"%s" finds that page', (query) => {
  expect(searchQuran(query)).toEqual([{ kind: 'page', reference: { surah: 2, ayah: 253 } }]);
});

test('a number alone finds the surah, the juz and the page', () => {
  expect(searchQuran('18').map(({ kind }) => kind)).toEqual(['surah', 'juz', 'page']);
});

test.each(['', '?', '0', '2:287', '115:1', 'fatihah 8', 'juz 31', 'page 605', 'xylophone'])(
  '"%s" finds nothing',
  (query) => {
    expect(searchQuran(query)).toEqual([]);
  },
);

test('every result of any query is an ayah that exists', () => {
  const token = fc.oneof(fc.string(), fc.nat(700), fc.constantFrom('juz', 'page', 'al', ':'));
  fc.assert(
    fc.property(fc.array(token, { maxLength: 3 }), (tokens) =>
      searchQuran(tokens.join(' ')).every(({ reference }) => isValidReference(reference)),
    ),
    { seed: 1, numRuns: 500 },
  );
});
