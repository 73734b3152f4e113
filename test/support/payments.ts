import { callAs, getFunctionUrl } from './backend';
import { startPayment } from '@marhala/core/checkout';
import { postSignedNotice } from '../../dev/functions/gateway-notices';

/** Delivers a signed gateway notice, and resolves once the server has settled it. */
export function sendPaymentNotice(paymentId, outcome) {
  return postSignedNotice(getFunctionUrl('paymentWebhook'), { paymentId, outcome });
}

async function settleNewAttempt(user, orderReference, outcome) {
  const { paymentId } = await callAs(user, startPayment, orderReference);
  await sendPaymentNotice(paymentId, outcome);
  return paymentId;
}

/** Pays `{ collection, orderId }` as `user`. Resolves to the paymentId. */
export const payOrder = (user, orderReference) => settleNewAttempt(user, orderReference, 'paid');

export const declineOrder = (user, orderReference) =>
  settleNewAttempt(user, orderReference, 'failed');
