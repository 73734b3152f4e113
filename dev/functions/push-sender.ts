import { db } from '@marhala/functions/lib/database';
import type { PushSender } from '@marhala/functions/push/sender';
import { onRequest } from 'firebase-functions/https';
import { LOCAL_TOKEN_PREFIX } from '../push-token';

const inbox = db.collection('devPushInbox');

/** Stores each message until its device polls. Tokens that `localPush` did not issue are invalid. */
export const localPushSender: PushSender = {
  async send(messages) {
    const batch = db.batch();
    const invalidTokens: string[] = [];
    for (const message of messages) {
      if (message.token.startsWith(LOCAL_TOKEN_PREFIX)) batch.create(inbox.doc(), message);
      else invalidTokens.push(message.token);
    }
    await batch.commit();
    return { invalidTokens };
  },
};

export const pushFunctions = {
  /** Responds with the messages stored for the `token` query parameter, and deletes them. */
  drainPushInbox: onRequest({ cors: true }, async (request, response) => {
    const { docs } = await inbox.where('token', '==', String(request.query.token)).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    response.json(docs.map((snapshot) => snapshot.data()));
  }),
};
