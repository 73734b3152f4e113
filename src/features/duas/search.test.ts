import { getDua } from './content';
import { searchDuas } from './search';

function searchIds(query, language) {
  return searchDuas(query, language).map(({ dua }) => dua.id);
}

test.each([
  ['sleep', 'en', 'sleep'],
  ['doa sebelum tidur', 'ms', 'sleep'],
  ['naik kendaraan', 'en', 'vehicle'],
  ['ayat kursi', 'id', 'ayat-al-kursi'],
  ['labaik', 'en', 'talbiyah'],
  ['rabbana atina', 'id', 'yemeni-corner'],
])('"%s" in %s ranks %s first', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

test('a title match ranks above a translation match', () => {
  const duaIds = searchIds('praise', 'en');
  expect(duaIds.indexOf('talbiyah')).toBeGreaterThan(duaIds.indexOf('subhanallah-bihamdih'));
});

test('Arabic matches without its vowel marks', () => {
  const unvowelledText = getDua('sleep').arabic.replace(/\p{Mark}/gu, '');
  expect(searchIds(unvowelledText, 'en')).toEqual(['sleep']);
});

test('a query of only punctuation matches nothing', () => {
  expect(searchIds('.*(', 'en')).toEqual([]);
});
