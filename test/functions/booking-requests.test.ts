import { callAs, createUser, db } from '../support/backend';
import {
  acceptBooking,
  declineBooking,
  requestBooking,
  setAvailability,
} from '@marhala/core/guides';
import { HOUR_MS } from '@marhala/core/time';
import {
  buildRequestInput,
  createBooking,
  createGuide,
  getDate,
  getDates,
  moveBookingIntoPast,
  readHeldDays,
} from '../support/bookings';
import { readDocument } from '../support/giving';

let pilgrim, guide;
beforeEach(async () => {
  [pilgrim, guide] = await Promise.all([createUser(), createGuide()]);
});

describe('requestBooking', () => {
  const sendRequest = (overrides) =>
    callAs(pilgrim, requestBooking, buildRequestInput(guide, overrides));

  test('the server prices the booking, whatever the client sends', async () => {
    const { bookingId } = await sendRequest({
      dates: getDates(20, 22),
      depositCents: 1,
      status: 'paid',
    });
    expect(await readDocument(`bookings/${bookingId}`)).toMatchObject({
      status: 'requested',
      totalCents: 90_000,
      depositCents: 18_000,
    });
  });

  test.each([
    ['datesUnavailable', { dates: getDates(39, 42) }],
    ['datesOutsideWindow', { dates: getDates(-1, 2) }],
    ['tooManyDays', { dates: getDates(2, 32) }],
    ['endBeforeStart', { dates: getDates(5, 4) }],
    ['rateChanged', { expectedDailyRateCents: 29_999 }],
    ['guideUnavailable', { mutawwifId: 'missing-guide' }],
    ['tooLong:300', { note: 'x'.repeat(301) }],
    ['invalidPhone', { pilgrimPhone: '012 345' }],
  ])('rejects invalid input with %s', async (reason, overrides) => {
    await expect(sendRequest(overrides)).rejects.toMatchObject({ reason });
  });

  test('rejects an unverified guide', async () => {
    const { uid } = await createGuide({ awaitingReview: true });
    await expect(sendRequest({ mutawwifId: uid })).rejects.toMatchObject({
      reason: 'guideUnavailable',
    });
  });

  test('rejects a guide who books themselves', async () => {
    await expect(createBooking(guide, guide)).rejects.toMatchObject({ reason: 'ownProfile' });
  });

  test('rejects a repeat of an open request', async () => {
    await sendRequest();
    await expect(sendRequest()).rejects.toMatchObject({ reason: 'alreadyRequested' });
  });
});

describe('acceptBooking', () => {
  test('holds each booked day', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted', { dates: getDates(20, 21) });
    expect(await readHeldDays(guide)).toEqual({
      [getDate(20)]: bookingId,
      [getDate(21)]: bookingId,
    });
  });

  test("removes the days from the guide's free ranges", async () => {
    await createBooking(pilgrim, guide, 'accepted', { dates: getDates(20, 21) });
    const { freeRanges } = await readDocument(`mutawwifs/${guide.uid}`);
    expect(freeRanges).toEqual([getDates(1, 19), getDates(22, 40)]);
  });

  test('sets the deadline 48 hours after acceptance', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted');
    const { acceptedAt, payBy } = await readDocument(`bookings/${bookingId}`);
    expect(payBy - acceptedAt).toBe(48 * HOUR_MS);
  });

  test('keeps the rate that was fixed at the request', async () => {
    const bookingId = await createBooking(pilgrim, guide);
    await db.doc(`mutawwifs/${guide.uid}`).update({ dailyRateCents: 99_000 });
    await callAs(guide, acceptBooking, { bookingId });
    expect(await readDocument(`bookings/${bookingId}`)).toMatchObject({
      dailyRateCents: 30_000,
      depositCents: 18_000,
    });
  });

  test('a repeated accept does not extend the deadline', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted');
    const { payBy } = await readDocument(`bookings/${bookingId}`);
    await callAs(guide, acceptBooking, { bookingId });
    expect(await readDocument(`bookings/${bookingId}`)).toMatchObject({ payBy });
  });

  test('rejects a request with a day that the guide has since closed', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'requested', { dates: getDates(20, 22) });
    await callAs(guide, setAvailability, { dates: getDates(21, 21), free: false });
    await expect(callAs(guide, acceptBooking, { bookingId })).rejects.toMatchObject({
      reason: 'datesUnavailable',
    });
  });

  test('rejects a request whose dates have passed', async () => {
    const pastGuide = await createGuide({ freeOffsets: [[-10, 40]] });
    const bookingId = await createBooking(pilgrim, pastGuide);
    await moveBookingIntoPast(bookingId);
    await expect(callAs(pastGuide, acceptBooking, { bookingId })).rejects.toMatchObject({
      status: 'FAILED_PRECONDITION',
    });
  });

  test('of 20 overlapping accepts at once, exactly one succeeds', async () => {
    const bookingIds = [];
    for (let index = 0; index < 20; index++) {
      const dates = getDates(20 - (index % 4), 20 + (index % 5));
      bookingIds.push(await createBooking(await createUser(), guide, 'requested', { dates }));
    }

    const results = await Promise.allSettled(
      bookingIds.map((bookingId) => callAs(guide, acceptBooking, { bookingId })),
    );

    const acceptedIds = bookingIds.filter((_, index) => results[index].status === 'fulfilled');
    const errorCodes = results
      .filter(({ status }) => status === 'rejected')
      .map(({ reason: error }) => error.reason);
    expect(errorCodes).toEqual(Array(19).fill('datesUnavailable'));
    expect([...new Set(Object.values(await readHeldDays(guide)))]).toEqual(acceptedIds);
  });
});

describe('declineBooking', () => {
  test('a declined request cannot then be accepted', async () => {
    const bookingId = await createBooking(pilgrim, guide);
    await callAs(guide, declineBooking, { bookingId });
    await expect(callAs(guide, acceptBooking, { bookingId })).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });

  test('rejects a paid booking', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await expect(callAs(guide, declineBooking, { bookingId })).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });
});

test.each([acceptBooking, declineBooking])("$name denies another guide's booking", async (call) => {
  const bookingId = await createBooking(pilgrim, guide);
  await expect(callAs(await createGuide(), call, { bookingId })).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});

describe('setAvailability', () => {
  test('opens every day up to a year ahead', async () => {
    await callAs(guide, setAvailability, { dates: getDates(30, 365), free: true });
    expect((await readDocument(`mutawwifs/${guide.uid}`)).freeRanges).toEqual([getDates(1, 365)]);
  });

  test('does not free a booked day', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'accepted', { dates: getDates(20, 20) });
    await callAs(guide, setAvailability, { dates: getDates(15, 25), free: true });
    expect(await readDocument(`availability/${guide.uid}_${getDate(20)}`)).toMatchObject({
      free: false,
      bookingId,
    });
  });

  test('rejects dates beyond the booking window', async () => {
    const input = { dates: getDates(1, 400), free: true };
    await expect(callAs(guide, setAvailability, input)).rejects.toMatchObject({
      reason: 'datesOutsideWindow',
    });
  });
});
