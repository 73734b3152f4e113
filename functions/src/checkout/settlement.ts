import type { Profile } from '@marhala/core/account';
import {
  canAdvancePayment,
  isAwaitingPayment,
  type PayableOrder,
  type Payment,
} from '@marhala/core/checkout';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { audit } from '../lib/audit';
import { db, rowOf } from '../lib/database';
import type { PaymentNotice } from './gateway';
import type { PaymentHooks } from './payment-hooks';

interface Settlement {
  transaction: Transaction;
  hooks: PaymentHooks;
  payment: Payment;
  /** Null if the order was deleted with its owner's account. */
  order: PayableOrder | null;
  now: number;
}

/** Runs `settle` in a transaction that has read the payment and its order. */
function runSettlement<Result>(
  hooks: PaymentHooks,
  paymentId: string,
  now: number,
  settle: (settlement: Settlement) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const payment = rowOf<Payment>(await transaction.get(db.doc(`payments/${paymentId}`)));
    if (!payment) throw new Error(`Document payments/${paymentId} does not exist.`);
    const orderReference = db.doc(`${payment.collection}/${payment.orderId}`);
    const order = rowOf<PayableOrder>(await transaction.get(orderReference));
    return settle({ transaction, hooks, payment, order, now });
  });
}

function updatePayment({ transaction, payment }: Settlement, changes: Partial<Payment>): void {
  transaction.update(db.doc(`payments/${payment.id}`), changes);
}

function updateOrder({ transaction, payment }: Settlement, changes: Partial<PayableOrder>): void {
  transaction.update(db.doc(`${payment.collection}/${payment.orderId}`), changes);
}

async function recordFailure(settlement: Settlement): Promise<void> {
  const { transaction, hooks, payment, order, now } = settlement;
  if (!canAdvancePayment(payment.status, 'failed')) return;
  if (order?.paymentId === payment.id) {
    const changes = await hooks.onFailed?.({ transaction, order, now });
    updateOrder(settlement, { ...changes, paymentStatus: 'failed' });
  }
  updatePayment(settlement, { status: 'failed' });
}

/** Credits the charge and returns the paid order, or marks the charge refund-due and returns null. */
async function recordCharge(settlement: Settlement): Promise<PayableOrder | null> {
  const { transaction, hooks, payment, order, now } = settlement;
  if (!canAdvancePayment(payment.status, 'paid')) return null;

  if (order && !isAwaitingPayment(order)) {
    updatePayment(settlement, { status: 'refund_due', refundReason: 'duplicate', paidAt: now });
    return null;
  }

  const chargeFields = { paymentId: payment.id, paidAt: now };
  if (!order?.profileId || !hooks.isPayable(order, now)) {
    const refundReason = order?.profileId ? 'notPayable' : 'accountDeleted';
    updatePayment(settlement, { status: 'refund_due', refundReason, paidAt: now });
    if (order) updateOrder(settlement, { ...chargeFields, paymentStatus: 'refund_due' });
    return null;
  }

  const changes: Partial<PayableOrder> = {
    ...(await hooks.onPaid({ transaction, order, now })),
    ...chargeFields,
    paymentStatus: 'paid',
  };
  updateOrder(settlement, changes);
  updatePayment(settlement, { status: 'paid', isCredited: true, paidAt: now });
  return { ...order, ...changes };
}

async function recordRefund(settlement: Settlement): Promise<void> {
  const { transaction, hooks, payment, order, now } = settlement;
  if (!canAdvancePayment(payment.status, 'refunded')) return;
  if (order?.paymentId === payment.id) {
    const changes = payment.isCredited ? await hooks.onRefunded({ transaction, order, now }) : {};
    updateOrder(settlement, { ...changes, paymentStatus: 'refunded' });
  }
  updatePayment(settlement, { status: 'refunded', refundedAt: now });
}

/** Applies a verified notice. Repeating or reordering an attempt's notices gives the same result. */
export async function settleNotice(
  hooks: PaymentHooks,
  { paymentId, outcome }: PaymentNotice,
  now: number,
): Promise<void> {
  if (outcome === 'failed') return runSettlement(hooks, paymentId, now, recordFailure);

  // A refund implies a charge, whose own notice may not have arrived yet.
  const paidOrder = await runSettlement(hooks, paymentId, now, recordCharge);
  if (outcome === 'refunded') return runSettlement(hooks, paymentId, now, recordRefund);

  try {
    if (paidOrder) await hooks.afterPaid?.(paidOrder);
  } catch (error) {
    logger.error(`afterPaid failed for payments/${paymentId}.`, error);
  }
}

/** Records a refund that `actor` made. It is audited even if the gateway's notice came first. */
export function settleStaffRefund(
  hooks: PaymentHooks,
  payment: Payment,
  actor: Profile,
  now: number,
): Promise<void> {
  return runSettlement(hooks, payment.id, now, async (settlement) => {
    await recordRefund(settlement);
    audit(settlement.transaction, actor, {
      collection: 'payments',
      targetId: payment.id,
      action: 'status',
      from: payment.status,
      to: 'refunded',
      at: now,
    });
  });
}
