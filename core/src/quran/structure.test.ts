import { formatAyahMedallion } from './format';
import {
  getJuzNumber,
  getJuzStart,
  getPageNumber,
  getPageStart,
  getSurah,
  hasBasmalahHeader,
  PAGE_COUNT,
  parseReference,
  SURAHS,
} from './structure';

test('exactly 112 surahs have a basmalah header', () => {
  expect(SURAHS.filter(({ number }) => hasBasmalahHeader(number))).toHaveLength(112);
});

test('Al-Fatihah and At-Tawbah have no basmalah header', () => {
  const surahs = SURAHS.filter(({ number }) => !hasBasmalahHeader(number));
  expect(surahs.map(({ name }) => name)).toEqual(['Al-Fatihah', 'At-Tawbah']);
});

test.each([
  [1, 1, 1, 1],
  [2, 141, 1, 21],
  [2, 142, 2, 22],
  [2, 255, 3, 42],
  [114, 6, 30, 604],
])('%i:%i is in juz %i, on page %i', (surah, ayah, expectedJuz, expectedPage) => {
  expect(getJuzNumber({ surah, ayah })).toBe(expectedJuz);
  expect(getPageNumber({ surah, ayah })).toBe(expectedPage);
});

test('juz 30 starts at An-Naba', () => {
  expect(getJuzStart(30)).toEqual({ surah: 78, ayah: 1 });
});

test('the first ayah of every page is on that page', () => {
  const pageNumbers = Array.from({ length: PAGE_COUNT }, (_, index) => index + 1);
  expect(pageNumbers.map((page) => getPageNumber(getPageStart(page)))).toEqual(pageNumbers);
});

test('parseReference accepts the last ayah of a surah', () => {
  expect(parseReference('2', '286')).toEqual({ surah: 2, ayah: 286 });
});

test.each([
  ['0', '1'],
  ['115', '1'],
  ['2', '0'],
  ['2', '287'],
  ['2', '1.5'],
  ['2', '1e2'],
  ['2', ''],
  ['baqarah', '1'],
])('parseReference rejects surah "%s", ayah "%s"', (surahText, ayahText) => {
  expect(parseReference(surahText, ayahText)).toBeNull();
});

test('getSurah throws for a number out of range', () => {
  expect(() => getSurah(115)).toThrow(RangeError);
});

test('a medallion is the end-of-ayah sign followed by Arabic-Indic digits', () => {
  expect(formatAyahMedallion(205)).toBe('\u06DD\u0662\u0660\u0665');
});
