import type { Notice } from '@marhala/core/notices';
import type { Transaction } from 'firebase-admin/firestore';
import { db } from './database';

/** Queues a push with the change that it announces, so neither happens without the other. */
export function queueNotice(transaction: Transaction, notice: Notice): void {
  transaction.create(db.collection('notices').doc(), notice);
}
