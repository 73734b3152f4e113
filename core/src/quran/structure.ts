import * as metadata from './metadata.generated';

/** Both numbers are 1-based. */
export interface AyahReference {
  surah: number;
  ayah: number;
}

export interface Surah {
  number: number;
  name: string;
  arabicName: string;
  revelationCity: 'mecca' | 'medina';
  ayahCount: number;
  /** An ayah id counts through the whole Qur'an, from 1 to 6,236. */
  firstAyahId: number;
}

export const SURAHS: readonly Surah[] = metadata.SURAHS;
export const BASMALAH: string = metadata.BASMALAH;
export const JUZ_COUNT = metadata.JUZ_START_IDS.length;
export const PAGE_COUNT = metadata.PAGE_START_IDS.length;
export const AYAT_AL_KURSI: AyahReference = { surah: 2, ayah: 255 };

export function getSurah(surahNumber: number): Surah {
  const surah = SURAHS[surahNumber - 1];
  if (!surah) throw new RangeError(`surahNumber must be from 1 to 114, got ${surahNumber}`);
  return surah;
}

export function isValidReference({ surah, ayah }: AyahReference): boolean {
  const ayahCount = SURAHS[surah - 1]?.ayahCount ?? 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahCount;
}

/** Returns null unless both texts are decimal integers that name an existing ayah. */
export function parseReference(surahText: string, ayahText: string): AyahReference | null {
  if (![surahText, ayahText].every((text) => /^\d+$/.test(text))) return null;
  const reference = { surah: Number(surahText), ayah: Number(ayahText) };
  return isValidReference(reference) ? reference : null;
}

function getAyahId({ surah, ayah }: AyahReference): number {
  return getSurah(surah).firstAyahId + ayah - 1;
}

/** Returns the 1-based number of the section (juz or page) that contains `reference`. */
function getSectionNumber(startIds: readonly number[], reference: AyahReference): number {
  const ayahId = getAyahId(reference);
  return startIds.findLastIndex((startId) => startId <= ayahId) + 1;
}

function getSectionStart(startIds: readonly number[], sectionNumber: number): AyahReference {
  const ayahId = startIds[sectionNumber - 1];
  if (!ayahId) {
    throw new RangeError(
      `sectionNumber must be from 1 to ${startIds.length}, got ${sectionNumber}`,
    );
  }
  const surah = SURAHS.findLast(({ firstAyahId }) => firstAyahId <= ayahId)!;
  return { surah: surah.number, ayah: ayahId - surah.firstAyahId + 1 };
}

export function getJuzNumber(reference: AyahReference): number {
  return getSectionNumber(metadata.JUZ_START_IDS, reference);
}

export function getJuzStart(juzNumber: number): AyahReference {
  return getSectionStart(metadata.JUZ_START_IDS, juzNumber);
}

/** Pages are those of the 604-page Madinah mushaf. */
export function getPageNumber(reference: AyahReference): number {
  return getSectionNumber(metadata.PAGE_START_IDS, reference);
}

export function getPageStart(pageNumber: number): AyahReference {
  return getSectionStart(metadata.PAGE_START_IDS, pageNumber);
}

function includesAyah(ayahIds: readonly number[], reference: AyahReference): boolean {
  return ayahIds.includes(getAyahId(reference));
}

export function isJuzStart(reference: AyahReference): boolean {
  return includesAyah(metadata.JUZ_START_IDS, reference);
}

export function isSajdahAyah(reference: AyahReference): boolean {
  return includesAyah(metadata.SAJDAH_IDS, reference);
}

/** In Al-Fatihah (1) the basmalah is the first ayah, and At-Tawbah (9) has none. */
export function hasBasmalahHeader(surahNumber: number): boolean {
  return surahNumber !== 1 && surahNumber !== 9;
}
