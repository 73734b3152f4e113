import type { Coordinates, Place } from '@marhala/core/prayer';
import { create } from 'zustand';
import { deviceLocation } from '@/platform/location';
import { isSamePlace, saveLocatedPlace, saveManualPlace, usePlaceStore } from './place-store';
import { loadPlacesModule } from './places-module';

type LocationResult = 'located' | 'denied' | 'unavailable';

interface LocationStatus {
  /** True only while a request by the user is pending. */
  isLocating: boolean;
  lastResult: LocationResult | null;
}

const FIX_TIMEOUT_MS = 6_000;

export const useLocationStatus = create<LocationStatus>(() => ({
  isLocating: false,
  lastResult: null,
}));

/** Incremented on each manual selection, which invalidates the requests that are still pending. */
let selectionVersion = 0;

export function selectCity(place: Place): void {
  selectionVersion++;
  useLocationStatus.setState({ isLocating: false, lastResult: null });
  saveManualPlace(place);
}

async function saveCoordinates(coordinates: Coordinates, version: number): Promise<void> {
  const { placeAt } = await loadPlacesModule();
  if (version !== selectionVersion) return;
  saveLocatedPlace(placeAt(coordinates));
  useLocationStatus.setState({ lastResult: 'located' });
}

/** Applies a position that the user did not ask for, unless it is within 10 km of the place. */
export async function handleMovement(coordinates: Coordinates): Promise<void> {
  const { place, isManual } = usePlaceStore.getState();
  if (isManual) return;
  if (place && isSamePlace(place, coordinates)) {
    useLocationStatus.setState({ lastResult: 'located' });
  } else {
    await saveCoordinates(coordinates, selectionVersion);
  }
}

export function reportLocationFailure(): void {
  useLocationStatus.setState({ lastResult: 'unavailable' });
}

/** Rejects after `FIX_TIMEOUT_MS`. `task` continues, so that a late fix is still applied. */
function enforceFixTimeout(task: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Updates the place without prompting. Rejects if no position arrives in time. */
export async function refreshLocation(): Promise<void> {
  if (await deviceLocation.hasPermission()) {
    await enforceFixTimeout(
      deviceLocation.getCoordinates({ mayPrompt: false }).then(handleMovement),
    );
  } else if (usePlaceStore.getState().place) {
    useLocationStatus.setState({ lastResult: 'denied' });
  }
}

async function locateWithPrompt(version: number): Promise<LocationResult> {
  try {
    if (!(await deviceLocation.requestPermission())) return 'denied';
    await enforceFixTimeout(
      deviceLocation
        .getCoordinates({ mayPrompt: true })
        .then((coordinates) => saveCoordinates(coordinates, version)),
    );
    return 'located';
  } catch {
    return 'unavailable';
  }
}

/** Handles "Use my location". A manually selected city stays in effect until a position arrives. */
export async function requestLocation(): Promise<void> {
  const version = selectionVersion;
  useLocationStatus.setState({ isLocating: true });
  const lastResult = await locateWithPrompt(version);
  if (version === selectionVersion) useLocationStatus.setState({ isLocating: false, lastResult });
}
