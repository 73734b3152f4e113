import type { Order } from '@marhala/core/checkout';
import { useState, type ReactNode } from 'react';
import { PagedList, RoleOnly } from '@/features/account';
import { usePagedQuery, type QuerySpec } from '@/platform/backend';
import { ChipGroup, dismissToast, Screen, StateView } from '@/ui';
import { OrderCard } from './order-card';
import { OrderSheet, type QueueAction } from './order-sheet';
import type { OrderSummary } from './order-summary';
import { useStrings } from './strings';

const PAGE_SIZE = 20;

interface QueueTab {
  label: string;
  query: QuerySpec;
  emptyMessage: string;
  /** Rendered under the tabs while this one is selected. */
  header?: ReactNode;
}

interface OrderQueueProps<T extends Order> {
  title: string;
  headerActions?: ReactNode;
  tabs: QueueTab[];
  describeOrder(order: T): OrderSummary;
  renderDetails(order: T): ReactNode;
  /** Only the changes that are valid for `order` now. */
  getActions(order: T): QueueAction[];
  explainRefusal?(reason: string): string | undefined;
}

function QueueScreen<T extends Order>({
  title,
  headerActions,
  tabs,
  describeOrder,
  renderDetails,
  getActions,
  explainRefusal,
}: OrderQueueProps<T>): ReactNode {
  const t = useStrings();
  const [tabIndex, setTabIndex] = useState(0);
  const [pressedOrder, setPressedOrder] = useState<T>();
  const tab = tabs[tabIndex]!;
  const query = usePagedQuery<T>({ ...tab.query, limit: PAGE_SIZE });
  // The fallback keeps the sheet and its input open when the order leaves this tab's query.
  const selectedOrder = query.data?.find(({ id }) => id === pressedOrder?.id) ?? pressedOrder;

  function openOrderSheet(order: T): void {
    // The previous order's toast would cover the sheet's first button.
    dismissToast();
    setPressedOrder(order);
  }

  return (
    <Screen title={title} parent="/staff" actions={headerActions} scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <ChipGroup
              label={t('queue.filter')}
              options={tabs.map(({ label }, index) => ({ label, value: index }))}
              value={tabIndex}
              onChange={setTabIndex}
            />
            {tab.header}
          </>
        }
        emptyState={
          <StateView icon="inbox-outline" title={t('queue.empty')} message={tab.emptyMessage} />
        }
        renderItem={(order) => (
          <OrderCard
            summary={describeOrder(order)}
            createdAt={order.createdAt}
            onPress={() => openOrderSheet(order)}
          />
        )}
      />
      {selectedOrder && (
        <OrderSheet
          summary={describeOrder(selectedOrder)}
          actions={getActions(selectedOrder)}
          explainRefusal={explainRefusal}
          onClose={() => setPressedOrder(undefined)}
        >
          {renderDetails(selectedOrder)}
        </OrderSheet>
      )}
    </Screen>
  );
}

/** A staff screen that lists one collection by tab, and opens each order with its actions. */
export function OrderQueue<T extends Order>(props: OrderQueueProps<T>): ReactNode {
  return (
    <RoleOnly only="staff" title={props.title}>
      <QueueScreen {...props} />
    </RoleOnly>
  );
}
