import { setGuideVerified } from '@marhala/core/guides';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../lib/audit';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import { cancelOpenBookings } from './cancellation';
import { bookings, createBookingError, guides, readGuide } from './documents';

/**
 * Removes `profileId` from the public list and from the verification queue. It reads before it
 * writes, and does nothing if the user has no guide profile.
 */
export async function unlistGuide(transaction: Transaction, profileId: string): Promise<void> {
  const guide = await readGuide(transaction, profileId);
  if (guide) transaction.update(guides.doc(profileId), { verified: false, awaitingReview: false });
}

/** Cancels the open bookings of an unlisted guide, with refunds due. Idempotent. */
export function cancelGuideBookings(mutawwifId: string, now: number): Promise<void> {
  return cancelOpenBookings(bookings.where('mutawwifId', '==', mutawwifId), {
    reason: 'staff',
    now,
  });
}

export const setGuideVerifiedHandler = handle(setGuideVerified, async ({ input, caller, now }) => {
  const { mutawwifId, verified } = input;
  await db.runTransaction(async (transaction) => {
    const guide = await readGuide(transaction, mutawwifId);
    const profile = await transaction.get(db.doc(`profiles/${mutawwifId}`));
    if (!guide) throw createBookingError('guideUnavailable');
    if (verified && profile.get('role') !== 'mutawwif')
      throw createBookingError('missingGuideRole');
    if (guide.verified === verified && !guide.awaitingReview) return;
    transaction.update(guides.doc(mutawwifId), { verified, awaitingReview: false });
    audit(transaction, caller, {
      collection: 'mutawwifs',
      targetId: mutawwifId,
      action: 'status',
      from: guide.verified ? 'verified' : 'unverified',
      to: verified ? 'verified' : 'unverified',
      at: now,
    });
  });
  if (!verified) await cancelGuideBookings(mutawwifId, now);
});
