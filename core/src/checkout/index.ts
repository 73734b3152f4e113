export { refundPayment, startPayment } from './calls';
export { isAwaitingPayment, UNPAID_FIELDS } from './order';
export type {
  Order,
  OrderCollection,
  OrderPaymentStatus,
  OrderReference,
  PayableCollection,
  PayableOrder,
} from './order';
export { canAdvancePayment, isRefundable } from './payment';
export type { Payment, PaymentIntent, PaymentOutcome, RefundReason } from './payment';
