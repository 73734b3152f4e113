import { serverTimestamp } from 'firebase/firestore';
import { createUser, createUsersByRole, db as adminDb } from '../support/backend';
import { getClientFirestore, listAllowedUsers } from '../support/rules';
import { createPlan } from '../support/saved-plan';

let users;
beforeAll(async () => {
  users = await createUsersByRole();
});

const withServerTime = (fields) => ({ updatedAt: serverTimestamp(), ...fields });
const listWriters = (path, fields, candidates = users) =>
  listAllowedUsers(candidates, (db) => db.doc(path).set(withServerTime(fields)));

async function saveTrip(owner = users.owner, overrides = {}) {
  const { trip, items } = createPlan({ profileId: owner.uid, ...overrides });
  const tripPath = `trips/${trip.id}`;
  await getClientFirestore(owner).doc(tripPath).set(withServerTime(trip));
  return { trip, items, tripPath, item: items[0], itemPath: `${tripPath}/items/${items[0].id}` };
}

test('only its owner creates a trip', async () => {
  const { trip } = createPlan({ profileId: users.owner.uid });
  const { owner, ...others } = users;
  expect(await listWriters(`trips/${trip.id}`, trip, { ...others, owner })).toEqual(['owner']);
});

test('only its owner reads a trip', async () => {
  const { tripPath } = await saveTrip();
  expect(await listAllowedUsers(users, (db) => db.doc(tripPath).get())).toEqual(['owner']);
});

test("only their owner lists a user's trips", async () => {
  const listTrips = (db) => db.collection('trips').where('profileId', '==', users.owner.uid).get();
  expect(await listAllowedUsers(users, listTrips)).toEqual(['owner']);
});

test.each(['items', 'checklist'])("only its owner lists a trip's %s", async (name) => {
  const { tripPath } = await saveTrip();
  expect(await listAllowedUsers(users, (db) => db.collection(`${tripPath}/${name}`).get())).toEqual(
    ['owner'],
  );
});

test("only the trip's owner writes an item", async () => {
  const { item, itemPath } = await saveTrip();
  expect(await listWriters(itemPath, item)).toEqual(['owner']);
});

test("only the trip's owner writes a checklist entry", async () => {
  const { tripPath } = await saveTrip();
  expect(await listWriters(`${tripPath}/checklist/nusuk`, { id: 'nusuk', done: true })).toEqual([
    'owner',
  ]);
});

test('a trip cannot change owner', async () => {
  const { trip, tripPath } = await saveTrip();
  expect(await listWriters(tripPath, { ...trip, profileId: users.otherUser.uid })).toEqual([]);
});

test.each([
  { meccaNights: 6 },
  { meccaNights: 0, medinaNights: 9 },
  { departure: '2027-01-01' },
  { arrival: 'soon' },
  { pace: 'fast' },
  { travellers: 51 },
  { landingTime: '24:00' },
  { updatedAt: new Date(0) },
  { extra: true },
])('a trip with %j is rejected', async (change) => {
  const { trip, tripPath } = await saveTrip();
  expect(await listWriters(tripPath, { ...trip, ...change }, { owner: users.owner })).toEqual([]);
});

test.each([
  ['a title over 80 characters', { title: 'x'.repeat(81) }],
  ['a note over 500 characters', { note: 'x'.repeat(501) }],
  ['an oversized reason code', { reasons: ['x'.repeat(1000)] }],
  ['day 0', { day: 0 }],
  ['a malformed time', { time: '7:30' }],
  ["another trip's id", { tripId: 'other' }],
  ['an unknown field', { extra: true }],
])('an item with %s is rejected', async (_, change) => {
  const { item, itemPath } = await saveTrip();
  expect(await listWriters(itemPath, { ...item, ...change }, { owner: users.owner })).toEqual([]);
});

test('a note of 500 Arabic letters is accepted', async () => {
  const { item, itemPath } = await saveTrip();
  const fields = { ...item, note: '\u0645'.repeat(500) };
  expect(await listWriters(itemPath, fields, { owner: users.owner })).toEqual(['owner']);
});

test('a whole Ramadan plan is accepted in one batch', async () => {
  const overrides = {
    arrival: '2027-02-24',
    meccaNights: 12,
    pace: 'intensive',
    landingTime: '23:30',
  };
  const { items, tripPath } = await saveTrip(users.owner, overrides);
  const db = getClientFirestore(users.owner);
  const batch = db.batch();
  for (const item of items) batch.set(db.doc(`${tripPath}/items/${item.id}`), withServerTime(item));
  await batch.commit();
  expect((await adminDb.collection(`${tripPath}/items`).get()).size).toBe(items.length);
});

describe('after its owner removed a trip', () => {
  let saved;
  beforeAll(async () => {
    saved = await saveTrip();
    const tombstone = { id: saved.trip.id, profileId: users.owner.uid, removed: true };
    await getClientFirestore(users.owner).doc(saved.tripPath).set(withServerTime(tombstone));
  });

  test('the trip cannot be written again', async () => {
    expect(await listWriters(saved.tripPath, saved.trip)).toEqual([]);
  });

  test('no item can be written to it', async () => {
    expect(await listWriters(saved.itemPath, saved.item)).toEqual([]);
  });
});

test('a user whose Profile is deleted cannot write an item', async () => {
  const owner = await createUser();
  const { item, itemPath } = await saveTrip(owner);
  await adminDb.doc(`profiles/${owner.uid}`).delete();
  expect(await listWriters(itemPath, item, { owner })).toEqual([]);
});
