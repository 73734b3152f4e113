import type { Language } from '../account/profile';

/** One text in every language. A missing translation is a type error. */
export type LocalizedText = Record<Language, string>;
