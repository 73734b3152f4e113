import {
  daysBetween,
  getSaudiDate,
  instantAt,
  MINUTE_MS,
  SAUDI_ZONE,
  type Instant,
  type IsoDate,
} from '../time';
import { countDays, getDayDate } from '../trip/days';
import { getDayItems, getDayOfMinute, listSlots } from '../trip/items';
import type { ClockTime, ItineraryItem, TripDetails } from '../trip/types';

export type TripStatus =
  | { phase: 'before'; daysUntil: number }
  | { phase: 'during'; day: number; dayCount: number }
  | { phase: 'after' };

export interface Occurrence {
  item: ItineraryItem;
  group: 'men' | 'women' | null;
  /** The Saudi calendar date on which the occurrence starts, with `dayOffset` applied. */
  date: IsoDate;
  time: ClockTime | null;
  /** Epoch milliseconds. Null for an untimed item. */
  start: number | null;
  end: number | null;
}

/** Uses the Saudi date at `now`, whatever the device's time zone. */
export function getTripStatus(trip: TripDetails, now: Instant): TripStatus {
  const day = daysBetween(trip.arrival, getSaudiDate(now)) + 1;
  const dayCount = countDays(trip);
  if (day < 1) return { phase: 'before', daysUntil: 1 - day };
  return day <= dayCount ? { phase: 'during', day, dayCount } : { phase: 'after' };
}

/** Every scheduled item in plan order. An item with a `menTime` occurs twice. */
export function listOccurrences(trip: TripDetails, items: readonly ItineraryItem[]): Occurrence[] {
  const tripStart = instantAt(trip.arrival, '00:00', SAUDI_ZONE);
  const days = Array.from({ length: countDays(trip) }, (_, index) => index + 1);
  return days.flatMap((day) =>
    listSlots(getDayItems(items, day)).map(({ item, group, interval }) => ({
      item,
      group,
      date: getDayDate(trip, interval ? getDayOfMinute(interval.start) : day),
      time: group === 'men' ? item.menTime : item.time,
      start: interval && tripStart + interval.start * MINUTE_MS,
      end: interval && tripStart + interval.end * MINUTE_MS,
    })),
  );
}

/**
 * `current` is in progress at `now`, and `next` is the first occurrence that is
 * still to come. An untimed item is still to come until its date ends or a later item starts.
 * Items marked done are skipped.
 */
export function findCurrentAndNext(
  trip: TripDetails,
  items: readonly ItineraryItem[],
  now: Instant,
): { current: Occurrence | null; next: Occurrence | null } {
  const nowMs = Number(now);
  const today = getSaudiDate(now);
  const occurrences = listOccurrences(trip, items);
  const hasStarted = ({ start }: Occurrence): boolean => start !== null && start <= nowMs;
  const hasEnded = ({ end }: Occurrence): boolean => end !== null && end <= nowMs;
  const lastStartedIndex = occurrences.map(hasStarted).lastIndexOf(true);
  const isUpcoming = (occurrence: Occurrence, index: number): boolean =>
    occurrence.start === null
      ? occurrence.date >= today && index > lastStartedIndex
      : !hasStarted(occurrence);

  const current = occurrences.find(
    (occurrence) => !occurrence.item.done && hasStarted(occurrence) && !hasEnded(occurrence),
  );
  const upcoming = occurrences.filter(
    (occurrence, index) => !occurrence.item.done && isUpcoming(occurrence, index),
  );
  // Plan order is not time order when one day's rites run past the next day's suhur.
  const [earliest] = [...upcoming].sort(
    (a, b) => (a.start ?? Number.MAX_VALUE) - (b.start ?? Number.MAX_VALUE),
  );
  const next = upcoming[0]?.start === null ? upcoming[0] : earliest;
  return { current: current ?? null, next: next ?? null };
}
