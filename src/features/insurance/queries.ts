import type { InsurancePlan, InsurancePolicy } from '@marhala/core/insurance';
import { useOwnDocuments } from '@/features/account';
import { useLiveQuery, type Live, type QuerySpec } from '@/platform/backend';

export const WAITING_POLICIES: QuerySpec = {
  path: 'insurancePolicies',
  where: [
    ['status', '==', 'pending'],
    ['paymentStatus', '==', 'paid'],
  ],
  orderBy: [['createdAt', 'asc']],
};

export function useOwnPolicies(): Live<InsurancePolicy[]> {
  return useOwnDocuments('insurancePolicies');
}

/** All plans, hidden ones included, cheapest first. */
export function usePlans(): Live<InsurancePlan[]> {
  return useLiveQuery(
    { path: 'insurancePlans', orderBy: [['dailyRateCents', 'asc']] },
    { saveFor: 'device' },
  );
}
