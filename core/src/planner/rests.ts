import type { Interval, ReasonCode, ResolvedTrip } from '../trip';
import { selectCodes, type Block } from './blocks';
import {
  CONGREGATION_MINUTES,
  getClockMinute,
  getStayDayKey,
  listCongregations,
  listDaysDuring,
  type CityDay,
  type TripCalendar,
} from './calendar';
import { listLateNights } from './fixed/place-fixed-items';
import type { FixedPlan } from './fixed/types';
import {
  findEarliestSlot,
  findLongestGap,
  intersectIntervals,
  padInterval,
  roundUpToStep,
} from './intervals';
import type { DayDraft } from './visits/stay-draft';

const MIN_REST_MINUTES = 45;
export const MIN_NAP_MINUTES = 60;
const FULL_SLEEP_MINUTES = 7 * 60;
/** The walk to or from the hotel room. */
const SETTLING_MINUTES = 15;
const RITE_REVIEW_MINUTES = 30;

/** From the end of Dhuhr until it is time to get ready for Asr. */
export function getMiddayWindow({ times }: CityDay): Interval {
  return { start: times.dhuhr + CONGREGATION_MINUTES, end: times.asr - 30 };
}

/** After a night that ran past midnight, the rest of a full sleep follows Fajr. */
export function placeRecoverySleep(calendar: TripCalendar, fixedPlan: FixedPlan): Block[] {
  return listLateNights(fixedPlan.keyTimes).flatMap(({ city, day, bedtime }) => {
    const cityDay = calendar.getDay(city, day);
    const { fajr } = cityDay.times;
    const morning = {
      start: Math.max(bedtime, fajr + CONGREGATION_MINUTES) + SETTLING_MINUTES,
      end: Math.min(getClockMinute(cityDay, '11:30'), fixedPlan.keyTimes[city]?.end ?? Infinity),
    };
    const gap = findLongestGap(morning, MIN_NAP_MINUTES, fixedPlan.blocks);
    if (!gap) return [];
    const sleptMinutes = Math.max(0, fajr - bedtime - 2 * SETTLING_MINUTES);
    const end = Math.min(gap.end, gap.start + roundUpToStep(FULL_SLEEP_MINUTES - sleptMinutes));
    const id = `recovery-sleep-${city}`;
    return { start: gap.start, end, id, kind: 'rest', activity: 'recoverySleep', city, day };
  });
}

/** Fills a long wait between checking in and Tawaf. */
export function placeRestBeforeUmrah(calendar: TripCalendar, fixedPlan: FixedPlan): Block[] {
  const { mecca, umrah } = fixedPlan.keyTimes;
  const wait = { start: mecca.start, end: umrah.start };
  const congregations = listDaysDuring(calendar, 'mecca', wait).flatMap((day) =>
    listCongregations(day),
  );
  const gap = findLongestGap(wait, MIN_NAP_MINUTES, [...fixedPlan.blocks, ...congregations]);
  if (!gap) return [];
  const id = 'rest-before-umrah';
  return [
    { ...gap, id, kind: 'rest', activity: 'restBeforeUmrah', city: 'mecca', day: mecca.firstDay },
  ];
}

export function placeMiddayRest(trip: ResolvedTrip, { frame, placement }: DayDraft): Block[] {
  const { city, day } = frame;
  const window = intersectIntervals(getMiddayWindow(frame), frame.window);
  const gap = findLongestGap(window, MIN_REST_MINUTES, [...frame.busy, ...placement.occupied]);
  if (!gap) return [];
  return [
    {
      ...gap,
      id: `rest-${getStayDayKey(trip, city, day)}`,
      kind: 'rest',
      activity: frame.isFasting ? 'middayRest' : 'lunchAndRest',
      city,
      day,
      reasons: selectCodes<ReasonCode>({ restForLimitedWalking: trip.limitedWalking && day === 2 }),
    },
  ];
}

/** Group leaders hold a class on the rites on the last evening in Madinah. */
export function placeRiteReview(trip: ResolvedTrip, { frame, placement }: DayDraft): Block[] {
  const { city, day, times } = frame;
  if (city !== 'medina' || day + 1 !== trip.transferDay) return [];
  const busy = [...frame.busy, ...placement.occupied, ...listCongregations(frame)].map((interval) =>
    padInterval(interval, SETTLING_MINUTES),
  );
  const evening = { start: times.isha + 60, end: getClockMinute(frame, '22:30') };
  const afternoon = { start: times.asr, end: times.maghrib };
  const morning = { start: getClockMinute(frame, '09:00'), end: times.dhuhr };
  for (const period of [evening, afternoon, morning]) {
    const window = intersectIntervals(period, frame.window);
    const slot = findEarliestSlot(window, RITE_REVIEW_MINUTES, busy);
    if (slot) {
      return [
        { ...slot, id: 'review-rites', kind: 'preparation', activity: 'reviewRites', city, day },
      ];
    }
  }
  return [];
}
