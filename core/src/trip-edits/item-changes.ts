import { getDayOffset } from '../planner/blocks';
import { listPrayersDuring, type TripCalendar } from '../planner/calendar';
import { createInterval } from '../planner/intervals';
import { minutesToClock } from '../time';
import {
  getDayItems,
  getItemInterval,
  type ClockTime,
  type ItineraryItem,
  type ReasonCode,
} from '../trip';

// Reasons for the planner's choice of time or day, which no longer hold once that changes.
const TIME_REASONS: ReasonCode[] = ['betweenPrayers', 'afterJumuah', 'beforeHeat', 'sharedOuting'];
const DAY_REASONS: ReasonCode[] = ['qubaSaturday', 'lastTenNights'];

export function findItem(
  items: readonly ItineraryItem[],
  itemId: string,
): ItineraryItem | undefined {
  return items.find(({ id, deleted }) => id === itemId && !deleted);
}

export function markEdited(item: ItineraryItem): ItineraryItem {
  return item.origin === 'generated' ? { ...item, origin: 'edited' } : item;
}

export function markTimeEdited(item: ItineraryItem): ItineraryItem {
  return { ...markEdited(item), timeEdited: true };
}

export function markDeleted(item: ItineraryItem): ItineraryItem {
  return { ...markEdited(item), day: null, pinnedDate: null, deleted: true };
}

export function removeDayReasons(item: ItineraryItem): ItineraryItem {
  return { ...item, reasons: item.reasons.filter((reason) => !DAY_REASONS.includes(reason)) };
}

/** Sets the day and start (in trip minutes, or null for untimed), and the fields that follow. */
export function setTiming(
  calendar: TripCalendar,
  item: ItineraryItem,
  day: number,
  start: number | null,
): ItineraryItem {
  const time = start === null ? null : minutesToClock(start);
  const interval = start === null ? null : createInterval(start, item.minutes);
  const isUnmoved = day === item.day && time === item.time;
  return {
    ...item,
    day,
    time,
    dayOffset: start === null ? 0 : getDayOffset(day, start),
    prayersThere: interval ? listPrayersDuring(calendar, item.city, interval) : [],
    reasons: item.reasons.filter((reason) => isUnmoved || !TIME_REASONS.includes(reason)),
  };
}

export function setMenTime(item: ItineraryItem, menTime: ClockTime | null): ItineraryItem {
  const reasons = item.reasons.filter((reason) => reason !== 'twoRawdahTimes');
  return { ...item, menTime, reasons: menTime === null ? reasons : [...reasons, 'twoRawdahTimes'] };
}

/** Replaces the items that have the ids of `changedItems`, and appends the rest. */
export function upsertItems(
  items: readonly ItineraryItem[],
  changedItems: readonly ItineraryItem[],
): ItineraryItem[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()];
}

/** An `order` that sorts `item` by its time. Its own is kept if that already does. */
function getOrderByTime(items: readonly ItineraryItem[], item: ItineraryItem): number {
  const start = getItemInterval(item)?.start;
  if (item.day === null || start === undefined) return item.order;
  const others = getDayItems(items, item.day).filter(({ id }) => id !== item.id);
  const isInOrder = others.every((other) => {
    const otherStart = getItemInterval(other)?.start;
    if (other.order === item.order) return false;
    if (otherStart === undefined) return true;
    return other.order < item.order ? otherStart <= start : otherStart >= start;
  });
  if (isInOrder) return item.order;

  const next = others.find((other) => (getItemInterval(other)?.start ?? -Infinity) > start);
  if (!next) return getLastOrder(items, item.day);
  const previous = others[others.indexOf(next) - 1];
  return previous ? (previous.order + next.order) / 2 : next.order - 1;
}

/** An `order` after every item of `day`. */
export function getLastOrder(items: readonly ItineraryItem[], day: number): number {
  return (getDayItems(items, day).at(-1)?.order ?? -1) + 1;
}

/** Stores `item` at the position that its time gives it, without changing any other item. */
export function upsertByTime(
  items: readonly ItineraryItem[],
  item: ItineraryItem,
): ItineraryItem[] {
  return upsertItems(items, [{ ...item, order: getOrderByTime(items, item) }]);
}

/** As `upsertByTime`, ignoring the former times of all `changedItems`. */
export function upsertAllByTime(
  items: readonly ItineraryItem[],
  changedItems: readonly ItineraryItem[],
): ItineraryItem[] {
  const changedIds = new Set(changedItems.map(({ id }) => id));
  const unchangedItems = items.filter(({ id }) => !changedIds.has(id));
  return upsertItems(items, changedItems.reduce(upsertByTime, unchangedItems));
}
