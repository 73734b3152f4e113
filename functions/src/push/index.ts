import { registerPushToken, unregisterPushToken } from '@marhala/core/push';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { db } from '../lib/database';
import { handle } from '../lib/handler';
import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';
import { deliverNotice, DELIVERY_TIMEOUT_SECONDS } from './delivery';
import { deleteProfileRegistrations, deleteRegistrations, saveRegistration } from './tokens';

export function createPushModule({ pushSender }: Services): ServerModule {
  return {
    handlers: [
      handle(registerPushToken, ({ input: { linkToAccount, ...device }, caller, now }) =>
        saveRegistration({
          ...device,
          profileId: linkToAccount && caller ? caller.id : null,
          updatedAt: now,
        }),
      ),
      handle(unregisterPushToken, ({ input }) => deleteRegistrations([input.token])),
    ],
    functions: {
      deliverNotice: onDocumentCreated(
        { document: 'notices/{noticeId}', retry: true, timeoutSeconds: DELIVERY_TIMEOUT_SECONDS },
        ({ params }) => deliverNotice(db.doc(`notices/${params.noticeId}`), pushSender, Date.now()),
      ),
    },
    async deleteUserData(profileId) {
      await deleteProfileRegistrations(profileId);
      const notices = await db.collection('notices').where('profileId', '==', profileId).get();
      await Promise.all(notices.docs.map(({ ref }) => ref.delete()));
    },
  };
}
