import { createCalendar, listCongregations, type TripCalendar } from '../planner/calendar';
import {
  createInterval,
  findLatestSlot,
  getDuration,
  listGaps,
  padInterval,
} from '../planner/intervals';
import { getConnectionMinutes } from '../planner/view/legs';
import {
  DAY_MINUTES,
  getDayItems,
  getItemInterval,
  getMenInterval,
  isUmrahRite,
  type Interval,
  type ItineraryItem,
  type Trip,
} from '../trip';
import { listItemPrayerMargins } from './free-time';
import { findItem, markTimeEdited, setTiming, upsertItems } from './item-changes';
import { isAnchored } from './permissions';
import { acceptEdit, rejectEdit, type EditResult } from './result';
import { areRitesInOrder } from './rite-order';

const MIN_REST_MINUTES = 30;

interface TimedItem extends Interval {
  item: ItineraryItem;
}

/** Retiming constraints for one day. */
interface DayRules {
  /** The least time between two consecutive items. Undefined stands for the hotel. */
  getGap: (from: TimedItem | undefined, to: TimedItem | undefined) => number;
  /** The prayers, and the men's Rawdah slots, that `item` and its travel must avoid. */
  listObstacles: (item: ItineraryItem) => Interval[];
}

function createDayRules(
  calendar: TripCalendar,
  day: number,
  dayItems: readonly ItineraryItem[],
): DayRules {
  const { limitedWalking } = calendar.trip;
  return {
    getGap: (from, to) => getConnectionMinutes(from?.item, to?.item, limitedWalking),
    listObstacles(item) {
      const cityDay = calendar.getDay(item.city, day);
      const margins =
        item.kind === 'rest' ? listCongregations(cityDay) : listItemPrayerMargins(item, cityDay);
      const menSlots = dayItems.flatMap((other) => getMenInterval(other) ?? []);
      const travelMinutes = getConnectionMinutes(undefined, item, limitedWalking);
      return [...margins, ...menSlots].map((interval) => padInterval(interval, travelMinutes));
    },
  };
}

function listTimedItems(dayItems: readonly ItineraryItem[]): TimedItem[] {
  return dayItems.flatMap((item) => {
    const interval = getItemInterval(item);
    return interval ? { item, ...interval } : [];
  });
}

/** The first time from `earliestStart` that clears the obstacles. A rest is shortened to fit. */
function moveForward({ item }: TimedItem, earliestStart: number, rules: DayRules): TimedItem {
  const window = createInterval(earliestStart, DAY_MINUTES);
  const minMinutes = item.kind === 'rest' ? Math.min(item.minutes, MIN_REST_MINUTES) : item.minutes;
  const gaps = listGaps(window, rules.listObstacles(item));
  const gap = gaps.find((candidate) => getDuration(candidate) >= minMinutes) ?? window;
  return { item, start: gap.start, end: Math.min(gap.end, gap.start + item.minutes) };
}

/**
 * Each moved item sets off when the former holder of its position did, or straight after its
 * predecessor if that holder did. Later items are delayed only as far as they must be.
 */
function assignPositions(before: TimedItem[], after: TimedItem[], rules: DayRules): TimedItem[] {
  const result: TimedItem[] = [];
  for (const [index, current] of after.entries()) {
    const previous = result[index - 1];
    const holder = before[index] ?? current;
    const previousEnd = previous?.end ?? -Infinity;
    const gapMinutes = rules.getGap(previous, current);
    const isUndisturbed = holder.item === current.item && current.start >= previousEnd + gapMinutes;
    if (isAnchored(current.item) || isUndisturbed) {
      result.push(current);
      continue;
    }
    const holderDeparture = holder.start - rules.getGap(before[index - 1], holder);
    const wasBackToBack = holderDeparture === before[index - 1]?.end;
    const departure = wasBackToBack ? previousEnd : Math.max(previousEnd, holderDeparture);
    result.push(moveForward(current, departure + gapMinutes, rules));
  }
  return result;
}

