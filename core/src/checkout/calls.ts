import { z } from 'zod';
import { defineCall, documentId } from '../calls';
import { PAYABLE_COLLECTIONS } from './order';
import type { PaymentIntent } from './payment';

/** Records a new attempt for the caller's order. The amount comes from the stored order. */
export const startPayment = defineCall<PaymentIntent>()(
  'startPayment',
  'user',
  z.object({ collection: z.enum(PAYABLE_COLLECTIONS), orderId: documentId }),
);

export const refundPayment = defineCall()(
  'refundPayment',
  'staff',
  z.object({ paymentId: documentId }),
);
