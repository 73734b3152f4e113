import { listSlots, type Interval, type ItineraryItem, type Slot } from '../../trip';
import { getItemPlace } from '../catalogue/places';
import {
  getTravelBetween,
  getTravelFromHotel,
  isDayTripCluster,
  type Travel,
} from '../catalogue/travel';
import { getDayTripItemIds } from '../visits/day-trips';

/** Minimum gap between two stops for a return to the hotel. */
const MIN_HOTEL_STOP_MINUTES = 10;

export interface RoutedSlot extends Slot {
  /** The travel to the slot, from the hotel or the previous stop. */
  inbound: Travel | null;
  /** The travel back to the hotel. */
  outbound: Travel | null;
}

/** Null when there is no distance to cover, or `neighbour` is the drive or lunch of its day trip. */
function getHotelTravel(
  item: ItineraryItem,
  neighbour: ItineraryItem | undefined,
  limitedWalking: boolean,
): Travel | null {
  const place = getItemPlace(item);
  if (!place) return null;
  if (neighbour && isDayTripCluster(place.cluster)) {
    if (Object.values(getDayTripItemIds(place.cluster)).includes(neighbour.id)) return null;
  }
  const travel = getTravelFromHotel(place, limitedWalking);
  return travel.minutes > 0 ? travel : null;
}

interface Connection {
  toHotel: Travel | null;
  fromHotel: Travel | null;
  /** Set when both items are away from the hotel. */
  direct: Travel | null;
}

function getConnection(
  from: ItineraryItem | undefined,
  to: ItineraryItem | undefined,
  limitedWalking: boolean,
): Connection {
  const toHotel = from ? getHotelTravel(from, to, limitedWalking) : null;
  const fromHotel = to ? getHotelTravel(to, from, limitedWalking) : null;
  const fromPlace = from && toHotel && getItemPlace(from);
  const toPlace = to && fromHotel && getItemPlace(to);
  const direct = fromPlace && toPlace ? getTravelBetween(fromPlace, toPlace, limitedWalking) : null;
  return { toHotel, fromHotel, direct };
}

function getViaHotelMinutes({ toHotel, fromHotel }: Connection): number {
  return (toHotel?.minutes ?? 0) + (fromHotel?.minutes ?? 0);
}

/** The least time between two consecutive items. An undefined item stands for the hotel. */
export function getConnectionMinutes(
  from: ItineraryItem | undefined,
  to: ItineraryItem | undefined,
  limitedWalking: boolean,
): number {
  const connection = getConnection(from, to, limitedWalking);
  return connection.direct?.minutes ?? getViaHotelMinutes(connection);
}

/** Derives the travel around each timed slot, so that it stays correct after any edit. */
export function routeSlots(
  dayItems: readonly ItineraryItem[],
  limitedWalking: boolean,
): RoutedSlot[] {
  const slots = listSlots(dayItems).map((slot): RoutedSlot => ({
    ...slot,
    inbound: null,
    outbound: null,
  }));
  const timedSlots = slots.filter(({ interval }) => interval !== null);
  for (let index = 0; index <= timedSlots.length; index++) {
    const from = timedSlots[index - 1];
    const to = timedSlots[index];
    const connection = getConnection(from?.item, to?.item, limitedWalking);
    const gapMinutes = (to?.interval?.start ?? Infinity) - (from?.interval?.end ?? -Infinity);
    const isDirect =
      connection.direct !== null &&
      gapMinutes < getViaHotelMinutes(connection) + MIN_HOTEL_STOP_MINUTES;
    if (from) from.outbound = isDirect ? null : connection.toHotel;
    if (to) to.inbound = isDirect ? connection.direct : connection.fromHotel;
  }
  return slots;
}

/** The slot's interval, extended by its travel. */
export function getTravelSpan({ interval, inbound, outbound }: RoutedSlot): Interval | null {
  if (!interval) return null;
  return {
    start: interval.start - (inbound?.minutes ?? 0),
    end: interval.end + (outbound?.minutes ?? 0),
  };
}
