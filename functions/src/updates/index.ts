import type { Profile } from '@marhala/core/account';
import {
  correctUpdate,
  publishUpdate,
  requiresPush,
  UPDATES_COLLECTION,
  withdrawUpdate,
  type HaramainUpdate,
  type SaveUpdateResult,
  type UpdateContent,
} from '@marhala/core/updates';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../lib/audit';
import { db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';
import { queueNotice } from '../lib/notices';
import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';

interface SaveRequest {
  input: { updateId: string; content: UpdateContent };
  caller: Profile;
  now: number;
}

function getUpdateReference(updateId: string): DocumentReference {
  return db.collection(UPDATES_COLLECTION).doc(updateId);
}

async function readUpdate(
  transaction: Transaction,
  updateId: string,
): Promise<HaramainUpdate | null> {
  return rowOf<HaramainUpdate>(await transaction.get(getUpdateReference(updateId)));
}

/** Creates the update, or corrects `existing`. Writes nothing if the content is unchanged. */
function writeUpdate(
  transaction: Transaction,
  { input: { updateId, content }, caller, now }: SaveRequest,
  existing: HaramainUpdate | null,
): void {
  if (existing && isDeepStrictEqual({ ...existing, ...content }, existing)) return;
  const isNewAlert = requiresPush(content, existing);
  const fields: Omit<HaramainUpdate, 'id'> = {
    ...content,
    publishedAt: existing?.publishedAt ?? now,
    correctedAt: existing ? now : null,
    alertedAt: isNewAlert ? now : (existing?.alertedAt ?? null),
  };
  transaction.set(getUpdateReference(updateId), fields);
  if (isNewAlert) queueNotice(transaction, { kind: 'alert', updateId });
  audit(transaction, caller, {
    collection: UPDATES_COLLECTION,
    targetId: updateId,
    action: existing ? 'edited' : 'published',
    at: now,
  });
}

export function createUpdatesModule({ pushSender }: Services): ServerModule {
  function createSaveResult(isPushRequired: boolean): SaveUpdateResult {
    if (!isPushRequired) return { pushStatus: 'notRequired' };
    return { pushStatus: pushSender ? 'queued' : 'unavailable' };
  }

  return {
    handlers: [
      handle(publishUpdate, (request) =>
        db.runTransaction(async (transaction) => {
          writeUpdate(transaction, request, await readUpdate(transaction, request.input.updateId));
          // A retry reports the same status as the attempt whose response was lost.
          return createSaveResult(requiresPush(request.input.content, null));
        }),
      ),
      handle(correctUpdate, (request) =>
        db.runTransaction(async (transaction) => {
          const existing = await readUpdate(transaction, request.input.updateId);
          if (!existing) throw refusal('withdrawn');
          writeUpdate(transaction, request, existing);
          return createSaveResult(requiresPush(request.input.content, existing));
        }),
      ),
      handle(withdrawUpdate, ({ input: { updateId }, caller, now }) =>
        db.runTransaction(async (transaction) => {
          if (!(await readUpdate(transaction, updateId))) return;
          transaction.delete(getUpdateReference(updateId));
          audit(transaction, caller, {
            collection: UPDATES_COLLECTION,
            targetId: updateId,
            action: 'withdrawn',
            at: now,
          });
        }),
      ),
    ],
  };
}
