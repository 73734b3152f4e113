import type { ItineraryItem, PlaceId, ResolvedTrip, Stay } from '../../trip';
import { getStayDayKey } from '../calendar';
import { getPlace, isOuting } from '../catalogue/places';
import { isDayTripCluster, isLightPlace } from '../catalogue/travel';
import { TIRING_EFFORT, type CataloguePlace } from '../catalogue/types';
import type { DayFrame } from '../shape-days';
import { fitVisits } from './fit-visits';
import { countSleepDeficit } from './sleep-deficit';
import { groupIntoTours, type Placement, type Visit } from './tours';

export interface DayDraft {
  frame: DayFrame;
  visits: Visit[];
  placement: Placement;
}

/** The visits chosen so far for one stay. The `tryAdd` functions mutate it. */
export interface StayDraft {
  trip: ResolvedTrip;
  stay: Stay;
  days: DayDraft[];
  /** Places that are in the plan, or that the user has deleted from it. */
  usedPlaceIds: Set<PlaceId>;
  /** Ids of the user's items, which no suggestion may reuse. */
  keptIds: Set<string>;
}

export function createStayDraft(
  trip: ResolvedTrip,
  stay: Stay,
  frames: readonly DayFrame[],
  keptItems: readonly ItineraryItem[],
): StayDraft {
  return {
    trip,
    stay,
    days: frames.map((frame) => ({ frame, visits: [], placement: { blocks: [], occupied: [] } })),
    usedPlaceIds: new Set(keptItems.flatMap(({ placeId }) => placeId ?? [])),
    keptIds: new Set(keptItems.map(({ id }) => id)),
  };
}

/** The places of a day's visits, both suggested and the user's own. */
export function listDayPlaces({ frame, visits }: DayDraft): CataloguePlace[] {
  return [...frame.keptPlaceIds.map(getPlace), ...visits.map(({ place }) => place)];
}

export function hasPlace(day: DayDraft, placeId: PlaceId): boolean {
  return listDayPlaces(day).some(({ id }) => id === placeId);
}

export function hasDayTrip(day: DayDraft | undefined): boolean {
  return day !== undefined && listDayPlaces(day).some(({ cluster }) => isDayTripCluster(cluster));
}

export function getAdjacentDay(
  draft: StayDraft,
  { frame }: DayDraft,
  offset: -1 | 1,
): DayDraft | undefined {
  return draft.days[frame.day - draft.stay.firstDay + offset];
}

function isDayTripAllowed(draft: StayDraft, day: DayDraft): boolean {
  const { frame } = day;
  if (draft.trip.pace === 'relaxed' || draft.trip.limitedWalking || frame.hasRite) return false;
  if (frame.type !== 'full' || frame.isFriday || frame.isEid) return false;
  // Between tarawih and suhur, the night is too short to give up the day's naps as well.
  if (frame.isFasting) return false;
  const isEveOfUmrah = frame.city === 'medina' && frame.day + 1 === draft.trip.transferDay;
  if (isEveOfUmrah) return false;
  return !hasDayTrip(getAdjacentDay(draft, day, -1)) && !hasDayTrip(getAdjacentDay(draft, day, 1));
}

function isTiringAllowed({ trip }: StayDraft, day: DayDraft): boolean {
  if (trip.limitedWalking || day.frame.hasRite || hasDayTrip(day)) return false;
  return listDayPlaces(day).every(({ effort }) => effort < TIRING_EFFORT);
}

function countOutings({ frame }: DayDraft, visits: readonly Visit[]): number {
  const keptCount = frame.keptPlaceIds.map(getPlace).some(isOuting) ? 1 : 0;
  return keptCount + groupIntoTours(visits, false).filter(({ lead }) => isOuting(lead)).length;
}

/** The rules that do not depend on the time of day. */
function isVisitAllowed(draft: StayDraft, day: DayDraft, visit: Visit): boolean {
  const { frame } = day;
  const { place } = visit;
  if (day.visits.length >= frame.quota) return false;
  if (draft.keptIds.has(visit.id) || hasPlace(day, place.id)) return false;
  if (frame.isLight && !isLightPlace(place)) return false;
  if (place.effort >= TIRING_EFFORT && !isTiringAllowed(draft, day)) return false;
  if (isDayTripCluster(place.cluster) && !isDayTripAllowed(draft, day)) return false;
  return !frame.isFasting || countOutings(day, [...day.visits, visit]) <= 1;
}

/** True when `placement` takes sleep from a night beside `day` that has none to spare. */
function causesShortSleep(draft: StayDraft, day: DayDraft, placement: Placement): boolean {
  const countDeficitWith = (middleDay: DayDraft): number =>
    countSleepDeficit(
      [getAdjacentDay(draft, day, -1), middleDay, getAdjacentDay(draft, day, 1)].filter(
        (candidate) => candidate !== undefined,
      ),
    );
  const deficitMinutes = countDeficitWith({ ...day, placement });
  return deficitMinutes > 0 && deficitMinutes > countDeficitWith(day);
}

function tryAddVisit(draft: StayDraft, day: DayDraft, visit: Visit): boolean {
  if (!isVisitAllowed(draft, day, visit)) return false;
  const visits = [...day.visits, visit];
  const placement = fitVisits(draft.trip, day.frame, visits);
  if (!placement || causesShortSleep(draft, day, placement)) return false;
  day.visits = visits;
  day.placement = placement;
  draft.usedPlaceIds.add(visit.place.id);
  return true;
}

/** Adds the trip's first visit to a place, if every rule allows it on `day`. */
export function tryAddSite(draft: StayDraft, day: DayDraft, place: CataloguePlace): boolean {
  if (draft.usedPlaceIds.has(place.id)) return false;
  return tryAddVisit(draft, day, { id: `visit-${place.id}`, place });
}

/** Adds a repeatable visit, if every rule allows it on `day`. */
export function tryAddRepeat(draft: StayDraft, day: DayDraft, place: CataloguePlace): boolean {
  const dayKey = getStayDayKey(draft.trip, place.city, day.frame.day);
  return tryAddVisit(draft, day, { id: `visit-${place.id}-${dayKey}`, place });
}
