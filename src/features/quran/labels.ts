import {
  formatReference,
  getJuzNumber,
  getPageNumber,
  getSurah,
  type AyahReference,
  type Surah,
} from '@marhala/core/quran';
import { useCommon } from '@/platform/i18n';
import { useStrings } from './strings';

/** Example: "Al-Baqarah 2:255". */
export function formatCitation(reference: AyahReference): string {
  return `${getSurah(reference.surah).name} ${formatReference(reference)}`;
}

/** Example: "Madinah · 286 ayat". */
export function useSurahSummary({ revelationCity, ayahCount }: Surah): string {
  const t = useStrings();
  const common = useCommon();
  return `${common(`city.${revelationCity}`)} · ${t('ayahCount', { total: ayahCount })}`;
}

/** Example: "Juz 3 · Page 42". */
export function useJuzAndPage(reference: AyahReference): string {
  const t = useStrings();
  return t('juzAndPage', { juz: getJuzNumber(reference), page: getPageNumber(reference) });
}
