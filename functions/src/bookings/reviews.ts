import { addRating, reviewBooking, type Review } from '@marhala/core/guides';
import { db } from '../lib/database';
import { denial, handle } from '../lib/handler';
import { bookings, createBookingError, guides, readBooking, readGuide, reviews } from './documents';

export const reviewBookingHandler = handle(reviewBooking, ({ input, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const { bookingId, stars, comment } = input;
    const booking = await readBooking(transaction, bookingId);
    if (booking.profileId !== caller.id) throw denial();
    if (booking.status !== 'completed') throw createBookingError('statusChanged');
    if (booking.reviewStars !== null) throw createBookingError('alreadyReviewed');
    const guide = await readGuide(transaction, booking.mutawwifId);
    if (!guide) throw createBookingError('guideUnavailable');

    const firstName = booking.pilgrimName?.split(/\s/)[0] ?? null;
    const review: Omit<Review, 'id'> = {
      mutawwifId: guide.id,
      authorName: firstName,
      stars,
      comment,
      createdAt: now,
    };
    transaction.create(reviews.doc(bookingId), review);
    transaction.update(guides.doc(guide.id), addRating(guide, stars));
    transaction.update(bookings.doc(bookingId), { reviewStars: stars });
  }),
);
