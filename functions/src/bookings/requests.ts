import { UNPAID_FIELDS } from '@marhala/core/checkout';
import {
  acceptBooking,
  calculatePrice,
  declineBooking,
  findDatesError,
  getBookingDates,
  getBookingWindow,
  getDueTransition,
  getPaymentDeadline,
  intersectRanges,
  NEW_BOOKING_FIELDS,
  OPEN_BOOKING_STATUSES,
  requestBooking,
  type Booking,
  type DateRange,
} from '@marhala/core/guides';
import type { Transaction } from 'firebase-admin/firestore';
import { db } from '../lib/database';
import { denial, handle } from '../lib/handler';
import { queueNotice } from '../lib/notices';
import { readAvailability, writeAvailability } from './availability';
import { bookingContacts, bookings, createBookingError, readBooking, readGuide } from './documents';

async function hasOverlappingBooking(
  transaction: Transaction,
  profileId: string,
  mutawwifId: string,
  dates: DateRange,
): Promise<boolean> {
  const openBookings = await transaction.get(
    bookings
      .where('profileId', '==', profileId)
      .where('mutawwifId', '==', mutawwifId)
      .where('status', 'in', OPEN_BOOKING_STATUSES),
  );
  return openBookings.docs.some(
    (snapshot) => intersectRanges(getBookingDates(snapshot.data() as Booking), dates) !== null,
  );
}

export const requestBookingHandler = handle(requestBooking, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const { dates } = input;
    const guide = await readGuide(transaction, input.mutawwifId);
    if (!guide?.verified) throw createBookingError('guideUnavailable');
    if (guide.id === caller.id) throw createBookingError('ownProfile');
    // This also stops a retry after a client timeout from creating a second request.
    if (await hasOverlappingBooking(transaction, caller.id, guide.id, dates)) {
      throw createBookingError('alreadyRequested');
    }
    const datesError = findDatesError(dates, guide.freeRanges, getBookingWindow(now));
    if (datesError) throw createBookingError(datesError);
    if (guide.dailyRateCents !== input.expectedDailyRateCents)
      throw createBookingError('rateChanged');

    const booking: Omit<Booking, 'id'> = {
      ...NEW_BOOKING_FIELDS,
      ...UNPAID_FIELDS,
      ...calculatePrice(guide, dates),
      profileId: caller.id,
      mutawwifId: guide.id,
      guideName: guide.name,
      pilgrimName: input.pilgrimName,
      tripId: input.tripId,
      partySize: input.partySize,
      note: input.note,
      startDate: dates.start,
      endDate: dates.end,
      createdAt: now,
    };
    const bookingId = bookings.doc().id;
    transaction.create(bookings.doc(bookingId), booking);
    transaction.create(bookingContacts.doc(bookingId), { phone: input.pilgrimPhone });
    queueNotice(transaction, { kind: 'bookingRequested', profileId: guide.id, bookingId });
    return { bookingId };
  }),
);

export const acceptBookingHandler = handle(acceptBooking, ({ input: { bookingId }, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, bookingId);
    if (booking.mutawwifId !== caller.id) throw denial();
    if (booking.status === 'accepted') return;
    if (booking.status !== 'requested' || !booking.profileId)
      throw createBookingError('statusChanged');
    if (getDueTransition(booking, now) === 'lapsed') throw createBookingError('datesOutsideWindow');
    const guide = await readGuide(transaction, caller.id);
    if (!guide?.verified) throw createBookingError('guideUnavailable');
    const days = await readAvailability(transaction, guide.id, getBookingDates(booking));
    if (!days.every((day) => day.free)) throw createBookingError('datesUnavailable');

    const heldDays = days.map((day) => ({ ...day, free: false, bookingId }));
    const payBy = getPaymentDeadline(booking.endDate, now);
    writeAvailability(transaction, guide, heldDays, now);
    transaction.update(bookings.doc(bookingId), { status: 'accepted', acceptedAt: now, payBy });
    queueNotice(transaction, {
      kind: 'bookingAccepted',
      profileId: booking.profileId,
      bookingId,
      payBy,
    });
  }),
);

export const declineBookingHandler = handle(
  declineBooking,
  ({ input: { bookingId }, caller, now }) =>
    db.runTransaction(async (transaction) => {
      const booking = await readBooking(transaction, bookingId);
      if (booking.mutawwifId !== caller.id) throw denial();
      if (booking.status === 'declined') return;
      if (booking.status !== 'requested' || !booking.profileId)
        throw createBookingError('statusChanged');
      transaction.update(bookings.doc(bookingId), { status: 'declined', closedAt: now });
      transaction.delete(bookingContacts.doc(bookingId));
      queueNotice(transaction, {
        kind: 'bookingDeclined',
        profileId: booking.profileId,
        bookingId,
      });
    }),
);
