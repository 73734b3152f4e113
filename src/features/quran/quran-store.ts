import type { Language } from '@marhala/core/account';
import type { AyahReference } from '@marhala/core/quran';
import { currentLanguage, useLanguage } from '@/platform/i18n';
import { createSavedStore } from '@/platform/storage';

export type TranslationChoice = Language | 'none';

export interface QuranState {
  lastRead: (AyahReference & { updatedAt: number }) | null;
  /** Newest first. */
  bookmarks: AyahReference[];
  /** `auto` follows the app's language. */
  translation: TranslationChoice | 'auto';
}

export const useQuranStore = createSavedStore<QuranState>({
  name: 'quran',
  owner: 'device',
  initial: { lastRead: null, bookmarks: [], translation: 'auto' },
});

function isSameAyah(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}

export function saveLastRead({ surah, ayah }: AyahReference): void {
  useQuranStore.setState({ lastRead: { surah, ayah, updatedAt: Date.now() } });
}

export function useIsBookmarked(reference: AyahReference): boolean {
  return useQuranStore(({ bookmarks }) =>
    bookmarks.some((bookmark) => isSameAyah(bookmark, reference)),
  );
}

export function setBookmarked(reference: AyahReference, isBookmarked: boolean): void {
  useQuranStore.setState(({ bookmarks }) => {
    const otherBookmarks = bookmarks.filter((bookmark) => !isSameAyah(bookmark, reference));
    return { bookmarks: isBookmarked ? [reference, ...otherBookmarks] : otherBookmarks };
  });
}

export function useTranslationChoice(): TranslationChoice {
  const language = useLanguage();
  return useQuranStore(({ translation }) => (translation === 'auto' ? language : translation));
}

/** Choosing the app's own language restores `auto`. */
export function setTranslationChoice(choice: TranslationChoice): void {
  useQuranStore.setState({ translation: choice === currentLanguage() ? 'auto' : choice });
}
