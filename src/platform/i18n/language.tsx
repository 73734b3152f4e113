import './plural-rules';
import { LANGUAGES, type Language } from '@marhala/core/account';
import { createInstance } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { getDeviceLanguageCodes } from './device-languages';

function getDeviceLanguage(): Language {
  // Older Android versions still call Indonesian "in".
  const codes = getDeviceLanguageCodes().map((languageCode) =>
    languageCode === 'in' ? 'id' : languageCode,
  );
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

export const i18n = createInstance({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // React draws strings as text, so escaping would show as &amp;.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
}).use(initReactI18next);
void i18n.init();

export function setLanguage(choice: Language | 'system'): void {
  const language = choice === 'system' ? getDeviceLanguage() : choice;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

const LanguageContext = createContext<Language | null>(null);

/** Holds the app's only i18next subscription, as `useTranslation` is too slow for every component. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  useTranslation(undefined, { i18n });
  return <LanguageContext value={currentLanguage()}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  // The root error boundary renders outside LanguageProvider.
  return use(LanguageContext) ?? currentLanguage();
}
