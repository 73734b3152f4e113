import { useEffect } from 'react';
import { create } from 'zustand';
import { useProfile, warnBeforeSignOut } from '@/features/account';
import { useOnline } from '@/platform/network';
import { useAppInFront } from '@/platform/visibility';
import { getChildStores, listAllStores, tripStore } from '../store/stores';
import { clearRejections, hasUnsentRecords } from './collection';
import { startCollectionSync } from './collection-sync';
import { resolveChecklistConflict, resolveItemConflict, resolveTripConflict } from './conflicts';

/** `isDenied` is true while the saved Profile has no valid Auth session. */
export const useSyncAccess = create(() => ({ isDenied: false }));

warnBeforeSignOut(() => listAllStores().some((store) => hasUnsentRecords(store.getState())));

export function retryRejectedWrites(): void {
  for (const store of listAllStores()) store.setState(clearRejections);
}

function startChildSync(tripId: string): () => void {
  const { items, checklist } = getChildStores(tripId);
  const stopItemSync = startCollectionSync({
    store: items,
    path: `trips/${tripId}/items`,
    resolveConflict: resolveItemConflict,
  });
  const stopChecklistSync = startCollectionSync({
    store: checklist,
    path: `trips/${tripId}/checklist`,
    resolveConflict: resolveChecklistConflict,
  });
  return () => {
    stopItemSync();
    stopChecklistSync();
  };
}

function startTripSync(profileId: string): () => void {
  const stopFunctionsByTripId = new Map<string, () => void>();

  // The rules read a subcollection's owner from its trip, so the trip must be on the server first.
  function reconcileChildSyncs(): void {
    const { records, unsent } = tripStore.getState();
    const uploadedIds = Object.keys(records).filter((tripId) => !unsent[tripId]?.isReplaced);
    for (const [tripId, stopChildSync] of stopFunctionsByTripId) {
      if (uploadedIds.includes(tripId)) continue;
      stopChildSync();
      stopFunctionsByTripId.delete(tripId);
    }
    for (const tripId of uploadedIds) {
      if (stopFunctionsByTripId.has(tripId)) continue;
      stopFunctionsByTripId.set(tripId, startChildSync(tripId));
    }
  }

  const stopTripListSync = startCollectionSync({
    store: tripStore,
    path: 'trips',
    profileId,
    resolveConflict: resolveTripConflict,
    onAccessChange: (isDenied) => useSyncAccess.setState({ isDenied }),
  });
  const unsubscribeFromTrips = tripStore.subscribe(reconcileChildSyncs);
  reconcileChildSyncs();

  return () => {
    unsubscribeFromTrips();
    stopTripListSync();
    stopFunctionsByTripId.forEach((stopChildSync) => stopChildSync());
    useSyncAccess.setState({ isDenied: false });
  };
}

/** Syncs all trips while the user is signed in and online, and the app is in the foreground. */
export function useTripSync(): void {
  const profile = useProfile();
  const isOnline = useOnline();
  const isInForeground = useAppInFront();
  // `profile` is a new object after each sign-in, which restarts listeners that were denied.
  useEffect(() => {
    if (profile && isOnline && isInForeground) return startTripSync(profile.id);
  }, [profile, isOnline, isInForeground]);
}
