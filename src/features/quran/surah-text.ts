import { LANGUAGES, type Language } from '@marhala/core/account';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { readTextAsset } from '@/platform/text-asset';
import { TEXT_PARTS } from './text-parts.generated';

/** The Arabic text, or its translation into one of the app's languages. */
type Edition = 'ar' | Language;

interface SurahText {
  /** Indexed by `ayah - 1`. Undefined until loaded. */
  ayahTexts: string[] | undefined;
  hasError: boolean;
  retryLoad(): void;
}

/** Each loaded surah's ayat, separated by tabs, by cache key. */
const useSurahCache = create<Partial<Record<string, string>>>(() => ({}));
const loadPromises: Partial<Record<string, Promise<void>>> = {};

const getCacheKey = (edition: string, surahNumber: number): string => `${edition}/${surahNumber}`;

/** Reads the file that holds `surahNumber`, once. The next call retries a failed read. */
function loadSurah(edition: Edition, surahNumber: number): Promise<void> {
  const { firstSurah, assets } = TEXT_PARTS.findLast((part) => part.firstSurah <= surahNumber)!;
  const fileKey = getCacheKey(edition, firstSurah);
  return (loadPromises[fileKey] ??= readTextAsset(assets[edition]).then(
    (content) => {
      const entries = content
        .split('\n')
        .map((line, index) => [getCacheKey(edition, firstSurah + index), line]);
      useSurahCache.setState(Object.fromEntries(entries));
    },
    (error: unknown) => {
      delete loadPromises[fileKey];
      throw error;
    },
  ));
}

export async function loadAllText(): Promise<void> {
  for (const edition of ['ar', ...LANGUAGES] as const) {
    await Promise.all(TEXT_PARTS.map(({ firstSurah }) => loadSurah(edition, firstSurah)));
  }
}

/** Loads one surah of `edition` on first use. `none` loads nothing. */
export function useSurahText(edition: Edition | 'none', surahNumber: number): SurahText {
  const cacheKey = getCacheKey(edition, surahNumber);
  const line = useSurahCache((cache) => cache[cacheKey]);
  const ayahTexts = useMemo(() => line?.split('\t'), [line]);
  const [failedKey, setFailedKey] = useState<string>();
  const hasError = !line && failedKey === cacheKey;

  useEffect(() => {
    if (edition !== 'none' && !hasError) {
      loadSurah(edition, surahNumber).catch(() => setFailedKey(cacheKey));
    }
  }, [edition, surahNumber, cacheKey, hasError]);

  return { ayahTexts, hasError, retryLoad: () => setFailedKey(undefined) };
}
