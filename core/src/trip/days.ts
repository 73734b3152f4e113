import { addDays, countDates, daysBetween, type IsoDate } from '../time';
import type { Airport, City, TripDetails } from './types';

const DEFAULT_LANDING_TIME = '14:00';
const DEFAULT_TAKEOFF_TIME = '22:00';
const CITY_AIRPORTS: Record<City, Airport> = { mecca: 'jeddah', medina: 'medina' };

type TripDates = Pick<TripDetails, 'arrival' | 'departure'>;

/** Consecutive nights in one city. The transfer day is in both stays. */
export interface Stay {
  city: City;
  nights: number;
  firstDay: number;
  lastDay: number;
}

export type ResolvedTrip = { [Key in keyof TripDetails]-?: NonNullable<TripDetails[Key]> } & {
  lastCity: City;
  dayCount: number;
  transferDay: number | null;
  stays: Stay[];
};

export function countDays(trip: TripDates): number {
  return countDates(trip.arrival, trip.departure);
}

export function getDayDate(trip: TripDates, day: number): IsoDate {
  return addDays(trip.arrival, day - 1);
}

export function isTripDay(trip: TripDates, day: number): boolean {
  return Number.isInteger(day) && day >= 1 && day <= countDays(trip);
}

/** The 1-based day of `date`, or null when `date` is outside the trip. */
export function findDayOfDate(trip: TripDates, date: IsoDate): number | null {
  const day = daysBetween(trip.arrival, date) + 1;
  return isTripDay(trip, day) ? day : null;
}

/** Applies the defaults for missing flight details, and derives the stays. */
export function resolveTrip(trip: TripDetails): ResolvedTrip {
  const hasTransfer = trip.medinaNights > 0;
  const firstCity = hasTransfer ? trip.firstCity : 'mecca';
  const lastCity = hasTransfer && firstCity === 'mecca' ? 'medina' : 'mecca';
  const createStay = (city: City, firstDay: number): Stay => {
    const nights = city === 'mecca' ? trip.meccaNights : trip.medinaNights;
    return { city, nights, firstDay, lastDay: firstDay + nights };
  };
  const firstStay = createStay(firstCity, 1);
  return {
    arrival: trip.arrival,
    departure: trip.departure,
    meccaNights: trip.meccaNights,
    medinaNights: trip.medinaNights,
    pace: trip.pace,
    travellers: trip.travellers,
    firstCity,
    lastCity,
    party: trip.party ?? 'both',
    limitedWalking: trip.limitedWalking ?? false,
    landingTime: trip.landingTime ?? DEFAULT_LANDING_TIME,
    takeoffTime: trip.takeoffTime ?? DEFAULT_TAKEOFF_TIME,
    arrivalAirport: trip.arrivalAirport ?? CITY_AIRPORTS[firstCity],
    departureAirport: trip.departureAirport ?? CITY_AIRPORTS[lastCity],
    transport: trip.transport ?? 'road',
    dayCount: countDays(trip),
    transferDay: hasTransfer ? firstStay.lastDay : null,
    stays: hasTransfer ? [firstStay, createStay(lastCity, firstStay.lastDay)] : [firstStay],
  };
}

/** The city in which `day` ends. */
export function getDayCity(trip: ResolvedTrip, day: number): City {
  return trip.transferDay !== null && day >= trip.transferDay ? trip.lastCity : trip.firstCity;
}
