import { refundPayment, startPayment } from '@marhala/core/checkout';
import { markDuaRecited, saveCause } from '@marhala/core/giving';
import { advanceSacrifice, saveAnimalPrice } from '@marhala/core/sacrifices';
import { serverTimestamp } from 'firebase/firestore';
import { callAs, createUniqueId, createUsersByRole } from '../support/backend';
import {
  createCause,
  createDuaRequest,
  createPendingDonation,
  createPendingSacrifice,
  readDocument,
} from '../support/giving';
import { payOrder } from '../support/payments';
import { getClientFirestore, listAllowedUsers } from '../support/rules';

const SIGNED_IN = ['owner', 'otherUser', 'guide', 'staff'];
const EVERYONE = ['guest', ...SIGNED_IN];
const PUBLIC_COLLECTIONS = ['causes', 'animalPrices'];
const OWNED_COLLECTIONS = ['donations', 'duaRequests', 'sacrificeOrders', 'payments'];

let users, cause, documentIds;
beforeAll(async () => {
  users = await createUsersByRole();
  cause = await createCause();
  const donation = await createPendingDonation(users.owner, cause);
  documentIds = {
    causes: cause.id,
    animalPrices: 'goat',
    donations: donation.orderId,
    payments: await payOrder(users.owner, donation),
    givingTotals: users.owner.uid,
    duaRequests: await createDuaRequest(users.owner),
    sacrificeOrders: (await createPendingSacrifice(users.owner)).orderId,
  };
});

const getPath = (collection) => `${collection}/${documentIds[collection]}`;

describe('reads', () => {
  test.each(PUBLIC_COLLECTIONS)('everyone lists %s', async (collection) => {
    expect(await listAllowedUsers(users, (db) => db.collection(collection).limit(1).get())).toEqual(
      EVERYONE,
    );
  });

  test.each([...OWNED_COLLECTIONS, 'givingTotals'])(
    'only the owner and staff get a document of %s',
    async (collection) => {
      expect(await listAllowedUsers(users, (db) => db.doc(getPath(collection)).get())).toEqual([
        'owner',
        'staff',
      ]);
    },
  );

  test.each(OWNED_COLLECTIONS)(
    "only the owner and staff list the owner's %s",
    async (collection) => {
      const listOwned = (db) =>
        db.collection(collection).where('profileId', '==', users.owner.uid).get();
      expect(await listAllowedUsers(users, listOwned)).toEqual(['owner', 'staff']);
    },
  );

  test.each(OWNED_COLLECTIONS)('only staff list all %s', async (collection) => {
    expect(await listAllowedUsers(users, (db) => db.collection(collection).limit(1).get())).toEqual(
      ['staff'],
    );
  });
});

describe('writes', () => {
  test.each([
    ['causes', { raisedCents: 1 }],
    ['animalPrices', { priceCents: 1 }],
    ['donations', { amountCents: 1 }],
    ['payments', { status: 'refund_due' }],
    ['givingTotals', { 'byCurrency.MYR.totalCents': 1 }],
    ['sacrificeOrders', { status: 'paid', paymentStatus: 'paid' }],
    ['duaRequests', { status: 'recited' }],
    ['duaRequests', { donationId: 'donation' }],
  ])('no client updates %s with %j', async (collection, change) => {
    expect(
      await listAllowedUsers(users, (db) => db.doc(getPath(collection)).update(change)),
    ).toEqual([]);
  });

  test.each([...PUBLIC_COLLECTIONS, 'donations', 'sacrificeOrders', 'payments', 'givingTotals'])(
    'no client creates a document in %s',
    async (collection) => {
      const fields = await readDocument(getPath(collection));
      expect(await listAllowedUsers(users, (db) => db.collection(collection).add(fields))).toEqual(
        [],
      );
    },
  );

  test.each([...PUBLIC_COLLECTIONS, ...OWNED_COLLECTIONS, 'givingTotals'])(
    'no client deletes a document of %s',
    async (collection) => {
      expect(await listAllowedUsers(users, (db) => db.doc(getPath(collection)).delete())).toEqual(
        [],
      );
    },
  );
});

