import type { ItineraryItem, Trip } from '@marhala/core/trip';
import type { StoreApi } from 'zustand';
import { createSavedStore } from '@/platform/storage';
import { EMPTY_COLLECTION, type Collection, type Identified } from '../sync/collection';

export interface SavedTrip extends Trip {
  /** When the plan was last generated, in epoch milliseconds. It identifies that plan. */
  plannedAt: number;
}

export interface SavedItem extends ItineraryItem {
  /** The `plannedAt` of the trip for which a generated item was made. */
  plannedAt?: number;
}

export interface ChecklistEntry {
  id: string;
  done: boolean;
}

/** The subcollections of one trip, by their Firestore name. */
interface TripChildStores {
  items: StoreApi<Collection<SavedItem>>;
  checklist: StoreApi<Collection<ChecklistEntry>>;
}

// A guest's records use the same keys. They are all unsent, so signing in uploads them.
function createCollectionStore<Entity>(name: string): StoreApi<Collection<Entity>> {
  return createSavedStore<Collection<Entity>>({
    name,
    owner: 'account',
    initial: EMPTY_COLLECTION,
  });
}

export const tripStore = createCollectionStore<SavedTrip>('trips');

const childStoresByTripId = new Map<string, TripChildStores>();

/** Each trip has its own storage keys, because Android cannot read a value larger than 2 MB. */
export function getChildStores(tripId: string): TripChildStores {
  const stores = childStoresByTripId.get(tripId) ?? {
    items: createCollectionStore(`trips/${tripId}/items`),
    checklist: createCollectionStore(`trips/${tripId}/checklist`),
  };
  childStoresByTripId.set(tripId, stores);
  return stores;
}

// Removing a trip, locally or by sync, clears its `items` and `checklist` stores.
tripStore.subscribe(({ records }, previous) => {
  const removedIds = Object.keys(previous.records).filter((tripId) => !records[tripId]);
  for (const tripId of removedIds) {
    const { items, checklist } = getChildStores(tripId);
    items.setState(EMPTY_COLLECTION);
    checklist.setState(EMPTY_COLLECTION);
  }
});

export function listAllStores(): StoreApi<Collection<Identified>>[] {
  const tripIds = Object.keys(tripStore.getState().records);
  return [tripStore, ...tripIds.flatMap((tripId) => Object.values(getChildStores(tripId)))];
}
