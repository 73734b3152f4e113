import { createSearchKeys, MATCH_RANK, rankMatch } from './name-match';
import {
  AYAT_AL_KURSI,
  getJuzStart,
  getPageStart,
  isValidReference,
  JUZ_COUNT,
  PAGE_COUNT,
  SURAHS,
  type AyahReference,
} from './structure';

/** `reference` is the ayah at which the reader opens. */
export interface SearchResult {
  kind: 'surah' | 'ayah' | 'juz' | 'page' | 'ayatAlKursi';
  reference: AyahReference;
}

/** Other names in common use, by surah number. */
const SURAH_ALIASES: Record<number, string[] | undefined> = {
  3: ['Al Imran'],
  9: ['At-Taubat', "Bara'ah"],
  17: ['Al-Israk', "Bani Isra'il"],
  18: ['Al-Kahfi'],
  40: ["Al-Mu'min"],
  45: ['Al-Jasiyah'],
  51: ['Az-Zariyat'],
  67: ['Tabarak'],
  74: ['Al-Muddassir'],
  76: ['Ad-Dahr'],
  94: ['Al-Inshirah', 'Alam Nashrah'],
  99: ['Az-Zilzal'],
  102: ['At-Takasur'],
  108: ['Al-Kausar'],
  111: ['Al-Lahab'],
};

const JUZ_QUERY = /^(?:juz|juzuk|juzu) (\d+)$/;
const PAGE_QUERY = /^(?:page|halaman|hal|muka surat) (\d+)$/;
const STOP_WORDS = new Set(['surah', 'sura', 'surat', 'qs', 'ayah', 'ayat', 'verse']);

let nameIndex: { result: SearchResult; keys: string[] }[] | undefined;

function buildNameIndex(): NonNullable<typeof nameIndex> {
  const entries: [SearchResult, string[]][] = [
    ...SURAHS.map(({ number, name, arabicName }): [SearchResult, string[]] => [
      { kind: 'surah', reference: { surah: number, ayah: 1 } },
      [name, arabicName, ...(SURAH_ALIASES[number] ?? [])],
    ]),
    [{ kind: 'ayatAlKursi', reference: AYAT_AL_KURSI }, ['Al-Kursi', 'Ayatul Kursi', 'Throne']],
    [{ kind: 'juz', reference: getJuzStart(JUZ_COUNT) }, ['Juz Amma', 'Juzuk Amma']],
  ];
  return entries.map(([result, names]) => ({ result, keys: names.flatMap(createSearchKeys) }));
}

/** Fuzzy matches are returned only when there is no better one. */
function findByName(name: string): SearchResult[] {
  nameIndex ??= buildNameIndex();
  const queryKeys = createSearchKeys(name);
  const matches = nameIndex.map(({ result, keys }) => ({
    result,
    rank: rankMatch(queryKeys, keys),
  }));
  const hasLiteralMatch = matches.some(({ rank }) => rank < MATCH_RANK.fuzzy);
  const maxRank = hasLiteralMatch ? MATCH_RANK.substring : MATCH_RANK.fuzzy;
  return matches
    .filter(({ rank }) => rank <= maxRank)
    .sort((first, second) => first.rank - second.rank)
    .map(({ result }) => result);
}

function findAyah(kind: 'surah' | 'ayah', reference: AyahReference): SearchResult[] {
  return isValidReference(reference) ? [{ kind, reference }] : [];
}

function findJuz(juzNumber: number): SearchResult[] {
  if (juzNumber < 1 || juzNumber > JUZ_COUNT) return [];
  return [{ kind: 'juz', reference: getJuzStart(juzNumber) }];
}

function findPage(pageNumber: number): SearchResult[] {
  if (pageNumber < 1 || pageNumber > PAGE_COUNT) return [];
  return [{ kind: 'page', reference: getPageStart(pageNumber) }];
}

/**
 * Finds what `query` names, best match first: a reference ("2:255", "baqarah 255"), a number,
 * a surah's name, a juz ("juz 30"), a page ("page 42") or Ayat al-Kursi.
 */
export function searchQuran(query: string): SearchResult[] {
  const tokens: string[] = query.toLowerCase().match(/\d+|[^\d\s:;.,/()-]+/g) ?? [];

  const juzMatch = JUZ_QUERY.exec(tokens.join(' '));
  if (juzMatch) return findJuz(Number(juzMatch[1]));
  const pageMatch = PAGE_QUERY.exec(tokens.join(' '));
  if (pageMatch) return findPage(Number(pageMatch[1]));

  const isNumeric = (token: string): boolean => /^\d/.test(token);
  const [firstNumber, secondNumber] = tokens.filter(isNumeric).map(Number);
  const name = tokens.filter((token) => !isNumeric(token) && !STOP_WORDS.has(token)).join(' ');

  if (firstNumber === undefined) return findByName(name || query);
  if (name) {
    return findByName(name)
      .filter(({ kind }) => kind === 'surah')
      .flatMap(({ reference: { surah } }) => {
        // "Al-Baqarah 2:255" repeats the surah's number before the ayah's.
        const ayah = firstNumber === surah ? (secondNumber ?? firstNumber) : firstNumber;
        return findAyah('ayah', { surah, ayah });
      });
  }
  if (secondNumber !== undefined) {
    return findAyah('ayah', { surah: firstNumber, ayah: secondNumber });
  }
  return [
    ...findAyah('surah', { surah: firstNumber, ayah: 1 }),
    ...findJuz(firstNumber),
    ...findPage(firstNumber),
  ];
}
