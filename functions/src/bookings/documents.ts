import type { Booking, BookingErrorCode, Mutawwif } from '@marhala/core/guides';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { db, rowOf } from '../lib/database';
import { denial, refusal } from '../lib/handler';

export const bookings = db.collection('bookings');
/** `{ phone }` of the pilgrim, by booking id, until the deposit is paid. No client can read it. */
export const bookingContacts = db.collection('bookingContacts');
export const guides = db.collection('mutawwifs');
export const guideContacts = db.collection('guideContacts');
export const availability = db.collection('availability');
export const reviews = db.collection('reviews');

export function createBookingError(code: BookingErrorCode): Error {
  return refusal(code);
}

export async function readGuide(
  transaction: Transaction,
  mutawwifId: string | null,
): Promise<Mutawwif | null> {
  if (mutawwifId === null) return null;
  return rowOf<Mutawwif>(await transaction.get(guides.doc(mutawwifId)));
}

/** Throws `permission-denied` if `bookingId` does not exist, as for another user's booking. */
export async function readBooking(transaction: Transaction, bookingId: string): Promise<Booking> {
  const booking = rowOf<Booking>(await transaction.get(bookings.doc(bookingId)));
  if (!booking) throw denial();
  return booking;
}

/**
 * Runs `updateBooking` on the current state of each result of `queries`, one transaction each.
 * A failure does not stop the remaining bookings: all failures are thrown together at the end.
 */
export async function updateEachBooking(
  queries: Query[],
  updateBooking: (transaction: Transaction, booking: Booking) => Promise<void>,
): Promise<void> {
  const results = await Promise.all(queries.map((query) => query.select().get()));
  const errors: unknown[] = [];
  for (const { id } of results.flatMap((result) => result.docs)) {
    try {
      await db.runTransaction(async (transaction) =>
        updateBooking(transaction, await readBooking(transaction, id)),
      );
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `Failed to update ${errors.length} bookings.`);
}
