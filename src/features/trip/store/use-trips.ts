import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSaudiDate } from '@/platform/saudi-date';
import { useSelection } from './selection';
import { tripStore, type SavedTrip } from './stores';

/** Every trip on the device, by arrival date. */
export function useTrips(): SavedTrip[] {
  const records = useStore(tripStore, (collection) => collection.records);
  return useMemo(
    () => Object.values(records).sort((a, b) => (a.arrival + a.id < b.arrival + b.id ? -1 : 1)),
    [records],
  );
}

/** The trips that are under way or still to come, by arrival date. */
export function useUnfinishedTrips(): SavedTrip[] {
  const today = useSaudiDate();
  return useTrips().filter((trip) => trip.departure >= today);
}

/** The selected trip if it has not ended, otherwise the one under way or the next. */
export function useCurrentTrip(): SavedTrip | null {
  const tripId = useSelection((selection) => selection.tripId);
  const trips = useUnfinishedTrips();
  return trips.find((trip) => trip.id === tripId) ?? trips[0] ?? null;
}

/** The trip that the Trip tab shows. Unlike `useCurrentTrip`, it can be a past one. */
export function useDisplayedTrip(): SavedTrip | null {
  const tripId = useSelection((selection) => selection.tripId);
  const trips = useTrips();
  const currentTrip = useCurrentTrip();
  return trips.find((trip) => trip.id === tripId) ?? currentTrip ?? trips.at(-1) ?? null;
}
