import type { Cause } from '@marhala/core/giving';
import type { GivingTotals } from '@marhala/core/impact';
import { useProfile } from '@/features/account';
import { useLiveDoc, useLiveQuery, type Live, type QuerySpec } from '@/platform/backend';

export const WAITING_DUAS: QuerySpec = {
  path: 'duaRequests',
  where: [['status', '==', 'submitted']],
  orderBy: [['createdAt', 'asc']],
};

export const WAITING_REFUNDS: QuerySpec = {
  path: 'payments',
  where: [['status', '==', 'refund_due']],
  orderBy: [['createdAt', 'asc']],
};

const ACTIVE_CAUSES: QuerySpec = {
  path: 'causes',
  where: [['active', '==', true]],
  orderBy: [['createdAt', 'desc']],
};

export function useActiveCauses(): Live<Cause[]> {
  return useLiveQuery(ACTIVE_CAUSES, { saveFor: 'device' });
}

/** Takes an active cause from the cached list, so every listed cause opens offline. */
export function useCause(causeId: string): Live<Cause | null> {
  const activeCauses = useActiveCauses();
  const listedCause = activeCauses.data?.find(({ id }) => id === causeId);
  const unlistedCause = useLiveDoc<Cause>(listedCause ? null : `causes/${causeId}`);
  return listedCause ? { ...activeCauses, data: listedCause } : unlistedCause;
}

export function useGivingTotals(): Live<GivingTotals | null> {
  const profile = useProfile();
  return useLiveDoc(profile && `givingTotals/${profile.id}`, { saveFor: 'account' });
}
