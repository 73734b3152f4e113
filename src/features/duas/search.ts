import { LANGUAGES, type Language } from '@marhala/core/account';
import { normalizeSearchText } from '@marhala/core/search';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from './categories';
import { DUA_IDS, getDua, type Dua } from './content';
import { getStrings } from './strings';
import { formatTransliteration } from './transliteration';

interface SearchResult {
  dua: Dua;
  /** The first category that contains the dua. */
  categoryId: CategoryId;
}

interface IndexEntry extends SearchResult {
  titleText: string;
  fullText: string;
}

/** Words that describe every entry, as in "doa sebelum tidur". */
const STOP_WORDS = ['dua', 'doa', 'dzikir', 'zikir', 'dhikr', 'bacaan', 'for', 'untuk'];

const indexByLanguage: Partial<Record<Language, IndexEntry[]>> = {};

/** Also collapses doubled letters, which romanised Arabic spells inconsistently. */
function normalizeSpelling(text: string): string {
  return normalizeSearchText(text).replace(/([a-z])\1+/g, '$1');
}

function createIndexEntry(dua: Dua, language: Language): IndexEntry {
  const t = getStrings(language);
  const categoryIds = CATEGORY_IDS.filter((categoryId) =>
    CATEGORIES[categoryId].duas.some(({ id }) => id === dua.id),
  );
  const titles = Object.values(dua.title);
  const fields = [
    ...titles,
    ...categoryIds.map((categoryId) => t(`set.${categoryId}`)),
    ...LANGUAGES.map((spelling) => formatTransliteration(dua.transliteration, spelling)),
    dua.translation[language],
    dua.arabic,
  ];
  return {
    dua,
    categoryId: categoryIds[0]!,
    titleText: titles.map(normalizeSpelling).join(' '),
    fullText: fields.map(normalizeSpelling).join(' '),
  };
}

/** Returns the duas that contain every word of `query`, with title matches first. */
export function searchDuas(query: string, language: Language): SearchResult[] {
  const words = query.split(/\s+/).map(normalizeSpelling).filter(Boolean);
  if (words.length === 0) return [];
  const keywords = words.filter((word) => !STOP_WORDS.includes(word));
  const hasAllKeywords = (text: string): boolean => keywords.every((word) => text.includes(word));

  indexByLanguage[language] ??= DUA_IDS.map((id) => createIndexEntry(getDua(id), language));
  const matches = indexByLanguage[language].filter(({ fullText }) => hasAllKeywords(fullText));
  return [
    ...matches.filter(({ titleText }) => hasAllKeywords(titleText)),
    ...matches.filter(({ titleText }) => !hasAllKeywords(titleText)),
  ];
}
