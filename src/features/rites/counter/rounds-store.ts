import { createSavedStore } from '@/platform/storage';
import { ROUND_COUNT, type CountedRiteId } from './rounds';

/** For each rite, the instants at which its rounds were completed. */
export const useRoundsStore = createSavedStore<Record<CountedRiteId, number[]>>({
  name: 'rite-rounds',
  owner: 'device',
  initial: { tawaf: [], sai: [], 'farewell-tawaf': [] },
});

/** Has no effect once `ROUND_COUNT` rounds are complete. */
export function addRound(riteId: CountedRiteId, completedAt: number): void {
  useRoundsStore.setState((state) => ({
    [riteId]: [...state[riteId], completedAt].slice(0, ROUND_COUNT),
  }));
}

export function removeLastRound(riteId: CountedRiteId): void {
  useRoundsStore.setState((state) => ({ [riteId]: state[riteId].slice(0, -1) }));
}

export function resetRounds(riteId: CountedRiteId): void {
  useRoundsStore.setState({ [riteId]: [] });
}
