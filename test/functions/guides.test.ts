import { callAs, createUniqueId, createUser, db } from '../support/backend';
import { deleteAccount } from '@marhala/core/account';
import { reviewBooking, setGuideVerified } from '@marhala/core/guides';
import { setRole } from '@marhala/core/staff';
import { deleteUserData } from '@marhala/functions/bookings/delete-user-data';
import { createBooking, createGuide, getDates, readHeldDays } from '../support/bookings';
import { readDocument } from '../support/giving';

let pilgrim, guide, staff;
beforeEach(async () => {
  [pilgrim, guide, staff] = await Promise.all([
    createUser('user', `${createUniqueId('Siti')} Hajar`),
    createGuide({ name: createUniqueId('Harun') }),
    createUser('staff'),
  ]);
});

const sendReview = (user, bookingId, stars, comment = '') =>
  callAs(user, reviewBooking, { bookingId, stars, comment });

describe('reviewBooking', () => {
  test("the guide's rating is the mean of the reviews", async () => {
    await sendReview(pilgrim, await createBooking(pilgrim, guide, 'completed'), 5);
    await sendReview(
      pilgrim,
      await createBooking(pilgrim, guide, 'completed', { dates: getDates(5, 6) }),
      2,
    );
    expect(await readDocument(`mutawwifs/${guide.uid}`)).toMatchObject({
      rating: 3.5,
      reviewCount: 2,
    });
  });

  test('the public review identifies its author only by first name', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'completed', {
      pilgrimName: 'Aminah Yusof',
    });
    await sendReview(pilgrim, bookingId, 5, 'Very patient.');
    expect(await readDocument(`reviews/${bookingId}`)).toEqual({
      mutawwifId: guide.uid,
      authorName: 'Aminah',
      stars: 5,
      comment: 'Very patient.',
      createdAt: expect.any(Number),
    });
  });

  test('two simultaneous reviews of one booking count once', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'completed');
    await Promise.allSettled([
      sendReview(pilgrim, bookingId, 5),
      sendReview(pilgrim, bookingId, 5),
    ]);
    expect((await readDocument(`mutawwifs/${guide.uid}`)).reviewCount).toBe(1);
  });

  test('rejects a booking that is not completed', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await expect(sendReview(pilgrim, bookingId, 5)).rejects.toMatchObject({
      reason: 'statusChanged',
    });
  });

  test("denies the booking's guide", async () => {
    const bookingId = await createBooking(pilgrim, guide, 'completed');
    await expect(sendReview(guide, bookingId, 5)).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });

  test.each([0, 6, 4.5])('rejects %d stars', async (stars) => {
    await expect(sendReview(pilgrim, 'any-booking', stars)).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
    });
  });
});

describe('setGuideVerified', () => {
  const setVerified = (user, { uid }, verified) =>
    callAs(user, setGuideVerified, { mutawwifId: uid, verified });

  test.each([true, false])(
    'verified: %s removes the guide from the staff queue',
    async (verified) => {
      const newGuide = await createGuide({ awaitingReview: true });
      await setVerified(staff, newGuide, verified);
      expect(await readDocument(`mutawwifs/${newGuide.uid}`)).toMatchObject({
        verified,
        awaitingReview: false,
      });
    },
  );

  test('denies a guide', async () => {
    await expect(setVerified(guide, guide, true)).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });

  test('rejects an account without the mutawwif role', async () => {
    await db.doc(`profiles/${guide.uid}`).update({ role: 'user' });
    await expect(setVerified(staff, guide, true)).rejects.toMatchObject({
      reason: 'missingGuideRole',
    });
  });

  test('removing verification cancels a paid booking with a refund due', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await setVerified(staff, guide, false);
    expect(await readDocument(`bookings/${bookingId}`)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refund_due',
    });
  });
});

test('removing the mutawwif role unlists the guide', async () => {
  await callAs(staff, setRole, { profileId: guide.uid, role: 'user' });
  expect((await readDocument(`mutawwifs/${guide.uid}`)).verified).toBe(false);
});

describe.each(['pilgrim', 'guide'])("deleting a %s's account", (party) => {
  const COLLECTIONS = [
    'mutawwifs',
    'guideContacts',
    'availability',
    'bookings',
    'bookingContacts',
    'reviews',
  ];
  const getUser = () => ({ pilgrim, guide })[party];

  async function findDocumentsContaining(text) {
    const results = await Promise.all(COLLECTIONS.map((name) => db.collection(name).get()));
    return results
      .flatMap((result) => result.docs)
      .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
      .map((document) => document.ref.path);
  }

  test('cancels a paid booking, with a refund due even at short notice', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid', { dates: getDates(2, 3) });
    await callAs(getUser(), deleteAccount);
    expect(await readDocument(`bookings/${bookingId}`)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refund_due',
    });
    expect(await readHeldDays(guide)).toEqual({});
  });

  test('deletes the phone number of an unpaid request', async () => {
    const bookingId = await createBooking(pilgrim, guide);
    await callAs(getUser(), deleteAccount);
    expect(await readDocument(`bookingContacts/${bookingId}`)).toBeUndefined();
  });

  test('leaves neither their uid nor their name, even in free text', async () => {
    const text = `${pilgrim.name} thanks ${guide.name}`;
    await sendReview(
      pilgrim,
      await createBooking(pilgrim, guide, 'completed', { note: text }),
      5,
      text,
    );
    await createBooking(pilgrim, guide, 'accepted', { dates: getDates(5, 6), note: text });
    await callAs(getUser(), deleteAccount);
    const [firstName] = getUser().name.split(' ');
    expect(await findDocumentsContaining(getUser().uid)).toEqual([]);
    expect(await findDocumentsContaining(firstName)).toEqual([]);
  });

  test("keeps a review's stars", async () => {
    const bookingId = await createBooking(pilgrim, guide, 'completed');
    await sendReview(pilgrim, bookingId, 4);
    await callAs(getUser(), deleteAccount);
    expect((await readDocument(`reviews/${bookingId}`)).stars).toBe(4);
  });

  test('is idempotent', async () => {
    const bookingId = await createBooking(pilgrim, guide, 'paid');
    await deleteUserData(getUser().uid, Date.now());
    const expectedBooking = await readDocument(`bookings/${bookingId}`);
    await deleteUserData(getUser().uid, Date.now());
    expect(await readDocument(`bookings/${bookingId}`)).toEqual(expectedBooking);
  });
});
