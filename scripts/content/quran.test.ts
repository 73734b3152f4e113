import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatAyahMedallion, isSajdahAyah, SURAHS } from '@marhala/core/quran';
import { listMissingGlyphs } from '../../test/support/arabic-font';
import { fromRoot } from '../lib/paths';
import { PART_START_SURAHS } from './quran';
import { getAyahText } from './quran-source';

/** SHA-256 of each edition's ayat, joined by newlines. */
const EXPECTED_HASHES = {
  ar: '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  en: '781e93baaa3faa51135442dd9cdefe47763388be6c36f75c12fec7fcc94b4c54',
  ms: 'b49a400faffe9751f5ac169ba4a54fd8df68ec15ee0a830385bcb0ed911c4b51',
  id: '4f5da5b033480acc663360dbc9993d8ea5c1ec029ed2aab34070b8684f6a5d88',
};

/** Computed from Tanzil's own Uthmani 1.1 file, without its basmalah prefixes. */
const TANZIL_HASH = 'c787f3002b99299f4481a0874912fb5c2da9ed17fa763da23a1acbdee1660f58';

function readBundledEdition(edition) {
  return PART_START_SURAHS.flatMap((firstSurah) =>
    readFileSync(fromRoot('assets/content/quran', `${edition}${firstSurah}.txt`), 'utf8').split(
      '\n',
    ),
  ).map((line) => line.split('\t'));
}

const hashAyat = (ayahTexts) => createHash('sha256').update(ayahTexts.join('\n')).digest('hex');

describe.each(Object.entries(EXPECTED_HASHES))(
  'the bundled %s edition',
  (edition, expectedHash) => {
    test('has 6,236 ayat at their checksum', () => {
      const ayahTexts = readBundledEdition(edition).flat();
      expect(ayahTexts).toHaveLength(6236);
      expect(hashAyat(ayahTexts)).toBe(expectedHash);
    });

    test('has the ayah count of every surah', () => {
      const ayahCounts = readBundledEdition(edition).map((ayahTexts) => ayahTexts.length);
      expect(ayahCounts).toEqual(SURAHS.map(({ ayahCount }) => ayahCount));
    });
  },
);

test("the Arabic equals Tanzil's text once its hizb signs are removed", () => {
  const ayahTexts = readBundledEdition('ar').flat();
  expect(hashAyat(ayahTexts.map((text) => text.replace('\u06DE ', '')))).toBe(TANZIL_HASH);
});

test('the sajdah ayat are those whose text has the sajdah sign', () => {
  const surahs = readBundledEdition('ar');
  const sajdahFlags = surahs.flatMap((ayahTexts, surahIndex) =>
    ayahTexts.map((_, ayahIndex) => isSajdahAyah({ surah: surahIndex + 1, ayah: ayahIndex + 1 })),
  );
  expect(sajdahFlags).toEqual(surahs.flat().map((text) => text.includes('\u06E9')));
});

test('the font has every code point of the text, the surah names and the medallions', () => {
  const displayedText = [
    ...readBundledEdition('ar').flat(),
    ...SURAHS.map(({ arabicName }) => arabicName),
    formatAyahMedallion(1234567890),
  ].join('\u00A0');
  expect(listMissingGlyphs(displayedText)).toEqual([]);
});

test('the font check reports a code point that the font lacks', () => {
  expect(listMissingGlyphs('\u0627\u4E00')).toEqual(['\u4E00']);
});

test.each(['en', 'ms', 'id'])('the %s translation has no footnote or ayah numbers', (edition) => {
  const ayahTexts = readBundledEdition(edition).flat();
  expect(ayahTexts.filter((text) => /\d/.test(text))).toEqual([]);
});

test('getAyahText throws for an ayah that does not exist', () => {
  expect(() => getAyahText('ar', 1, 8)).toThrow('Edition "ar" has no ayah 1:8');
});
