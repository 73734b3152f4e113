import type { Order } from '@marhala/core/checkout';
import type { ActivitySource } from '@/features/checkout';
import type { Paged } from '@/platform/backend';

export const PAGE_SIZE = 15;

export interface SourceQuery extends Paged<Order> {
  source: ActivitySource;
}

export interface ActivityEntry {
  /** Unique across collections. */
  id: string;
  source: ActivitySource;
  order: Order;
}

/** The merged status is the first of these that any query has. */
const STATUS_PRECEDENCE = ['denied', 'offline', 'unreachable', 'loading'] as const;

/** The `createdAt` below which `query` may have orders that are not loaded. */
function getLoadedLowerBound({ data = [], status, hasMore, isLoadingMore }: SourceQuery): number {
  const isTruncated = status === 'live' ? hasMore || isLoadingMore : data.length >= PAGE_SIZE;
  return isTruncated ? data.at(-1)!.createdAt : -Infinity;
}

/**
 * Merges queries that are each sorted by descending `createdAt`. The result stops where any query
 * is truncated, so it has no gaps and the next page only appends to it.
 */
export function mergePages(queries: SourceQuery[]): Paged<ActivityEntry> {
  const lowerBound = Math.max(...queries.map(getLoadedLowerBound));
  const limitingQueries = queries.filter((query) => getLoadedLowerBound(query) === lowerBound);
  const entries = queries
    .flatMap(({ source, data = [] }) =>
      data.map((order) => ({ id: `${source.collection}/${order.id}`, source, order })),
    )
    .filter(({ order }) => order.createdAt >= lowerBound)
    .sort((first, second) => second.order.createdAt - first.order.createdAt);

  const statuses = queries.map((query) => query.status);
  const status = STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate)) ?? 'live';
  const queriesWithoutData = queries.filter(({ data }) => data === undefined);
  const isLoading = queriesWithoutData.some((query) => query.status === 'loading');
  // An empty list means "no orders" only if every query has data.
  const isUnknown = entries.length === 0 && queriesWithoutData.length > 0;
  const savedTimes = queries.flatMap(({ savedAt }) => savedAt ?? []);

  return {
    data: status === 'denied' || isLoading || isUnknown ? undefined : entries,
    savedAt: savedTimes.length > 0 ? Math.min(...savedTimes) : undefined,
    status,
    hasMore: limitingQueries.some((query) => query.hasMore),
    isLoadingMore: limitingQueries.some((query) => query.isLoadingMore),
    loadMore: () => limitingQueries.forEach((query) => query.loadMore()),
    refresh: () => queries.forEach((query) => query.refresh()),
  };
}
