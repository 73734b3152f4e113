import type { ItineraryItem, Trip } from '@marhala/core/trip';
import { create } from 'zustand';
import { onClear } from '@/platform/storage';
import { applyLocalPatch, diffRecords, invertPatch, type Patch } from '../sync/collection';
import { getChildStores, tripStore, type SavedItem, type SavedTrip } from './stores';

const MAX_UNDO_STEPS = 50;

/** A patch, not a snapshot, so that an undo keeps what another device changed in other items. */
interface UndoStep {
  itemPatch: Patch<SavedItem>;
  trip?: SavedTrip;
}

const useUndoStacks = create<Record<string, UndoStep[]>>(() => ({}));
onClear('account', () => useUndoStacks.setState({}, true));

function pushUndoStep(tripId: string, step: UndoStep): void {
  useUndoStacks.setState((stacks) => ({
    [tripId]: [...(stacks[tripId] ?? []), step].slice(-MAX_UNDO_STEPS),
  }));
}

function writeTrip(tripId: string, trip: SavedTrip | undefined): void {
  tripStore.setState((collection) => applyLocalPatch(collection, new Map([[tripId, trip]])));
}

/** Replaces the trip's items, and returns the patch that reverts the change. */
function writeItems({ id, plannedAt }: SavedTrip, items: ItineraryItem[]): Patch<SavedItem> {
  const store = getChildStores(id).items;
  const { records } = store.getState();
  const patch = diffRecords<SavedItem>(
    records,
    items.map((item) => (item.origin === 'generated' ? { ...item, plannedAt } : item)),
  );
  store.setState((collection) => applyLocalPatch(collection, patch));
  return invertPatch(records, patch);
}

/** Saves a new or changed trip with its generated plan. A change is one undo step. */
export function savePlan(trip: Trip, items: ItineraryItem[]): void {
  const previousTrip = tripStore.getState().records[trip.id];
  const savedTrip = { ...trip, plannedAt: Date.now() };
  const itemPatch = writeItems(savedTrip, items);
  writeTrip(trip.id, savedTrip);
  if (previousTrip) pushUndoStep(trip.id, { itemPatch, trip: previousTrip });
}

/** Returns false, and adds no undo step, if `items` equal the saved ones. */
export function saveItems(trip: SavedTrip, items: ItineraryItem[]): boolean {
  const itemPatch = writeItems(trip, items);
  const hasChanges = itemPatch.size > 0;
  if (hasChanges) pushUndoStep(trip.id, { itemPatch });
  return hasChanges;
}

export function useCanUndo(tripId: string): boolean {
  return useUndoStacks((stacks) => Boolean(stacks[tripId]?.length));
}

export function undoLastEdit(tripId: string): void {
  const stack = useUndoStacks.getState()[tripId] ?? [];
  const step = stack.at(-1);
  if (!step || !tripStore.getState().records[tripId]) return;
  useUndoStacks.setState({ [tripId]: stack.slice(0, -1) });
  const itemStore = getChildStores(tripId).items;
  itemStore.setState((collection) => applyLocalPatch(collection, step.itemPatch));
  if (step.trip) writeTrip(tripId, step.trip);
}

export function setChecklistEntry(tripId: string, id: string, done: boolean): void {
  const patch = new Map([[id, { id, done }]]);
  getChildStores(tripId).checklist.setState((collection) => applyLocalPatch(collection, patch));
}

/** Only the trip's tombstone is sent. The server then deletes its subcollections. */
export function deleteTrip(tripId: string): void {
  writeTrip(tripId, undefined);
}
