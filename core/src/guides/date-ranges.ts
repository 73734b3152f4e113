import { addDays, countDates, eachDate, getSaudiDate, type IsoDate } from '../time';

/** `start` and `end` are both inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** Document `availability/{mutawwifId}_{date}`. A date without a document is not free. */
export interface Availability {
  mutawwifId: string;
  date: IsoDate;
  free: boolean;
  /** The accepted, paid or completed booking that holds `date`. */
  bookingId: string | null;
}

const BOOKING_WINDOW_DAYS = 365;

/** The dates that a guide can open and a pilgrim can request at `now`. */
export function getBookingWindow(now: number): DateRange {
  const today = getSaudiDate(now);
  return { start: today, end: addDays(today, BOOKING_WINDOW_DAYS) };
}

export function countDays({ start, end }: DateRange): number {
  return countDates(start, end);
}

export function containsDate({ start, end }: DateRange, date: IsoDate): boolean {
  return start <= date && date <= end;
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Returns null if the ranges share no date. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;
  return start <= end ? { start, end } : null;
}

/** `freeRanges` must be merged, as `applyAvailability` returns them. */
export function isRangeFree(freeRanges: DateRange[], range: DateRange): boolean {
  return freeRanges.some((freeRange) => containsRange(freeRange, range));
}

export function findNextFreeDate(freeRanges: DateRange[], fromDate: IsoDate): IsoDate | null {
  const nextRange = freeRanges.find(({ end }) => end >= fromDate);
  if (!nextRange) return null;
  return nextRange.start > fromDate ? nextRange.start : fromDate;
}

function mergeIntoRanges(sortedDates: IsoDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of sortedDates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.end, 1) === date) lastRange.end = date;
    else ranges.push({ start: date, end: date });
  }
  return ranges;
}

/** Returns `freeRanges` with `changes` applied: sorted, merged, and without dates before `today`. */
export function applyAvailability(
  freeRanges: DateRange[],
  changes: Pick<Availability, 'date' | 'free'>[],
  today: IsoDate,
): DateRange[] {
  const freeDates = new Set(freeRanges.flatMap(({ start, end }) => eachDate(start, end)));
  for (const { date, free } of changes) {
    if (free) freeDates.add(date);
    else freeDates.delete(date);
  }
  return mergeIntoRanges([...freeDates].filter((date) => date >= today).sort());
}

/**
 * Returns the selection after a tap on `date`. A range is selected by tapping its two ends, or
 * each of its days in order. Tapping a one-day `selection` again clears it.
 */
export function extendSelection(selection: DateRange | null, date: IsoDate): DateRange | null {
  if (selection && date === addDays(selection.end, 1)) return { ...selection, end: date };
  if (!selection || selection.start !== selection.end) return { start: date, end: date };
  if (date === selection.start) return null;
  return date < selection.start
    ? { start: date, end: selection.end }
    : { start: selection.start, end: date };
}
