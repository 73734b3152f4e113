import { createUser, createUsersByRole, db as adminDb } from '../support/backend';
import {
  DAILY_RATE_RANGE,
  GUIDE_LANGUAGES,
  MAX_BIO_LENGTH,
  NEW_GUIDE_FIELDS,
} from '@marhala/core/guides';
import { createBooking, createGuide, getDate, getDates } from '../support/bookings';
import { listAllowedUsers } from '../support/rules';

let users, guidePath, bookingId;
beforeAll(async () => {
  const { guest, owner: pilgrim, otherUser, guide: otherGuide, staff } = await createUsersByRole();
  users = { guest, pilgrim, otherUser, guide: await createGuide(), otherGuide, staff };
  guidePath = `mutawwifs/${users.guide.uid}`;
  bookingId = await createBooking(pilgrim, users.guide, 'accepted', { dates: getDates(20, 22) });
});

function createOwnProfile(db, user, overrides = {}) {
  return db.doc(`mutawwifs/${user.uid}`).set({
    ...NEW_GUIDE_FIELDS,
    profileId: user.uid,
    awaitingReview: true,
    name: 'Harun',
    bio: 'A guide.',
    languages: ['ms'],
    dailyRateCents: 20_000,
    ...overrides,
  });
}

describe('guide profiles', () => {
  test('everyone lists verified guides', async () => {
    const listVerified = (db) =>
      db.collection('mutawwifs').where('verified', '==', true).limit(1).get();
    expect(await listAllowedUsers(users, listVerified)).toEqual(Object.keys(users));
  });

  test('only staff list guides without the verified filter', async () => {
    expect(
      await listAllowedUsers(users, (db) => db.collection('mutawwifs').limit(1).get()),
    ).toEqual(['staff']);
  });

  test('an unverified guide is readable only by that guide and staff', async () => {
    const unverifiedGuide = await createGuide({ awaitingReview: true });
    const readGuide = (db) => db.doc(`mutawwifs/${unverifiedGuide.uid}`).get();
    expect(await listAllowedUsers({ ...users, unverifiedGuide }, readGuide)).toEqual([
      'staff',
      'unverifiedGuide',
    ]);
  });

  test('creating a guide profile requires the mutawwif role', async () => {
    const { pilgrim, staff } = users;
    const newGuide = await createUser('mutawwif');
    expect(await listAllowedUsers({ pilgrim, staff, newGuide }, createOwnProfile)).toEqual([
      'newGuide',
    ]);
  });

  test('only its owner edits a profile, up to the limits of the form', async () => {
    const changes = {
      name: 'x'.repeat(80),
      bio: 'x'.repeat(MAX_BIO_LENGTH),
      languages: [...GUIDE_LANGUAGES],
      dailyRateCents: DAILY_RATE_RANGE.maxCents,
    };
    const guide = await createGuide({ awaitingReview: true });
    const editProfile = (db) => db.doc(`mutawwifs/${guide.uid}`).update(changes);
    expect(await listAllowedUsers({ ...users, guide }, editProfile)).toEqual(['guide']);
  });

  test('a verified guide can change their rate', async () => {
    const editRate = (db) => db.doc(guidePath).update({ dailyRateCents: 31_000 });
    expect(await listAllowedUsers(users, editRate)).toEqual(['guide']);
  });

  test('a guide cannot verify their own profile', async () => {
    const guide = await createGuide({ awaitingReview: true });
    const verifySelf = (db) =>
      db.doc(`mutawwifs/${guide.uid}`).update({ verified: true, awaitingReview: false });
    expect(await listAllowedUsers({ guide }, verifySelf)).toEqual([]);
  });

  test('a guide whose role was removed cannot edit their profile', async () => {
    const guide = await createGuide();
    await adminDb.doc(`profiles/${guide.uid}`).update({ role: 'user' });
    const editBio = (db) => db.doc(`mutawwifs/${guide.uid}`).update({ bio: 'Edited.' });
    expect(await listAllowedUsers({ guide }, editBio)).toEqual([]);
  });

  const FORBIDDEN_FIELDS = [
    { rating: 5 },
    { reviewCount: 99 },
    { currency: 'USD' },
    { profileId: 'another-user' },
    { freeRanges: [{ start: '2027-01-01', end: '2099-01-01' }] },
    { name: '' },
    { bio: 'x'.repeat(MAX_BIO_LENGTH + 1) },
    { languages: [] },
    { languages: ['ms', 'ms'] },
    { languages: ['xx'] },
    { dailyRateCents: DAILY_RATE_RANGE.minCents - 1 },
    { dailyRateCents: DAILY_RATE_RANGE.maxCents + 1 },
    { phone: '+60123456789' },
  ];

  test.each(FORBIDDEN_FIELDS)('nobody updates a profile with %j', async (fields) => {
    expect(await listAllowedUsers(users, (db) => db.doc(guidePath).update(fields))).toEqual([]);
  });

  test.each([...FORBIDDEN_FIELDS, { verified: true, awaitingReview: false }])(
    'a guide cannot create a profile with %j',
    async (fields) => {
      const guide = await createUser('mutawwif');
      expect(
        await listAllowedUsers({ guide }, (db) => createOwnProfile(db, guide, fields)),
      ).toEqual([]);
    },
  );
});

