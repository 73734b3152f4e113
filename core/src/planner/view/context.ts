import {
  compareItems,
  getItemInterval,
  type City,
  type Interval,
  type ItineraryItem,
} from '../../trip';
import type { TripCalendar } from '../calendar';
import { placeFixedItems } from '../fixed/place-fixed-items';
import type { FixedPlan } from '../fixed/types';
import { routeSlots, type RoutedSlot } from './legs';

/** A stored plan, indexed for the functions that describe it. Deleted items are left out. */
export interface PlanContext {
  calendar: TripCalendar;
  fixedPlan: FixedPlan;
  getItem: (itemId: string) => ItineraryItem | undefined;
  getInterval: (itemId: string) => Interval | null;
  getDayItems: (day: number) => ItineraryItem[];
  getDaySlots: (day: number) => RoutedSlot[];
}

export function createPlanContext(
  calendar: TripCalendar,
  items: readonly ItineraryItem[],
): PlanContext {
  const { dayCount, limitedWalking } = calendar.trip;
  const activeItems = items.filter(({ deleted }) => !deleted).sort(compareItems);
  const itemsById = new Map(activeItems.map((item) => [item.id, item]));
  const itemsByDay = Array.from({ length: dayCount }, (): ItineraryItem[] => []);
  for (const item of activeItems) {
    if (item.day !== null) itemsByDay[item.day - 1]?.push(item);
  }
  const getDayItems = (day: number): ItineraryItem[] => itemsByDay[day - 1] ?? [];
  const slotsByDay: Partial<Record<number, RoutedSlot[]>> = {};
  return {
    calendar,
    fixedPlan: placeFixedItems(calendar),
    getItem: (itemId) => itemsById.get(itemId),
    getInterval(itemId) {
      const item = itemsById.get(itemId);
      return item ? getItemInterval(item) : null;
    },
    getDayItems,
    getDaySlots: (day) => (slotsByDay[day] ??= routeSlots(getDayItems(day), limitedWalking)),
  };
}

/** The slots that can touch the calendar date of `day`. */
export function listNearbySlots(context: PlanContext, day: number): RoutedSlot[] {
  return [day - 1, day, day + 1].flatMap(context.getDaySlots);
}

/** From arriving in `city` until leaving it, by the journeys as the user has timed them. */
export function getCityInterval(context: PlanContext, city: City): Interval | null {
  const { firstCity, lastCity } = context.calendar.trip;
  const planned = context.fixedPlan.keyTimes[city];
  if (!planned) return null;
  const journeyIn = context.getInterval(city === firstCity ? 'from-airport' : 'transfer');
  const journeyOut = context.getInterval(city === lastCity ? 'to-airport' : 'transfer');
  return { start: journeyIn?.end ?? planned.start, end: journeyOut?.start ?? planned.end };
}
