import { validateTrip, type ItineraryItem, type Trip } from '../trip';
import { getProblemText } from '../trip-text/problems';
import { createItems, type Block } from './blocks';
import { createCalendar, type TripCalendar } from './calendar';
import { placeFixedItems } from './fixed/place-fixed-items';
import type { FixedPlan } from './fixed/types';
import {
  placeMiddayRest,
  placeRecoverySleep,
  placeRestBeforeUmrah,
  placeRiteReview,
} from './rests';
import { shapeDays, type DayFrame } from './shape-days';
import { chooseSites } from './visits/choose-sites';
import { chooseWorship } from './visits/choose-worship';
import { addVisitReasons } from './visits/reasons';
import { createStayDraft, type DayDraft } from './visits/stay-draft';

/** The transfer day is in both stays, and has visits in one city at most. */
function limitTransferDay(frame: DayFrame, previousStayEnd: DayDraft | undefined): DayFrame {
  const hasVisits = previousStayEnd?.frame.day === frame.day && previousStayEnd.visits.length > 0;
  return hasVisits ? { ...frame, quota: 0 } : frame;
}

function planVisits(
  calendar: TripCalendar,
  fixedPlan: FixedPlan,
  keptItems: readonly ItineraryItem[],
): DayDraft[] {
  const { trip } = calendar;
  const days: DayDraft[] = [];
  for (const stay of trip.stays) {
    const frames = shapeDays(calendar, fixedPlan, stay, keptItems).map((frame) =>
      limitTransferDay(frame, days.at(-1)),
    );
    const draft = createStayDraft(trip, stay, frames, keptItems);
    chooseSites(draft);
    chooseWorship(draft);
    days.push(...draft.days);
  }
  return days;
}

/**
 * Plans `trip` around `keptItems`, the user's own items, which are not in the result. Suggested
 * visits avoid their times, places and ids. Fixed items are generated regardless.
 */
export function planAround(trip: Trip, keptItems: readonly ItineraryItem[]): ItineraryItem[] {
  const problem = validateTrip(trip);
  if (problem) {
    const reason = getProblemText(problem, 'en');
    throw new RangeError(`Invalid trip.${problem.field} (${problem.code}): ${reason}`);
  }
  const calendar = createCalendar(trip);
  const fixedPlan = placeFixedItems(calendar);
  const days = planVisits(calendar, fixedPlan, keptItems);
  const blocks: Block[] = [
    ...fixedPlan.blocks,
    ...placeRestBeforeUmrah(calendar, fixedPlan),
    ...placeRecoverySleep(calendar, fixedPlan),
    ...days.flatMap((day) => [
      ...addVisitReasons(calendar.trip.party, day.frame, day.placement.blocks),
      ...placeMiddayRest(calendar.trip, day),
      ...placeRiteReview(calendar.trip, day),
    ]),
  ];
  return createItems(calendar, trip.id, blocks);
}

/**
 * Generates the itinerary of `trip`, sorted by day and order. The same trip always gives the same
 * items and ids.
 *
 * @throws RangeError if `validateTrip(trip)` reports a problem.
 */
export function planItinerary(trip: Trip): ItineraryItem[] {
  return planAround(trip, []);
}
