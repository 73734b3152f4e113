import {
  getDayOfMinute,
  HOTEL_CHECK_IN_MINUTES,
  IHRAM_PREPARATION_MINUTES,
  type Interval,
  type ResolvedTrip,
} from '../../trip';
import type { Block } from '../blocks';
import { listCongregations, listDaysDuring, type TripCalendar } from '../calendar';
import { createInterval, findLatestSlot, isFree } from '../intervals';
import { HOTEL_IHRAM_MINUTES } from './journeys';
import { listObservances } from './observances';
import { CHECK_OUT_MINUTES, FAREWELL_TAWAF_MINUTES, type HotelStay, type KeyTimes } from './types';

/** Long enough for a check-out to move ahead of Jumu'ah or tarawih. */
const CHECK_OUT_WINDOW_MINUTES = 5 * 60;

/** When the pilgrim must have checked out: at the farewell Tawaf, or at the journey. */
function getCheckOutDeadline(stay: HotelStay): number {
  return stay.city === 'mecca' ? stay.end - FAREWELL_TAWAF_MINUTES : stay.end;
}

/**
 * The plan day that lists leaving `stay`. For an early flight this is the evening before, so that
 * the steps are on screen when they begin.
 */
export function getLeavingDay(trip: ResolvedTrip, stay: HotelStay): number {
  if (stay.city !== trip.lastCity) return getDayOfMinute(stay.end);
  return Math.max(stay.firstDay, getDayOfMinute(getCheckOutDeadline(stay) - CHECK_OUT_MINUTES));
}

export function placeCheckIn(stay: HotelStay, busy: readonly Interval[]): Block[] {
  const interval = createInterval(stay.start, HOTEL_CHECK_IN_MINUTES);
  if (!isFree(interval, busy)) return [];
  const { city, firstDay: day } = stay;
  return [
    { ...interval, id: `check-in-${city}`, kind: 'preparation', activity: 'checkIn', city, day },
  ];
}

/** As late as possible, and clear of prayers and observances if there is room. */
export function placeCheckOut(
  calendar: TripCalendar,
  { umrah }: KeyTimes,
  stay: HotelStay,
  busy: readonly Interval[],
): Block[] {
  const { trip } = calendar;
  const { city } = stay;
  const isBeforeIhram = city === 'medina' && trip.lastCity === 'mecca';
  const ihramMinutes = trip.transport === 'train' ? HOTEL_IHRAM_MINUTES : 0;
  const minutes = isBeforeIhram ? IHRAM_PREPARATION_MINUTES - ihramMinutes : CHECK_OUT_MINUTES;
  const end = getCheckOutDeadline(stay);
  const earliestStart = city === 'mecca' ? umrah.end : stay.start;
  const window = { start: Math.max(earliestStart, end - CHECK_OUT_WINDOW_MINUTES), end };
  const avoided = listDaysDuring(calendar, city, window).flatMap((day) => [
    ...listCongregations(day),
    ...listObservances(calendar, day),
  ]);
  const checkIn = createInterval(stay.start, HOTEL_CHECK_IN_MINUTES);
  const slot =
    findLatestSlot(window, minutes, [...busy, ...avoided, checkIn]) ??
    findLatestSlot(window, minutes, busy);
  if (!slot) return [];
  return [
    {
      ...slot,
      id: `check-out-${city}`,
      kind: 'preparation',
      activity: isBeforeIhram ? 'prepareIhram' : 'checkOut',
      city,
      day: Math.min(getLeavingDay(trip, stay), getDayOfMinute(slot.start)),
    },
  ];
}
