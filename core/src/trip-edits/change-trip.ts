import { planAround } from '../planner/plan-itinerary';
import {
  compareItems,
  getDayDate,
  resolveTrip,
  type ItineraryItem,
  type Trip,
  type TripDetails,
} from '../trip';
import { findDayTrip, removeEmptyDayTrips } from './day-trip-items';
import { upsertAllByTime } from './item-changes';
import { relocateItems } from './relocate-items';

interface TripChangeSummary {
  /** Suggested visits and rites that are new, are gone, or have another date or time. */
  added: ItineraryItem[];
  removed: ItineraryItem[];
  moved: ItineraryItem[];
  /** The user's own items that stay in the plan. */
  kept: ItineraryItem[];
  /** The user's own items that no longer fit. */
  unscheduled: ItineraryItem[];
}

export interface TripChangePreview<StoredTrip extends Trip = Trip> {
  trip: StoredTrip;
  items: ItineraryItem[];
  summary: TripChangeSummary;
}

/** Compares by value, whatever the order of the top-level keys. */
function hasEqualFields<Value extends object>(a: Value, b: Value): boolean {
  const keys = Object.keys(b) as (keyof Value)[];
  return keys.every(
    (key) => a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );
}

function hasSamePlan(a: TripDetails, b: TripDetails): boolean {
  return hasEqualFields(resolveTrip(a), resolveTrip({ ...b, travellers: a.travellers }));
}

function isTouched(item: ItineraryItem): boolean {
  return item.origin !== 'generated' || (item.done && !item.deleted);
}

/** The user's items. A day trip is kept whole once any part of it is touched. */
function selectKeptItems(items: readonly ItineraryItem[]): ItineraryItem[] {
  const touchedDayTrips = new Set(
    items.filter(isTouched).flatMap((item) => findDayTrip(item) ?? []),
  );
  return items.filter((item) => {
    const dayTrip = findDayTrip(item);
    return isTouched(item) || (!item.deleted && dayTrip && touchedDayTrips.has(dayTrip));
  });
}

export function rebuildItems(
  oldTrip: Trip,
  newTrip: Trip,
  items: readonly ItineraryItem[],
): ItineraryItem[] {
  const keptItems = relocateItems(oldTrip, newTrip, selectKeptItems(items)).filter(
    (item) => item.day !== null || item.origin !== 'generated',
  );
  const oldItemsById = new Map(items.map((item) => [item.id, item]));
  return removeEmptyDayTrips(upsertAllByTime(planAround(newTrip, keptItems), keptItems))
    .map((item) => {
      const oldItem = oldItemsById.get(item.id);
      return oldItem && hasEqualFields(oldItem, item) ? oldItem : item;
    })
    .sort(compareItems);
}

function isSuggestion({ origin, kind }: ItineraryItem): boolean {
  return origin === 'generated' && (kind === 'visit' || kind === 'rite');
}

function indexActiveItems(items: readonly ItineraryItem[]): Map<string, ItineraryItem> {
  return new Map(items.filter(({ deleted }) => !deleted).map((item) => [item.id, item]));
}

function getMomentKey(trip: Trip, { day, dayOffset, time }: ItineraryItem): string | null {
  return day === null ? null : `${getDayDate(trip, day + dayOffset)} ${time}`;
}

function summariseChange(
  before: { trip: Trip; items: readonly ItineraryItem[] },
  after: { trip: Trip; items: readonly ItineraryItem[] },
): TripChangeSummary {
  const oldItems = indexActiveItems(before.items);
  const newItems = indexActiveItems(after.items);
  const suggestions = [...newItems.values()].filter(isSuggestion);
  const ownItems = [...newItems.values()].filter(({ origin }) => origin !== 'generated');
  return {
    added: suggestions.filter(({ id }) => !oldItems.has(id)),
    removed: [...oldItems.values()].filter(isSuggestion).filter(({ id }) => !newItems.has(id)),
    moved: suggestions.filter((item) => {
      const oldItem = oldItems.get(item.id);
      return oldItem && getMomentKey(before.trip, oldItem) !== getMomentKey(after.trip, item);
    }),
    kept: ownItems.filter(({ day }) => day !== null),
    unscheduled: ownItems.filter(({ id, day }) => day === null && oldItems.get(id)?.day !== null),
  };
}

/**
 * Computes `trip` with new `details`, without changing its arguments. Only untouched suggestions
 * are rebuilt. Edited and added items keep their day within their city, pinned items keep their
 * date, deleted items stay deleted, and what no longer fits becomes unscheduled.
 *
 * @throws RangeError if `validateTrip(details)` reports a problem.
 */
export function previewTripChange<StoredTrip extends Trip>(
  trip: StoredTrip,
  items: readonly ItineraryItem[],
  details: TripDetails,
): TripChangePreview<StoredTrip> {
  const newTrip = { ...trip, ...details };
  const newItems = hasSamePlan(trip, newTrip) ? [...items] : rebuildItems(trip, newTrip, items);
  const after = { trip: newTrip, items: newItems };
  return { ...after, summary: summariseChange({ trip, items }, after) };
}
