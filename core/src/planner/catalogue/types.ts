import type { Coordinates } from '../../prayer';
import type { City, PlaceId } from '../../trip';

/** 1: seated or level. 2: some walking or steps. 3: several km or a crowd. 4: a mountain climb. */
export type Effort = 1 | 2 | 3 | 4;

export const TIRING_EFFORT = 3;

/** `worship` is inside one of the two holy mosques. */
export type PlaceCategory = 'worship' | 'mosque' | 'site' | 'museum' | 'market' | 'climb' | 'umrah';

export const DAY_TRIP_CLUSTERS = ['taif', 'jeddah', 'badr'] as const;
export type DayTripCluster = (typeof DAY_TRIP_CLUSTERS)[number];

/** Neighbouring places. A visit outside `precinct`, the mosque's own, is an outing. */
export type Cluster =
  | 'precinct'
  | 'north-walk'
  | 'east-walk'
  | 'west-walk'
  | 'hajj-sites'
  | 'hira'
  | 'thawr'
  | 'tanim'
  | 'quba'
  | 'north'
  | 'south'
  | 'east'
  | 'west'
  | DayTripCluster;

/** A key of `OPENING_HOURS`. */
export type HoursCode =
  | 'always'
  | 'daylight'
  | 'rawdah'
  | 'baqi'
  | 'clockTower'
  | 'exhibition'
  | 'museum'
  | 'shops'
  | 'weekdayMornings';

/** A part of the day, bounded by prayers. See `getPeriodWindow`. */
export type Period =
  | 'beforeFajr'
  | 'afterFajr'
  | 'earlyMorning'
  | 'morning'
  | 'midMorning'
  | 'midday'
  | 'afterAsr'
  | 'beforeMaghrib'
  | 'afterMaghrib'
  | 'afterIsha'
  | 'lateNight'
  | 'anyTime';

export interface PlaceFacts extends Coordinates {
  id: PlaceId;
  category: PlaceCategory;
  cluster: Cluster;
  /** Time on site, without travel. */
  minutes: number;
  effort: Effort;
  hours: HoursCode;
  /** When to visit, best first. */
  periods: Period[];
  outdoors?: boolean;
  repeatable?: boolean;
  /** The search term for a maps app. The coordinates are too coarse for directions. */
  mapQuery: string;
}

export interface CataloguePlace extends Required<PlaceFacts> {
  /** The city in which the visitor stays. */
  city: City;
}
