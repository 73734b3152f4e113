import {
  CONGREGATION_MINUTES,
  getClockInterval,
  listCongregations,
  type CityDay,
} from '../planner/calendar';
import { isOpenDuring, type VisitorGroup } from '../planner/catalogue/opening-hours';
import { getItemPlace } from '../planner/catalogue/places';
import { isDayTripCluster } from '../planner/catalogue/travel';
import type { Period } from '../planner/catalogue/types';
import { containsInterval, isFree } from '../planner/intervals';
import { getCityInterval, listNearbySlots, type PlanContext } from '../planner/view/context';
import { getTravelSpan, routeSlots } from '../planner/view/legs';
import { listWarnings } from '../planner/view/warnings';
import { listPrayerMargins } from '../planner/visits/fit-visits';
import { findStart } from '../planner/visits/periods';
import { clockToMinutes, minutesToClock } from '../time';
import {
  getDayItems,
  getDayStart,
  type ClockTime,
  type Interval,
  type ItineraryItem,
} from '../trip';
import { setMenTime, setTiming, upsertByTime } from './item-changes';

const FALLBACK_PERIODS: Period[] = ['morning', 'afterAsr', 'afterIsha', 'afterMaghrib', 'midday'];

/** The time around prayers that `item`, with its travel, should leave clear. */
export function listItemPrayerMargins(item: ItineraryItem, day: CityDay): Interval[] {
  const place = getItemPlace(item);
  if (!place) return item.kind === 'rite' ? [] : listCongregations(day, 0);
  if (!isDayTripCluster(place.cluster)) return listPrayerMargins(place, day);
  // A day trip prays on the way, but does not leave before Fajr.
  return [{ start: getDayStart(day.day), end: day.times.fajr + CONGREGATION_MINUTES }];
}

interface StartSearch {
  /** The plan, without `item`. */
  context: PlanContext;
  item: ItineraryItem;
  day: CityDay;
  group: VisitorGroup;
  preferredTime: ClockTime | null;
}

/** Tries `item` at `start` among the day's items, so that it may join a neighbour's outing. */
function isStartClear({ context, item, day, group }: StartSearch, start: number): boolean {
  const { calendar } = context;
  const candidate = setTiming(calendar, setMenTime(item, null), day.day, start);
  const dayItems = getDayItems(upsertByTime(context.getDayItems(day.day), candidate), day.day);
  const slots = routeSlots(dayItems, calendar.trip.limitedWalking);
  const slot = slots.find((other) => other.item.id === item.id);
  const span = slot && getTravelSpan(slot);
  const cityInterval = getCityInterval(context, item.city);
  if (!slot?.interval || !span || !cityInterval) return false;

  const place = getItemPlace(item);
  const nearbySlots = [
    ...context.getDaySlots(day.day - 1),
    ...slots,
    ...context.getDaySlots(day.day + 1),
  ];
  return (
    containsInterval(cityInterval, span) &&
    isFree(span, listItemPrayerMargins(item, day)) &&
    (!place || isOpenDuring(place, day, slot.interval, group)) &&
    listWarnings(context, slot, nearbySlots).length === 0
  );
}

function findClearStart(search: StartSearch): number | null {
  const { context, item, day, preferredTime } = search;
  const isAcceptable = (start: number): boolean => isStartClear(search, start);
  if (preferredTime !== null) {
    const preferredStart = getDayStart(day.day) + clockToMinutes(preferredTime);
    if (isAcceptable(preferredStart)) return preferredStart;
  }
  return findStart({
    day,
    periods: [...new Set([...(getItemPlace(item)?.periods ?? []), ...FALLBACK_PERIODS])],
    minutes: item.minutes,
    window: getClockInterval(day, '00:00', '26:00'),
    busy: [
      ...listNearbySlots(context, day.day).flatMap(({ interval }) => interval ?? []),
      ...listItemPrayerMargins(item, day),
    ],
    isAcceptable,
  });
}

/**
 * Returns `item` on `day`, at `preferredTime` or else its best time that raises no warning, or
 * null if there is none. `context` must not contain `item`.
 */
export function scheduleInFreeTime(
  context: PlanContext,
  item: ItineraryItem,
  day: number,
  preferredTime: ClockTime | null,
): ItineraryItem | null {
  const { calendar } = context;
  const { party } = calendar.trip;
  const search = { context, item, day: calendar.getDay(item.city, day) };
  const start = findClearStart({
    ...search,
    preferredTime,
    group: party === 'men' ? 'men' : 'women',
  });
  if (start === null) return null;
  const timedItem = setTiming(calendar, item, day, start);
  if (item.placeId !== 'rawdah' || party !== 'both') return setMenTime(timedItem, null);

  const menStart = findClearStart({ ...search, preferredTime: item.menTime, group: 'men' });
  return menStart === null ? null : setMenTime(timedItem, minutesToClock(menStart));
}
