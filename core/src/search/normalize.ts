/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Matches every character except Latin letters, digits and Arabic letters. */
const NON_SEARCHABLE = /[^a-z0-9\u0621-\u063a\u0641-\u064a]/g;

/** Removes case, accents, spacing and punctuation: `Al-Fātiḥah` becomes `alfatihah`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_SEARCHABLE, (character) => LETTER_REPLACEMENTS[character] ?? '');
}
