import {
  cancelBooking,
  getBookingActor,
  getBookingDates,
  getDepositOutcome,
  isCancellable,
  OPEN_BOOKING_STATUSES,
  type Booking,
  type CancelReason,
} from '@marhala/core/guides';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { markRefundDue } from '../checkout';
import { db } from '../lib/database';
import { denial, handle } from '../lib/handler';
import { audit } from '../lib/audit';
import { queueNotice } from '../lib/notices';
import { readAvailability, writeAvailability } from './availability';
import {
  bookingContacts,
  bookings,
  createBookingError,
  readBooking,
  readGuide,
  updateEachBooking,
} from './documents';

interface Cancellation {
  reason: CancelReason;
  /** The user who caused the cancellation. They get no push. */
  initiatorId?: string;
  now: number;
}

async function releaseHeldDays(
  transaction: Transaction,
  booking: Booking,
  now: number,
): Promise<void> {
  const guide = await readGuide(transaction, booking.mutawwifId);
  if (!guide) return;
  const days = await readAvailability(transaction, guide.id, getBookingDates(booking));
  const releasedDays = days
    .filter((day) => day.bookingId === booking.id)
    .map((day) => ({ ...day, free: true, bookingId: null }));
  writeAvailability(transaction, guide, releasedDays, now);
}

function notifyParties(
  transaction: Transaction,
  booking: Booking,
  cancellation: Cancellation,
): void {
  const { reason, initiatorId } = cancellation;
  const kind = reason === 'expired' ? 'bookingExpired' : 'bookingCancelled';
  const isAutomatic = reason === 'expired' || reason === 'lapsed';
  const recipientIds = isAutomatic ? [booking.profileId] : [booking.profileId, booking.mutawwifId];
  for (const profileId of recipientIds) {
    if (profileId && profileId !== initiatorId) {
      queueNotice(transaction, { kind, profileId, bookingId: booking.id });
    }
  }
}

/**
 * Releases the days of `booking` and queues its pushes. It reads before it writes, so it must
 * precede other writes in `transaction`. Returns the fields that the caller must write to `booking`.
 */
export async function prepareCancellation(
  transaction: Transaction,
  booking: Booking,
  cancellation: Cancellation,
): Promise<Partial<Booking>> {
  if (booking.status !== 'requested') await releaseHeldDays(transaction, booking, cancellation.now);
  transaction.delete(bookingContacts.doc(booking.id));
  notifyParties(transaction, booking, cancellation);
  return {
    status: 'cancelled',
    cancelReason: cancellation.reason,
    closedAt: cancellation.now,
    guidePhone: null,
    pilgrimPhone: null,
  };
}

/** Cancels the open bookings among `query`, and marks each paid deposit as due for refund. */
export function cancelOpenBookings(query: Query, cancellation: Cancellation): Promise<void> {
  const refundReason = cancellation.reason === 'accountDeleted' ? 'accountDeleted' : 'cancelled';
  return updateEachBooking(
    [query.where('status', 'in', OPEN_BOOKING_STATUSES)],
    async (transaction, booking) => {
      if (!isCancellable(booking, cancellation.now)) return;
      const changes = await prepareCancellation(transaction, booking, cancellation);
      transaction.update(bookings.doc(booking.id), changes);
      markRefundDue(transaction, 'bookings', booking, refundReason);
    },
  );
}

export const cancelBookingHandler = handle(cancelBooking, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, input.bookingId);
    const actor = getBookingActor(booking, caller);
    if (!actor) throw denial();
    if (booking.status === 'cancelled') return;
    if (!isCancellable(booking, now)) throw createBookingError('statusChanged');
    const depositOutcome = getDepositOutcome(booking, actor, now);
    if (depositOutcome !== input.expectedDepositOutcome) throw createBookingError('termsChanged');

    const cancellation = { reason: actor, initiatorId: caller.id, now };
    const changes = await prepareCancellation(transaction, booking, cancellation);
    transaction.update(bookings.doc(booking.id), changes);
    if (depositOutcome === 'refund') markRefundDue(transaction, 'bookings', booking, 'cancelled');
    if (actor === 'staff') {
      audit(transaction, caller, {
        collection: 'bookings',
        targetId: booking.id,
        action: 'status',
        from: booking.status,
        to: 'cancelled',
        at: now,
      });
    }
  }),
);
