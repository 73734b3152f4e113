import { callAs, createUser, db } from './backend';
import { acceptBooking, requestBooking } from '@marhala/core/guides';
import { addDays, getSaudiDate } from '@marhala/core/time';
import { sweepBookings } from '@marhala/functions/bookings/sweep';
import { SAMPLE_PILGRIM_PHONE, seedGuide } from '../../dev/seed/guides';
import { readDocument } from './giving';
import { payOrder } from './payments';

const DAILY_RATE_CENTS = 30_000;

/** The Saudi date `dayOffset` days from today. */
export const getDate = (dayOffset) => addDays(getSaudiDate(Date.now()), dayOffset);
export const getDates = (startOffset, endOffset) => ({
  start: getDate(startOffset),
  end: getDate(endOffset),
});

/** A signed-in, verified guide, free from 1 to 40 days ahead unless `overrides` say otherwise. */
export async function createGuide({ name = 'Ustaz Harun', ...overrides } = {}) {
  const user = await createUser('mutawwif', name);
  await seedGuide(
    {
      id: user.uid,
      name,
      bio: 'I guide families at an unhurried pace.',
      languages: ['ms', 'en'],
      dailyRateCents: DAILY_RATE_CENTS,
      reviewStars: [],
      freeOffsets: [[1, 40]],
      ...overrides,
    },
    Date.now(),
  );
  return user;
}

export function buildRequestInput(guide, overrides = {}) {
  return {
    mutawwifId: guide.uid,
    tripId: null,
    dates: getDates(20, 22),
    pilgrimName: 'Siti Hajar',
    pilgrimPhone: SAMPLE_PILGRIM_PHONE,
    partySize: 3,
    note: 'My father uses a wheelchair.',
    expectedDailyRateCents: DAILY_RATE_CENTS,
    ...overrides,
  };
}

/** Moves a booking's dates into the past, because the emulators' clock cannot be advanced. */
export function moveBookingIntoPast(bookingId) {
  return db.doc(`bookings/${bookingId}`).update({ startDate: getDate(-4), endDate: getDate(-2) });
}

/** Moves a booking's acceptance and deadline `elapsedMs` into the past. */
export async function backdateAcceptance(bookingId, elapsedMs) {
  const { acceptedAt, payBy } = await readDocument(`bookings/${bookingId}`);
  await db
    .doc(`bookings/${bookingId}`)
    .update({ acceptedAt: acceptedAt - elapsedMs, payBy: payBy - elapsedMs });
}

/** Takes a new booking to `status` through the real calls. Resolves to its id. */
export async function createBooking(pilgrim, guide, status = 'requested', inputOverrides = {}) {
  const input = buildRequestInput(guide, { pilgrimName: pilgrim.name, ...inputOverrides });
  const { bookingId } = await callAs(pilgrim, requestBooking, input);
  if (status === 'requested') return bookingId;
  await callAs(guide, acceptBooking, { bookingId });
  if (status === 'accepted') return bookingId;
  await payOrder(pilgrim, { collection: 'bookings', orderId: bookingId });
  if (status === 'paid') return bookingId;
  await moveBookingIntoPast(bookingId);
  await sweepBookings(Date.now());
  return bookingId;
}

/** Maps each date that a booking holds in the guide's Availability to that booking's id. */
export async function readHeldDays(guide) {
  const days = await db.collection('availability').where('mutawwifId', '==', guide.uid).get();
  const heldDays = days.docs.map((day) => day.data()).filter((day) => day.bookingId !== null);
  return Object.fromEntries(heldDays.map(({ date, bookingId }) => [date, bookingId]));
}
