import { MINUTE_MS } from '@marhala/core/time';
import { createSavedStore } from '@/platform/storage';
import { useNow } from '@/platform/visibility';
import type { SetId } from './categories';
import { isProgressExpired, type DuaCounts, type SetProgress } from './progress';

const useCountsStore = createSavedStore<{ dzikirCounts: Partial<Record<SetId, SetProgress>> }>({
  name: 'dzikir-counts',
  owner: 'device',
  initial: { dzikirCounts: {} },
});

/** Returns the saved counts of `setId`, or no counts once they have expired. */
export function useDuaCounts(setId: SetId): DuaCounts {
  const progress = useCountsStore((state) => state.dzikirCounts[setId]);
  const now = useNow(MINUTE_MS);
  return progress && !isProgressExpired(setId, progress.updatedAt, now) ? progress.counts : {};
}

export function saveDuaCounts(setId: SetId, counts: DuaCounts): void {
  useCountsStore.setState(({ dzikirCounts }) => ({
    dzikirCounts: { ...dzikirCounts, [setId]: { counts, updatedAt: Date.now() } },
  }));
}
