import { createHash } from 'node:crypto';
import generatedDuas from '../../src/features/duas/content/duas.generated.json';
import { listMissingGlyphs } from '../../test/support/arabic-font';
import picks from './dua-picks.json';
import { extractHadithDua, extractQuranDua } from './duas';

test('the generated file holds 65 duas', () => {
  expect(Object.keys(generatedDuas)).toHaveLength(65);
});

test.each([...picks.hadith, ...picks.quran])('$id matches its checksum', ({ id, sha256 }) => {
  expect(createHash('sha256').update(generatedDuas[id].arabic).digest('hex')).toBe(sha256);
});

test('a hadith slice that is one character short fails the extraction', () => {
  const talbiyah = picks.hadith.find(({ id }) => id === 'talbiyah');
  const truncatedPick = { ...talbiyah, slices: [[114, 0, 2, 137]] };
  expect(() => extractHadithDua(truncatedPick)).toThrow('Dua "talbiyah" has SHA-256');
});

test('a surah without its last ayah fails the extraction', () => {
  const ikhlas = picks.quran.find(({ id }) => id === 'ikhlas');
  expect(() => extractQuranDua({ ...ikhlas, lastAyah: 3 })).toThrow('Dua "ikhlas" has SHA-256');
});

test('the Arabic font has a glyph for every character of the duas', () => {
  const lines = Object.values(generatedDuas).flatMap(({ arabic }) => arabic.split('\n'));
  expect(listMissingGlyphs(lines.join(' '))).toEqual([]);
});
