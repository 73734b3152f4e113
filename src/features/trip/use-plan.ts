import { buildPlanView, type PlanView } from '@marhala/core/planner';
import type { ItineraryItem } from '@marhala/core/trip';
import { rebuildItems } from '@marhala/core/trip-edits';
import { countDays } from '@marhala/core/trip-summary';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getChildStores, type SavedItem, type SavedTrip } from './store/stores';

export interface Plan {
  trip: SavedTrip;
  items: ItineraryItem[];
  view: PlanView;
}

/**
 * Items sync one by one, so after a trip was changed on two devices some belong to the losing
 * plan or lie past the last day. Rebuilding keeps the user's edits and regenerates the rest. The
 * planner is deterministic, so every device gets the same result; the next edit saves it.
 */
export function reconcileItems(trip: SavedTrip, items: SavedItem[]): ItineraryItem[] {
  const dayCount = countDays(trip);
  const isOutOfRange = ({ day }: SavedItem): boolean => day !== null && day > dayCount;
  const isFromOtherPlan = ({ origin, plannedAt }: SavedItem): boolean =>
    origin === 'generated' && plannedAt !== trip.plannedAt;
  const isInconsistent = items.some((item) => isOutOfRange(item) || isFromOtherPlan(item));
  return isInconsistent ? rebuildItems(trip, trip, items) : items;
}

export function useItems(trip: SavedTrip): ItineraryItem[] {
  const records = useStore(getChildStores(trip.id).items, (collection) => collection.records);
  return useMemo(() => reconcileItems(trip, Object.values(records)), [trip, records]);
}

export function usePlan(trip: SavedTrip): Plan {
  const items = useItems(trip);
  return useMemo(() => ({ trip, items, view: buildPlanView(trip, items) }), [trip, items]);
}
