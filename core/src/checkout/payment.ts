import type { OrderPaymentStatus, OrderReference } from './order';

type PaymentStatus = Exclude<OrderPaymentStatus, 'unpaid'>;

/** What a gateway can report about an attempt. */
export type PaymentOutcome = 'paid' | 'failed' | 'refunded';

export type RefundReason =
  'duplicate' | 'notPayable' | 'cancelled' | 'notFulfilled' | 'accountDeleted';

/** `payments/{id}`: one attempt to pay an order. Its id is the receipt number. */
export interface Payment extends OrderReference {
  id: string;
  profileId: string | null;
  amountCents: number;
  currency: string;
  status: PaymentStatus;
  /** Whether the charge was credited to the order. False for a duplicate or late charge. */
  isCredited: boolean;
  refundReason: RefundReason | null;
  /** The gateway's own id for the intent. */
  gatewayReference: string | null;
  createdAt: number;
  paidAt: number | null;
  refundedAt: number | null;
}

/** What the app passes to the gateway's payment sheet. */
export interface PaymentIntent {
  paymentId: string;
  clientSecret: string;
  amountCents: number;
  currency: string;
}

const STATUS_SEQUENCE: PaymentStatus[] = ['pending', 'failed', 'paid', 'refund_due', 'refunded'];

/** An attempt only moves forward, so a repeated or late notice has no effect. */
export function canAdvancePayment(from: PaymentStatus, to: PaymentStatus): boolean {
  return STATUS_SEQUENCE.indexOf(to) > STATUS_SEQUENCE.indexOf(from);
}

export function isRefundable({ status }: Pick<Payment, 'status'>): boolean {
  return status === 'paid' || status === 'refund_due';
}
