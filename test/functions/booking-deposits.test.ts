import { callAs, createUser, db } from '../support/backend';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPayment } from '@marhala/core/checkout';
import { acceptBooking, cancelBooking } from '@marhala/core/guides';
import { HOUR_MS, MINUTE_MS } from '@marhala/core/time';
import { sweepBookings } from '@marhala/functions/bookings/sweep';
import { SAMPLE_GUIDE_PHONE, SAMPLE_PILGRIM_PHONE } from '../../dev/seed/guides';
import {
  backdateAcceptance,
  createBooking,
  createGuide,
  getDates,
  moveBookingIntoPast,
  readHeldDays,
} from '../support/bookings';
import { readDocument } from '../support/giving';
import { declineOrder, sendPaymentNotice } from '../support/payments';

let pilgrim, guide;
beforeEach(async () => {
  [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
});

const readBooking = (bookingId) => readDocument(`bookings/${bookingId}`);
const startDeposit = (orderId) =>
  callAs(pilgrim, startPayment, { collection: 'bookings', orderId });

describe('the deposit', () => {
  test('cannot be paid before acceptance', async () => {
    await expect(startDeposit(await createBooking(pilgrim, guide))).rejects.toMatchObject({
      reason: 'notPayable',
    });
  });

  test('is charged at 20% of the total', async () => {
    const { amountCents } = await startDeposit(await createBooking(pilgrim, guide, 'accepted'));
    expect(amountCents).toBe(18_000);
  });

  test('reveals both phone numbers once paid', async () => {
    expect(await readBooking(await createBooking(pilgrim, guide, 'paid'))).toMatchObject({
      guidePhone: SAMPLE_GUIDE_PHONE,
      pilgrimPhone: SAMPLE_PILGRIM_PHONE,
    });
  });

  test('reveals no phone number when the card is declined', async () => {
    const orderId = await createBooking(pilgrim, guide, 'accepted');
    await declineOrder(pilgrim, { collection: 'bookings', orderId });
    expect(await readBooking(orderId)).toMatchObject({
      status: 'accepted',
      guidePhone: null,
      pilgrimPhone: null,
    });
  });

  test('is due for refund if it arrives after the deadline', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted');
    const { paymentId } = await startDeposit(bookingId);
    await backdateAcceptance(bookingId, 48 * HOUR_MS);
    await sendPaymentNotice(paymentId, 'paid');
    expect(await readBooking(bookingId)).toMatchObject({
      paymentStatus: 'refund_due',
      confirmedAt: null,
    });
  });

  test('cancels its booking if the gateway refunds it', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await sendPaymentNotice((await readBooking(bookingId)).paymentId, 'refunded');
    expect(await readBooking(bookingId)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
    expect(await readHeldDays(guide)).toEqual({});
  });
});

describe('cancelBooking', () => {
  const cancelAs = (user, bookingId, expectedDepositOutcome) =>
    callAs(user, cancelBooking, { bookingId, expectedDepositOutcome });

  test.each([
    ['pilgrim', 8, 'refund', 'refund_due'],
    ['pilgrim', 6, 'forfeit', 'paid'],
    ['guide', 2, 'refund', 'refund_due'],
    ['staff', 2, 'refund', 'refund_due'],
  ])(
    'by the %s, %i days ahead, is a %s',
    async (actor, daysAhead, depositOutcome, expectedPaymentStatus) => {
      const bookingId = await createBooking(pilgrim, guide, 'paid', {
        dates: getDates(daysAhead, 10),
      });
      const actors = { pilgrim, guide, staff: await createUser('staff') };
      await cancelAs(actors[actor], bookingId, depositOutcome);
      const booking = await readBooking(bookingId);
      expect(booking).toMatchObject({ status: 'cancelled', cancelReason: actor });
      expect((await readDocument(`payments/${booking.paymentId}`)).status).toBe(
        expectedPaymentStatus,
      );
    },
  );

  test('frees the held days', async () => {
    await cancelAs(pilgrim, await createBooking(pilgrim, guide, 'accepted'), 'unpaid');
    expect((await readDocument(`mutawwifs/${guide.uid}`)).freeRanges).toEqual([getDates(1, 40)]);
  });

  test('leaves days that another booking holds', async () => {
    const dates = getDates(20, 20);
    const requestId = await createBooking(pilgrim, guide, 'requested', { dates });
    const acceptedId = await createBooking(await createUser(), guide, 'accepted', { dates });
    await cancelAs(pilgrim, requestId, 'unpaid');
    expect(await readHeldDays(guide)).toEqual({ [dates.start]: acceptedId });
  });

  test('rejects a caller who was told a different outcome for the deposit', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid', { dates: getDates(3, 4) });
    await expect(cancelAs(pilgrim, bookingId, 'refund')).rejects.toMatchObject({
      reason: 'termsChanged',
    });
  });

  test('rejects a completed booking', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'completed');
    await expect(cancelAs(guide, bookingId, 'refund')).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });

  test.each(['user', 'mutawwif'])('denies an unrelated %s', async (role) => {
    const bookingId = await createBooking(pilgrim, guide);
    await expect(cancelAs(await createUser(role), bookingId, 'unpaid')).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });

  test('audits a cancellation by staff', async () => {
    const staff = await createUser('staff');
    const bookingId = await createBooking(pilgrim, guide);
    await cancelAs(staff, bookingId, 'unpaid');
    const entries = await db.collection('auditLog').where('targetId', '==', bookingId).get();
    expect(entries.docs.map((entry) => entry.data())).toMatchObject([
      { actorId: staff.uid, from: 'requested', to: 'cancelled' },
    ]);
  });
});

