import { clockToMinutes } from '../time';
import { UMRAH_RITE_IDS } from './codes';
import type { ItineraryItem } from './types';

export const DAY_MINUTES = 24 * 60;

/** A half-open range of trip minutes, which count from 00:00 Saudi time on the arrival date. */
export interface Interval {
  start: number;
  end: number;
}

export function getDayStart(day: number): number {
  return (day - 1) * DAY_MINUTES;
}

export function getDayOfMinute(tripMinute: number): number {
  return Math.floor(tripMinute / DAY_MINUTES) + 1;
}

/** Null for an untimed or unscheduled item. Ignores `menTime`. */
export function getItemInterval(item: ItineraryItem): Interval | null {
  if (item.day === null || item.time === null) return null;
  const start = getDayStart(item.day + item.dayOffset) + clockToMinutes(item.time);
  return { start, end: start + item.minutes };
}

export function getMenInterval(item: ItineraryItem): Interval | null {
  if (item.day === null || item.menTime === null) return null;
  const start = getDayStart(item.day) + clockToMinutes(item.menTime);
  return { start, end: start + item.minutes };
}

export function isUmrahRite(item: Pick<ItineraryItem, 'riteId'>): boolean {
  return UMRAH_RITE_IDS.some((riteId) => riteId === item.riteId);
}

/** Ties on `order` are possible after a sync, and break by id so that devices agree. */
export function compareItems(a: ItineraryItem, b: ItineraryItem): number {
  return (a.day ?? 0) - (b.day ?? 0) || a.order - b.order || (a.id < b.id ? -1 : 1);
}

export function getDayItems(items: readonly ItineraryItem[], day: number): ItineraryItem[] {
  return items.filter((item) => item.day === day && !item.deleted).sort(compareItems);
}

/** One appearance of an item in its day. A mixed party's Rawdah visit has two. */
export interface Slot {
  item: ItineraryItem;
  group: 'men' | 'women' | null;
  interval: Interval | null;
}

/** Keeps the order of `dayItems`, and inserts each men's slot by its time. */
export function listSlots(dayItems: readonly ItineraryItem[]): Slot[] {
  const slots = dayItems.map((item): Slot => ({
    item,
    group: item.menTime === null ? null : 'women',
    interval: getItemInterval(item),
  }));
  for (const item of dayItems) {
    const interval = getMenInterval(item);
    if (!interval) continue;
    const index = slots.findIndex((slot) => slot.interval && slot.interval.start > interval.start);
    slots.splice(index === -1 ? slots.length : index, 0, { item, group: 'men', interval });
  }
  return slots;
}
