import {
  createCalendar,
  getClockMinute,
  listCongregations,
  listDayNumbers,
  listHeatHours,
} from '../planner/calendar';
import { MIN_SLEEP_MINUTES } from '../planner/fixed/types';
import { findEarliestSlot, hasOverlap } from '../planner/intervals';
import {
  createPlanContext,
  getCityInterval,
  listNearbySlots,
  type PlanContext,
} from '../planner/view/context';
import { getTravelSpan, type RoutedSlot } from '../planner/view/legs';
import {
  getDayOfMinute,
  getItemInterval,
  HOTEL_CHECK_IN_MINUTES,
  isUmrahRite,
  type Interval,
  type ItineraryItem,
  type Trip,
} from '../trip';
import { findDayTrip, removeEmptyDayTrips } from './day-trip-items';
import { findItem, markTimeEdited, setTiming, upsertAllByTime } from './item-changes';
import { acceptEdit, rejectEdit, type EditResult } from './result';

const POSTPONED_RITE_IDS = ['tawaf', 'sai', 'tahallul'];
const EARLIEST_START_TIME = '08:00';
/** Lets four hours of rites follow tarawih. */
const LATEST_END_TIME = '27:00';

function listPostponedRites({ getItem }: PlanContext): ItineraryItem[] {
  return POSTPONED_RITE_IDS.flatMap((riteId) => getItem(riteId) ?? []);
}

/** An untouched suggestion, which Umrah may replace. */
function isReplaceable(item: ItineraryItem): boolean {
  const isOptional =
    item.kind === 'rest' || item.kind === 'visit' || findDayTrip(item) !== undefined;
  return isOptional && item.origin === 'generated' && !item.done;
}

function listSpans(slots: readonly RoutedSlot[]): Interval[] {
  return slots.flatMap((slot) => getTravelSpan(slot) ?? []);
}

/** After a full sleep and before leaving: in free time if possible, else in place of suggestions. */
function findUmrahSlot(context: PlanContext, day: number): Interval | null {
  const { calendar, fixedPlan, getInterval } = context;
  const cityDay = calendar.getDay('mecca', day);
  const mecca = getCityInterval(context, 'mecca') ?? fixedPlan.keyTimes.mecca;
  const window = {
    start: Math.max(
      getClockMinute(cityDay, EARLIEST_START_TIME),
      mecca.start + HOTEL_CHECK_IN_MINUTES + MIN_SLEEP_MINUTES,
      getInterval('tawaf')?.end ?? -Infinity,
    ),
    end: Math.min(
      getClockMinute(cityDay, LATEST_END_TIME),
      getInterval('farewell-tawaf')?.start ?? Infinity,
      mecca.end,
    ),
  };
  const minutes = listPostponedRites(context).reduce((total, rite) => total + rite.minutes, 0);
  const slots = listNearbySlots(context, day).filter(({ item }) => !isUmrahRite(item));
  const requiredSpans = listSpans(slots.filter(({ item }) => !isReplaceable(item)));
  const prayersAndHeat = [...listCongregations(cityDay, 0), ...listHeatHours(cityDay)];
  return (
    findEarliestSlot(window, minutes, [...listSpans(slots), ...prayersAndHeat]) ??
    findEarliestSlot(window, minutes, [...requiredSpans, ...prayersAndHeat]) ??
    findEarliestSlot(window, minutes, requiredSpans)
  );
}

/** The sleep that was to follow a dawn Umrah takes over the time of the rites. */
function extendRecoverySleep(
  context: PlanContext,
  items: readonly ItineraryItem[],
): ItineraryItem[] {
  const sleep = findItem(items, 'recovery-sleep-mecca');
  const sleepEnd = sleep && getItemInterval(sleep)?.end;
  if (!sleep?.day || !sleepEnd || !isReplaceable(sleep)) return [];
  const start = context.getInterval('tawaf')?.start ?? Infinity;
  const { fajr } = context.calendar.getDay('mecca', sleep.day).times;
  if (start < fajr || start >= sleepEnd) return [];
  return [setTiming(context.calendar, { ...sleep, minutes: sleepEnd - start }, sleep.day, start)];
}

function listLaterMeccaDays({ fixedPlan, getItem }: PlanContext): number[] {
  const { firstDay, end } = fixedPlan.keyTimes.mecca;
  return listDayNumbers((getItem('tawaf')?.day ?? firstDay) + 1, getDayOfMinute(end));
}

/** The later Makkah days that have time for Umrah. */
export function listPostponeDays(trip: Trip, items: readonly ItineraryItem[]): number[] {
  const context = createPlanContext(createCalendar(trip), items);
  return listLaterMeccaDays(context).filter((day) => findUmrahSlot(context, day) !== null);
}

/**
 * Moves Tawaf, Sa'i and the hair cut together to `day`; Ihram stays. Untouched suggestions are
 * removed if they overlap the rites, are a day trip on that day, or a voluntary Tawaf up to it.
 */
export function postponeUmrah(
  trip: Trip,
  items: readonly ItineraryItem[],
  day: number,
): EditResult {
  const context = createPlanContext(createCalendar(trip), items);
  const umrah = listLaterMeccaDays(context).includes(day) && findUmrahSlot(context, day);
  if (!umrah) return rejectEdit('noTimeForUmrah');

  const movedRites: ItineraryItem[] = [];
  let start = umrah.start;
  for (const rite of listPostponedRites(context)) {
    movedRites.push(markTimeEdited(setTiming(context.calendar, rite, day, start)));
    start += rite.minutes;
  }

  const overlappedItems = listNearbySlots(context, day)
    .filter((slot) => listSpans([slot]).some((span) => hasOverlap(span, umrah)))
    .map(({ item }) => item);
  const isSuperseded = (item: ItineraryItem): boolean =>
    overlappedItems.includes(item) ||
    (item.day === day && item.kind === 'visit' && findDayTrip(item) !== undefined) ||
    (item.placeId === 'extra-tawaf' && (item.day ?? 0) <= day);
  const remainingItems = items.filter((item) => !(isReplaceable(item) && isSuperseded(item)));
  const changedItems = [...movedRites, ...extendRecoverySleep(context, remainingItems)];
  return acceptEdit(upsertAllByTime(removeEmptyDayTrips(remainingItems), changedItems));
}
