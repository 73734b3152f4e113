import type { Mosque } from '@marhala/core/mosques';
import { UPDATES_COLLECTION, type HaramainUpdate } from '@marhala/core/updates';
import {
  useLiveDoc,
  useLiveQuery,
  usePagedQuery,
  type Live,
  type Paged,
  type QuerySpec,
} from '@/platform/backend';

const PAGE_SIZE = 20;
const SAVE_ON_DEVICE = { saveFor: 'device' } as const;

function createFeedQuery(mosque: Mosque | null): QuerySpec & { limit: number } {
  return {
    path: UPDATES_COLLECTION,
    where: mosque ? [['mosque', '==', mosque]] : [],
    orderBy: [['publishedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

function createCrowdQuery(mosque: Mosque): QuerySpec {
  return {
    ...createFeedQuery(mosque),
    where: [
      ['mosque', '==', mosque],
      ['kind', '==', 'crowd'],
    ],
    limit: 1,
  };
}

function isDisconnected({ status }: Live<unknown>): boolean {
  return status === 'offline' || status === 'unreachable';
}

/** Newest first. A null `mosque` selects both mosques. */
export function useUpdateFeed(mosque: Mosque | null): Paged<HaramainUpdate> {
  const feed = usePagedQuery<HaramainUpdate>(createFeedQuery(mosque), SAVE_ON_DEVICE);
  // A filter that was never opened online has no saved copy, so it filters the combined feed's.
  const needsFallback = mosque !== null && !feed.data && isDisconnected(feed);
  const combinedFeed = useLiveQuery<HaramainUpdate>(
    needsFallback ? createFeedQuery(null) : null,
    SAVE_ON_DEVICE,
  );
  if (!needsFallback) return feed;
  const data = combinedFeed.data?.filter((update) => update.mosque === mosque);
  return { ...feed, data, savedAt: combinedFeed.savedAt };
}

/** A list of at most one update: the mosque's latest crowd report. */
export function useLatestCrowdReport(mosque: Mosque): Live<HaramainUpdate[]> {
  return useLiveQuery(createCrowdQuery(mosque), SAVE_ON_DEVICE);
}

/** One update. While disconnected, it is read from whichever saved list contains it. */
export function useUpdate(updateId: string): Live<HaramainUpdate | null> {
  const live = useLiveDoc<HaramainUpdate>(`${UPDATES_COLLECTION}/${updateId}`);
  const needsFallback = live.data === undefined && isDisconnected(live);
  const enableQuery = (query: QuerySpec): QuerySpec | null => (needsFallback ? query : null);
  const savedLists: Live<HaramainUpdate[]>[] = [
    useLiveQuery(enableQuery(createFeedQuery(null)), SAVE_ON_DEVICE),
    useLiveQuery(enableQuery(createFeedQuery('masjid_al_haram')), SAVE_ON_DEVICE),
    useLiveQuery(enableQuery(createFeedQuery('masjid_nabawi')), SAVE_ON_DEVICE),
  ];
  for (const { data, savedAt } of savedLists) {
    const update = data?.find(({ id }) => id === updateId);
    if (update) return { ...live, data: update, savedAt };
  }
  return live;
}
