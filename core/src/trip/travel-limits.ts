import { isRamadan } from '../hijri';
import { addDays, clockToMinutes } from '../time';
import { getDayDate, type ResolvedTrip } from './days';
import { getDayStart } from './items';
import type { Airport, City, Transport } from './types';

// Planning allowances in minutes. docs/planning.md gives their basis.
export const LANDING_MINUTES: Record<Airport, number> = { jeddah: 120, medina: 75 };
export const AIRPORT_CHECK_IN_MINUTES: Record<Airport, number> = { jeddah: 240, medina: 180 };
export const HOTEL_CHECK_IN_MINUTES = 60;
export const IHRAM_PREPARATION_MINUTES = 60;

/** From Madinah airport to Makkah includes the stop at Dhul Hulayfah. */
export const FROM_AIRPORT_MINUTES: Record<Airport, Record<City, number>> = {
  jeddah: { mecca: 105, medina: 330 },
  medina: { mecca: 420, medina: 35 },
};

const TO_AIRPORT_MINUTES: Record<Airport, Record<City, number>> = {
  jeddah: { mecca: 105, medina: 330 },
  medina: { mecca: 395, medina: 35 },
};

/** Door to door, by destination. The road to Makkah includes the stop at Dhul Hulayfah. */
const TRANSFER_MINUTES: Record<Transport, Record<City, number>> = {
  road: { mecca: 420, medina: 360 },
  train: { mecca: 270, medina: 270 },
};

const EARLIEST_TRANSFER_CLOCK = clockToMinutes('03:00');
const LATEST_TRANSFER_CLOCK = clockToMinutes('23:00');

/** The hard bounds that flights and journeys put on a trip. Times are trip minutes. */
export interface TravelLimits {
  landing: number;
  hotelArrival: number;
  hotelDeparture: number;
  takeoff: number;
  transfer: { earliestStart: number; latestStart: number; minutes: number } | null;
  umrah: { earliestStart: number; latestEnd: number; minutes: number };
}

/** Tawaf, Sa'i and the hair cut. Ramadan's crowds begin on the evening before the first fast. */
function getUmrahMinutes(trip: ResolvedTrip): number {
  const date = getDayDate(trip, trip.firstCity === 'mecca' ? 1 : trip.medinaNights + 1);
  return trip.limitedWalking || isRamadan(date) || isRamadan(addDays(date, 1)) ? 240 : 180;
}

export function getTravelLimits(trip: ResolvedTrip): TravelLimits {
  const { arrivalAirport, departureAirport, firstCity, lastCity, transferDay } = trip;
  const landing = clockToMinutes(trip.landingTime);
  const takeoff = getDayStart(trip.dayCount) + clockToMinutes(trip.takeoffTime);
  const hotelArrival =
    landing + LANDING_MINUTES[arrivalAirport] + FROM_AIRPORT_MINUTES[arrivalAirport][firstCity];
  const hotelDeparture =
    takeoff -
    AIRPORT_CHECK_IN_MINUTES[departureAirport] -
    TO_AIRPORT_MINUTES[departureAirport][lastCity];

  const transferMinutes = TRANSFER_MINUTES[trip.transport][lastCity];
  const transfer =
    transferDay === null
      ? null
      : {
          earliestStart: Math.max(
            getDayStart(transferDay) + EARLIEST_TRANSFER_CLOCK,
            hotelArrival + IHRAM_PREPARATION_MINUTES,
          ),
          latestStart: Math.min(
            getDayStart(transferDay) + LATEST_TRANSFER_CLOCK,
            hotelDeparture - transferMinutes,
          ),
          minutes: transferMinutes,
        };

  const meccaArrival =
    transfer && lastCity === 'mecca' ? transfer.earliestStart + transfer.minutes : hotelArrival;
  const umrah = {
    earliestStart: meccaArrival + HOTEL_CHECK_IN_MINUTES,
    latestEnd: transfer && lastCity === 'medina' ? transfer.latestStart : hotelDeparture,
    minutes: getUmrahMinutes(trip),
  };
  return { landing, hotelArrival, hotelDeparture, takeoff, transfer, umrah };
}
