import type { PaymentIntent } from '@marhala/core/checkout';

/** The app half of a payment provider: see docs/payments.md. */
export interface Payments {
  /**
   * Shows the provider's payment sheet. `submitted` means only that the provider has the payment
   * details: the outcome reaches the app through the server.
   */
  presentPaymentSheet(intent: PaymentIntent): Promise<'submitted' | 'cancelled'>;
}
