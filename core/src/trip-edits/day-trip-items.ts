import { getItemPlace } from '../planner/catalogue/places';
import { DAY_TRIP_CLUSTERS, type DayTripCluster } from '../planner/catalogue/types';
import { getDayTripItemIds } from '../planner/visits/day-trips';
import type { ItineraryItem } from '../trip';

/** The day trip of which `item` is a stop, a drive or the lunch. */
export function findDayTrip(item: ItineraryItem): DayTripCluster | undefined {
  return DAY_TRIP_CLUSTERS.find(
    (cluster) =>
      getItemPlace(item)?.cluster === cluster ||
      Object.values(getDayTripItemIds(cluster)).includes(item.id),
  );
}

/** Removes the unedited drives and lunch of a day trip that has no stop left on their day. */
export function removeEmptyDayTrips(items: readonly ItineraryItem[]): ItineraryItem[] {
  return items.filter((item) => {
    const cluster = findDayTrip(item);
    if (!cluster || item.kind === 'visit' || item.origin !== 'generated') return true;
    return items.some(
      (other) => other.day === item.day && getItemPlace(other)?.cluster === cluster,
    );
  });
}