describe('a new dua request', () => {
  const createFields = (overrides) => ({
    profileId: users.owner.uid,
    recipientName: 'Khadijah',
    intention: 'For a full recovery.',
    donationId: null,
    status: 'submitted',
    recitedAt: null,
    createdAt: serverTimestamp(),
    ...overrides,
  });
  const listAllowedCreators = (overrides, candidates = users) =>
    listAllowedUsers(candidates, (db) => db.collection('duaRequests').add(createFields(overrides)));

  test('is created only by its owner', async () => {
    expect(await listAllowedCreators()).toEqual(['owner']);
  });

  test.each([
    ['Latin', 'x'.repeat(300)],
    ['Arabic', '\u0645'.repeat(300)],
    ['surrogate pairs', '\u{1F932}'.repeat(150)],
  ])('accepts an intention of 300 code units in %s', async (_script, intention) => {
    expect(await listAllowedCreators({ intention })).toEqual(['owner']);
  });

  test.each([
    ['an empty intention', { intention: '' }],
    ['a 301-character intention', { intention: 'x'.repeat(301) }],
    ['a 41-character name', { recipientName: 'x'.repeat(41) }],
    ['status recited', { status: 'recited' }],
    ['a recitedAt', { recitedAt: 1 }],
    ['a donationId', { donationId: 'donation' }],
    ["the client's own createdAt", { createdAt: 1 }],
    ['an unknown field', { isUrgent: true }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await listAllowedCreators(overrides)).toEqual([]);
  });

  test('is denied to a token without a Profile', async () => {
    const deletedUser = { uid: createUniqueId('deleted') };
    expect(await listAllowedCreators({ profileId: deletedUser.uid }, { deletedUser })).toEqual([]);
  });

  describe('that is resent', () => {
    let duaRequestId;
    const listAllowedSenders = (overrides) =>
      listAllowedUsers(users, (db) =>
        db.doc(`duaRequests/${duaRequestId}`).set(createFields(overrides)),
      );

    beforeEach(async () => {
      const duaRequests = getClientFirestore(users.owner).collection('duaRequests');
      duaRequestId = (await duaRequests.add(createFields())).id;
    });

    test('is accepted unchanged from its owner', async () => {
      expect(await listAllowedSenders()).toEqual(['owner']);
    });

    test('is denied with different text', async () => {
      expect(await listAllowedSenders({ intention: 'Something else.' })).toEqual([]);
    });

    test('is denied once it is recited', async () => {
      await callAs(users.staff, markDuaRecited, { duaRequestId });
      expect(await listAllowedSenders()).toEqual([]);
    });
  });
});

describe('calls', () => {
  const listAllowedCallers = (call, input) =>
    listAllowedUsers(users, (_db, user) => callAs(user, call, input));

  test('any signed-in user creates a donation', async () => {
    expect(
      await listAllowedUsers(users, (_db, user) => createPendingDonation(user, cause)),
    ).toEqual(SIGNED_IN);
  });

  test('any signed-in user creates a sacrifice order', async () => {
    expect(await listAllowedUsers(users, (_db, user) => createPendingSacrifice(user))).toEqual(
      SIGNED_IN,
    );
  });

  test("only an order's owner starts its payment", async () => {
    const order = await createPendingDonation(users.owner, cause);
    expect(await listAllowedCallers(startPayment, order)).toEqual(['owner']);
  });

  test('only staff refund a payment', async () => {
    const paymentId = await payOrder(users.owner, await createPendingDonation(users.owner, cause));
    expect(await listAllowedCallers(refundPayment, { paymentId })).toEqual(['staff']);
  });

  test('only staff save a cause', async () => {
    expect(await listAllowedCallers(saveCause, cause)).toEqual(['staff']);
  });

  test('only staff save an animal price', async () => {
    const price = { animal: 'goat', ...(await readDocument('animalPrices/goat')) };
    expect(await listAllowedCallers(saveAnimalPrice, price)).toEqual(['staff']);
  });

  test('only staff mark a dua recited', async () => {
    const duaRequestId = await createDuaRequest(users.owner);
    expect(await listAllowedCallers(markDuaRecited, { duaRequestId })).toEqual(['staff']);
  });

  test('only staff advance a sacrifice', async () => {
    const order = await createPendingSacrifice(users.owner);
    await payOrder(users.owner, order);
    const change = { orderId: order.orderId, status: 'performed', note: '' };
    expect(await listAllowedCallers(advanceSacrifice, change)).toEqual(['staff']);
  });
});
