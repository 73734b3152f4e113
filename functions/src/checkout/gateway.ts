import type { IncomingHttpHeaders } from 'node:http';
import type { Payment, PaymentOutcome } from '@marhala/core/checkout';

export interface PaymentNotice {
  paymentId: string;
  outcome: PaymentOutcome;
}

/** The server half of a payment provider: see docs/payments.md. */
export interface PaymentGateway {
  /** Creates an intent for exactly `payment.amountCents`. Its notices must carry `payment.id`. */
  createIntent(payment: Payment): Promise<{ gatewayReference: string; clientSecret: string }>;
  /** Rejects if the signature is invalid. Resolves to null for an event that is not an outcome. */
  verifyNotice(rawBody: Buffer, headers: IncomingHttpHeaders): Promise<PaymentNotice | null>;
  /** Refunds the full amount, or rejects. Must be idempotent on `payment.id`. */
  refundPayment(payment: Payment): Promise<void>;
}
