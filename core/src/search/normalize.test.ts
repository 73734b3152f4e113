import { normalizeSearchText } from '.';

test.each([
  ['case', 'MAKKAH', 'makkah'],
  ['accents', 'Fātiḥah', 'fatihah'],
  ['letters without a decomposition', 'Tromsø', 'tromso'],
  ['spacing', '  kuala   lumpur ', 'kualalumpur'],
  ['punctuation', 'at-ta’if', 'attaif'],
  ['full-width digits', '３６', '36'],
  ['Arabic vowel marks', 'مَكَّة', 'مكة'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
