import { mkdir, writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@marhala/core/account';
import type { Surah as SurahNumber } from 'quran-meta/hafs';
import { fromRoot } from '../lib/paths';
import { getAyahText, loadEdition, readValidatorData, type Edition } from './quran-source';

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

/** The first surah of each text file. These are the seven manazil, which are of similar length. */
export const PART_START_SURAHS = [1, 5, 10, 17, 26, 37, 50];

/** Writes one line for each surah, with its ayat separated by tabs. */
async function writeEdition(edition: Edition): Promise<void> {
  const lines = loadEdition(edition).map((ayahTexts) => ayahTexts.join('\t'));
  for (const [index, firstSurah] of PART_START_SURAHS.entries()) {
    const nextFirstSurah = PART_START_SURAHS[index + 1] ?? lines.length + 1;
    const content = lines.slice(firstSurah - 1, nextFirstSurah - 1).join('\n');
    await writeFile(`${OUTPUT_DIRECTORY}/${edition}${firstSurah}.txt`, content);
  }
}

/** Metro bundles only the assets that a module imports by a literal path. */
function writeAssetIndex(): Promise<void> {
  const imports = PART_START_SURAHS.flatMap((firstSurah) =>
    EDITIONS.map((edition) => `${edition}${firstSurah}`),
  ).map((name) => `import ${name} from '../../../assets/content/quran/${name}.txt';\n`);
  const parts = PART_START_SURAHS.map((firstSurah) => {
    const assets = EDITIONS.map((edition) => `${edition}: ${edition}${firstSurah}`).join(', ');
    return `  { firstSurah: ${firstSurah}, assets: { ${assets} } },\n`;
  });
  return writeFile(
    fromRoot('src/features/quran/text-parts.generated.ts'),
    `${imports.join('')}\nexport const TEXT_PARTS = [\n${parts.join('')}];\n`,
  );
}

/** Respells `englishName` as Malaysia and Indonesia do: Al-Baqarah, not Al-Baqara. */
function getDisplayName({ name, englishName }: SourceSurah): string {
  if (englishName === 'Aal-i-Imran') return "Ali 'Imran";
  return name.endsWith(TA_MARBUTA) ? `${englishName}h` : englishName;
}

async function writeMetadata(): Promise<void> {
  const { findAyahIdBySurah, JuzList, PageList, SajdaList } = await import('quran-meta/hafs');
  const surahs = readValidatorData<SourceSurah[]>('quran-surahs.json').map((surah) => ({
    number: surah.number,
    name: getDisplayName(surah),
    arabicName: surah.name,
    revelationCity: surah.revelationType === 'Meccan' ? 'mecca' : 'medina',
    ayahCount: surah.versesCount,
    firstAyahId: findAyahIdBySurah(surah.number, 1),
  }));
  // quran-meta pads its lists of start ids with a sentinel at each end.
  const constants = {
    BASMALAH: getAyahText('ar', 1, 1),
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
  await Promise.all([writeMetadata(), writeAssetIndex(), ...EDITIONS.map(writeEdition)]);
}
