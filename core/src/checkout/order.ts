export const PAYABLE_COLLECTIONS = [
  'donations',
  'sacrificeOrders',
  'visaApplications',
  'insurancePolicies',
  'bookings',
] as const;

export type PayableCollection = (typeof PAYABLE_COLLECTIONS)[number];
export type OrderCollection = PayableCollection | 'duaRequests';

export type OrderPaymentStatus =
  'unpaid' | 'pending' | 'failed' | 'paid' | 'refund_due' | 'refunded';

export interface Order {
  id: string;
  /** Null after the owner's account is deleted. */
  profileId: string | null;
  createdAt: number;
}

/** Only the checkout writes `paymentStatus`, `paymentId` and `paidAt`. */
export interface PayableOrder extends Order {
  currency: string;
  paymentStatus: OrderPaymentStatus;
  /** The attempt that was charged or, until one is, the latest attempt. */
  paymentId: string | null;
  paidAt: number | null;
}

export interface OrderReference {
  collection: PayableCollection;
  orderId: string;
}

/** The payment fields of an order that has no attempt yet. */
export const UNPAID_FIELDS = { paymentStatus: 'unpaid', paymentId: null, paidAt: null } as const;

export function isAwaitingPayment({ paymentStatus }: Pick<PayableOrder, 'paymentStatus'>): boolean {
  return paymentStatus === 'unpaid' || paymentStatus === 'pending' || paymentStatus === 'failed';
}
