import { createCalendar, getClockMinute } from '../planner/calendar';
import { createPlanContext, getCityInterval, type PlanContext } from '../planner/view/context';
import {
  getDayCity,
  type City,
  type ClockTime,
  type ItineraryItem,
  type TripDetails,
} from '../trip';
import { scheduleInFreeTime } from './free-time';
import { getLastOrder, setTiming, upsertByTime } from './item-changes';

/** On the transfer day, the first city until the journey starts. */
function getCityAt(context: PlanContext, day: number, start: number | null): City {
  const { trip } = context.calendar;
  const transferStart = getCityInterval(context, trip.firstCity)?.end ?? Infinity;
  return start !== null && start < transferStart ? trip.firstCity : getDayCity(trip, day);
}

/** As `setTiming`, and a custom item takes the city in which it then falls. */
export function setTimingAndCity(
  context: PlanContext,
  item: ItineraryItem,
  day: number,
  start: number | null,
): ItineraryItem {
  const city = item.kind === 'custom' ? getCityAt(context, day, start) : item.city;
  return setTiming(context.calendar, { ...item, city }, day, start);
}

/**
 * Stores `item` on `day`. A custom item keeps its time. Any other takes a free time, or failing
 * that a rest's time, or failing that keeps its own time, which may be none.
 */
export function scheduleItem(
  trip: TripDetails,
  items: readonly ItineraryItem[],
  item: ItineraryItem,
  day: number,
  preferredTime: ClockTime | null,
): ItineraryItem[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  const context = createPlanContext(createCalendar(trip), otherItems);
  const findFreeTime = (): ItineraryItem | null => {
    const itemsWithoutRests = otherItems.filter(({ kind }) => kind !== 'rest');
    return (
      scheduleInFreeTime(context, item, day, preferredTime) ??
      scheduleInFreeTime(
        createPlanContext(context.calendar, itemsWithoutRests),
        item,
        day,
        preferredTime,
      )
    );
  };
  const ownStart = item.time === null ? null : getClockMinute({ day }, item.time);
  const scheduledItem =
    (item.kind === 'custom' ? null : findFreeTime()) ??
    setTimingAndCity(context, item, day, ownStart);
  return upsertByTime(items, { ...scheduledItem, order: getLastOrder(otherItems, day) });
}
