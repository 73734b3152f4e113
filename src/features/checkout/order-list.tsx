import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveContent } from '@/features/account';
import type { Paged } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Button, Column, space } from '@/ui';

interface OrderListProps<Item> {
  query: Paged<Item>;
  /** Scrolls with the list, above its loading, offline and empty states. */
  header?: ReactNode;
  emptyState: ReactNode;
  renderItem(item: Item): ReactElement;
}

/** A virtualised, paged list. It belongs in a `Screen` with `scroll={false}`. */
export function OrderList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
}: OrderListProps<Item>): ReactNode {
  const common = useCommon();
  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      // Enabled, it would keep a newly inserted first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={query.loadMore}
      ListHeaderComponent={
        <Column gap="lg" style={styles.item}>
          {header}
          <LiveContent live={query}>{(items) => items.length === 0 && emptyState}</LiveContent>
        </Column>
      }
      ListFooterComponent={
        query.hasMore ? (
          <Button variant="text" label={common('action.showMore')} onPress={query.loadMore} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  item: { paddingBottom: space.md },
});
