import type { Language } from '@marhala/core/account';

// Each language romanises these consonants differently. For example, an Indonesian reader
// pronounces "sh" as the letter sad, where an English reader pronounces it as shin.
const CONSONANT_SPELLINGS: Record<string, Record<Language, string>> = {
  ṯ: { en: 'th', ms: 'th', id: 'ts' },
  ḥ: { en: 'h', ms: 'h', id: 'h' },
  Ḥ: { en: 'H', ms: 'H', id: 'H' },
  ḏ: { en: 'dh', ms: 'dz', id: 'dz' },
  Ḏ: { en: 'Dh', ms: 'Dz', id: 'Dz' },
  š: { en: 'sh', ms: 'sy', id: 'sy' },
  ṣ: { en: 's', ms: 's', id: 'sh' },
  ḍ: { en: 'd', ms: 'dh', id: 'dh' },
  ṭ: { en: 't', ms: 't', id: 'th' },
  ẓ: { en: 'z', ms: 'z', id: 'zh' },
};

/** Respells `notation`, which has one character for each consonant above, for `language`. */
export function formatTransliteration(notation: string, language: Language): string {
  return [...notation].map((letter) => CONSONANT_SPELLINGS[letter]?.[language] ?? letter).join('');
}
