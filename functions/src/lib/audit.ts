import type { Profile } from '@marhala/core/account';
import type { AuditEntry } from '@marhala/core/audit';
import type { Transaction } from 'firebase-admin/firestore';
import { db } from './database';

export type Actor = Pick<Profile, 'id' | 'displayName'>;

type Change = Pick<AuditEntry, 'collection' | 'targetId' | 'action' | 'at'> &
  Partial<Pick<AuditEntry, 'from' | 'to'>>;

/** Logs a staff action in the transaction that makes it. */
export function audit(transaction: Transaction, actor: Actor, change: Change): void {
  const entry: Omit<AuditEntry, 'id'> = {
    actorId: actor.id,
    actorName: actor.displayName,
    from: null,
    to: null,
    ...change,
  };
  transaction.create(db.collection('auditLog').doc(), entry);
}
