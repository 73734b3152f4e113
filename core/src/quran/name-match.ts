import { distance } from 'fastest-levenshtein';
import { normalizeSearchText } from '../search';

/** Applied in order, so that English, Malay and Indonesian spellings of a name share one key. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/sy|sh/g, 's'],
  [/ts|th/g, 't'],
  [/dz|dh|dl/g, 'd'],
  [/q/g, 'k'],
  [/oo|w/g, 'u'],
  [/e|y/g, 'i'],
  [/o/g, 'a'],
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

const DEFINITE_ARTICLE = /^(a(l|n|r|z|dh?|dz|s[hy]?|th?)[ -]|\u0627\u0644)/i;
const MIN_FUZZY_LENGTH = 4;

/** Lower is better. */
export const MATCH_RANK = { exact: 0, prefix: 1, substring: 2, fuzzy: 3, none: 4 };

function normalizeSpelling(text: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeSearchText(text),
  );
}

/** Returns the comparison keys of `name`, with and without its definite article. */
export function createSearchKeys(name: string): string[] {
  return [name, name.replace(DEFINITE_ARTICLE, '')].map(normalizeSpelling).filter(Boolean);
}

function rankKey(queryKey: string, nameKey: string): number {
  if (nameKey === queryKey) return MATCH_RANK.exact;
  if (nameKey.startsWith(queryKey)) return MATCH_RANK.prefix;
  if (queryKey.length < MIN_FUZZY_LENGTH) return MATCH_RANK.none;
  if (nameKey.includes(queryKey)) return MATCH_RANK.substring;
  return distance(queryKey, nameKey) === 1 ? MATCH_RANK.fuzzy : MATCH_RANK.none;
}

/** Returns the best `MATCH_RANK` of any pair of `queryKeys` and `nameKeys`. */
export function rankMatch(queryKeys: string[], nameKeys: string[]): number {
  const ranks = queryKeys.flatMap((queryKey) => nameKeys.map((key) => rankKey(queryKey, key)));
  return Math.min(MATCH_RANK.none, ...ranks);
}
