import {
  applyAvailability,
  containsRange,
  getBookingWindow,
  setAvailability,
  type Availability,
  type DateRange,
  type Mutawwif,
} from '@marhala/core/guides';
import { eachDate, getSaudiDate, type IsoDate } from '@marhala/core/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import { availability, createBookingError, guides, readGuide } from './documents';

export function getDayReference(mutawwifId: string, date: IsoDate): DocumentReference {
  return availability.doc(`${mutawwifId}_${date}`);
}

/** Returns one Availability for each date of `dates`. A missing document is not free. */
export async function readAvailability(
  transaction: Transaction,
  mutawwifId: string,
  dates: DateRange,
): Promise<Availability[]> {
  const allDates = eachDate(dates.start, dates.end);
  const snapshots = await transaction.getAll(
    ...allDates.map((date) => getDayReference(mutawwifId, date)),
  );
  return allDates.map((date, index) => ({
    mutawwifId,
    date,
    free: false,
    bookingId: null,
    ...snapshots[index]?.data(),
  }));
}

/** The only writer of Availability, so that `guide.freeRanges` always matches the documents. */
export function writeAvailability(
  transaction: Transaction,
  guide: Mutawwif,
  days: Availability[],
  now: number,
): void {
  for (const day of days) transaction.set(getDayReference(guide.id, day.date), day);
  transaction.update(guides.doc(guide.id), {
    freeRanges: applyAvailability(guide.freeRanges, days, getSaudiDate(now)),
  });
}

export const setAvailabilityHandler = handle(setAvailability, async ({ input, caller, now }) => {
  const { dates, free } = input;
  if (!containsRange(getBookingWindow(now), dates)) throw createBookingError('datesOutsideWindow');
  await db.runTransaction(async (transaction) => {
    const guide = await readGuide(transaction, caller.id);
    if (!guide) throw createBookingError('guideUnavailable');
    const days = await readAvailability(transaction, guide.id, dates);
    const changedDays = days
      .filter((day) => day.bookingId === null && day.free !== free)
      .map((day) => ({ ...day, free }));
    writeAvailability(transaction, guide, changedDays, now);
  });
});
