import { documentId } from '@marhala/core/calls';
import type { Order, OrderCollection } from '@marhala/core/checkout';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, SignedInOnly } from '@/features/account';
import { cacheDocument, useLiveDoc } from '@/platform/backend';
import { NotFound, Screen } from '@/ui';
import type { ActivitySource } from './order-summary';

interface OrderScreenProps<T extends Order> {
  title: string;
  collection: OrderCollection;
  children(order: T): ReactNode;
}

function OrderContent<T extends Order>({ collection, children }: OrderScreenProps<T>): ReactNode {
  const { data: orderId } = documentId.safeParse(useLocalSearchParams().id);
  const liveOrder = useLiveDoc<T>(orderId ? `${collection}/${orderId}` : null, {
    saveFor: 'account',
  });
  if (!orderId) return <NotFound />;
  return (
    <LiveContent live={liveOrder}>
      {(order) => (order ? children(order) : <NotFound />)}
    </LiveContent>
  );
}

/** The screen of the order named by the route's `id`. It caches the order on the device. */
export function OrderScreen<T extends Order>(props: OrderScreenProps<T>): ReactNode {
  return (
    <SignedInOnly title={props.title}>
      <Screen title={props.title} parent="/activity">
        <OrderContent {...props} />
      </Screen>
    </SignedInOnly>
  );
}

/** Navigates to a listed order, which renders from the list's copy as of `savedAt` until it loads. */
export function openOrder<T extends Order>(
  source: ActivitySource<T>,
  order: T,
  savedAt: number | undefined,
): void {
  if (savedAt) {
    const saveFor = source.isCachedOnDevice ? 'account' : undefined;
    cacheDocument(`${source.collection}/${order.id}`, { data: order, savedAt }, { saveFor });
  }
  router.navigate(source.getHref(order));
}
