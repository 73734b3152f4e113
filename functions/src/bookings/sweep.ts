import { getDueTransition, type Booking } from '@marhala/core/guides';
import { getSaudiDate } from '@marhala/core/time';
import type { Transaction } from 'firebase-admin/firestore';
import { prepareCancellation } from './cancellation';
import { bookings, updateEachBooking } from './documents';

async function applyDueTransition(
  transaction: Transaction,
  booking: Booking,
  now: number,
): Promise<void> {
  // Evaluated inside the transaction, as a payment may have settled since the query ran.
  const transition = getDueTransition(booking, now);
  if (transition === null) return;
  const changes: Partial<Booking> =
    transition === 'completed'
      ? { status: 'completed', closedAt: now }
      : await prepareCancellation(transaction, booking, { reason: transition, now });
  transaction.update(bookings.doc(booking.id), changes);
}

/** Expires unpaid bookings, lapses unanswered requests and completes finished bookings, as of `now`. */
export function sweepBookings(now: number): Promise<void> {
  const today = getSaudiDate(now);
  const dueQueries = [
    bookings.where('status', '==', 'accepted').where('payBy', '<=', now),
    bookings.where('status', '==', 'requested').where('startDate', '<', today),
    bookings.where('status', '==', 'paid').where('endDate', '<', today),
  ];
  return updateEachBooking(dueQueries, (transaction, booking) =>
    applyDueTransition(transaction, booking, now),
  );
}
