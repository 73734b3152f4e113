import { createUniqueId, createUsersByRole } from '../support/backend';
import { listAllowedUsers } from '../support/rules';

const EVERYONE = ['guest', 'owner', 'otherUser', 'guide', 'staff'];

let users;
beforeAll(async () => {
  users = await createUsersByRole();
});

describe.each([
  ['imamSchedules', EVERYONE],
  ['haramainUpdates', EVERYONE],
  ['auditLog', ['staff']],
  ['pushTokens', []],
  ['notices', []],
])('%s', (collection, expectedReaders) => {
  const path = `${collection}/${createUniqueId()}`;

  test(`is read by [${expectedReaders}]`, async () => {
    expect(await listAllowedUsers(users, (db) => db.collection(collection).limit(1).get())).toEqual(
      expectedReaders,
    );
  });

  test('is written by no client', async () => {
    expect(
      await listAllowedUsers(users, (db) => db.doc(path).set({ profileId: users.owner.uid })),
    ).toEqual([]);
  });

  test('is deleted by no client', async () => {
    expect(await listAllowedUsers(users, (db) => db.doc(path).delete())).toEqual([]);
  });
});
