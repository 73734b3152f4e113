import { LANGUAGES, type Language } from '@marhala/core/account';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { readTextAsset } from '@/platform/text-asset';
import arabicAsset from '../../../assets/content/quran/ar.txt';
import englishAsset from '../../../assets/content/quran/en.txt';
import indonesianAsset from '../../../assets/content/quran/id.txt';
import malayAsset from '../../../assets/content/quran/ms.txt';

/** The Arabic text, or its translation into one of the app's languages. */
type Edition = 'ar' | Language;

/** One string for each surah, with its ayat separated by tabs. */
export type EditionText = readonly string[];

interface EditionResult {
  /** Undefined until the edition has loaded. */
  text: EditionText | undefined;
  hasError: boolean;
  retryLoad(): void;
}

const ASSETS: Record<Edition, number> = {
  ar: arabicAsset,
  en: englishAsset,
  id: indonesianAsset,
  ms: malayAsset,
};

const useLoadedEditions = create<Partial<Record<Edition, EditionText>>>(() => ({}));
const loadPromises: Partial<Record<Edition, Promise<void>>> = {};

/** Reads `edition` once. A failed read is not cached, so the next call retries it. */
function loadEdition(edition: Edition): Promise<void> {
  return (loadPromises[edition] ??= readTextAsset(ASSETS[edition]).then(
    (content) => useLoadedEditions.setState({ [edition]: content.split('\n') }),
    (error: unknown) => {
      delete loadPromises[edition];
      throw error;
    },
  ));
}

export async function loadAllEditions(): Promise<void> {
  for (const edition of ['ar', ...LANGUAGES] as const) await loadEdition(edition);
}

/** Loads `edition` on first use. `none` loads nothing. */
export function useEdition(edition: Edition | 'none'): EditionResult {
  const text = useLoadedEditions((loaded) => (edition === 'none' ? undefined : loaded[edition]));
  const [failedEdition, setFailedEdition] = useState<Edition>();
  const hasError = !text && failedEdition === edition;

  useEffect(() => {
    if (edition !== 'none' && !hasError) {
      loadEdition(edition).catch(() => setFailedEdition(edition));
    }
  }, [edition, hasError]);

  return { text, hasError, retryLoad: () => setFailedEdition(undefined) };
}

/** Returns the ayat of surah `surahNumber`, indexed by `ayah - 1`. */
export function getAyahTexts(text: EditionText, surahNumber: number): string[] {
  return text[surahNumber - 1]!.split('\t');
}
