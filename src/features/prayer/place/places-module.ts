import { useEffect, useState } from 'react';

export type PlacesModule = typeof import('@marhala/core/places');

interface PlacesModuleState {
  places?: PlacesModule;
  hasFailed: boolean;
  retry(): void;
}

/** The only import of the city data, which keeps it out of the initial bundle. */
export function loadPlacesModule(): Promise<PlacesModule> {
  return import('@marhala/core/places');
}

export function usePlacesModule(): PlacesModuleState {
  const [places, setPlaces] = useState<PlacesModule>();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) loadPlacesModule().then(setPlaces, () => setHasFailed(true));
  }, [hasFailed]);
  return { places, hasFailed, retry: () => setHasFailed(false) };
}
