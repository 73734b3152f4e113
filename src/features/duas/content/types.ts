import type { Language } from '@marhala/core/account';

export type LocalizedText = Record<Language, string>;

/** The authored part of a dua. Its Arabic text is extracted by scripts/content/duas.ts. */
export interface DuaText {
  title: LocalizedText;
  /** In the language-neutral notation that `formatTransliteration` accepts. */
  transliteration: string;
  translation: LocalizedText;
  note?: LocalizedText;
}
