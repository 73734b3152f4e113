import { getDayCity, getDayStart, VISITS_PER_DAY } from '../../trip';
import { selectCodes } from '../blocks';
import { getClockInterval, getClockMinute, listCongregations } from '../calendar';
import { MIN_SLEEP_MINUTES } from '../fixed/types';
import { getDuration, intersectIntervals, isFree, listGaps, padInterval } from '../intervals';
import type { DayNotice } from '../notices';
import type { DayType } from '../shape-days';
import { listNearbySlots, type PlanContext } from './context';
import { getTravelSpan } from './legs';

/** A shorter gap does not count as sleep. */
const MIN_SLEEP_GAP_MINUTES = 90;

function countSleepMinutes(context: PlanContext, day: number): number {
  const { trip, getDay } = context.calendar;
  const awake = listNearbySlots(context, day)
    .filter(({ item }) => item.kind !== 'rest')
    .flatMap((slot) => getTravelSpan(slot) ?? []);
  const congregations = listCongregations(getDay(getDayCity(trip, day), day));
  const wholeDay = getClockInterval({ day }, '00:00', '24:00');
  // The padding lets a gap that spans midnight reach the minimum length.
  return listGaps(padInterval(wholeDay, MIN_SLEEP_GAP_MINUTES), [...awake, ...congregations])
    .filter((gap) => getDuration(gap) >= MIN_SLEEP_GAP_MINUTES)
    .map((gap) => getDuration(intersectIntervals(gap, wholeDay)))
    .reduce((total, minutes) => total + minutes, 0);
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
      shortSleep: countSleepMinutes(context, day) < MIN_SLEEP_MINUTES,
      fewerOnArrival: hasFewerVisits && type === 'arrival',
      fewerOnTransfer: hasFewerVisits && type === 'transfer',
      fewerOnDeparture: hasFewerVisits && type === 'departure',
    }),
  ];
}
