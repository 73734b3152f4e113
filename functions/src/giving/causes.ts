import type { AuditEntry } from '@marhala/core/audit';
import { saveCause, type Cause } from '@marhala/core/giving';
import { audit } from '../lib/audit';
import { db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';

/** Reads outside any transaction, so that concurrent donations do not contend for a lock. */
export async function findActiveCause(causeId: string): Promise<Cause | null> {
  const cause = rowOf<Cause>(await db.doc(`causes/${causeId}`).get());
  return cause?.active ? cause : null;
}

function getAuditAction(existing: Cause | null, isActive: boolean): AuditEntry['action'] {
  if (!existing) return 'created';
  if (existing.active === isActive) return 'edited';
  return isActive ? 'published' : 'withdrawn';
}

export const saveCauseHandler = handle(saveCause, ({ input: { id, ...fields }, caller, now }) =>
  db.runTransaction(async (transaction) => {
    const reference = db.doc(`causes/${id}`);
    const existing = rowOf<Cause>(await transaction.get(reference));
    if (existing && (existing.type !== fields.type || existing.currency !== fields.currency)) {
      throw refusal('immutableField');
    }
    if (existing) transaction.update(reference, fields);
    else transaction.create(reference, { ...fields, raisedCents: 0, createdAt: now });
    const action = getAuditAction(existing, fields.active);
    audit(transaction, caller, { collection: 'causes', targetId: id, action, at: now });
  }),
);
