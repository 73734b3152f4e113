import type { Language } from '@marhala/core/account';
import type { Dua } from './content';
import { getStrings } from './strings';
import { formatTransliteration } from './transliteration';

export function formatSource({ isQuranic, reference }: Dua, language: Language): string {
  const t = getStrings(language);
  return t(isQuranic ? 'quranSource' : 'source', { reference });
}

export function formatDuaForSharing(dua: Dua, language: Language): string {
  return [
    dua.title[language],
    dua.arabic,
    formatTransliteration(dua.transliteration, language),
    dua.translation[language],
    formatSource(dua, language),
  ].join('\n\n');
}
