import { isRefundable, refundPayment, startPayment, type Payment } from '@marhala/core/checkout';
import { db, rowOf } from '../lib/database';
import { handle, refusal } from '../lib/handler';
import type { ServerModule } from '../lib/server-module';
import type { Services } from '../services';
import { createAttempt } from './attempts';
import { anonymizeOrders } from './orders';
import type { GetPaymentHooks, OrderModule } from './payment-hooks';
import { settleStaffRefund } from './settlement';
import { createWebhook } from './webhook';

export { anonymizeOrders, changeOrderStatus, isOrderCreated, markRefundDue } from './orders';
export type { OrderModule, PaymentHooks } from './payment-hooks';

export function createCheckoutModule(
  { payments: gateway }: Services,
  orderModules: OrderModule[],
): ServerModule {
  const getHooks: GetPaymentHooks = (collection) => {
    const hooks = orderModules
      .map(({ paymentHooks }) => paymentHooks)
      .find((candidate) => candidate.collection === collection);
    if (!hooks) throw new Error(`No order module has paymentHooks for collection ${collection}.`);
    return hooks;
  };

  return {
    handlers: [
      handle(startPayment, async ({ input, caller, now }) => {
        if (!gateway) throw refusal('paymentsUnavailable');
        // The attempt is stored first, so that every notice has a document to settle.
        const payment = await createAttempt(getHooks(input.collection), input, caller.id, now);
        const { gatewayReference, clientSecret } = await gateway.createIntent(payment);
        await db.doc(`payments/${payment.id}`).update({ gatewayReference });
        const { id: paymentId, amountCents, currency } = payment;
        return { paymentId, clientSecret, amountCents, currency };
      }),

      handle(refundPayment, async ({ input, caller, now }) => {
        if (!gateway) throw refusal('paymentsUnavailable');
        const payment = rowOf<Payment>(await db.doc(`payments/${input.paymentId}`).get());
        if (!payment || !isRefundable(payment)) throw refusal('invalidStatusChange');
        await gateway.refundPayment(payment);
        await settleStaffRefund(getHooks(payment.collection), payment, caller, now);
      }),
    ],
    functions: gateway ? { paymentWebhook: createWebhook(gateway, getHooks) } : {},
    deleteUserData: (profileId) => anonymizeOrders<Payment>('payments', profileId, () => ({})),
  };
}
