import { DAY_MS, utcDate, utcMidnight, type IsoDate } from '../time';
import { FIRST_TABLE_DATE, FIRST_TABLE_YEAR, LONG_MONTH_MASKS } from './month-lengths';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
  day: number;
}

export const RAMADAN = 9;

const MEAN_MONTH_DAYS = 10_631 / 360;
/** 1 Muharram 1 AH of the tabular calendar, in days since 1970-01-01. */
const HIJRI_EPOCH_DAY = -492_148;

function toEpochDay(date: IsoDate): number {
  return utcMidnight(date) / DAY_MS;
}

/** Counts months from Muharram 1 AH, which has index 0. */
function toMonthIndex(year: number, month: number): number {
  return (year - 1) * 12 + month - 1;
}

function buildMonthStarts(): number[] {
  const monthStarts: number[] = [];
  let epochDay = toEpochDay(FIRST_TABLE_DATE);
  for (const mask of LONG_MONTH_MASKS) {
    for (let bit = 0; bit < 12; bit++) {
      monthStarts.push(epochDay);
      epochDay += mask & (1 << bit) ? 30 : 29;
    }
  }
  return monthStarts;
}

const MONTH_STARTS = buildMonthStarts();

function getTabularMonthStart(monthIndex: number): number {
  const elapsedYears = Math.floor(monthIndex / 12);
  const elapsedMonths = monthIndex - elapsedYears * 12;
  const leapDayCount = Math.floor((11 * elapsedYears + 14) / 30);
  return HIJRI_EPOCH_DAY + elapsedYears * 354 + leapDayCount + Math.ceil(elapsedMonths * 29.5);
}

/** Outside the Umm al-Qura table this falls back to the tabular calendar, as ICU does. */
function getMonthStart(monthIndex: number): number {
  const tableIndex = monthIndex - toMonthIndex(FIRST_TABLE_YEAR, 1);
  return MONTH_STARTS[tableIndex] ?? getTabularMonthStart(monthIndex);
}

/** Converts to the Umm al-Qura calendar. `offsetDays` is added to the resulting Hijri date. */
export function toHijriDate(date: IsoDate, offsetDays = 0): HijriDate {
  const epochDay = toEpochDay(date) + offsetDays;
  let monthIndex = Math.floor((epochDay - HIJRI_EPOCH_DAY) / MEAN_MONTH_DAYS) + 1;
  while (getMonthStart(monthIndex) > epochDay) monthIndex--;
  return {
    year: Math.floor(monthIndex / 12) + 1,
    month: (monthIndex % 12) + 1,
    day: epochDay - getMonthStart(monthIndex) + 1,
  };
}

/** The inverse of `toHijriDate`. Day 30 of a 29-day month overflows into the next month. */
export function toGregorianDate({ year, month, day }: HijriDate): IsoDate {
  return utcDate((getMonthStart(toMonthIndex(year, month)) + day - 1) * DAY_MS);
}

export function isRamadan(date: IsoDate, offsetDays = 0): boolean {
  return toHijriDate(date, offsetDays).month === RAMADAN;
}
