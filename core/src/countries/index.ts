import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import ms from 'i18n-iso-countries/langs/ms.json';
import { LANGUAGES, type Language } from '../account';
import { normalizeSearchText } from '../search';

for (const locale of [en, ms, id]) countries.registerLocale(locale);

/** Most users hold one of these passports, so they sort first. */
const PRIORITY_CODES = ['MY', 'ID', 'SG', 'BN'];

const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());

/** Every name of each country in all three languages, plus the code printed in its passports. */
const SEARCH_TERMS = new Map(
  COUNTRY_CODES.map((code) => {
    const names = LANGUAGES.flatMap(
      (language) => countries.getName(code, language, { select: 'all' }) ?? [],
    );
    return [code, [...names, countries.alpha2ToAlpha3(code)!].map(normalizeSearchText)];
  }),
);

export function isCountryCode(code: string): boolean {
  return SEARCH_TERMS.has(code);
}

export function getCountryName(code: string, language: Language): string {
  return countries.getName(code, language) ?? code;
}

/** Returns the ISO 3166-1 alpha-2 codes that match `query`, sorted by name in `language`. */
export function searchCountries(query: string, language: Language): string[] {
  const normalizedQuery = normalizeSearchText(query);
  const otherCodes = COUNTRY_CODES.filter((code) => !PRIORITY_CODES.includes(code))
    .map((code) => ({ code, sortKey: normalizeSearchText(getCountryName(code, language)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ code }) => code);
  return [...PRIORITY_CODES, ...otherCodes].filter((code) =>
    SEARCH_TERMS.get(code)!.some((term) => term.includes(normalizedQuery)),
  );
}
