import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Paged } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Button, Column, space } from '@/ui';
import { LiveContent } from './live-content';

const INITIAL_ROW_COUNT = 6;

interface PagedListProps<Item> {
  query: Paged<Item>;
  /** Scrolls with the list, above its loading, offline and empty states. */
  header?: ReactNode;
  /** Rendered above the items once the query has data. */
  summary?: ReactNode;
  emptyState?: ReactNode;
  renderItem(item: Item): ReactElement;
}

/** A virtualised, paged list with pull-to-refresh. It belongs in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  summary,
  emptyState,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const common = useCommon();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && query.status !== 'loading') setIsRefreshing(false);

  function refreshQuery(): void {
    setIsRefreshing(true);
    query.refresh();
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      initialNumToRender={INITIAL_ROW_COUNT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      onEndReached={query.loadMore}
      ListHeaderComponent={
        <Column gap="lg" style={styles.item}>
          {header}
          <LiveContent live={query}>{(items) => items.length === 0 && emptyState}</LiveContent>
          {query.data && summary}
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
