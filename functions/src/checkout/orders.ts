import type { Profile } from '@marhala/core/account';
import type {
  Order,
  OrderCollection,
  PayableCollection,
  PayableOrder,
  RefundReason,
} from '@marhala/core/checkout';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { audit } from '../lib/audit';
import { db, rowOf } from '../lib/database';
import { denial, refusal } from '../lib/handler';
import type { OrderChanges, OrderContext } from './payment-hooks';

const MAX_CONCURRENT_TRANSACTIONS = 10;

/** Whether a create call is a repeat. Denies an order id that belongs to another profile. */
export async function isOrderCreated(
  transaction: Transaction,
  reference: DocumentReference,
  profileId: string,
): Promise<boolean> {
  const order = rowOf<Order>(await transaction.get(reference));
  if (order && order.profileId !== profileId) throw denial();
  return order !== null;
}

/** Queues the order's charge for a staff refund. Does nothing unless `order` is paid. No reads. */
export function markRefundDue(
  transaction: Transaction,
  collection: PayableCollection,
  order: PayableOrder,
  refundReason: RefundReason,
): void {
  if (order.paymentStatus !== 'paid') return;
  transaction.update(db.doc(`payments/${order.paymentId}`), { status: 'refund_due', refundReason });
  transaction.update(db.doc(`${collection}/${order.id}`), { paymentStatus: 'refund_due' });
}

type Anonymization<T> = Partial<T> | 'delete';

/**
 * Clears `profileId` on each of a user's orders and merges the result of `anonymizeOrder`, or
 * deletes the order. Each order has its own transaction, so an interrupted run can be repeated.
 */
export async function anonymizeOrders<T extends Order>(
  collection: OrderCollection | 'payments',
  profileId: string,
  anonymizeOrder: (
    transaction: Transaction,
    order: T,
  ) => Anonymization<T> | Promise<Anonymization<T>>,
): Promise<void> {
  const anonymizeDocument = (reference: DocumentReference): Promise<void> =>
    db.runTransaction(async (transaction) => {
      const order = rowOf<T>(await transaction.get(reference));
      if (order?.profileId !== profileId) return;
      const changes = await anonymizeOrder(transaction, order);
      if (changes === 'delete') transaction.delete(reference);
      else transaction.update(reference, { ...changes, profileId: null });
    });

  const query = db
    .collection(collection)
    .where('profileId', '==', profileId)
    .limit(MAX_CONCURRENT_TRANSACTIONS);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(page.docs.map(({ ref }) => anonymizeDocument(ref)));
  }
}

interface StatusChange<T extends Order & { status: string }> {
  collection: OrderCollection;
  orderId: string;
  status: T['status'];
  actor: Profile;
  now: number;
  getNextStatuses(order: T, now: number): readonly T['status'][];
  /** Runs before the first write, so it may read and then write other documents. */
  applyChange?(context: OrderContext<T>): OrderChanges<T>;
}

/** Applies and audits a staff status change. Refuses a `status` outside `getNextStatuses`. */
export function changeOrderStatus<T extends Order & { status: string }>({
  collection,
  orderId,
  status,
  actor,
  now,
  getNextStatuses,
  applyChange,
}: StatusChange<T>): Promise<void> {
  const reference = db.doc(`${collection}/${orderId}`);
  return db.runTransaction(async (transaction) => {
    const order = rowOf<T>(await transaction.get(reference));
    if (!order || !getNextStatuses(order, now).includes(status)) {
      throw refusal('invalidStatusChange');
    }
    const changes = await applyChange?.({ transaction, order, now });
    transaction.update(reference, { ...changes, status });
    audit(transaction, actor, {
      collection,
      targetId: orderId,
      action: 'status',
      from: order.status,
      to: status,
      at: now,
    });
  });
}
