import { createUsersByRole, createUniqueId } from '../support/backend';
import { listAllowedUsers } from '../support/rules';

let users, path;
beforeAll(async () => {
  users = await createUsersByRole();
  path = `profiles/${users.owner.uid}`;
});

test('a Profile is read by its owner and staff', async () => {
  expect(await listAllowedUsers(users, (db) => db.doc(path).get())).toEqual(['owner', 'staff']);
  expect(await listAllowedUsers(users, (db) => db.collection('profiles').limit(1).get())).toEqual([
    'staff',
  ]);
});

test('only its owner changes the name, language and prayer method', async () => {
  const change = { displayName: 'Hajar', locale: 'ms', prayerMethod: 'jakim' };
  expect(await listAllowedUsers(users, (db) => db.doc(path).update(change))).toEqual(['owner']);
});

test.each([
  { role: 'staff' },
  { authId: 'x' },
  { displayName: '' },
  { displayName: 'x'.repeat(81) },
  { locale: 'fr' },
  { prayerMethod: 'mine' },
  { extra: 1 },
])('nobody writes %j', async (change) => {
  expect(await listAllowedUsers(users, (db) => db.doc(path).update(change))).toEqual([]);
});

test('no client creates or deletes a Profile', async () => {
  const newcomer = { uid: createUniqueId() };
  expect(
    await listAllowedUsers({ newcomer }, (db) =>
      db.doc(`profiles/${newcomer.uid}`).set({ role: 'user' }),
    ),
  ).toEqual([]);
  expect(await listAllowedUsers(users, (db) => db.doc(path).delete())).toEqual([]);
});

test('a collection that the rules do not name is closed', async () => {
  expect(await listAllowedUsers(users, (db) => db.doc('elsewhere/x').get())).toEqual([]);
  expect(await listAllowedUsers(users, (db) => db.doc('elsewhere/x').set({}))).toEqual([]);
});
