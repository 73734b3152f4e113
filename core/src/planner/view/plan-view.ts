import {
  compareItems,
  getDayCity,
  getDayDate,
  getSeasonNotices,
  type ItineraryItem,
  type TripDetails,
} from '../../trip';
import { createCalendar, listDayNumbers } from '../calendar';
import type { DayNotice } from '../notices';
import { getDayType } from '../shape-days';
import { createPlanContext, type PlanContext } from './context';
import { getDayLoad } from './day-load';
import { listDayNotices } from './day-notices';
import { getDayTheme } from './day-theme';
import { listAssumptions, listKeyDays } from './overview';
import { buildTimeline } from './timeline';
import type { DayView, PlanView, TimelineEntry } from './types';

function buildDayView(context: PlanContext, day: number): DayView {
  const { trip, getDay } = context.calendar;
  const { city, date, hijri, isFriday } = getDay(getDayCity(trip, day), day);
  const type = getDayType(trip, context.fixedPlan, day);
  const items = context.getDayItems(day);
  // A screen shows one day at a time, so the costly fields are computed on first access.
  let entries: TimelineEntry[] | undefined;
  let notices: DayNotice[] | undefined;
  return {
    day,
    date,
    hijri,
    city,
    type,
    isFriday,
    visitCount: items.filter(({ kind }) => kind === 'visit').length,
    items,
    get theme() {
      return getDayTheme(context, day, type);
    },
    get load() {
      return getDayLoad(type, context.getDaySlots(day));
    },
    get notices() {
      return (notices ??= listDayNotices(context, day, type));
    },
    get entries() {
      return (entries ??= buildTimeline(context, day));
    },
  };
}

/** Derives everything that the plan screens show from the stored, possibly edited, `items`. */
export function buildPlanView(trip: TripDetails, items: readonly ItineraryItem[]): PlanView {
  const context = createPlanContext(createCalendar(trip), items);
  const { dayCount, stays } = context.calendar.trip;
  const days = listDayNumbers(1, dayCount).map((day) => buildDayView(context, day));
  return {
    stays: stays.map((stay) => ({
      ...stay,
      firstDate: getDayDate(trip, stay.firstDay),
      lastDate: getDayDate(trip, stay.lastDay),
    })),
    keyDays: listKeyDays(trip, days),
    assumptions: listAssumptions(trip),
    seasons: getSeasonNotices(trip.arrival, trip.departure),
    visitCount: days.reduce((total, { visitCount }) => total + visitCount, 0),
    days,
    // An item can lie past the last day when another device added it before the trip was cut.
    unscheduled: items
      .filter(({ day, deleted }) => !deleted && (day === null || day > dayCount))
      .sort(compareItems),
  };
}
