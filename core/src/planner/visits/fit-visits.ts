import { PRAYERS } from '../../prayer';
import type { Interval, Party, ResolvedTrip } from '../../trip';
import { listCongregations, listHeatHours, OUTING_LEAD_MINUTES, type CityDay } from '../calendar';
import { isOpenDuring, type VisitorGroup } from '../catalogue/opening-hours';
import { isOuting } from '../catalogue/places';
import { isDayTripCluster, isWalkable } from '../catalogue/travel';
import type { CataloguePlace } from '../catalogue/types';
import { containsInterval, createInterval, isFree, padInterval } from '../intervals';
import { getDayTripStart, placeDayTrip } from './day-trips';
import { findStart } from './periods';
import {
  createStopBlocks,
  getStopInterval,
  groupIntoTours,
  type Placement,
  type Tour,
  type Visit,
} from './tours';

/** The least time between a visit's round trip and any other item. */
const BUFFER_MINUTES = 10;
/** From the adhan until someone who stays in the mosque has finished the prayer. */
const PRAYER_MINUTES = 25;

/** A day, and the time on it that is open to visits. */
interface OpenDay extends CityDay {
  window: Interval;
  busy: readonly Interval[];
}

/** The time around each prayer that a visit to `place`, with its travel, must leave clear. */
export function listPrayerMargins(place: CataloguePlace, day: CityDay): Interval[] {
  if (place.category === 'umrah') return [];
  if (isOuting(place)) return listCongregations(day, OUTING_LEAD_MINUTES);
  if (place.category !== 'worship') return listCongregations(day);
  return PRAYERS.map((prayer) => createInterval(day.times[prayer], PRAYER_MINUTES));
}

/** True when every stop is open, and nothing outdoors, a walk included, falls in the heat. */
function isTourPossible(tour: Tour, day: CityDay, start: number, group: VisitorGroup): boolean {
  const heatHours = listHeatHours(day);
  const isWalk = isOuting(tour.lead) && isWalkable(tour.lead, false);
  if (isWalk && !isFree(createInterval(start, tour.minutes), heatHours)) return false;
  return tour.stops.every((stop) => {
    const interval = getStopInterval(stop, start);
    const isSheltered = !stop.place.outdoors || isFree(interval, heatHours);
    return isSheltered && isOpenDuring(stop.place, day, interval, group);
  });
}

function findTourStart(tour: Tour, day: OpenDay, group: VisitorGroup): number | null {
  return findStart({
    day,
    periods: tour.periods,
    minutes: tour.minutes,
    window: day.window,
    busy: [
      ...day.busy.map((interval) => padInterval(interval, BUFFER_MINUTES)),
      ...listPrayerMargins(tour.lead, day),
    ],
    isAcceptable: (start) => isTourPossible(tour, day, start, group),
  });
}

/** The Rawdah's hours for men and women never overlap, so a mixed party needs two slots. */
function fitMixedRawdah(tour: Tour, day: OpenDay): Placement | null {
  const womenStart = findTourStart(tour, day, 'women');
  const menStart = findTourStart(tour, day, 'men');
  if (womenStart === null || menStart === null) return null;
  return {
    blocks: createStopBlocks(tour, day, womenStart).map((block) => ({ ...block, menStart })),
    occupied: [createInterval(womenStart, tour.minutes), createInterval(menStart, tour.minutes)],
  };
}

function fitTour(tour: Tour, day: OpenDay, party: Party): Placement | null {
  const { id, cluster } = tour.lead;
  if (id === 'rawdah' && party === 'both') return fitMixedRawdah(tour, day);
  const group = party === 'women' ? 'women' : 'men';

  if (isDayTripCluster(cluster)) {
    const start = getDayTripStart(cluster, day);
    const placement = placeDayTrip(tour, cluster, day, start);
    const areIntervalsFree = placement.occupied.every(
      (interval) => containsInterval(day.window, interval) && isFree(interval, day.busy),
    );
    return areIntervalsFree && isTourPossible(tour, day, start, group) ? placement : null;
  }

  const start = findTourStart(tour, day, group);
  if (start === null) return null;
  return {
    blocks: createStopBlocks(tour, day, start),
    occupied: [createInterval(start, tour.minutes)],
  };
}

/**
 * Times `visits` between the prayers of `day`, or returns null if one of them does not fit.
 * Earlier entries of `visits` get the first choice of time.
 */
export function fitVisits(
  trip: ResolvedTrip,
  day: OpenDay,
  visits: readonly Visit[],
): Placement | null {
  const placement: Placement = { blocks: [], occupied: [] };
  for (const tour of groupIntoTours(visits, trip.limitedWalking)) {
    const busy = [...day.busy, ...placement.occupied];
    const tourPlacement = fitTour(tour, { ...day, busy }, trip.party);
    if (!tourPlacement) return null;
    placement.blocks.push(...tourPlacement.blocks);
    placement.occupied.push(...tourPlacement.occupied);
  }
  return placement;
}
