import { createCalendar } from '../planner/calendar';
import { getItemPlace, isOuting, listPlaces } from '../planner/catalogue/places';
import { PROGRAMMES } from '../planner/catalogue/routes';
import { isDayTripCluster } from '../planner/catalogue/travel';
import { TIRING_EFFORT, type CataloguePlace } from '../planner/catalogue/types';
import { createPlanContext } from '../planner/view/context';
import { getDayItems, resolveTrip, type ItineraryItem, type Trip } from '../trip';
import { createVisit } from './add-item';
import { removeEmptyDayTrips } from './day-trip-items';
import { scheduleInFreeTime } from './free-time';
import { findItem } from './item-changes';

const MAX_SWAP_SUGGESTIONS = 6;
/** The rest of the list is left for worship in the mosque. */
const MAX_SWAP_SITES = 4;

interface PlaceSuggestion {
  place: CataloguePlace;
  /** The days on which the plan already visits the place. */
  plannedDays: number[];
}

/** Lower is better. */
function getRank({ place, plannedDays }: PlaceSuggestion, dayPlaces: CataloguePlace[]): number {
  const isEssential = PROGRAMMES[place.city].essentialRoutes.some(
    ({ stops }) => stops[0] === place.id,
  );
  const isNeighbour = isOuting(place) && dayPlaces.some(({ cluster }) => cluster === place.cluster);
  if (dayPlaces.includes(place) || (plannedDays.length > 0 && !place.repeatable)) return 6;
  if (place.category === 'climb' || place.category === 'umrah') return 5;
  if (isEssential && plannedDays.length === 0) return 0;
  if (isNeighbour) return 1;
  if (isDayTripCluster(place.cluster)) return 4;
  return place.repeatable ? 3 : 2;
}

/** Every place of the city, or of both on the transfer day, best first. */
export function suggestPlaces(
  trip: Trip,
  items: readonly ItineraryItem[],
  day: number,
): PlaceSuggestion[] {
  const dayPlaces = getDayItems(items, day).flatMap((item) => getItemPlace(item) ?? []);
  const listPlannedDays = (place: CataloguePlace): number[] => {
    const visits = items.filter(({ placeId, deleted }) => placeId === place.id && !deleted);
    return [...new Set(visits.flatMap((visit) => visit.day ?? []))].sort((a, b) => a - b);
  };
  return resolveTrip(trip)
    .stays.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay)
    .flatMap(({ city }) => listPlaces(city))
    .map((place) => ({ place, plannedDays: listPlannedDays(place) }))
    .sort((a, b) => getRank(a, dayPlaces) - getRank(b, dayPlaces));
}

/** Places that are not yet planned, and fit the visit's day without a warning once it is gone. */
export function suggestSwaps(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
): CataloguePlace[] {
  const item = findItem(items, itemId);
  if (item?.kind !== 'visit' || item.day === null) return [];
  const { day } = item;
  const context = createPlanContext(
    createCalendar(trip),
    removeEmptyDayTrips(items.filter((other) => other !== item)),
  );
  const isComparable = (place: CataloguePlace): boolean => {
    if (place.category === 'climb' || place.category === 'umrah') return false;
    if (trip.limitedWalking && place.effort >= TIRING_EFFORT) return false;
    return !isDayTripCluster(place.cluster) || place.cluster === getItemPlace(item)?.cluster;
  };

  const places = suggestPlaces(trip, items, day)
    .filter(({ place, plannedDays }) =>
      place.repeatable ? !plannedDays.includes(day) : plannedDays.length === 0,
    )
    .map(({ place }) => place)
    .filter(isComparable)
    .filter((place) => scheduleInFreeTime(context, createVisit(trip, itemId, place), day, null));
  const sites = places.filter(({ repeatable }) => !repeatable).slice(0, MAX_SWAP_SITES);
  return [...sites, ...places.filter(({ repeatable }) => repeatable)].slice(
    0,
    MAX_SWAP_SUGGESTIONS,
  );
}
