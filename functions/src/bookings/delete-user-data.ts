import type { Booking, Review } from '@marhala/core/guides';
import { db } from '../lib/database';
import { cancelOpenBookings } from './cancellation';
import {
  availability,
  bookings,
  guideContacts,
  guides,
  reviews,
  updateEachBooking,
} from './documents';

interface Anonymization {
  bookingFields: Partial<Booking>;
  reviewFields: Partial<Review>;
}

// `note` and `comment` are cleared for either party, because free text can name both.
const ANONYMIZATIONS: Record<'profileId' | 'mutawwifId', Anonymization> = {
  profileId: {
    bookingFields: {
      profileId: null,
      pilgrimName: null,
      pilgrimPhone: null,
      tripId: null,
      note: '',
    },
    reviewFields: { authorName: null, comment: '' },
  },
  mutawwifId: {
    bookingFields: { mutawwifId: null, guideName: null, guidePhone: null, note: '' },
    reviewFields: { mutawwifId: null, comment: '' },
  },
};

async function deleteGuideProfile(mutawwifId: string): Promise<void> {
  // Deleted first, so that no request or Availability can be written during the later steps.
  await guides.doc(mutawwifId).delete();
  const days = await availability.where('mutawwifId', '==', mutawwifId).select().get();
  const batch = db.batch().delete(guideContacts.doc(mutawwifId));
  for (const day of days.docs) batch.delete(day.ref);
  await batch.commit();
}

/** Removes `userId` both as a pilgrim and as a guide. Idempotent. */
export async function deleteUserData(userId: string, now: number): Promise<void> {
  await deleteGuideProfile(userId);
  for (const [partyField, { bookingFields, reviewFields }] of Object.entries(ANONYMIZATIONS)) {
    const userBookings = bookings.where(partyField, '==', userId);
    await cancelOpenBookings(userBookings, { reason: 'accountDeleted', initiatorId: userId, now });
    await updateEachBooking([userBookings], async (transaction, booking) => {
      transaction.update(bookings.doc(booking.id), bookingFields);
      if (booking.reviewStars !== null) transaction.update(reviews.doc(booking.id), reviewFields);
    });
  }
}
