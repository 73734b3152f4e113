import { mkdir, writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@marhala/core/account';
import type { Surah as SurahNumber } from 'quran-meta/hafs';
import { fromRoot } from '../lib/paths';
import { loadEdition, readValidatorData, type Edition } from './quran-source';

interface SourceSurah {
  number: SurahNumber;
  name: string;
  englishName: string;
  revelationType: 'Meccan' | 'Medinan';
  versesCount: number;
}

const OUTPUT_DIRECTORY = fromRoot('assets/content/quran');
const EDITIONS: Edition[] = ['ar', ...LANGUAGES];
const TA_MARBUTA = '\u0629';

/** Writes one line for each surah, with its ayat separated by tabs. */
function writeEdition(edition: Edition): Promise<void> {
  const lines = loadEdition(edition).map((ayahTexts) => ayahTexts.join('\t'));
  return writeFile(`${OUTPUT_DIRECTORY}/${edition}.txt`, lines.join('\n'));
}

async function writeMetadata(): Promise<void> {
  const { findAyahIdBySurah, JuzList, PageList, SajdaList } = await import('quran-meta/hafs');
  const surahs = readValidatorData<SourceSurah[]>('quran-surahs.json').map((surah) => ({
    number: surah.number,
    // Malaysia and Indonesia spell a final ta marbuta "-ah": Al-Baqarah, not Al-Baqara.
    name: surah.name.endsWith(TA_MARBUTA) ? `${surah.englishName}h` : surah.englishName,
    arabicName: surah.name,
    revelationCity: surah.revelationType === 'Meccan' ? 'mecca' : 'medina',
    ayahCount: surah.versesCount,
    firstAyahId: findAyahIdBySurah(surah.number, 1),
  }));
  // quran-meta pads its lists of start ids with a sentinel at each end.
  const constants = {
    SURAHS: surahs,
    JUZ_START_IDS: JuzList.slice(1, -1),
    PAGE_START_IDS: PageList.slice(1, -1),
    SAJDAH_IDS: SajdaList,
  };
  const source = Object.entries(constants)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)} as const;\n`)
    .join('');
  await writeFile(fromRoot('core/src/quran/metadata.generated.ts'), source);
}

export async function writeQuran(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([writeMetadata(), ...EDITIONS.map(writeEdition)]);
}
