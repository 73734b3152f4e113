import { callAs, createUser, db } from '../support/backend';
import { cancelBooking, declineBooking } from '@marhala/core/guides';
import { registerPushToken } from '@marhala/core/push';
import { HOUR_MS } from '@marhala/core/time';
import { sweepBookings } from '@marhala/functions/bookings/sweep';
import { LOCAL_TOKEN_PREFIX } from '../../dev/push-token';
import { backdateAcceptance, createBooking, createGuide } from '../support/bookings';

const getPushToken = (user) => `${LOCAL_TOKEN_PREFIX}${user.uid}`;

/** Resolves to the first push with `title` that reaches the device of `user`. */
function waitForPush(user, title) {
  const pushes = db
    .collection('devPushInbox')
    .where('token', '==', getPushToken(user))
    .where('title', '==', title);
  return new Promise((resolve, reject) => {
    const unsubscribe = pushes.onSnapshot(({ docs }) => {
      if (docs.length === 0) return;
      unsubscribe();
      resolve(docs[0].data());
    }, reject);
  });
}

let pilgrim, guide;
beforeEach(async () => {
  [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
  for (const user of [pilgrim, guide]) {
    await callAs(user, registerPushToken, {
      token: getPushToken(user),
      platform: 'android',
      language: 'en',
      linkToAccount: true,
    });
  }
});

test('a request notifies the guide', async () => {
  const bookingId = await createBooking(pilgrim, guide);
  expect((await waitForPush(guide, 'New booking request')).link).toBe(`/bookings/${bookingId}`);
});

test('an acceptance tells the pilgrim the deadline', async () => {
  await createBooking(pilgrim, guide, 'accepted');
  expect((await waitForPush(pilgrim, 'Your Mutawwif has accepted')).body).toMatch(/\d\d:\d\d/);
});

test('a decline notifies the pilgrim', async () => {
  const bookingId = await createBooking(pilgrim, guide);
  await callAs(guide, declineBooking, { bookingId });
  expect((await waitForPush(pilgrim, 'Booking request declined')).link).toContain(bookingId);
});

test('an expiry notifies the pilgrim', async () => {
  const bookingId = await createBooking(pilgrim, guide, 'accepted');
  await backdateAcceptance(bookingId, 48 * HOUR_MS);
  await sweepBookings(Date.now());
  expect((await waitForPush(pilgrim, 'Booking expired')).link).toContain(bookingId);
});

test('a cancellation by the guide notifies the pilgrim', async () => {
  const bookingId = await createBooking(pilgrim, guide, 'paid');
  await callAs(guide, cancelBooking, { bookingId, expectedDepositOutcome: 'refund' });
  expect((await waitForPush(pilgrim, 'Booking cancelled')).link).toContain(bookingId);
});
