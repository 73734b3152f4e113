import { UNPAID_FIELDS } from '@marhala/core/checkout';
import {
  addRating,
  applyAvailability,
  calculatePrice,
  GUIDE_CURRENCY,
  NEW_BOOKING_FIELDS,
  type Availability,
  type Booking,
  type Mutawwif,
  type Review,
} from '@marhala/core/guides';
import { addDays, DAY_MS, eachDate, getSaudiDate } from '@marhala/core/time';
import { getDayReference } from '@marhala/functions/bookings/availability';
import {
  bookingContacts,
  bookings,
  guideContacts,
  guides,
  reviews,
} from '@marhala/functions/bookings/documents';
import { db } from '@marhala/functions/lib/database';
import { TEST_ACCOUNTS } from '../accounts';
import { createAccount } from './accounts';
import {
  SAMPLE_GUIDES,
  SAMPLE_REVIEW_AUTHORS,
  SAMPLE_REVIEW_COMMENTS,
  type SampleGuide,
} from './sample-guides';

// Both numbers pass validation but cannot be dialled, as no subscriber number starts with 0.
export const SAMPLE_GUIDE_PHONE = '+966000000001';
export const SAMPLE_PILGRIM_PHONE = '+60000000002';

/** Writes the profile, contact, Availability and reviews of `sample`. It creates no account. */
export async function seedGuide(sample: SampleGuide, now: number): Promise<void> {
  const { id, reviewStars, freeOffsets, awaitingReview = false, ...profileFields } = sample;
  const today = getSaudiDate(now);
  const days: Availability[] = freeOffsets
    .flatMap(([start, end]) => eachDate(addDays(today, start), addDays(today, end)))
    .map((date) => ({ mutawwifId: id, date, free: true, bookingId: null }));
  const guide: Omit<Mutawwif, 'id'> = {
    ...profileFields,
    ...reviewStars.reduce(addRating, { rating: 0, reviewCount: 0 }),
    profileId: id,
    currency: GUIDE_CURRENCY,
    verified: !awaitingReview,
    awaitingReview,
    freeRanges: applyAvailability([], days, today),
  };

  const batch = db.batch();
  batch.set(guides.doc(id), guide);
  batch.set(guideContacts.doc(id), { phone: SAMPLE_GUIDE_PHONE });
  for (const day of days) batch.set(getDayReference(id, day.date), day);
  reviewStars.forEach((stars, index) => {
    const review: Omit<Review, 'id'> = {
      mutawwifId: id,
      authorName: SAMPLE_REVIEW_AUTHORS[index % SAMPLE_REVIEW_AUTHORS.length]!,
      stars,
      comment: SAMPLE_REVIEW_COMMENTS[index % SAMPLE_REVIEW_COMMENTS.length]!,
      createdAt: now - (index + 1) * 19 * DAY_MS,
    };
    batch.set(reviews.doc(), review);
  });
  await batch.commit();
}

/** Gives the test guide's console a request to answer. */
async function seedRequest(guide: SampleGuide, now: number): Promise<void> {
  const pilgrim = {
    uid: 'sample-pilgrim-rohani',
    email: 'rohani@marhala.test',
    name: 'Rohani Ismail',
  };
  await createAccount({ ...pilgrim, role: 'user' }, now);
  const dates = { start: addDays(getSaudiDate(now), 24), end: addDays(getSaudiDate(now), 26) };
  const booking: Omit<Booking, 'id'> = {
    ...NEW_BOOKING_FIELDS,
    ...UNPAID_FIELDS,
    ...calculatePrice({ dailyRateCents: guide.dailyRateCents, currency: GUIDE_CURRENCY }, dates),
    profileId: pilgrim.uid,
    pilgrimName: pilgrim.name,
    mutawwifId: guide.id,
    guideName: guide.name,
    tripId: null,
    partySize: 4,
    note: 'This is our first Umrah. My father uses a wheelchair.',
    startDate: dates.start,
    endDate: dates.end,
    createdAt: now,
  };
  const { id } = await bookings.add(booking);
  await bookingContacts.doc(id).set({ phone: SAMPLE_PILGRIM_PHONE });
}

export async function seedGuides(now: number): Promise<void> {
  await Promise.all(
    SAMPLE_GUIDES.map(async (guide) => {
      const { id: uid, name } = guide;
      await seedGuide(guide, now);
      if (uid === TEST_ACCOUNTS.guide.uid) await seedRequest(guide, now);
      else await createAccount({ uid, name, email: `${uid}@marhala.test`, role: 'mutawwif' }, now);
    }),
  );
}
