import { callAs, createUniqueId, createUsersByRole, db } from '../support/backend';
import { correctUpdate, publishUpdate, withdrawUpdate } from '@marhala/core/updates';
import { createUpdatesModule } from '@marhala/functions/updates/index';
import { listAllowedUsers } from '../support/rules';
import { createUpdateContent } from '../support/updates';

let users, updateId;
beforeAll(async () => {
  users = await createUsersByRole();
});
beforeEach(() => {
  updateId = createUniqueId('update');
});

function sendCall(call, fields, user = users.staff) {
  return callAs(user, call, { updateId, content: createUpdateContent(fields) });
}

async function readUpdate() {
  return (await db.doc(`haramainUpdates/${updateId}`).get()).data();
}

test.each([publishUpdate, correctUpdate, withdrawUpdate])('only staff call $name', async (call) => {
  await sendCall(publishUpdate);
  expect(await listAllowedUsers(users, (_db, user) => sendCall(call, {}, user))).toEqual(['staff']);
});

test.each([
  ['content.title', 'required', { title: ' ' }],
  ['content.title', 'tooLong:100', { title: 'x'.repeat(101) }],
  ['content.body', 'tooLong:1000', { body: 'x'.repeat(1001) }],
  ['content.crowdLevel', 'required', { kind: 'crowd' }],
])('%s is refused as %s', async (field, reason, fields) => {
  await expect(sendCall(publishUpdate, fields)).rejects.toMatchObject({ field, reason });
});

test('a crowd level is dropped from other kinds of update', async () => {
  await sendCall(publishUpdate, { kind: 'door', crowdLevel: 'full' });
  expect((await readUpdate()).crowdLevel).toBeNull();
});

test('a retried publish changes nothing', async () => {
  await sendCall(publishUpdate);
  const expected = await readUpdate();
  await sendCall(publishUpdate);
  expect(await readUpdate()).toEqual(expected);
});

test('a correction keeps the publication time', async () => {
  await sendCall(publishUpdate);
  const original = await readUpdate();
  await sendCall(correctUpdate, { title: 'Gate 80 is closed' });
  expect(await readUpdate()).toEqual({
    ...original,
    title: 'Gate 80 is closed',
    correctedAt: expect.any(Number),
  });
});

test('a withdrawn update cannot be corrected', async () => {
  await sendCall(publishUpdate);
  await sendCall(withdrawUpdate);
  await expect(sendCall(correctUpdate)).rejects.toMatchObject({ reason: 'withdrawn' });
});

test('publishing, correcting and withdrawing are each audited', async () => {
  await sendCall(publishUpdate);
  await sendCall(correctUpdate, { body: '' });
  await sendCall(withdrawUpdate);
  const { docs } = await db
    .collection('auditLog')
    .where('targetId', '==', updateId)
    .orderBy('at')
    .get();
  expect(docs.map((snapshot) => snapshot.get('action'))).toEqual([
    'published',
    'edited',
    'withdrawn',
  ]);
});

test('without a push sender, an alert reports that no push was sent', async () => {
  const handler = createUpdatesModule({ pushSender: null }).handlers.find(
    ({ call }) => call === publishUpdate,
  );
  const result = await handler.run({
    input: { updateId, content: createUpdateContent({ severity: 'alert' }) },
    caller: { id: users.staff.uid, displayName: users.staff.name },
    now: Date.now(),
  });
  expect(result).toEqual({ pushStatus: 'unavailable' });
});
