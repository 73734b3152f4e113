import type { Interval } from '../../trip';
import type { Block } from '../blocks';
import type { CityDay } from '../calendar';
import { compareStops, isOuting } from '../catalogue/places';
import { getTravelBetween, getTravelFromHotel, isWalkable } from '../catalogue/travel';
import type { CataloguePlace, Period } from '../catalogue/types';
import { createInterval } from '../intervals';

export interface Visit {
  id: string;
  place: CataloguePlace;
}

interface Stop extends Visit {
  /** Minutes from leaving the hotel to reaching the place. */
  offsetMinutes: number;
}

/** One round trip from the hotel. */
export interface Tour {
  /** The most valued stop. */
  lead: CataloguePlace;
  periods: Period[];
  stops: Stop[];
  /** From leaving the hotel to being back. */
  minutes: number;
}

export interface Placement {
  blocks: Block[];
  /** The time that the blocks take, with their travel. */
  occupied: Interval[];
}

/** Places reached by car share one drive, and places reached on foot share their cluster's walk. */
function getTourKey({ id, place }: Visit): string {
  if (!isOuting(place)) return id;
  return isWalkable(place, false) ? place.cluster : 'drive';
}

function createTour(lead: CataloguePlace, visits: Visit[], limitedWalking: boolean): Tour {
  const stops: Stop[] = [];
  let elapsedMinutes = 0;
  let previous: CataloguePlace | null = null;
  for (const visit of visits.sort((a, b) => compareStops(a.place, b.place))) {
    const travel = previous
      ? getTravelBetween(previous, visit.place, limitedWalking)
      : getTravelFromHotel(visit.place, limitedWalking);
    stops.push({ offsetMinutes: elapsedMinutes + travel.minutes, ...visit });
    elapsedMinutes += travel.minutes + visit.place.minutes;
    previous = visit.place;
  }
  const returnMinutes = getTravelFromHotel(previous ?? lead, limitedWalking).minutes;
  // With limited walking, midday is reserved for rest.
  const periods = lead.periods.filter((period) => !limitedWalking || period !== 'midday');
  return { lead, periods, stops, minutes: elapsedMinutes + returnMinutes };
}

/** Groups one day's `visits`, given in order of value, into round trips in the same order. */
export function groupIntoTours(visits: readonly Visit[], limitedWalking: boolean): Tour[] {
  const groups = new Map<string, { lead: CataloguePlace; members: Visit[] }>();
  for (const visit of visits) {
    const key = getTourKey(visit);
    const group = groups.get(key) ?? { lead: visit.place, members: [] };
    group.members.push(visit);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ lead, members }) => createTour(lead, members, limitedWalking));
}

export function getStopInterval(stop: Stop, tourStart: number): Interval {
  return createInterval(tourStart + stop.offsetMinutes, stop.place.minutes);
}

export function createStopBlocks(tour: Tour, { day, city }: CityDay, start: number): Block[] {
  const firstNeighbour = tour.stops.find(({ place }) => place !== tour.lead);
  return tour.stops.map((stop) => ({
    id: stop.id,
    ...getStopInterval(stop, start),
    kind: 'visit',
    placeId: stop.place.id,
    day,
    city,
    reasons: stop === firstNeighbour ? ['sharedOuting'] : [],
  }));
}
