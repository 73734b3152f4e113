import { getCountryName, isCountryCode, searchCountries } from '.';

test('an empty query lists Malaysia and Indonesia first', () => {
  expect(searchCountries('', 'en').slice(0, 2)).toEqual(['MY', 'ID']);
});

test.each([
  ['  SINGAPURA ', 'SG'],
  ['belanda', 'NL'],
  ['cote divoire', 'CI'],
  ['MYS', 'MY'],
])('the query "%s" finds %s', (query, expectedCode) => {
  expect(searchCountries(query, 'en')).toContain(expectedCode);
});

test('country names follow the language', () => {
  expect(getCountryName('SG', 'ms')).toBe('Singapura');
});

test('an unassigned code is not a country', () => {
  expect(isCountryCode('ZZ')).toBe(false);
});
