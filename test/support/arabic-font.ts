import { readFileSync } from 'node:fs';

const FONT_PATH =
  require.resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf');

/** Returns the format 4 subtable of the font's OpenType `cmap` table. */
function readCharacterMap() {
  const font = readFileSync(FONT_PATH);
  const table = font.subarray(font.readUInt32BE(font.indexOf('cmap') + 8));
  return Array.from({ length: table.readUInt16BE(2) }, (_, index) =>
    table.subarray(table.readUInt32BE(8 + index * 8)),
  ).find((subtable) => subtable.readUInt16BE(0) === 4);
}

function hasGlyph(characterMap, codePoint) {
  const arrayBytes = characterMap.readUInt16BE(6);
  for (let offset = 0; offset < arrayBytes; offset += 2) {
    const endCode = characterMap.readUInt16BE(14 + offset);
    const startCode = characterMap.readUInt16BE(16 + arrayBytes + offset);
    if (codePoint < startCode || codePoint > endCode) continue;
    const rangeAddress = 16 + arrayBytes * 3 + offset;
    const rangeOffset = characterMap.readUInt16BE(rangeAddress);
    const glyphAddress = rangeAddress + rangeOffset + (codePoint - startCode) * 2;
    return rangeOffset === 0 || characterMap.readUInt16BE(glyphAddress) !== 0;
  }
  return false;
}

/** Returns the distinct characters of `text` for which Amiri Quran has no glyph. */
export function listMissingGlyphs(text) {
  const characterMap = readCharacterMap();
  return [...new Set(text)].filter(
    (character) => !hasGlyph(characterMap, character.codePointAt(0)),
  );
}
