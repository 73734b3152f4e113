import { findHolyCity, getDistanceKm, type Coordinates, type Place } from '@marhala/core/prayer';
import { createSavedStore } from '@/platform/storage';

interface PlaceState {
  place: Place | null;
  /** True while a city from the picker overrides the device's location. */
  isManual: boolean;
  /** Most recent first. */
  recentCities: Place[];
  /** The JAKIM zone that the user chose, reapplied whenever they return to these coordinates. */
  zoneOverride: (Coordinates & { jakimZone: string }) | null;
}

/** Times are recalculated after a move longer than this. */
const SAME_PLACE_DISTANCE_KM = 10;
const MAX_RECENT_CITY_COUNT = 4;

export const usePlaceStore = createSavedStore<PlaceState>({
  name: 'place',
  owner: 'device',
  initial: { place: null, isManual: false, recentCities: [], zoneOverride: null },
});

export function usePlace(): Place | null {
  return usePlaceStore((state) => state.place);
}

export function getPlace(): Place | null {
  return usePlaceStore.getState().place;
}

export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) <= SAME_PLACE_DISTANCE_KM;
}

export function getPlaceKey({ latitude, longitude }: Coordinates): string {
  return `${latitude},${longitude}`;
}

export function saveLocatedPlace(place: Place): void {
  const { zoneOverride } = usePlaceStore.getState();
  const isOverridden = place.jakimZone && zoneOverride && isSamePlace(place, zoneOverride);
  usePlaceStore.setState({
    place: isOverridden ? { ...place, jakimZone: zoneOverride.jakimZone } : place,
    isManual: false,
  });
}

export function saveManualPlace(place: Place): void {
  const { recentCities } = usePlaceStore.getState();
  const otherCities = recentCities.filter((city) => getPlaceKey(city) !== getPlaceKey(place));
  usePlaceStore.setState({
    place,
    isManual: true,
    // The picker always lists the two holy cities.
    recentCities: findHolyCity(place)
      ? otherCities
      : [place, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT),
  });
}

export function overrideJakimZone(place: Place, jakimZone: string): void {
  const { latitude, longitude } = place;
  usePlaceStore.setState({
    place: { ...place, jakimZone },
    zoneOverride: { latitude, longitude, jakimZone },
  });
}
