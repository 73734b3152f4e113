import type { Pace, PlaceId } from '../../trip';
import { isOddNightOfLastTen, SATURDAY } from '../calendar';
import { getPlace, isOuting } from '../catalogue/places';
import { LIGHT_DAY_VISITS, PROGRAMMES, type Route } from '../catalogue/routes';
import { isDayTripCluster } from '../catalogue/travel';
import type { CataloguePlace } from '../catalogue/types';
import {
  hasPlace,
  listDayPlaces,
  tryAddRepeat,
  tryAddSite,
  type DayDraft,
  type StayDraft,
} from './stay-draft';

/** The share of full days that may hold sites. Real packages leave about 4 in 10 days free. */
const SITE_DAY_SHARES: Record<Pace, number> = { relaxed: 0.5, standard: 0.6, intensive: 0.8 };

const MAX_ESSENTIAL_SPACING_DAYS = 3;
const SHORT_RAWDAH_MINUTES = 60;

/** Costs of a day for an essential site, in the unit of one day's distance from its ideal day. */
const DAY_COSTS = {
  qubaOnSaturday: -50,
  baqiWithRawdah: -30,
  /** At one visit a day, this leaves the other mornings for the drives. */
  loneRawdahOnFriday: -2.5,
  outingAfterOddNight: 3,
  sharedDay: 8,
  outingOnFridayOrEid: 15,
  takesQubaSaturday: 20,
  travelDay: 200,
  arrivalDay: 300,
};

function listFullDays(draft: StayDraft): DayDraft[] {
  return draft.days.filter(({ frame }) => frame.type === 'full');
}

function isEmptyDay(day: DayDraft): boolean {
  return listDayPlaces(day).length === 0;
}

/** With limited walking, only the essential sites may involve steps or distance. */
function listSuitableStops({ trip, usedPlaceIds }: StayDraft, route: Route): CataloguePlace[] {
  return route.stops
    .map(getPlace)
    .filter(({ id, effort }) => !usedPlaceIds.has(id) && (!trip.limitedWalking || effort === 1));
}

/** A day trip is made once, so the user's own visit to any of its stops rules it out. */
function isRouteAvailable({ stay, usedPlaceIds }: StayDraft, route: Route): boolean {
  const isUsedDayTrip = route.stops.some(
    (placeId) => usedPlaceIds.has(placeId) && isDayTripCluster(getPlace(placeId).cluster),
  );
  return stay.nights >= (route.minNights ?? 0) && !isUsedDayTrip;
}

function sortByCost(days: readonly DayDraft[], getCost: (day: DayDraft) => number): DayDraft[] {
  return days
    .map((day) => ({ day, cost: getCost(day) }))
    .sort((a, b) => a.cost - b.cost || a.day.frame.day - b.day.frame.day)
    .map(({ day }) => day);
}

function getEssentialCost(day: DayDraft, placeId: PlaceId, idealDay: number): number {
  const { frame } = day;
  const isSaturday = frame.weekday === SATURDAY;
  let cost = Math.abs(frame.day - idealDay);
  if (frame.type === 'arrival') cost += DAY_COSTS.arrivalDay;
  else if (frame.type !== 'full') cost += DAY_COSTS.travelDay;
  if (!isEmptyDay(day)) cost += DAY_COSTS.sharedDay;
  if (placeId === 'quba' && isSaturday) cost += DAY_COSTS.qubaOnSaturday;
  if (placeId === 'rawdah' && isSaturday) cost += DAY_COSTS.takesQubaSaturday;
  if (placeId === 'rawdah' && frame.isFriday && frame.quota === 1) {
    cost += DAY_COSTS.loneRawdahOnFriday;
  }
  if (placeId === 'baqi' && hasPlace(day, 'rawdah')) cost += DAY_COSTS.baqiWithRawdah;
  if (!isOuting(getPlace(placeId))) return cost;
  if (frame.isFriday || frame.isEid) cost += DAY_COSTS.outingOnFridayOrEid;
  if (isOddNightOfLastTen(frame)) cost += DAY_COSTS.outingAfterOddNight;
  return cost;
}

/** Returns the day that took `place`, or null if none of `days` could. */
function addToFirstPossibleDay(
  draft: StayDraft,
  days: readonly DayDraft[],
  place: CataloguePlace,
): DayDraft | null {
  for (const day of days) {
    if (tryAddSite(draft, day, place)) return day;
  }
  return null;
}

/** With less time allowed for the queue, a men's slot fits between Maghrib and Isha. */
function shortenRawdah(): CataloguePlace {
  const place = getPlace('rawdah');
  return { ...place, minutes: SHORT_RAWDAH_MINUTES, periods: [...place.periods, 'afterMaghrib'] };
}

