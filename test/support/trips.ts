import { buildPlanView, planItinerary } from '@marhala/core/planner';
import { HOLY_CITIES, prayerDay } from '@marhala/core/prayer';
import { addDays, clockIn, clockToMinutes, minutesToClock, SAUDI_ZONE } from '@marhala/core/time';
import {
  AIRPORTS,
  CITIES,
  PACES,
  PARTIES,
  TRANSPORTS,
  validateTrip,
  type Trip,
} from '@marhala/core/trip';
import fc from 'fast-check';

/** By default 4 nights in Madinah then 5 in Makkah, from Sunday 10 January 2027, in Sha'ban. */
export function createTrip(overrides: Partial<Trip> = {}): Trip {
  const { arrival = '2027-01-10', meccaNights = 5, medinaNights = 4 } = overrides;
  return {
    id: 'trip-1',
    profileId: null,
    arrival,
    departure: addDays(arrival, meccaNights + medinaNights),
    meccaNights,
    medinaNights,
    firstCity: 'medina',
    pace: 'standard',
    travellers: 2,
    ...overrides,
  };
}

export function createPlan(overrides: Partial<Trip> = {}) {
  const trip = createTrip(overrides);
  const items = planItinerary(trip);
  return { trip, items, view: buildPlanView(trip, items) };
}

export function getItem(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`No item has id "${id}"`);
  return item;
}

/** Minutes from 00:00 on the arrival date. */
export function getStart({ day, dayOffset, time }) {
  return (day - 1 + dayOffset) * 1440 + clockToMinutes(time);
}

export function getEnd(item) {
  return getStart(item) + item.minutes;
}

/** A prayer's time from `prayerDay`, in the unit of `getStart`. */
export function getPrayerStart(trip, city, day, prayer) {
  const instant = prayerDay(HOLY_CITIES[city], addDays(trip.arrival, day - 1))[prayer];
  return getStart({ day, dayOffset: 0, time: clockIn(instant, SAUDI_ZONE) });
}

/** Every warning of a plan, as `itemId:code`. */
export function listPlanWarnings(trip, items) {
  return buildPlanView(trip, items)
    .days.flatMap(({ entries }) => entries)
    .filter((entry) => entry.type === 'item')
    .flatMap(({ item, warnings }) => warnings.map(({ code }) => `${item.id}:${code}`));
}

export const clockArbitrary = fc.noBias(fc.integer({ min: 0, max: 1439 })).map(minutesToClock);

const createDateArbitrary = (firstDate, dayCount) =>
  fc.noBias(fc.integer({ min: 0, max: dayCount })).map((days) => addDays(firstDate, days));

const createOptionalArbitrary = (arbitrary) => fc.oneof(fc.constant(null), arbitrary);

/** Any valid trip. Short stays and Ramadan, where rules collide, are over-represented. */
export const tripArbitrary = fc
  .record({
    // Ramadan passes through every season in 33 years. It is in February in 2027, and July in 2047.
    arrival: fc.oneof(
      { weight: 3, arbitrary: createDateArbitrary('2026-01-01', 33 * 365) },
      { weight: 1, arbitrary: createDateArbitrary('2027-02-01', 40) },
      { weight: 1, arbitrary: createDateArbitrary('2047-06-18', 40) },
    ),
    meccaNights: fc.oneof(...[2, 4, 14, 90].map((max) => fc.integer({ min: 1, max }))),
    medinaNights: fc.oneof(...[2, 4, 10, 89].map((max) => fc.integer({ min: 0, max }))),
    firstCity: fc.constantFrom(...CITIES),
    pace: fc.constantFrom(...PACES),
    party: fc.constantFrom(...PARTIES),
    limitedWalking: fc.boolean(),
    landingTime: createOptionalArbitrary(clockArbitrary),
    takeoffTime: createOptionalArbitrary(clockArbitrary),
    arrivalAirport: createOptionalArbitrary(fc.constantFrom(...AIRPORTS)),
    departureAirport: createOptionalArbitrary(fc.constantFrom(...AIRPORTS)),
    transport: createOptionalArbitrary(fc.constantFrom(...TRANSPORTS)),
  })
  .map(createTrip)
  .filter((trip) => validateTrip(trip) === null);
