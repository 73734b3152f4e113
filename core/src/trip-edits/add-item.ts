import { getPlace } from '../planner/catalogue/places';
import type { CataloguePlace } from '../planner/catalogue/types';
import { listPlaceReasons } from '../planner/visits/reasons';
import {
  getDayCity,
  isTripDay,
  itemFieldsSchema,
  resolveTrip,
  type ItemFields,
  type ItineraryItem,
  type PlaceId,
  type Trip,
} from '../trip';
import { findDayTrip, removeEmptyDayTrips } from './day-trip-items';
import { findItem, markDeleted, upsertItems } from './item-changes';
import { acceptEdit, rejectEdit, type EditResult } from './result';
import { scheduleItem } from './schedule-item';

const ADDED_ITEM_DEFAULTS: Omit<ItineraryItem, 'id' | 'tripId' | 'kind' | 'city'> = {
  day: null,
  order: 0,
  time: null,
  dayOffset: 0,
  minutes: 0,
  menTime: null,
  title: '',
  note: '',
  activity: null,
  riteId: null,
  placeId: null,
  prayersThere: [],
  reasons: [],
  origin: 'added',
  timeEdited: false,
  pinnedDate: null,
  done: false,
  deleted: false,
};

/** An unscheduled visit that the user has chosen. */
export function createVisit(trip: Trip, id: string, place: CataloguePlace): ItineraryItem {
  return {
    ...ADDED_ITEM_DEFAULTS,
    id,
    tripId: trip.id,
    kind: 'visit',
    city: place.city,
    minutes: place.minutes,
    placeId: place.id,
    reasons: [
      ...listPlaceReasons(place, resolveTrip(trip).party, false),
      ...(place.cluster === 'taif' ? (['passesMiqat'] as const) : []),
    ],
  };
}

/** Adds a place from the catalogue at its best free time, or untimed if `day` has none. */
export function addVisit(
  trip: Trip,
  items: readonly ItineraryItem[],
  { id, day, placeId }: { id: string; day: number; placeId: PlaceId },
): EditResult {
  if (!isTripDay(trip, day)) return rejectEdit('outsideTrip');
  return acceptEdit(scheduleItem(trip, items, createVisit(trip, id, getPlace(placeId)), day, null));
}

/** An untimed item goes to the end of its day. */
export function addCustomItem(
  trip: Trip,
  items: readonly ItineraryItem[],
  { id, day, ...typedFields }: { id: string; day: number } & ItemFields,
): EditResult {
  if (!isTripDay(trip, day)) return rejectEdit('outsideTrip');
  const { data: fields } = itemFieldsSchema.safeParse(typedFields);
  if (!fields || fields.title === '') return rejectEdit('invalidFields');
  const item: ItineraryItem = {
    ...ADDED_ITEM_DEFAULTS,
    ...fields,
    id,
    tripId: trip.id,
    kind: 'custom',
    timeEdited: true,
    city: getDayCity(resolveTrip(trip), day),
  };
  return acceptEdit(scheduleItem(trip, items, item, day, fields.time));
}

/** Deletes a visit and adds `placeId` to its day. The user's note passes to the new visit. */
export function swapVisit(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  placeId: PlaceId,
  newId: string,
): EditResult {
  const item = findItem(items, itemId);
  if (item?.kind !== 'visit' || item.day === null) return rejectEdit('itemNotFound');
  const visit = { ...createVisit(trip, newId, getPlace(placeId)), note: item.note };
  const remainingItems = upsertItems(items, [markDeleted(item)]);
  const isSameDayTrip = findDayTrip(visit) === findDayTrip(item);
  const baseItems = isSameDayTrip ? remainingItems : removeEmptyDayTrips(remainingItems);
  return acceptEdit(scheduleItem(trip, baseItems, visit, item.day, null));
}
