import type { Order, OrderCollection } from '@marhala/core/checkout';
import type { ActivitySource } from '@/features/checkout';
import { donationActivity, duaActivity } from '@/features/giving';
import { bookingActivity } from '@/features/guides';
import { policyActivity } from '@/features/insurance';
import { sacrificeActivity } from '@/features/sacrifices';
import { visaActivity } from '@/features/visa';
import { usePagedQuery, type Paged } from '@/platform/backend';
import { mergePages, PAGE_SIZE, type ActivityEntry, type SourceQuery } from './merge-pages';

export type ActivityFilter = OrderCollection | 'all';

interface Activity {
  collections: OrderCollection[];
  entries: Paged<ActivityEntry>;
}

function useSourceQuery(source: ActivitySource, profileId: string): SourceQuery {
  const query = usePagedQuery<Order>(
    {
      path: source.collection,
      where: [['profileId', '==', profileId]],
      orderBy: [['createdAt', 'desc']],
      limit: PAGE_SIZE,
    },
    { saveFor: source.isCachedOnDevice ? 'account' : undefined },
  );
  return { ...query, source };
}

/** Every collection stays subscribed, so changing `filter` needs no request. */
export function useActivity(profileId: string, filter: ActivityFilter): Activity {
  const queries = [
    useSourceQuery(donationActivity, profileId),
    useSourceQuery(sacrificeActivity, profileId),
    useSourceQuery(duaActivity, profileId),
    useSourceQuery(visaActivity, profileId),
    useSourceQuery(policyActivity, profileId),
    useSourceQuery(bookingActivity, profileId),
  ];
  return {
    collections: queries.map(({ source }) => source.collection),
    entries: mergePages(
      queries.filter(({ source }) => filter === 'all' || source.collection === filter),
    ),
  };
}
