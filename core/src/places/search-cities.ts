import { distance as getEditDistance } from 'fastest-levenshtein';
import type { Place } from '../prayer';
import { normalizeSearchText } from '../search';
import { CITY_ALIASES } from './aliases';
import { CITIES, toPlace, type City } from './cities';

interface IndexEntry {
  key: string;
  city: City;
}

type Matcher = (key: string, query: string) => boolean;

const MAX_RESULT_COUNT = 12;
/** The shortest query that tolerates each number of edits. */
const MIN_QUERY_LENGTHS = { 1: 4, 2: 7 };

let searchIndex: IndexEntry[] | undefined;

function buildSearchIndex(): IndexEntry[] {
  return CITIES.flatMap((city) => {
    const aliases = CITY_ALIASES[`${city.area.country}:${city.name}`] ?? [];
    return [city.name, ...aliases].map((name) => ({ key: normalizeSearchText(name), city }));
  });
}

function isWithinEdits(key: string, query: string, editCount: 1 | 2): boolean {
  return (
    query.length >= MIN_QUERY_LENGTHS[editCount] &&
    Math.abs(key.length - query.length) <= editCount &&
    getEditDistance(key, query) <= editCount
  );
}

/** From the best kind of match to the worst. */
const MATCHERS: Matcher[] = [
  (key, query) => key === query,
  (key, query) => key.startsWith(query),
  (key, query) => isWithinEdits(key, query, 1),
  (key, query) => key.includes(query),
  (key, query) => isWithinEdits(key, query, 2),
  (key, query) => isWithinEdits(key.slice(0, query.length), query, 1),
];

/** Returns matching cities, ordered by the kind of match and then by population. */
export function searchCities(text: string): Place[] {
  // Text after a comma is a state or country, as in "Bandung, Indonesia".
  const query = normalizeSearchText(text.replace(/,.*/, ''));
  if (!query) return [];
  searchIndex ??= buildSearchIndex();

  const matches = new Set<City>();
  for (const isMatch of MATCHERS) {
    for (const { key, city } of searchIndex) {
      if (matches.size === MAX_RESULT_COUNT) break;
      if (isMatch(key, query)) matches.add(city);
    }
  }
  return [...matches].map(toPlace);
}
