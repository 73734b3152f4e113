import type { Payment } from '@marhala/core/checkout';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { db, rowOf } from '../lib/database';
import type { PaymentGateway, PaymentNotice } from './gateway';
import type { GetPaymentHooks } from './payment-hooks';
import { settleNotice } from './settlement';

/** The only path that marks an order paid. An error responds 500, so the gateway redelivers. */
export function createWebhook(gateway: PaymentGateway, getHooks: GetPaymentHooks): HttpsFunction {
  return onRequest(async (request, response) => {
    let notice: PaymentNotice | null;
    try {
      notice = await gateway.verifyNotice(request.rawBody, request.headers);
    } catch (error) {
      logger.warn('Payment notice failed verification.', error);
      response.sendStatus(401);
      return;
    }

    if (notice) {
      const payment = rowOf<Payment>(await db.doc(`payments/${notice.paymentId}`).get());
      if (!payment) {
        logger.error(`Payment notice names unknown paymentId ${notice.paymentId}.`);
        response.sendStatus(404);
        return;
      }
      await settleNotice(getHooks(payment.collection), notice, Date.now());
    }
    response.sendStatus(204);
  });
}