/** Moves items earlier where they would run into an anchored item. */
function resolveAnchorOverlaps(timedItems: TimedItem[], rules: DayRules): TimedItem[] {
  const result: TimedItem[] = [];
  for (const current of [...timedItems].reverse()) {
    const { item } = current;
    const [next] = result;
    const latestEnd = next ? next.start - rules.getGap(current, next) : Infinity;
    const window = { start: latestEnd - DAY_MINUTES, end: latestEnd };
    const mustMove = !isAnchored(item) && current.end > latestEnd;
    const slot =
      mustMove && findLatestSlot(window, getDuration(current), rules.listObstacles(item));
    result.unshift(slot ? { item, ...slot } : current);
  }
  return result;
}

/** With no room between two anchored items, an item stays between them and overlaps the later. */
function confineBetweenAnchors(timedItems: TimedItem[]): TimedItem[] {
  const result: TimedItem[] = [];
  for (const [index, current] of timedItems.entries()) {
    const nextAnchor = timedItems.slice(index).find(({ item }) => isAnchored(item));
    const earliestStart = Math.min(result.at(-1)?.end ?? -Infinity, nextAnchor?.start ?? Infinity);
    const start = Math.max(current.start, earliestStart);
    result.push({ item: current.item, ...createInterval(start, getDuration(current)) });
  }
  return result;
}

function hasSameOrder(a: readonly ItineraryItem[], b: readonly ItineraryItem[]): boolean {
  return a.every((item, index) => item === b[index]);
}

/** The items of `after` whose times change with the new order. */
function retimeItems(
  calendar: TripCalendar,
  day: number,
  before: readonly ItineraryItem[],
  after: readonly ItineraryItem[],
): ItineraryItem[] {
  const isTimed = ({ time }: ItineraryItem): boolean => time !== null;
  if (hasSameOrder(before.filter(isTimed), after.filter(isTimed))) return [];
  const rules = createDayRules(calendar, day, after);
  const positioned = assignPositions(listTimedItems(before), listTimedItems(after), rules);
  return confineBetweenAnchors(resolveAnchorOverlaps(positioned, rules))
    .filter(({ item, start }) => start !== getItemInterval(item)?.start)
    .map(({ item, start, end }) =>
      markTimeEdited(setTiming(calendar, { ...item, minutes: end - start }, day, start)),
    );
}

/** Puts the items of `day` in the order of `orderedIds`, with times that follow that order. */
export function reorderDay(
  trip: Trip,
  items: readonly ItineraryItem[],
  day: number,
  orderedIds: readonly string[],
): EditResult {
  const before = getDayItems(items, day);
  const after = [...new Set(orderedIds)].flatMap((itemId) => findItem(before, itemId) ?? []);
  if (after.length !== before.length) return rejectEdit('itemNotFound');
  if (!hasSameOrder(before.filter(isUmrahRite), after.filter(isUmrahRite))) {
    return rejectEdit('riteOrder');
  }
  if (!hasSameOrder(before.filter(isAnchored), after.filter(isAnchored))) {
    return rejectEdit('fixedTimes');
  }

  // Reusing the day's sort keys leaves unmoved items unchanged. A sync can leave two keys equal.
  const orders = before.map(({ order }) => order);
  const hasTies = new Set(orders).size < orders.length;
  const retimedItems = retimeItems(createCalendar(trip), day, before, after);
  const reorderedItems = upsertItems(after, retimedItems).map((item, index) => {
    const order = hasTies ? index : (orders[index] ?? index);
    return order === item.order ? item : { ...item, order };
  });
  const nextItems = upsertItems(items, reorderedItems);
  const breaksRiteOrder = retimedItems.some(isUmrahRite) && !areRitesInOrder(nextItems);
  return breaksRiteOrder ? rejectEdit('riteOrder') : acceptEdit(nextItems);
}

/** Moves an item one position earlier (-1) or later (1) in its day. */
export function shiftItem(
  trip: Trip,
  items: readonly ItineraryItem[],
  itemId: string,
  offset: -1 | 1,
): EditResult {
  const day = findItem(items, itemId)?.day ?? null;
  if (day === null) return rejectEdit('itemNotFound');
  const orderedIds = getDayItems(items, day).map(({ id }) => id);
  const index = orderedIds.indexOf(itemId);
  orderedIds.splice(index, 1);
  orderedIds.splice(Math.max(0, index + offset), 0, itemId);
  return reorderDay(trip, items, day, orderedIds);
}
