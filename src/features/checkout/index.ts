export { AmountField } from './amount-field';
export { CurrencyField } from './currency-field';
export { OrderCard } from './order-card';
export { OrderOwner } from './order-owner';
export { OrderQueue } from './order-queue';
export { OrderScreen, openOrder } from './order-screen';
export type { QueueAction } from './order-sheet';
export {
  describePaymentStatus,
  getCollectionLabel,
  type ActivitySource,
  type OrderSummary,
} from './order-summary';
export { createOrderTimeline } from './order-timeline';
export { PayButton } from './pay-button';
export { PaymentPanel } from './payment-panel';
export { useOrderId } from './use-order-id';
export { useOrderRedirect } from './use-order-redirect';
export { usePayment } from './use-payment';
