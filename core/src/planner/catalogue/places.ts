import type { City, ItineraryItem, PlaceId } from '../../trip';
import { MECCA_PLACES } from './mecca';
import { MEDINA_PLACES } from './medina';
import type { CataloguePlace, PlaceFacts } from './types';

function createPlaces(city: City, facts: PlaceFacts[]): CataloguePlace[] {
  return facts.map((place) => ({ outdoors: false, repeatable: false, ...place, city }));
}

const PLACES = [...createPlaces('mecca', MECCA_PLACES), ...createPlaces('medina', MEDINA_PLACES)];
const PLACES_BY_ID = new Map(PLACES.map((place) => [place.id, place]));

export function getPlace(placeId: PlaceId): CataloguePlace {
  const place = PLACES_BY_ID.get(placeId);
  if (!place) throw new RangeError(`placeId "${placeId}" is not in the catalogue`);
  return place;
}

export function getItemPlace(item: ItineraryItem): CataloguePlace | null {
  return item.placeId && getPlace(item.placeId);
}

export function listPlaces(city: City): CataloguePlace[] {
  return PLACES.filter((place) => place.city === city);
}

/** Sorts the stops of one outing into driving order. */
export function compareStops(a: CataloguePlace, b: CataloguePlace): number {
  return PLACES.indexOf(a) - PLACES.indexOf(b);
}

export function isOuting(place: CataloguePlace): boolean {
  return place.cluster !== 'precinct';
}
