import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@marhala/core/account';
import { Azkar } from 'islam.js';
import { fromRoot } from '../lib/paths';
import picks from './dua-picks.json';
import { getAyahText, type Edition } from './quran-source';

const OUTPUT_PATH = fromRoot('src/features/duas/content/duas.generated.json');

type HadithPick = (typeof picks.hadith)[number];
type QuranPick = (typeof picks.quran)[number];
/** A substring of one entry of the islam.js azkar collection. */
type Slice = [categoryIndex: number, itemIndex: number, start: number, end: number];

interface ExtractedDua {
  arabic: string;
  repeatCount: number;
  /** Hadith collection references, or `surah:ayah` when `isQuranic` is true. */
  reference: string;
  isQuranic: boolean;
  /** The published translations by language. Set only for whole ayat. */
  translation?: Record<string, string>;
}

const azkarCategories = [...new Azkar().getAll().values()];

/** Removes brackets, asterisks and tatweel, and normalises commas and whitespace. */
function cleanSlice(text: string): string {
  return text
    .replace(/[()[\]\uFD3E\uFD3F*\u0640]/g, '')
    .replaceAll(',', '\u060C')
    .replace(/\s+/g, ' ')
    .replaceAll(' \u060C', '\u060C')
    .trim();
}

function readSlice([categoryIndex, itemIndex, start, end]: Slice): string {
  const item = azkarCategories[categoryIndex]?.[itemIndex];
  if (!item) throw new RangeError(`islam.js has no item ${itemIndex} in category ${categoryIndex}`);
  return cleanSlice(item.zikr.slice(start, end));
}

/** Returns the ayat of `pick`, one per line, after the basmalah if they open a surah. */
function readAyat({ surah, firstAyah, lastAyah }: QuranPick, edition: Edition): string {
  const lines = firstAyah === 1 ? [getAyahText(edition, 1, 1)] : [];
  for (let ayah = firstAyah; ayah <= lastAyah; ayah++)
    lines.push(getAyahText(edition, surah, ayah));
  return lines.join('\n');
}

function assertChecksum({ id, sha256 }: HadithPick | QuranPick, arabic: string): void {
  const actualSha256 = createHash('sha256').update(arabic).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`Dua "${id}" has SHA-256 ${actualSha256}, expected ${sha256}`);
  }
}

/** Throws if the extracted Arabic does not match `pick.sha256`. */
export function extractHadithDua(pick: HadithPick): ExtractedDua {
  const arabic = (pick.slices as Slice[]).map(readSlice).join(' ');
  assertChecksum(pick, arabic);
  return { arabic, repeatCount: pick.repeatCount, reference: pick.reference, isQuranic: false };
}

/** Throws if the extracted Arabic does not match `pick.sha256`. */
export function extractQuranDua(pick: QuranPick): ExtractedDua {
  const { surah, firstAyah, lastAyah, slice, repeatCount } = pick;
  const ayat = readAyat(pick, 'ar');
  const arabic = slice ? ayat.slice(...slice) : ayat;
  assertChecksum(pick, arabic);

  const ayahRange = firstAyah === lastAyah ? firstAyah : `${firstAyah}–${lastAyah}`;
  const dua = { arabic, repeatCount, reference: `${surah}:${ayahRange}`, isQuranic: true };
  if (slice) return dua;
  const translations = LANGUAGES.map((language) => [language, readAyat(pick, language)]);
  return { ...dua, translation: Object.fromEntries(translations) };
}

export async function writeDuas(): Promise<void> {
  const duas = Object.fromEntries([
    ...picks.hadith.map((pick) => [pick.id, extractHadithDua(pick)]),
    ...picks.quran.map((pick) => [pick.id, extractQuranDua(pick)]),
  ]);
  await writeFile(OUTPUT_PATH, JSON.stringify(duas));
}
