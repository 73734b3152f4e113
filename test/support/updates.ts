import { registerPushToken } from '@marhala/core/push';
import { LOCAL_TOKEN_PREFIX } from '../../dev/push-token';
import { callAs, createUniqueId, db } from './backend';

export function createUpdateContent(fields = {}) {
  return {
    mosque: 'masjid_al_haram',
    kind: 'door',
    crowdLevel: null,
    severity: 'info',
    title: 'Gate 79 is closed',
    body: 'Use gate 1.',
    ...fields,
  };
}

/** The fields of a `haramainUpdates` document. */
export function createUpdateFields(fields = {}) {
  return {
    ...createUpdateContent(),
    publishedAt: Date.now(),
    correctedAt: null,
    alertedAt: null,
    ...fields,
  };
}

/** Registers a device for `user`, or for a guest if `user` is null. Returns its token. */
export async function registerDevice(user, fields = {}) {
  const input = {
    token: `${LOCAL_TOKEN_PREFIX}${createUniqueId()}`,
    platform: 'android',
    language: 'en',
    linkToAccount: true,
    ...fields,
  };
  await callAs(user, registerPushToken, input);
  return input.token;
}

export async function getRegistration(token) {
  const { docs } = await db.collection('pushTokens').where('token', '==', token).get();
  return docs[0]?.data();
}

/** Writes `count` documents to `collection`, and returns a function that deletes them. */
export async function insertDocuments(collection, count, createFields) {
  const references = Array.from({ length: count }, () => db.collection(collection).doc());
  async function commitInBatches(addWrite) {
    for (let start = 0; start < count; start += 500) {
      const batch = db.batch();
      references
        .slice(start, start + 500)
        .forEach((reference, offset) => addWrite(batch, reference, start + offset));
      await batch.commit();
    }
  }
  await commitInBatches((batch, reference, index) => batch.set(reference, createFields(index)));
  return () => commitInBatches((batch, reference) => batch.delete(reference));
}

export function insertRegistrations(count, profileId = null) {
  const prefix = `${LOCAL_TOKEN_PREFIX}${createUniqueId()}`;
  return insertDocuments('pushTokens', count, (index) => ({
    token: `${prefix}-${index}`.padEnd(160, 'x'),
    platform: 'android',
    language: 'en',
    profileId,
    updatedAt: Date.now(),
  }));
}

/** Stores `notice` outside `notices`, so the deployed trigger does not deliver it. */
export function createUntriggeredNotice(notice) {
  return db.collection('testNotices').add(notice);
}
