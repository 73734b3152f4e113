import type { Language } from '@marhala/core/account';
import type { Order, OrderCollection, OrderPaymentStatus } from '@marhala/core/checkout';
import type { Href } from 'expo-router';
import type { IconName, Tone } from '@/ui';
import { getStrings } from './strings';

/** The localised content of an order's card. */
export interface OrderSummary {
  icon: IconName;
  title: string;
  detail?: string;
  amount?: string;
  status: { label: string; tone: Tone };
  /** What the order's owner has to do next, if anything. */
  nextAction?: string;
}

/** How My Activity lists one order collection. */
export interface ActivitySource<T extends Order = Order> {
  collection: OrderCollection;
  /** Must be false if the documents hold passport data. */
  isCachedOnDevice: boolean;
  getHref(order: T): Href;
  describeOrder(order: T, language: Language, now: number): OrderSummary;
}

const STATUS_TONES: Record<OrderPaymentStatus, Tone> = {
  unpaid: 'warning',
  pending: 'warning',
  failed: 'danger',
  paid: 'accent',
  refund_due: 'info',
  refunded: 'muted',
};

export function describePaymentStatus(
  status: OrderPaymentStatus,
  language: Language,
): OrderSummary['status'] {
  return { label: getStrings(language)(`status.${status}`), tone: STATUS_TONES[status] };
}

export function getCollectionLabel(collection: OrderCollection, language: Language): string {
  return getStrings(language)(`collection.${collection}`);
}
