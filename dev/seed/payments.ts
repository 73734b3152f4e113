import type { Order, PayableCollection, Payment } from '@marhala/core/checkout';
import { generatePaymentId } from '@marhala/functions/checkout/payment-id';
import { db } from '@marhala/functions/lib/database';
import type { WriteBatch } from 'firebase-admin/firestore';

/** Adds `order`, paid at its `createdAt`, and its attempt to `batch`. No payment hook runs. */
export function seedPaidOrder<T extends Order & { currency: string }>(
  batch: WriteBatch,
  collection: PayableCollection,
  order: T,
  amountCents: number,
): void {
  const { id: orderId, ...fields } = order;
  const paymentId = generatePaymentId();
  const paidAt = order.createdAt;
  const payment: Omit<Payment, 'id'> = {
    profileId: order.profileId,
    collection,
    orderId,
    amountCents,
    currency: order.currency,
    status: 'paid',
    isCredited: true,
    refundReason: null,
    gatewayReference: `local-${paymentId}`,
    createdAt: order.createdAt,
    paidAt,
    refundedAt: null,
  };
  batch.set(db.doc(`payments/${paymentId}`), payment);
  batch.set(db.doc(`${collection}/${orderId}`), {
    ...fields,
    paymentStatus: 'paid',
    paymentId,
    paidAt,
  });
}
