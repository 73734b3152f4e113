import type { Profile } from '@marhala/core/account';
import { setLanguage } from '@/platform/i18n';
import { createSavedStore } from '@/platform/storage';
import type { ReadingSize, ThemeChoice } from '@/ui';

interface Preferences {
  language: Profile['locale'];
  theme: ThemeChoice;
  readingSize: ReadingSize;
}

export const usePreferences = createSavedStore<Preferences>({
  name: 'preferences',
  owner: 'device',
  initial: { language: 'system', theme: 'system', readingSize: 'medium' },
});

setLanguage(usePreferences.getState().language);
usePreferences.subscribe(({ language }) => setLanguage(language));
