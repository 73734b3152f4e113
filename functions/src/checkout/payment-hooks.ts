import type { Order, PayableCollection, PayableOrder } from '@marhala/core/checkout';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerModule } from '../lib/server-module';

export interface OrderContext<T extends Order> {
  transaction: Transaction;
  order: T;
  now: number;
}

/** The fields to merge into the order document. */
export type OrderChanges<T extends Order> = Partial<T> | Promise<Partial<T>>;

/**
 * How one order collection takes part in the checkout. Each `on…` hook runs inside the checkout's
 * transaction before its first write, so the hook may read and then write other documents.
 */
export interface PaymentHooks<T extends PayableOrder = PayableOrder> {
  collection: PayableCollection;
  getAmountCents(order: T): number;
  /** Checked when an attempt starts, and again when its charge is reported. */
  isPayable(order: T, now: number): boolean;
  onStarted?(context: OrderContext<T>): OrderChanges<T>;
  /** Runs only for the order's latest attempt. */
  onFailed?(context: OrderContext<T>): OrderChanges<T>;
  onPaid(context: OrderContext<T>): OrderChanges<T>;
  /** Runs only for the charge that `onPaid` ran for. */
  onRefunded(context: OrderContext<T>): OrderChanges<T>;
  /** Runs at most once, after `onPaid` commits. An error is logged and the order stays paid. */
  afterPaid?(order: T): Promise<void>;
}

export interface OrderModule extends ServerModule {
  paymentHooks: PaymentHooks;
}

export type GetPaymentHooks = (collection: PayableCollection) => PaymentHooks;
