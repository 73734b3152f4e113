import {
  isAwaitingPayment,
  type OrderReference,
  type PayableOrder,
  type Payment,
} from '@marhala/core/checkout';
import { db, rowOf } from '../lib/database';
import { denial, refusal } from '../lib/handler';
import type { PaymentHooks } from './payment-hooks';
import { generatePaymentId } from './payment-id';

/** Records a pending attempt for an order that `profileId` owns and can still pay. */
export function createAttempt(
  hooks: PaymentHooks,
  { collection, orderId }: OrderReference,
  profileId: string,
  now: number,
): Promise<Payment> {
  const orderReference = db.doc(`${collection}/${orderId}`);
  return db.runTransaction(async (transaction) => {
    const order = rowOf<PayableOrder>(await transaction.get(orderReference));
    if (order?.profileId !== profileId) throw denial();
    if (order.paymentStatus === 'paid') throw refusal('alreadyPaid');
    if (!isAwaitingPayment(order) || !hooks.isPayable(order, now)) throw refusal('notPayable');

    const changes = await hooks.onStarted?.({ transaction, order, now });
    const paymentId = generatePaymentId();
    const fields: Omit<Payment, 'id'> = {
      profileId,
      collection,
      orderId,
      amountCents: hooks.getAmountCents(order),
      currency: order.currency,
      status: 'pending',
      isCredited: false,
      refundReason: null,
      gatewayReference: null,
      createdAt: now,
      paidAt: null,
      refundedAt: null,
    };
    transaction.create(db.doc(`payments/${paymentId}`), fields);
    transaction.update(orderReference, { ...changes, paymentId, paymentStatus: 'pending' });
    return { ...fields, id: paymentId };
  });
}