describe('phone numbers', () => {
  test("a guide's number is readable only by that guide and staff", async () => {
    const readContact = (db) => db.doc(`guideContacts/${users.guide.uid}`).get();
    expect(await listAllowedUsers(users, readContact)).toEqual(['guide', 'staff']);
  });

  test("only its owner writes a guide's number", async () => {
    const writeContact = (db) =>
      db.doc(`guideContacts/${users.guide.uid}`).set({ phone: '+966000000009' });
    expect(await listAllowedUsers(users, writeContact)).toEqual(['guide']);
  });

  test("a guide's number must be in E.164 format", async () => {
    const writeContact = (db) =>
      db.doc(`guideContacts/${users.guide.uid}`).set({ phone: '050 123' });
    expect(await listAllowedUsers(users, writeContact)).toEqual([]);
  });

  test("nobody reads a pilgrim's number before the deposit is paid", async () => {
    expect(
      await listAllowedUsers(users, (db) => db.doc(`bookingContacts/${bookingId}`).get()),
    ).toEqual([]);
  });
});

describe('a booked day', () => {
  const getBookedDay = (db) => db.doc(`availability/${users.guide.uid}_${getDate(21)}`);

  test('is readable by everyone', async () => {
    expect(await listAllowedUsers(users, (db) => getBookedDay(db).get())).toEqual(
      Object.keys(users),
    );
  });

  test('cannot be freed by any client', async () => {
    const freeDay = (db) => getBookedDay(db).update({ free: true, bookingId: null });
    expect(await listAllowedUsers(users, freeDay)).toEqual([]);
  });

  test('cannot be deleted by any client', async () => {
    expect(await listAllowedUsers(users, (db) => getBookedDay(db).delete())).toEqual([]);
  });
});

describe('bookings', () => {
  test('a booking is readable by its pilgrim, its guide and staff', async () => {
    const readBooking = (db) => db.doc(`bookings/${bookingId}`).get();
    expect(await listAllowedUsers(users, readBooking)).toEqual(['pilgrim', 'guide', 'staff']);
  });

  test("a guide's bookings are listed only by that guide and staff", async () => {
    const listBookings = (db) =>
      db.collection('bookings').where('mutawwifId', '==', users.guide.uid).get();
    expect(await listAllowedUsers(users, listBookings)).toEqual(['guide', 'staff']);
  });

  test('no client updates a booking', async () => {
    const markPaid = (db) => db.doc(`bookings/${bookingId}`).update({ status: 'paid' });
    expect(await listAllowedUsers(users, markPaid)).toEqual([]);
  });

  test('no client deletes a booking', async () => {
    expect(await listAllowedUsers(users, (db) => db.doc(`bookings/${bookingId}`).delete())).toEqual(
      [],
    );
  });
});

test.each(['bookings', 'reviews'])('no client creates a document in %s', async (collection) => {
  const fields = { profileId: users.pilgrim.uid, mutawwifId: users.guide.uid };
  expect(await listAllowedUsers(users, (db) => db.collection(collection).add(fields))).toEqual([]);
});
