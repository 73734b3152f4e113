import { AFTER_PRAYER_TEXTS } from './after-prayer';
import { DAILY_TEXTS } from './daily';
import extractedDuas from './duas.generated.json';
import { MORNING_OR_EVENING_TEXTS } from './morning-or-evening';
import { MOSQUE_AND_WUDU_TEXTS } from './mosque-and-wudu';
import { PILGRIMAGE_TEXTS } from './pilgrimage';
import { QURAN_PASSAGE_TEXTS } from './quran-passages';
import { TRAVEL_TEXTS } from './travel';
import { TWICE_DAILY_TEXTS } from './twice-daily';
import type { DuaText } from './types';

export type DuaId = keyof typeof extractedDuas;

export interface Dua extends DuaText {
  id: DuaId;
  arabic: string;
  repeatCount: number;
  /** Hadith collection references, or `surah:ayah` when `isQuranic` is true. */
  reference: string;
  isQuranic: boolean;
}

const DUA_TEXTS: Record<DuaId, DuaText> = {
  ...PILGRIMAGE_TEXTS,
  ...QURAN_PASSAGE_TEXTS,
  ...MOSQUE_AND_WUDU_TEXTS,
  ...TRAVEL_TEXTS,
  ...AFTER_PRAYER_TEXTS,
  ...MORNING_OR_EVENING_TEXTS,
  ...TWICE_DAILY_TEXTS,
  ...DAILY_TEXTS,
};

export const DUA_IDS = Object.keys(DUA_TEXTS) as DuaId[];

export function getDua(id: DuaId): Dua {
  return { id, ...extractedDuas[id], ...DUA_TEXTS[id] };
}
