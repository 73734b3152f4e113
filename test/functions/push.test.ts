import { callAs, createUniqueId, createUser, db } from '../support/backend';
import { deleteAccount } from '@marhala/core/account';
import { unregisterPushToken } from '@marhala/core/push';
import { HOUR_MS } from '@marhala/core/time';
import { correctUpdate, publishUpdate } from '@marhala/core/updates';
import { deliverNotice } from '@marhala/functions/push/delivery';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createUntriggeredNotice,
  createUpdateContent,
  createUpdateFields,
  getRegistration,
  insertRegistrations,
  registerDevice,
} from '../support/updates';

async function waitForEmptyOutbox() {
  while (!(await db.collection('notices').limit(1).get()).empty) await sleep(100);
}

async function listDeliveredMessages(token) {
  await waitForEmptyOutbox();
  const { docs } = await db.collection('devPushInbox').where('token', '==', token).get();
  return docs.map((snapshot) => snapshot.data());
}

beforeEach(waitForEmptyOutbox);

describe('alerts', () => {
  let staff, updateId;
  beforeAll(async () => {
    staff = await createUser('staff');
  });
  beforeEach(() => {
    updateId = createUniqueId('update');
  });

  function saveUpdate(call, fields) {
    return callAs(staff, call, {
      updateId,
      content: createUpdateContent({ severity: 'alert', ...fields }),
    });
  }

  test("an alert reaches a guest in the device's language", async () => {
    const token = await registerDevice(null, { language: 'ms' });
    await saveUpdate(publishUpdate);
    expect(await listDeliveredMessages(token)).toEqual([
      {
        token,
        platform: 'android',
        title: 'Masjidil Haram: Gate 79 is closed',
        body: 'Use gate 1.',
        link: `/updates/${updateId}`,
      },
    ]);
  });

  test.each(['info', 'notice'])('severity %s sends no push', async (severity) => {
    const token = await registerDevice(null);
    await saveUpdate(publishUpdate, { severity });
    expect(await listDeliveredMessages(token)).toEqual([]);
  });

  test('a device with notifications off receives no push', async () => {
    const token = await registerDevice(null);
    await callAs(null, unregisterPushToken, { token });
    await saveUpdate(publishUpdate);
    expect(await listDeliveredMessages(token)).toEqual([]);
  });

  test.each([publishUpdate, correctUpdate])(
    '$name on an existing alert sends no second push',
    async (call) => {
      const token = await registerDevice(null);
      await saveUpdate(publishUpdate);
      await saveUpdate(call, { body: 'Use gate 2.' });
      expect(await listDeliveredMessages(token)).toHaveLength(1);
    },
  );

  test('raising an update to an alert sends a push', async () => {
    const token = await registerDevice(null);
    await saveUpdate(publishUpdate, { severity: 'notice' });
    await saveUpdate(correctUpdate);
    expect(await listDeliveredMessages(token)).toHaveLength(1);
  });

  test('a token that the sender reports as invalid is deleted', async () => {
    const token = await registerDevice(null, { token: createUniqueId('expired') });
    await saveUpdate(publishUpdate);
    await waitForEmptyOutbox();
    expect(await getRegistration(token)).toBeUndefined();
  });
});

describe('personal notices', () => {
  let user, token;
  beforeEach(async () => {
    user = await createUser();
    token = await registerDevice(user);
  });

  function queueVisaNotice() {
    return db
      .collection('notices')
      .add({ kind: 'visaApproved', profileId: user.uid, applicationId: 'v1' });
  }

  test('a notice reaches the person concerned', async () => {
    await queueVisaNotice();
    expect(await listDeliveredMessages(token)).toMatchObject([
      { title: 'Visa approved', link: '/visa/v1' },
    ]);
  });

  test('a notice does not reach another account', async () => {
    const otherToken = await registerDevice(await createUser());
    await queueVisaNotice();
    expect(await listDeliveredMessages(otherToken)).toEqual([]);
  });

  test('a notice does not reach a device that has signed out', async () => {
    await registerDevice(user, { token, linkToAccount: false });
    await queueVisaNotice();
    expect(await listDeliveredMessages(token)).toEqual([]);
  });

  test("account deletion deletes the user's tokens", async () => {
    await callAs(user, deleteAccount);
    expect(await getRegistration(token)).toBeUndefined();
  });
});

test('an oversized token is refused', async () => {
  await expect(registerDevice(null, { token: 'x'.repeat(1025) })).rejects.toMatchObject({
    reason: 'tooLong:1024',
  });
});

describe('deliverNotice', () => {
  const DEVICE_COUNT = 1100;
  const profileId = createUniqueId('profile');
  const notice = { kind: 'bookingExpired', profileId, bookingId: 'b1' };
  let deleteRegistrations, batches;

  const sender = {
    async send(messages) {
      batches.push(messages.map(({ token }) => token));
      return { invalidTokens: [] };
    },
  };

  function expectOneMessagePerDevice() {
    expect(batches.flat()).toHaveLength(DEVICE_COUNT);
    expect(new Set(batches.flat()).size).toBe(DEVICE_COUNT);
  }

  beforeAll(async () => {
    deleteRegistrations = await insertRegistrations(DEVICE_COUNT, profileId);
  });
  beforeEach(() => {
    batches = [];
  });
  afterAll(() => deleteRegistrations());

  test('sends in batches of 500', async () => {
    await deliverNotice(await createUntriggeredNotice(notice), sender, Date.now());
    expect(batches.map((batch) => batch.length)).toEqual([500, 500, 100]);
  });

  test('a repeated trigger sends no second push', async () => {
    const reference = await createUntriggeredNotice(notice);
    await deliverNotice(reference, sender, Date.now());
    await deliverNotice(reference, sender, Date.now());
    expectOneMessagePerDevice();
  });

  test('concurrent triggers send no second push', async () => {
    const reference = await createUntriggeredNotice(notice);
    await Promise.allSettled([
      deliverNotice(reference, sender, Date.now()),
      deliverNotice(reference, sender, Date.now()),
    ]);
    expectOneMessagePerDevice();
  });

  test('a retry resumes at the batch that the sender rejected', async () => {
    const reference = await createUntriggeredNotice(notice);
    const failingSender = {
      send: (messages) =>
        batches.length === 1 ? Promise.reject(new Error('unavailable')) : sender.send(messages),
    };
    await expect(deliverNotice(reference, failingSender, Date.now())).rejects.toThrow(
      'unavailable',
    );
    await deliverNotice(reference, sender, Date.now());
    expectOneMessagePerDevice();
  });

  test('a withdrawn alert is not sent', async () => {
    const reference = await createUntriggeredNotice({ kind: 'alert', updateId: createUniqueId() });
    await deliverNotice(reference, sender, Date.now());
    expect(batches).toEqual([]);
  });

  test('an alert older than two hours is not sent', async () => {
    const update = await db
      .collection('haramainUpdates')
      .add(createUpdateFields({ severity: 'alert', alertedAt: Date.now() - 3 * HOUR_MS }));
    await deliverNotice(
      await createUntriggeredNotice({ kind: 'alert', updateId: update.id }),
      sender,
      Date.now(),
    );
    expect(batches).toEqual([]);
  });

  test('without a sender, the notice is deleted', async () => {
    const reference = await createUntriggeredNotice(notice);
    await deliverNotice(reference, null, Date.now());
    expect((await reference.get()).exists).toBe(false);
  });
});
