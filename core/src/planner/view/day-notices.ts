import { getDayCity, getDayStart, VISITS_PER_DAY } from '../../trip';
import { selectCodes } from '../blocks';
import { getClockMinute, type CityDay } from '../calendar';
import { MIN_SLEEP_MINUTES } from '../fixed/types';
import { isFree } from '../intervals';
import type { DayNotice } from '../notices';
import type { DayType } from '../shape-days';
import { countSleepMinutes } from '../sleep';
import { listNearbySlots, type PlanContext } from './context';
import { getTravelSpan } from './legs';

function hasShortSleep(context: PlanContext, day: number): boolean {
  const { trip, getDay } = context.calendar;
  const getCityDay = (dayNumber: number): CityDay => getDay(getDayCity(trip, dayNumber), dayNumber);
  const busy = listNearbySlots(context, day)
    .filter(({ item }) => item.kind !== 'rest')
    .flatMap((slot) => getTravelSpan(slot) ?? []);
  return countSleepMinutes(getCityDay(day - 1), getCityDay(day), busy) < MIN_SLEEP_MINUTES;
}

/** True when the next day's check-out or journey starts before most people are up. */
function hasEarlyStartAfter(context: PlanContext, day: number): boolean {
  const usualStart = getClockMinute({ day: day + 1 }, '06:00');
  return context
    .getDaySlots(day + 1)
    .filter(({ item }) => item.kind === 'preparation' || item.id === 'to-airport')
    .some(({ interval }) => interval !== null && interval.start < usualStart);
}

/** A collision is reported while its cause remains, which an edit may have moved. */
function listCollisionNotices(context: PlanContext, day: number): DayNotice[] {
  const busy = listNearbySlots(context, day)
    .filter(({ item }) => item.kind !== 'rest')
    .flatMap(({ interval }) => interval ?? []);
  return context.fixedPlan.collisions
    .filter((collision) => collision.day === day && !isFree(collision.interval, busy))
    .map(({ notice }) => notice);
}

export function listDayNotices(context: PlanContext, day: number, type: DayType): DayNotice[] {
  const { calendar, fixedPlan, getItem, getInterval } = context;
  const { trip } = calendar;
  const visits = context
    .getDaySlots(day)
    .filter(({ item, group }) => item.kind === 'visit' && group !== 'men');
  const hasFewerVisits = visits.length < VISITS_PER_DAY[trip.pace];
  const plannedUmrahDay = fixedPlan.keyTimes.mecca.firstDay;
  const umrahDay = getItem('tahallul')?.day ?? plannedUmrahDay;
  const isPostponed = umrahDay > plannedUmrahDay;
  const endsAfterMidnight = (getInterval('tahallul')?.end ?? -Infinity) > getDayStart(day + 1);
  const noon = getClockMinute({ day }, '12:00');
  const hasMorningVisit = visits.some(({ interval }) => interval !== null && interval.start < noon);
  const isMorningClear =
    fixedPlan.clearMorningDays.includes(day) &&
    day !== umrahDay &&
    type === 'full' &&
    !hasMorningVisit;

  return [
    ...listCollisionNotices(context, day),
    ...selectCodes<DayNotice>({
      umrahAfterMidnight: day === umrahDay && endsAfterMidnight && !isPostponed,
      ihramContinues: isPostponed && day >= plannedUmrahDay && day <= umrahDay,
      morningClear: isMorningClear,
      lightDay: day === umrahDay + 1 && type === 'full' && !isPostponed && !isMorningClear,
      leaveTonight: type === 'departure' && day < trip.dayCount,
      earlyStartTomorrow: hasEarlyStartAfter(context, day),
      shortSleep: hasShortSleep(context, day),
      fewerOnArrival: hasFewerVisits && type === 'arrival',
      fewerOnTransfer: hasFewerVisits && type === 'transfer',
      fewerOnDeparture: hasFewerVisits && type === 'departure',
    }),
  ];
}