describe('sweepBookings', () => {
  async function sweepAfterAcceptance(bookingId, elapsedMs) {
    await sweepBookings((await readBooking(bookingId)).acceptedAt + elapsedMs);
  }

  test('keeps an unpaid booking at 47 h 59 min', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted');
    await sweepAfterAcceptance(bookingId, 47 * HOUR_MS + 59 * MINUTE_MS);
    expect((await readBooking(bookingId)).status).toBe('accepted');
  });

  test('cancels an unpaid booking at 48 h and frees its days', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted');
    await sweepAfterAcceptance(bookingId, 48 * HOUR_MS);
    expect(await readBooking(bookingId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'expired',
    });
    expect(await readHeldDays(guide)).toEqual({});
  });

  test('keeps a paid booking at 48 h', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await sweepAfterAcceptance(bookingId, 48 * HOUR_MS);
    expect((await readBooking(bookingId)).status).toBe('paid');
  });

  test.each([
    ['requested', { status: 'cancelled', cancelReason: 'lapsed' }],
    ['paid', { status: 'completed' }],
  ])('moves a %s booking whose dates have passed to %j', async (status, expectedFields) => {
    const bookingId = await createBooking(pilgrim, guide, status);
    await moveBookingIntoPast(bookingId);
    await sweepBookings(Date.now());
    expect(await readBooking(bookingId)).toMatchObject(expectedFields);
  });

  // Each delay gives a different interleaving. A negative one delays the payment instead.
  const SWEEP_DELAYS_MS = Array.from({ length: 20 }, (_, index) => (index - 10) * 10);

  test.each(SWEEP_DELAYS_MS)(
    'expiry racing a payment (offset %i ms) holds no day twice and loses no money',
    async (sweepDelayMs) => {
      const dates = getDates(20, 20);
      const competingId = await createBooking(await createUser(), guide, 'requested', { dates });
      const bookingId = await createBooking(pilgrim, guide, 'accepted', { dates });
      const { paymentId } = await startDeposit(bookingId);
      const { payBy } = await readBooking(bookingId);

      async function expireThenAcceptCompeting() {
        await sleep(Math.max(0, sweepDelayMs));
        // A sweep that loses a lock to the payment fails, and the schedule then runs it again.
        await sweepBookings(payBy).catch(() => sweepBookings(payBy));
        await Promise.allSettled([callAs(guide, acceptBooking, { bookingId: competingId })]);
      }
      async function settlePayment() {
        await sleep(Math.max(0, -sweepDelayMs));
        await sendPaymentNotice(paymentId, 'paid');
      }
      await Promise.all([expireThenAcceptCompeting(), settlePayment()]);

      const outcome = {
        booking: (await readBooking(bookingId)).status,
        payment: (await readDocument(`payments/${paymentId}`)).status,
        competing: (await readBooking(competingId)).status,
        holderId: (await readHeldDays(guide))[dates.start],
      };
      expect([
        { booking: 'paid', payment: 'paid', competing: 'requested', holderId: bookingId },
        {
          booking: 'cancelled',
          payment: 'refund_due',
          competing: 'accepted',
          holderId: competingId,
        },
      ]).toContainEqual(outcome);
    },
  );
});
