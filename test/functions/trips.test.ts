import { deleteAccount } from '@marhala/core/account';
import { callAs, createUser, db } from '../support/backend';
import { createPlan } from '../support/saved-plan';

async function saveTrip(owner) {
  const { trip, items } = createPlan({ profileId: owner.uid });
  const reference = db.doc(`trips/${trip.id}`);
  const batch = db.batch().set(reference, trip);
  for (const item of items) batch.set(reference.collection('items').doc(item.id), item);
  await batch.set(reference.collection('checklist').doc('nusuk'), { done: true }).commit();
  return reference;
}

function waitUntilEmpty(collection) {
  return new Promise((resolve, reject) => {
    const unsubscribe = collection.onSnapshot((snapshot) => {
      if (!snapshot.empty) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}

test('removing a trip deletes its items and checklist, and keeps the tombstone', async () => {
  const owner = await createUser();
  const reference = await saveTrip(owner);
  await reference.set({ profileId: owner.uid, removed: true });
  await waitUntilEmpty(reference.collection('checklist'));
  await waitUntilEmpty(reference.collection('items'));
  expect(await reference.listCollections()).toEqual([]);
  expect((await reference.get()).get('removed')).toBe(true);
});

test("deleting an account deletes the user's trips with their subcollections", async () => {
  const owner = await createUser();
  const reference = await saveTrip(owner);
  await callAs(owner, deleteAccount);
  expect((await reference.get()).exists).toBe(false);
  expect(await reference.listCollections()).toEqual([]);
});

test("deleting an account keeps other users' trips", async () => {
  const reference = await saveTrip(await createUser());
  await callAs(await createUser(), deleteAccount);
  expect((await reference.get()).exists).toBe(true);
});
