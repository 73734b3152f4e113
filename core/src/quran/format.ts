import type { AyahReference } from './structure';

const END_OF_AYAH_SIGN = '\u06DD';
const ARABIC_INDIC_ZERO = 0x0660;

export function formatReference({ surah, ayah }: AyahReference): string {
  return `${surah}:${ayah}`;
}

/** Returns the sequence that Amiri Quran shapes into a medallion around the number `ayah`. */
export function formatAyahMedallion(ayah: number): string {
  const digits = String(ayah).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
  return END_OF_AYAH_SIGN + digits;
}
