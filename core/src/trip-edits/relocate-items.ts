import { createCalendar, getClockMinute, type TripCalendar } from '../planner/calendar';
import { placeFixedItems } from '../planner/fixed/place-fixed-items';
import type { FixedPlan } from '../planner/fixed/types';
import { containsInterval } from '../planner/intervals';
import { planItinerary } from '../planner/plan-itinerary';
import { getVisitingWindow } from '../planner/shape-days';
import { createPlanContext } from '../planner/view/context';
import {
  findDayOfDate,
  getDayCity,
  getDayDate,
  getItemInterval,
  isTripDay,
  isUmrahRite,
  type ItineraryItem,
  type Trip,
} from '../trip';
import { findDayTrip } from './day-trip-items';
import { scheduleInFreeTime } from './free-time';
import {
  findItem,
  removeDayReasons,
  setTiming,
  upsertAllByTime,
  upsertItems,
} from './item-changes';
import { areRitesInOrder } from './rite-order';

/** One side of a change of trip. */
interface TripVersion {
  calendar: TripCalendar;
  fixedPlan: FixedPlan;
  /** The items that flights, rites and the calendar place, as the planner generates them. */
  structuralItems: ItineraryItem[];
}

interface TripChange {
  from: TripVersion;
  to: TripVersion;
}

function isStructural(item: ItineraryItem): boolean {
  const { kind } = item;
  return kind !== 'visit' && kind !== 'custom' && kind !== 'rest' && !findDayTrip(item);
}

function createTripVersion(trip: Trip): TripVersion {
  const calendar = createCalendar(trip);
  const structuralItems = planItinerary(trip).filter(isStructural);
  return { calendar, fixedPlan: placeFixedItems(calendar), structuralItems };
}

function unscheduleItem(item: ItineraryItem): ItineraryItem {
  return { ...removeDayReasons(item), day: null, prayersThere: [] };
}

/** Puts `item` on `day` of the new trip, at the same clock time. */
function setDay({ from, to }: TripChange, item: ItineraryItem, day: number | null): ItineraryItem {
  if (day === null) return unscheduleItem(item);
  const oldDate = item.day === null ? null : getDayDate(from.calendar.trip, item.day);
  const datedItem = oldDate === getDayDate(to.calendar.trip, day) ? item : removeDayReasons(item);
  const start =
    item.time === null ? null : getClockMinute({ day: day + item.dayOffset }, item.time);
  return setTiming(to.calendar, datedItem, day, start);
}

/** The new plan's version of a structural item, with what the user wrote on the old one. */
function copyUserFields(item: ItineraryItem, generated: ItineraryItem): ItineraryItem {
  return { ...generated, title: item.title, note: item.note, done: item.done, origin: item.origin };
}

/**
 * A structural item follows its role: the farewell Tawaf stays on the last day in Makkah, and
 * Jumu'ah on Friday. A time that the user set is kept, unless the route has changed.
 */
function relocateStructuralItem(change: TripChange, item: ItineraryItem): ItineraryItem {
  const generated = findItem(change.to.structuralItems, item.id);
  if (!generated) return unscheduleItem(item);
  const oldGeneratedDay = findItem(change.from.structuralItems, item.id)?.day;
  const isSameRoute = generated.activity === item.activity && generated.city === item.city;
  if (item.timeEdited && isSameRoute && item.day && generated.day && oldGeneratedDay) {
    const day = generated.day + item.day - oldGeneratedDay;
    if (isTripDay(change.to.calendar.trip, day)) {
      const reasons = item.riteId === 'ihram' ? generated.reasons : item.reasons;
      return setDay(change, { ...item, reasons }, day);
    }
  }
  return copyUserFields(item, generated);
}

/** The new day with the same position in the same city's stay, or null if that stay is shorter. */
function mapStayDay({ from, to }: TripChange, item: ItineraryItem): number | null {
  if (item.day === null) return null;
  const oldTrip = from.calendar.trip;
  const city = item.day === oldTrip.transferDay ? item.city : getDayCity(oldTrip, item.day);
  const oldStay = oldTrip.stays.find((stay) => stay.city === city);
  const newStay = to.calendar.trip.stays.find((stay) => stay.city === city);
  if (!oldStay || !newStay) return null;
  const day = newStay.firstDay + item.day - oldStay.firstDay;
  return day <= newStay.lastDay ? day : null;
}

function relocateItem(change: TripChange, item: ItineraryItem): ItineraryItem {
  if (item.deleted) return item;
  if (item.pinnedDate !== null) {
    return setDay(change, item, findDayOfDate(change.to.calendar.trip, item.pinnedDate));
  }
  if (isStructural(item)) return relocateStructuralItem(change, item);
  return setDay(change, item, mapStayDay(change, item));
}

/** The rites cannot wait under Unscheduled, so if the user's times no longer work they are reset. */
function repairRites(
  { fixedPlan, structuralItems }: TripVersion,
  items: ItineraryItem[],
): ItineraryItem[] {
  const allItems = upsertItems(structuralItems, items);
  const { mecca } = fixedPlan.keyTimes;
  const farewellStart = fixedPlan.blocks.find(({ id }) => id === 'farewell-tawaf')?.start;
  const window = { start: mecca.start, end: farewellStart ?? mecca.end };
  const areRitesInMecca = allItems
    .filter((item) => isUmrahRite(item) && item.riteId !== 'ihram')
    .map(getItemInterval)
    .every((interval) => interval !== null && containsInterval(window, interval));
  if (areRitesInMecca && areRitesInOrder(allItems)) return items;
  return items.map((item) => {
    const generated = isUmrahRite(item) && findItem(structuralItems, item.id);
    return generated ? copyUserFields(item, generated) : item;
  });
}

function isInVisitingWindow({ fixedPlan }: TripVersion, item: ItineraryItem): boolean {
  const interval = getItemInterval(item);
  return !interval || containsInterval(getVisitingWindow(fixedPlan, item.city), interval);
}

/**
 * A visit that the planner timed is fitted to its new date's prayers. One that now falls before
 * Umrah, or outside the time in its city, is unscheduled.
 */
function refitVisit(
  version: TripVersion,
  items: ItineraryItem[],
  visit: ItineraryItem,
): ItineraryItem {
  if (visit.day === null) return visit;
  let fittedVisit = visit;
  if (!visit.timeEdited && !findDayTrip(visit)) {
    const otherItems = items.filter(({ id }) => id !== visit.id);
    const context = createPlanContext(
      version.calendar,
      upsertAllByTime(version.structuralItems, otherItems),
    );
    fittedVisit = scheduleInFreeTime(context, visit, visit.day, visit.time) ?? visit;
  }
  return isInVisitingWindow(version, fittedVisit) ? fittedVisit : unscheduleItem(visit);
}

/** Maps the user's `items` from `oldTrip` to `newTrip`. None is dropped. */
export function relocateItems(
  oldTrip: Trip,
  newTrip: Trip,
  items: readonly ItineraryItem[],
): ItineraryItem[] {
  const change = { from: createTripVersion(oldTrip), to: createTripVersion(newTrip) };
  const mappedItems = items.map((item) => relocateItem(change, item));
  let result = repairRites(change.to, mappedItems);
  for (const item of mappedItems) {
    if (item.kind === 'visit' && item.pinnedDate === null && !item.done) {
      result = upsertItems(result, [refitVisit(change.to, result, item)]);
    }
  }
  return result;
}
