import dayjs from 'dayjs';
import type { CauseType } from '../giving';
import { MINUTE_MS, utcDate } from '../time';

/** `YYYY-MM`. */
type IsoMonth = string;

/** One user's paid, unrefunded donations in one currency. */
export interface CurrencyTotals {
  currency: string;
  totalCents: number;
  donationCount: number;
  centsByType: Partial<Record<CauseType, number>>;
  centsByMonth: Record<IsoMonth, number>;
}

/** `givingTotals/{profileId}`. Settlement maintains it, so My Impact reads one document. */
export interface GivingTotals {
  byCurrency: Record<string, CurrencyTotals>;
}

export interface MonthlyTotal {
  month: IsoMonth;
  cents: number;
}

export function getLocalMonth(instant: number, utcOffsetMinutes: number): IsoMonth {
  return utcDate(instant + utcOffsetMinutes * MINUTE_MS).slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** The currencies that have donations, by descending `donationCount`. */
export function listCurrencyTotals(totals: GivingTotals | null | undefined): CurrencyTotals[] {
  return Object.values(totals?.byCurrency ?? {})
    .filter(({ donationCount }) => donationCount > 0)
    .sort((first, second) => second.donationCount - first.donationCount);
}

/** The `monthCount` consecutive months that end with `lastMonth`, including those with no giving. */
export function listMonthlyTotals(
  { centsByMonth }: CurrencyTotals,
  lastMonth: IsoMonth,
  monthCount: number,
): MonthlyTotal[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - monthCount);
    return { month, cents: centsByMonth[month] ?? 0 };
  });
}

export function hasGivingBefore({ centsByMonth }: CurrencyTotals, firstMonth: IsoMonth): boolean {
  return Object.entries(centsByMonth).some(([month, cents]) => month < firstMonth && cents > 0);
}
