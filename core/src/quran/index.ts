export { formatAyahMedallion, formatReference } from './format';
export { searchQuran, type SearchResult } from './search';
export {
  AYAT_AL_KURSI,
  BASMALAH,
  getJuzNumber,
  getJuzStart,
  getPageNumber,
  getSurah,
  hasBasmalahHeader,
  isJuzStart,
  isSajdahAyah,
  JUZ_COUNT,
  parseReference,
  SURAHS,
  type AyahReference,
  type Surah,
} from './structure';
