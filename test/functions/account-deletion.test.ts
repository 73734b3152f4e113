import { deleteAccount } from '@marhala/core/account';
import { reviewBooking } from '@marhala/core/guides';
import { PROJECT_ID } from '../../dev/addresses';
import { auth, callAs, createUniqueId, createUser, db } from '../support/backend';
import { createBooking, createGuide, getDates, readHeldDays } from '../support/bookings';
import {
  createCause,
  createDuaRequest,
  createPendingDonation,
  createPendingSacrifice,
  readOrder,
  readRaisedCents,
} from '../support/giving';
import { createActivePolicy, createUnissuedPolicy, createUnpaidPolicy } from '../support/insurance';
import { payOrder } from '../support/payments';
import { getClientFirestore } from '../support/rules';
import { createPlan } from '../support/saved-plan';
import { registerDevice } from '../support/updates';
import {
  buildDraft,
  createPaidVisa,
  createSubmittedVisa,
  createVisaDraft,
  decideVisa,
  REJECTION,
  VALID_PASSPORT,
} from '../support/visas';

const PASSPORT_NUMBER = `Z${Date.now()}`;

/** Lists every document, in any collection at any depth, whose path or data contains a term. */
async function findDocumentsContaining(terms) {
  // The Admin SDK has no query without a collection id, so this uses the REST API.
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json())
    .filter((result) => terms.some((term) => JSON.stringify(result).includes(term)))
    .map(({ document }) => document.name);
}

const listIdentifiers = (user) => [user.uid, user.name, user.email];

async function saveTrip(user) {
  const { trip, items } = createPlan({ profileId: user.uid });
  await db.doc(`trips/${trip.id}`).set(trip);
  await db.doc(`trips/${trip.id}/items/${items[0].id}`).set({ ...items[0], note: user.name });
}

async function createVisasInEveryStatus(user, staff) {
  const options = { passport: { ...VALID_PASSPORT, passportNo: PASSPORT_NUMBER } };
  await createVisaDraft(user, options);
  await createSubmittedVisa(user, options);
  await decideVisa(staff, await createPaidVisa(user, options), { status: 'approved' });
  await decideVisa(staff, await createPaidVisa(user, options), { ...REJECTION, reason: user.name });
  return { collection: 'visaApplications', orderId: await createPaidVisa(user, options) };
}

async function createPoliciesInEveryStatus(user) {
  const overrides = { travellerNames: [user.name, user.name] };
  await createUnpaidPolicy(user, overrides);
  await createActivePolicy(user, overrides);
  return { collection: 'insurancePolicies', orderId: await createUnissuedPolicy(user, overrides) };
}

async function createBookingsInEveryStatus(pilgrim, guide) {
  const bookingId = await createBooking(pilgrim, guide, 'completed', { dates: getDates(2, 3) });
  await callAs(pilgrim, reviewBooking, {
    bookingId,
    stars: 5,
    comment: `${guide.name} met ${pilgrim.name}`,
  });
  await createBooking(pilgrim, guide, 'requested', { dates: getDates(10, 11) });
  await createBooking(pilgrim, guide, 'accepted', { dates: getDates(12, 13) });
  return { collection: 'bookings', orderId: await createBooking(pilgrim, guide, 'paid') };
}

describe('after deleting a pilgrim who used every feature', () => {
  const orders = {};
  let pilgrim, guide, cause, pathsBeforeDeletion;

  beforeAll(async () => {
    pilgrim = await createUser('user', createUniqueId('Pilgrim'));
    guide = await createGuide();
    cause = await createCause();
    await saveTrip(pilgrim);
    await registerDevice(pilgrim);
    await createDuaRequest(pilgrim, { intention: pilgrim.name });
    orders.donation = await createPendingDonation(pilgrim, cause, { dedication: pilgrim.name });
    await payOrder(pilgrim, orders.donation);
    orders.sacrifice = await createPendingSacrifice(pilgrim, { beneficiaries: [pilgrim.name] });
    await payOrder(pilgrim, orders.sacrifice);
    orders.visa = await createVisasInEveryStatus(pilgrim, await createUser('staff'));
    orders.policy = await createPoliciesInEveryStatus(pilgrim);
    orders.booking = await createBookingsInEveryStatus(pilgrim, guide);
    pathsBeforeDeletion = await findDocumentsContaining([PASSPORT_NUMBER]);
    await callAs(pilgrim, deleteAccount);
  });

  test('no document holds their uid, name or email', async () => {
    expect(await findDocumentsContaining(listIdentifiers(pilgrim))).toEqual([]);
  });

  test('the passport number is gone from all five applications', async () => {
    expect(pathsBeforeDeletion).toHaveLength(5);
    expect(await findDocumentsContaining([PASSPORT_NUMBER])).toEqual([]);
  });

  test('the Auth user is deleted', async () => {
    await expect(auth.getUser(pilgrim.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('the paid donation stays, anonymised', async () => {
    expect(await readOrder(orders.donation)).toMatchObject({ status: 'paid', profileId: null });
  });

  test("the cause's total does not move", async () => {
    expect(await readRaisedCents(cause)).toBe(2000);
  });

  test.each(['sacrifice', 'visa', 'policy', 'booking'])(
    'the unfulfilled paid %s is refund-due',
    async (orderName) => {
      expect((await readOrder(orders[orderName])).paymentStatus).toBe('refund_due');
    },
  );

  test("the open booking's dates are freed", async () => {
    expect(Object.values(await readHeldDays(guide))).not.toContain(orders.booking.orderId);
  });

  test('the old token cannot write a document', async () => {
    const write = getClientFirestore(pilgrim)
      .collection('visaApplications')
      .add(buildDraft(pilgrim));
    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('the old token cannot create an order', async () => {
    await expect(createUnpaidPolicy(pilgrim)).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
    });
  });
});

test('no document identifies a deleted guide', async () => {
  const guide = await createGuide({ name: createUniqueId('Guide') });
  await createBookingsInEveryStatus(await createUser(), guide);
  await callAs(guide, deleteAccount);
  expect(await findDocumentsContaining(listIdentifiers(guide))).toEqual([]);
});

test('no document identifies a deleted staff member', async () => {
  const staff = await createUser('staff', createUniqueId('Staff'));
  await decideVisa(staff, await createPaidVisa(await createUser()), { status: 'approved' });
  await callAs(staff, deleteAccount);
  expect(await findDocumentsContaining(listIdentifiers(staff))).toEqual([]);
});

test('a deletion interrupted after its first step can be run again', async () => {
  const user = await createUser('user', createUniqueId('Pilgrim'));
  await createPaidVisa(user);
  await db.doc(`profiles/${user.uid}`).delete();
  await callAs(user, deleteAccount);
  expect(await findDocumentsContaining(listIdentifiers(user))).toEqual([]);
});