/** In order of value, each on its cheapest day. A travel day is the last resort. */
function addEssentialSites(draft: StayDraft): void {
  const { essentialRoutes } = PROGRAMMES[draft.stay.city];
  const touringDays = listFullDays(draft).filter(({ frame }) => !frame.isLight);
  const firstDay = touringDays[0]?.frame.day ?? draft.stay.firstDay;
  const spacing = Math.min(
    Math.ceil(touringDays.length / essentialRoutes.length),
    MAX_ESSENTIAL_SPACING_DAYS,
  );
  for (const [rank, { stops }] of essentialRoutes.entries()) {
    const [placeId] = stops;
    const idealDay = firstDay + rank * spacing;
    const days = sortByCost(draft.days, (day) => getEssentialCost(day, placeId, idealDay));
    const chosenDay = addToFirstPossibleDay(draft, days, getPlace(placeId));
    if (!chosenDay && placeId === 'rawdah') addToFirstPossibleDay(draft, days, shortenRawdah());
  }
}

/** Later routes go first, so that a single touring day reads Quba, Uhud, Qiblatayn. */
function addNeighbours(draft: StayDraft): void {
  for (const route of [...PROGRAMMES[draft.stay.city].essentialRoutes].reverse()) {
    const day = listFullDays(draft).find(({ visits }) =>
      visits.some(({ place }) => place.id === route.stops[0]),
    );
    if (!day) continue;
    for (const place of listSuitableStops(draft, route)) tryAddSite(draft, day, place);
  }
}

function addQubaOnSaturdays(draft: StayDraft): void {
  if (draft.stay.city !== 'medina') return;
  const firstVisitDay = draft.days.find((day) => hasPlace(day, 'quba'))?.frame.day ?? Infinity;
  for (const day of listFullDays(draft).filter(isEmptyDay)) {
    const isLaterSaturday = day.frame.weekday === SATURDAY && day.frame.day >= firstVisitDay + 7;
    if (isLaterSaturday) tryAddRepeat(draft, day, getPlace('quba'));
  }
}

/** Each route takes the free day that is farthest from the other sites and from both journeys. */
function addOptionalRoutes(draft: StayDraft): void {
  const { stay, trip } = draft;
  const fullDays = listFullDays(draft);
  const maxSiteDays = Math.round(fullDays.length * SITE_DAY_SHARES[trip.pace]);
  const touringDays = fullDays.filter(
    ({ frame }) => !frame.isLight && !frame.isFriday && !frame.isEid && !frame.isLastTenDays,
  );

  for (const route of PROGRAMMES[stay.city].optionalRoutes) {
    const siteDays = fullDays
      .filter((day) => !isEmptyDay(day) && !day.frame.isLight)
      .map(({ frame }) => frame.day);
    if (siteDays.length >= maxSiteDays) return;
    const [lead, ...neighbours] = listSuitableStops(draft, route);
    if (!lead || !isRouteAvailable(draft, route)) continue;

    const busyDays = [stay.firstDay, stay.lastDay, ...siteDays];
    const getCost = ({ frame }: DayDraft): number =>
      -Math.min(...busyDays.map((busyDay) => Math.abs(busyDay - frame.day)));
    const freeDays = sortByCost(touringDays.filter(isEmptyDay), getCost);
    const chosenDay = addToFirstPossibleDay(draft, freeDays, lead);
    if (!chosenDay) continue;
    for (const place of neighbours) tryAddSite(draft, chosenDay, place);
  }
}

/** Leaves one visit of the day's count for worship. */
function addLightDaySites(draft: StayDraft): void {
  const day = listFullDays(draft).find(({ frame }) => frame.isLight);
  if (!day) return;
  for (const placeId of LIGHT_DAY_VISITS) {
    if (day.visits.length < day.frame.quota - 1) tryAddSite(draft, day, getPlace(placeId));
  }
}

function addGiftShopping(draft: StayDraft): void {
  if (draft.stay.city !== 'mecca' || draft.trip.pace === 'relaxed') return;
  const days = listFullDays(draft).filter(({ frame }) => !frame.isLight);
  addToFirstPossibleDay(draft, days.slice(-2).reverse(), getPlace('gift-shopping'));
}

/** Chooses the visits other than repeatable worship, most valued first. */
export function chooseSites(draft: StayDraft): void {
  addEssentialSites(draft);
  addNeighbours(draft);
  addQubaOnSaturdays(draft);
  addLightDaySites(draft);
  addOptionalRoutes(draft);
  addGiftShopping(draft);
}
