import {
  getDayItems,
  getItemInterval,
  getMenInterval,
  VISITS_PER_DAY,
  type City,
  type Interval,
  type ItineraryItem,
  type PlaceId,
  type ResolvedTrip,
  type Stay,
} from '../trip';
import {
  getClockInterval,
  getClockMinute,
  listDayNumbers,
  type CityDay,
  type TripCalendar,
} from './calendar';
import { getItemPlace } from './catalogue/places';
import { getTravelFromHotel } from './catalogue/travel';
import { getCheckedInWindow } from './fixed/place-fixed-items';
import type { FixedPlan } from './fixed/types';
import { hasOverlap, intersectIntervals, padInterval } from './intervals';

const LIGHT_DAY_START_TIME = '09:30';

export type DayType = 'arrival' | 'transfer' | 'departure' | 'full';

/** The visit capacity of one day of a stay. */
export interface DayFrame extends CityDay {
  type: DayType;
  /** How many visits the planner may add. */
  quota: number;
  /** True on the day of Umrah, and the day after. */
  isLight: boolean;
  /** True when a rite falls on this day, or a postponed Umrah is still to come. */
  hasRite: boolean;
  /** Visits and their travel lie inside this interval. */
  window: Interval;
  busy: Interval[];
  /** The places of the user's own visits on this day. */
  keptPlaceIds: PlaceId[];
}

export function getDayType(trip: ResolvedTrip, { blocks }: FixedPlan, day: number): DayType {
  if (day === 1) return 'arrival';
  if (day === trip.transferDay) return 'transfer';
  const leavingDay = blocks.find(({ id }) => id === 'to-airport')?.day ?? trip.dayCount;
  return day >= leavingDay ? 'departure' : 'full';
}

/** The time that `item` takes, with the travel from and to the hotel. */
export function listOccupiedIntervals(item: ItineraryItem, limitedWalking: boolean): Interval[] {
  const place = getItemPlace(item);
  const travelMinutes = place ? getTravelFromHotel(place, limitedWalking).minutes : 0;
  return [getItemInterval(item), getMenInterval(item)]
    .filter((interval) => interval !== null)
    .map((interval) => padInterval(interval, travelMinutes));
}

/** Visits follow Umrah or the first greeting, and precede the farewell and the check-out. */
export function getVisitingWindow({ keyTimes, blocks }: FixedPlan, city: City): Interval {
  const checkedIn = getCheckedInWindow(keyTimes[city] ?? keyTimes.mecca, blocks);
  const [openingId, closingId] =
    city === 'mecca' ? ['tahallul', 'farewell-tawaf'] : ['first-greeting', 'farewell-greeting'];
  return intersectIntervals(checkedIn, {
    start: blocks.find(({ id }) => id === openingId)?.end ?? -Infinity,
    end: blocks.find(({ id }) => id === closingId)?.start ?? Infinity,
  });
}

function getEarliestVisitStart(day: CityDay, isMorningClear: boolean, isLight: boolean): number {
  if (isMorningClear) return day.times.dhuhr;
  return getClockMinute(day, isLight ? LIGHT_DAY_START_TIME : '00:00');
}

/** Describes each day of `stay` once the fixed items and the user's `keptItems` are in place. */
export function shapeDays(
  calendar: TripCalendar,
  fixedPlan: FixedPlan,
  stay: Stay,
  keptItems: readonly ItineraryItem[],
): DayFrame[] {
  const { trip } = calendar;
  const visitingWindow = getVisitingWindow(fixedPlan, stay.city);
  const rites = fixedPlan.blocks.filter(({ kind }) => kind === 'rite');
  const umrahDay = keptItems.find(({ riteId }) => riteId === 'tahallul')?.day ?? stay.firstDay;
  const busy = [
    ...fixedPlan.blocks,
    ...keptItems.flatMap((item) => listOccupiedIntervals(item, trip.limitedWalking)),
  ];

  return listDayNumbers(stay.firstDay, stay.lastDay).map((day) => {
    const cityDay = calendar.getDay(stay.city, day);
    const isInMecca = stay.city === 'mecca';
    const isLight = isInMecca && (day === umrahDay || day === umrahDay + 1);
    const isMorningClear = fixedPlan.clearMorningDays.includes(day);
    const keptPlaceIds = getDayItems(keptItems, day).flatMap(({ placeId }) => placeId ?? []);
    const dayAndNight = getClockInterval(cityDay, '00:00', '27:00');
    return {
      type: getDayType(trip, fixedPlan, day),
      ...cityDay,
      quota: Math.max(0, VISITS_PER_DAY[trip.pace] - keptPlaceIds.length),
      isLight,
      hasRite:
        (isInMecca && day <= umrahDay) || rites.some((rite) => hasOverlap(rite, dayAndNight)),
      window: intersectIntervals(visitingWindow, {
        start: getEarliestVisitStart(cityDay, isMorningClear, isLight),
        end: getClockMinute(cityDay, '26:00'),
      }),
      busy: busy.filter((interval) => hasOverlap(interval, dayAndNight)),
      keptPlaceIds,
    };
  });
}
