import { randomUUID } from 'node:crypto';
import { planItinerary } from '@marhala/core/planner';
import { addDays } from '@marhala/core/time';

/** A saved trip and its plan. By default, 4 + 5 nights from Monday 11 January 2027, Madinah first. */
export function createPlan(overrides = {}) {
  const details = {
    id: randomUUID(),
    profileId: null,
    plannedAt: 1,
    arrival: '2027-01-11',
    meccaNights: 5,
    medinaNights: 4,
    firstCity: 'medina',
    pace: 'standard',
    travellers: 2,
    party: 'both',
    ...overrides,
  };
  const departure = addDays(details.arrival, details.meccaNights + details.medinaNights);
  const trip = { ...details, departure };
  return {
    trip,
    items: planItinerary(trip).map((item) => ({ ...item, plannedAt: trip.plannedAt })),
  };
}
