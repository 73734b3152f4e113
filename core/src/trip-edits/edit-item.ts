import { createCalendar, getClockMinute } from '../planner/calendar';
import { createPlanContext } from '../planner/view/context';
import { isIsoDate, type IsoDate } from '../time';
import {
  CLOCK_PATTERN,
  findDayOfDate,
  getItemInterval,
  isTripDay,
  isUmrahRite,
  itemFieldsSchema,
  type ClockTime,
  type ItemFields,
  type ItineraryItem,
  type Trip,
} from '../trip';
import { removeEmptyDayTrips } from './day-trip-items';
import {
  findItem,
  markDeleted,
  markEdited,
  markTimeEdited,
  removeDayReasons,
  setMenTime,
  upsertByTime,
  upsertItems,
} from './item-changes';
import { canDeleteItem, canMoveItem, canPinItem, requiresTime } from './permissions';
import { acceptEdit, rejectEdit, type EditResult } from './result';
import { areRitesInOrder, storeRiteAndFollowers } from './rite-order';
import { scheduleItem, setTimingAndCity } from './schedule-item';

/** An evening rite that is retimed to before this hour has moved past midnight. */
const END_OF_NIGHT_TIME = '09:00';
const EVENING_TIME = '18:00';
const NOON_TIME = '12:00';

/** The trip minute that `time` means for `item`, whose day may run past either midnight. */
function resolveStart(item: ItineraryItem, day: number, time: ClockTime): number {
  const oldStart = getItemInterval(item)?.start ?? -Infinity;
  if (time === item.time) return oldStart;
  const isEveningRite =
    isUmrahRite(item) &&
    item.riteId !== 'ihram' &&
    oldStart >= getClockMinute({ day }, EVENING_TIME);
  const isNextDate =
    (item.dayOffset === 1 && time < EVENING_TIME) || (isEveningRite && time < END_OF_NIGHT_TIME);
  if (isNextDate) return getClockMinute({ day: day + 1 }, time);
  const isPreviousDate = item.dayOffset === -1 && time >= NOON_TIME;
  return getClockMinute({ day: isPreviousDate ? day - 1 : day }, time);
}

/** Changes any of the title, time, duration and note. Later rites follow a retimed rite. */
export function updateItem(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  changes: Partial<ItemFields>,
): EditResult {
  const item = findItem(items, itemId);
  if (!item) return rejectEdit('itemNotFound');
  const {
    title = item.title,
    time = item.time,
    minutes = item.minutes,
    note = item.note,
  } = changes;
  const { data: fields } = itemFieldsSchema.safeParse({ title, time, minutes, note });
  if (!fields || (item.kind === 'custom' && fields.title === ''))
    return rejectEdit('invalidFields');
  if (time === null && requiresTime(item)) return rejectEdit('timeRequired');

  if (time === item.time && minutes === item.minutes) {
    const isChanged = fields.title !== item.title || fields.note !== item.note;
    return acceptEdit(upsertItems(items, isChanged ? [markEdited({ ...item, ...fields })] : []));
  }
  const editedItem = markTimeEdited({ ...item, ...fields });
  if (item.day === null) return acceptEdit(upsertItems(items, [editedItem]));

  const context = createPlanContext(createCalendar(trip), items);
  const start = time === null ? null : resolveStart(item, item.day, time);
  const timedItem = setTimingAndCity(context, { ...editedItem, time: item.time }, item.day, start);
  if (!isUmrahRite(item)) return acceptEdit(upsertByTime(items, timedItem));
  const nextItems = storeRiteAndFollowers(context.calendar, items, timedItem);
  return areRitesInOrder(nextItems) ? acceptEdit(nextItems) : rejectEdit('riteOrder');
}

export function setItemDone(
  _trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  done: boolean,
): EditResult {
  const item = findItem(items, itemId);
  return item ? acceptEdit(upsertItems(items, [{ ...item, done }])) : rejectEdit('itemNotFound');
}

/** The item stays in the list with `deleted` set, so that a rebuild does not suggest it again. */
export function deleteItem(
  _trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
): EditResult {
  const item = findItem(items, itemId);
  if (!item) return rejectEdit('itemNotFound');
  if (!canDeleteItem(item)) return rejectEdit('riteRequired');
  return acceptEdit(removeEmptyDayTrips(upsertItems(items, [markDeleted(item)])));
}

/** Keeps the item's time if that is free on `day`, and otherwise finds one that is. */
export function moveItemToDay(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  day: number,
): EditResult {
  const item = findItem(items, itemId);
  if (!item) return rejectEdit('itemNotFound');
  if (!isTripDay(trip, day)) return rejectEdit('outsideTrip');
  if (day === item.day) return acceptEdit([...items]);
  if (!canMoveItem(item)) return rejectEdit('fixedDay');
  // Only an unscheduled item can be both pinned and moved, and its date is outside the trip.
  const movedItem = { ...markTimeEdited(removeDayReasons(item)), pinnedDate: null };
  return acceptEdit(removeEmptyDayTrips(scheduleItem(trip, items, movedItem, day, item.time)));
}

export interface Pin {
  date: IsoDate;
  time: ClockTime;
  /** For a mixed party's Rawdah permits on one date. `time` is then the women's. */
  menTime?: ClockTime | null;
}

/** Fixes an item to a calendar date and time, which no change of the trip alters. */
export function pinItem(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  { date, time, menTime = null }: Pin,
): EditResult {
  const item = findItem(items, itemId);
  if (!item) return rejectEdit('itemNotFound');
  if (!canPinItem(item)) return rejectEdit('fixedDay');
  const hasValidTimes = CLOCK_PATTERN.test(time) && CLOCK_PATTERN.test(menTime ?? time);
  if (!isIsoDate(date) || !hasValidTimes) return rejectEdit('invalidFields');
  const day = findDayOfDate(trip, date);
  if (day === null) return rejectEdit('outsideTrip');

  const context = createPlanContext(createCalendar(trip), items);
  const movedItem = day === item.day ? item : removeDayReasons(item);
  const timedItem = setTimingAndCity(context, movedItem, day, getClockMinute({ day }, time));
  const pinnedItem = { ...markTimeEdited(setMenTime(timedItem, menTime)), pinnedDate: date };
  return acceptEdit(removeEmptyDayTrips(upsertByTime(items, pinnedItem)));
}

export function unpinItem(
  _trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
): EditResult {
  const item = findItem(items, itemId);
  if (!item) return rejectEdit('itemNotFound');
  return acceptEdit(upsertItems(items, [{ ...item, pinnedDate: null }]));
}
