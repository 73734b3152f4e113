import { useEffect } from 'react';
import { deviceLocation } from '@/platform/location';
import { useAppInFront } from '@/platform/visibility';
import {
  handleMovement,
  refreshLocation,
  reportLocationFailure,
  useLocationStatus,
} from './locate';
import { usePlaceStore } from './place-store';

const RETRY_INTERVAL_MS = 60_000;

async function startWatching(): Promise<(() => void) | undefined> {
  // Watching without permission would make a browser prompt.
  if (!(await deviceLocation.hasPermission())) return undefined;
  return deviceLocation.watchCoordinates((coordinates) => {
    handleMovement(coordinates).catch(reportLocationFailure);
  });
}

/** Follows the device while the app is in the foreground, unless the user selected a city. */
export function useLocationTracking(): void {
  const isManual = usePlaceStore((state) => state.isManual);
  const isLocating = useLocationStatus((status) => status.isLocating);
  const isUnavailable = useLocationStatus((status) => status.lastResult === 'unavailable');
  const isTracking = useAppInFront() && !isManual;

  useEffect(() => {
    if (isTracking) refreshLocation().catch(reportLocationFailure);
  }, [isTracking]);

  // Without mobile data the watch reports nothing on Android, so a failed GPS request is repeated.
  useEffect(() => {
    if (!isTracking || !isUnavailable) return;
    const timer = setInterval(
      () => refreshLocation().catch(reportLocationFailure),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isTracking, isUnavailable]);

  // The watch restarts after each request by the user, which may have granted the permission.
  useEffect(() => {
    if (!isTracking || isLocating) return;
    const subscription = startWatching().catch(reportLocationFailure);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isTracking, isLocating]);
}
