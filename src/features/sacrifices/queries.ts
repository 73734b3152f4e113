import type { AnimalPrice } from '@marhala/core/sacrifices';
import { useLiveQuery, type Live, type QuerySpec } from '@/platform/backend';

/** Paid orders that are still to be performed, or whose proof is still to be sent. */
export const WAITING_SACRIFICES: QuerySpec = {
  path: 'sacrificeOrders',
  where: [
    ['paymentStatus', '==', 'paid'],
    ['status', 'in', ['paid', 'performed']],
  ],
};

export function useAnimalPrices(): Live<AnimalPrice[]> {
  return useLiveQuery({ path: 'animalPrices' }, { saveFor: 'device' });
}
