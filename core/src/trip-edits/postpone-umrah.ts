import {
  createCalendar,
  getClockMinute,
  listCongregations,
  listDayNumbers,
  listHeatHours,
} from '../planner/calendar';
import { getItemPlace } from '../planner/catalogue/places';
import { isDayTripCluster, isLightPlace } from '../planner/catalogue/travel';
import { MIN_SLEEP_MINUTES } from '../planner/fixed/types';
import { findEarliestSlot, isFree } from '../planner/intervals';
import { listOccupiedIntervals } from '../planner/shape-days';
import { createPlanContext, getCityInterval, type PlanContext } from '../planner/view/context';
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
/** 02:00 on the next date, which lets four hours of rites follow the latest Isha. */
const LATEST_END_TIME = '26:00';

function listPostponedRites({ getItem }: PlanContext): ItineraryItem[] {
  return POSTPONED_RITE_IDS.flatMap((riteId) => getItem(riteId) ?? []);
}

function isUntouched(item: ItineraryItem): boolean {
  return item.origin === 'generated' && !item.done;
}

/** An untouched suggestion that recurs, so that little is lost when Umrah replaces it. */
function isRoutine(item: ItineraryItem): boolean {
  const isRecurring =
    item.kind === 'rest' || item.activity === 'tarawih' || getItemPlace(item)?.repeatable === true;
  return isRecurring && isUntouched(item);
}

function isReplaceable(item: ItineraryItem): boolean {
  const isSightseeing = item.kind === 'visit' || findDayTrip(item) !== undefined;
  return isRoutine(item) || (isSightseeing && isUntouched(item));
}

function listOccupiedTimes(context: PlanContext, items: readonly ItineraryItem[]): Interval[] {
  return items.flatMap((item) => listOccupiedIntervals(item, context.calendar.trip.limitedWalking));
}

/** After a full sleep and before leaving Makkah, replacing as little as possible. */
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
  const nearbyItems = [day - 1, day, day + 1]
    .flatMap(context.getDayItems)
    .filter((item) => !isUmrahRite(item));
  const listBusyTimes = (canReplace: (item: ItineraryItem) => boolean): Interval[] =>
    listOccupiedTimes(
      context,
      nearbyItems.filter((item) => !canReplace(item)),
    );
  const prayersAndHeat = [...listCongregations(cityDay, 0), ...listHeatHours(cityDay)];
  return (
    findEarliestSlot(window, minutes, [
      ...listOccupiedTimes(context, nearbyItems),
      ...prayersAndHeat,
    ]) ??
    findEarliestSlot(window, minutes, [...listBusyTimes(isRoutine), ...prayersAndHeat]) ??
    findEarliestSlot(window, minutes, [...listBusyTimes(isReplaceable), ...prayersAndHeat]) ??
    findEarliestSlot(window, minutes, listBusyTimes(isReplaceable))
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
 * True for an untouched suggestion that Umrah on `day` rules out: one that overlaps the rites, a
 * voluntary Tawaf up to that day, or that day's day trip or visit in and around the Haram.
 */
function isSuperseded(
  context: PlanContext,
  item: ItineraryItem,
  day: number,
  umrah: Interval,
): boolean {
  if (!isReplaceable(item) || item.day === null) return false;
  if (!isFree(umrah, listOccupiedTimes(context, [item]))) return true;
  const place = getItemPlace(item);
  if (!place) return false;
  if (place.id === 'extra-tawaf') return item.day <= day;
  return item.day === day && (isDayTripCluster(place.cluster) || isLightPlace(place));
}

/** Moves Tawaf, Sa'i and the hair cut together to `day`. Ihram stays where it is. */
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

  const remainingItems = items.filter((item) => !isSuperseded(context, item, day, umrah));
  const changedItems = [...movedRites, ...extendRecoverySleep(context, remainingItems)];
  return acceptEdit(upsertAllByTime(removeEmptyDayTrips(remainingItems), changedItems));
}
