import type { TripCalendar } from '../planner/calendar';
import { getItemInterval, UMRAH_RITE_IDS, type ItineraryItem } from '../trip';
import { findItem, markTimeEdited, setTiming, upsertAllByTime } from './item-changes';

/** Ihram, Tawaf, Sa'i and the hair cut, in that order. A rite's item id is its rite id. */
function listUmrahRites(items: readonly ItineraryItem[]): ItineraryItem[] {
  return UMRAH_RITE_IDS.flatMap((riteId) => findItem(items, riteId) ?? []);
}

export function areRitesInOrder(items: readonly ItineraryItem[]): boolean {
  let previousEnd = -Infinity;
  for (const rite of listUmrahRites(items)) {
    const interval = getItemInterval(rite);
    if (!interval || interval.start < previousEnd) return false;
    previousEnd = interval.end;
  }
  return true;
}

/**
 * Stores `editedRite`, and moves the later rites with it: one that followed without a pause still
 * does, and any other is delayed only as far as it must be.
 */
export function storeRiteAndFollowers(
  calendar: TripCalendar,
  items: readonly ItineraryItem[],
  editedRite: ItineraryItem,
): ItineraryItem[] {
  const rites = listUmrahRites(items);
  const [originalRite = editedRite, ...followers] = rites.slice(
    rites.findIndex(({ id }) => id === editedRite.id),
  );
  const changedRites = [editedRite];
  let oldEnd = getItemInterval(originalRite)?.end;
  let newEnd = getItemInterval(editedRite)?.end ?? -Infinity;
  for (const rite of followers) {
    const interval = getItemInterval(rite);
    if (!interval || rite.day === null) break;
    const start = interval.start === oldEnd ? newEnd : Math.max(interval.start, newEnd);
    if (start === interval.start) break;
    changedRites.push(markTimeEdited(setTiming(calendar, rite, rite.day, start)));
    oldEnd = interval.end;
    newEnd = start + rite.minutes;
  }
  return upsertAllByTime(items, changedRites);
}
