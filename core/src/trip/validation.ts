import { daysBetween, isIsoDate } from '../time';
import { resolveTrip } from './days';
import { getTravelLimits } from './travel-limits';
import { MAX_NIGHTS, type TripDetails } from './types';

export const CLOCK_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const MIN_NIGHTS_FOR_BOTH_CITIES = 4;
const MAX_SUGGESTED_MEDINA_NIGHTS = 8;

export type TripProblemCode =
  | 'invalidDates'
  | 'departureNotAfterArrival'
  | 'tripTooLong'
  | 'invalidNights'
  | 'noMeccaNights'
  | 'tooManyNights'
  | 'tooFewNights'
  | 'invalidTime'
  | 'noTimeForUmrah';

export interface TripProblem {
  code: TripProblemCode;
  field: keyof TripDetails;
  /** The excess or shortfall in nights, or 0 for a code that has none. */
  count: number;
}

/** The suggested split of `totalNights`. Makkah gets the odd night. */
export function splitNights(totalNights: number): { meccaNights: number; medinaNights: number } {
  const medinaNights =
    totalNights < MIN_NIGHTS_FOR_BOTH_CITIES
      ? 0
      : Math.min(Math.floor(totalNights / 2), MAX_SUGGESTED_MEDINA_NIGHTS);
  return { meccaNights: totalNights - medinaNights, medinaNights };
}

function createProblem(code: TripProblemCode, field: keyof TripDetails, count = 0): TripProblem {
  return { code, field, count };
}

function validateDates({ arrival, departure }: TripDetails): TripProblem | null {
  if (!isIsoDate(arrival)) return createProblem('invalidDates', 'arrival');
  if (!isIsoDate(departure)) return createProblem('invalidDates', 'departure');
  const nights = daysBetween(arrival, departure);
  if (nights < 1) return createProblem('departureNotAfterArrival', 'departure');
  if (nights > MAX_NIGHTS) return createProblem('tripTooLong', 'departure', nights - MAX_NIGHTS);
  return null;
}

function validateNights(trip: TripDetails): TripProblem | null {
  for (const field of ['meccaNights', 'medinaNights'] as const) {
    if (!Number.isInteger(trip[field]) || trip[field] < 0) {
      return createProblem('invalidNights', field);
    }
  }
  if (trip.meccaNights === 0) return createProblem('noMeccaNights', 'meccaNights');
  const excess = trip.meccaNights + trip.medinaNights - daysBetween(trip.arrival, trip.departure);
  if (excess > 0) return createProblem('tooManyNights', 'medinaNights', excess);
  if (excess < 0) return createProblem('tooFewNights', 'medinaNights', -excess);
  return null;
}

function validateFlights(trip: TripDetails): TripProblem | null {
  const resolvedTrip = resolveTrip(trip);
  for (const field of ['landingTime', 'takeoffTime'] as const) {
    if (!CLOCK_PATTERN.test(resolvedTrip[field])) return createProblem('invalidTime', field);
  }
  const { umrah } = getTravelLimits(resolvedTrip);
  const hasTimeForUmrah = umrah.earliestStart + umrah.minutes <= umrah.latestEnd;
  return hasTimeForUmrah ? null : createProblem('noTimeForUmrah', 'takeoffTime');
}

/** The first reason why `trip` cannot be planned, or null. */
export function validateTrip(trip: TripDetails): TripProblem | null {
  return validateDates(trip) ?? validateNights(trip) ?? validateFlights(trip);
}
