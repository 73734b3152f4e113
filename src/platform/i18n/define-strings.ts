import { LANGUAGES, type Language } from '@marhala/core/account';
import { i18n, useLanguage } from './language';

/** The shape that a translation must have. Malay and Indonesian have no `_one` forms. */
export type Translation<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type KeyPath<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? WithoutPlural<`${Key}`>
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type Translate<English> = (
  key: KeyPath<English>,
  values?: Record<string, string | number>,
) => string;

/** Caches the strings that take no `values`, as i18next resolves the key again on every call. */
function createTranslator<English>(language: Language, namespace: string): Translate<English> {
  const translate = i18n.getFixedT(language, namespace) as Translate<English>;
  const cache = new Map<string, string>();
  return (key, values) => {
    if (values) return translate(key, values);
    if (!cache.has(key)) cache.set(key, translate(key));
    return cache.get(key)!;
  };
}

/**
 * Registers one feature's words, which load with its code. Gives a hook for components, and a
 * function by language for everything else. A missing string is a type error.
 */
export function defineStrings<English extends object>(
  namespace: string,
  strings: { en: English; ms: Translation<NoInfer<English>>; id: Translation<NoInfer<English>> },
): [() => Translate<English>, (language: Language) => Translate<English>] {
  const translators = {} as Record<Language, Translate<English>>;
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, strings[language]);
    translators[language] = createTranslator(language, namespace);
  }
  function useStrings(): Translate<English> {
    return translators[useLanguage()];
  }
  return [useStrings, (language) => translators[language]];
}
