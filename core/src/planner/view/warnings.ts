import { PRAYERS } from '../../prayer';
import {
  AIRPORT_CHECK_IN_MINUTES,
  getDayOfMinute,
  type Interval,
  type ItineraryItem,
  type Party,
} from '../../trip';
import { selectCodes } from '../blocks';
import { listHeatHours, OUTING_LEAD_MINUTES, type CityDay } from '../calendar';
import { isOpenDuring, type VisitorGroup } from '../catalogue/opening-hours';
import { getItemPlace, isOuting } from '../catalogue/places';
import { isDayTripCluster } from '../catalogue/travel';
import type { CataloguePlace } from '../catalogue/types';
import { containsMinute, createInterval, hasOverlap, isFree } from '../intervals';
import { getCityInterval, type PlanContext } from './context';
import { getTravelSpan, type RoutedSlot } from './legs';
import type { Warning, WarningCode } from './types';

/** The time inside the Rawdah. The rest of the visit is queuing, which may outlast its hours. */
const RAWDAH_ENTRY_MINUTES = 15;
/** A flight to Jeddah passes the miqat about this long before it lands. */
const MIQAT_BEFORE_LANDING_MINUTES = 30;

function findClash(slot: RoutedSlot, nearbySlots: readonly RoutedSlot[]): Warning | null {
  const findOverlapping = (
    getInterval: (slot: RoutedSlot) => Interval | null,
  ): RoutedSlot | undefined => {
    const own = getInterval(slot);
    return nearbySlots.find((other) => {
      const interval = getInterval(other);
      return other.item !== slot.item && own && interval && hasOverlap(own, interval);
    });
  };
  const overlapping = findOverlapping(({ interval }) => interval);
  if (overlapping) return { code: 'overlap', otherItem: overlapping.item };
  const tooClose = findOverlapping(getTravelSpan);
  return tooClose ? { code: 'travelTime', otherItem: tooClose.item } : null;
}

function isClosed(place: CataloguePlace, day: CityDay, interval: Interval, party: Party): boolean {
  const groups: VisitorGroup[] = party === 'both' ? ['men', 'women'] : [party];
  const inside =
    place.id === 'rawdah' ? createInterval(interval.start, RAWDAH_ENTRY_MINUTES) : interval;
  return !groups.some((group) => isOpenDuring(place, day, inside, group));
}

/** Day trips and a second Umrah name their prayers instead. */
function isNearPrayer(place: CataloguePlace, day: CityDay, span: Interval): boolean {
  if (!isOuting(place) || isDayTripCluster(place.cluster) || place.category === 'umrah') {
    return false;
  }
  const spanWithLead = { start: span.start, end: span.end + OUTING_LEAD_MINUTES };
  return PRAYERS.some((prayer) => containsMinute(spanWithLead, day.times[prayer]));
}

function isOutsideCity(context: PlanContext, item: ItineraryItem, interval: Interval): boolean {
  const cityInterval = getCityInterval(context, item.city);
  return !cityInterval || !hasOverlap(cityInterval, interval);
}

function listVisitWarnings(
  context: PlanContext,
  slot: RoutedSlot,
  place: CataloguePlace,
  interval: Interval,
): WarningCode[] {
  if (isOutsideCity(context, slot.item, interval)) return ['wrongCity'];
  const { calendar, getInterval } = context;
  const day = calendar.getDay(place.city, getDayOfMinute(interval.start));
  const needsUmrahFirst = place.category === 'umrah' || place.id === 'extra-tawaf';
  const farewellStart = getInterval('farewell-tawaf')?.start ?? Infinity;
  return selectCodes<WarningCode>({
    closed: isClosed(place, day, interval, slot.group ?? calendar.trip.party),
    nearPrayer: isNearPrayer(place, day, getTravelSpan(slot) ?? interval),
    heat: place.outdoors && !isFree(interval, listHeatHours(day)),
    beforeUmrah: needsUmrahFirst && interval.start < (getInterval('tahallul')?.end ?? -Infinity),
    afterFarewell: place.city === 'mecca' && interval.start >= farewellStart,
  });
}

/** The last moment at which the intention of ihram can be made. */
function getMiqatTime({ calendar: { trip }, fixedPlan, getInterval }: PlanContext): number {
  if (trip.firstCity === 'medina') return getInterval('transfer')?.start ?? Infinity;
  if (trip.arrivalAirport === 'medina') return getInterval('from-airport')?.start ?? Infinity;
  const landing = getInterval('landing')?.start ?? fixedPlan.keyTimes.landing;
  return landing - MIQAT_BEFORE_LANDING_MINUTES;
}

function listOtherWarnings(
  context: PlanContext,
  item: ItineraryItem,
  interval: Interval,
): WarningCode[] {
  const { calendar, fixedPlan, getInterval } = context;
  const takeoff = getInterval('takeoff')?.start ?? fixedPlan.keyTimes.takeoff;
  const airportDeadline = takeoff - AIRPORT_CHECK_IN_MINUTES[calendar.trip.departureAirport];
  const { times } = calendar.getDay(item.city, getDayOfMinute(interval.start));
  const isRamadanMeal = item.activity === 'suhur' || item.activity === 'iftar';
  const isInMosque = item.kind === 'greeting' || (item.kind === 'rite' && item.riteId !== 'ihram');
  return selectCodes<WarningCode>({
    wrongCity: isInMosque && isOutsideCity(context, item, interval),
    afterMiqat: item.riteId === 'ihram' && interval.start > getMiqatTime(context),
    beforeUmrah:
      item.riteId === 'farewell-tawaf' &&
      interval.start < (getInterval('tahallul')?.end ?? -Infinity),
    lateForFlight: item.id === 'to-airport' && interval.end > airportDeadline,
    afterTakeoff: interval.start > takeoff,
    duringFast: isRamadanMeal && hasOverlap(interval, { start: times.fajr, end: times.maghrib }),
  });
}

/** What is wrong with the time of `slot`. A plan that has not been edited has no warnings. */
export function listWarnings(
  context: PlanContext,
  slot: RoutedSlot,
  nearbySlots: readonly RoutedSlot[],
): Warning[] {
  const { item, interval } = slot;
  if (!interval) return [];
  const place = getItemPlace(item);
  const codes = place
    ? listVisitWarnings(context, slot, place, interval)
    : listOtherWarnings(context, item, interval);
  const clash = findClash(slot, nearbySlots);
  return [...(clash ? [clash] : []), ...codes.map((code) => ({ code, otherItem: null }))];
}
