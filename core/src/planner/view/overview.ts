import { getDayDate, resolveTrip, type ItineraryItem, type TripDetails } from '../../trip';
import { selectCodes } from '../blocks';
import type { AssumptionCode, DayView, KeyDay, KeyDayCode } from './types';

const KEY_DAY_CODES_BY_ITEM_ID: Partial<Record<string, KeyDayCode>> = {
  landing: 'arrival',
  tawaf: 'umrah',
  'eid-prayer': 'eid',
  'farewell-tawaf': 'farewellTawaf',
  takeoff: 'departure',
};

function getKeyDayCode(item: ItineraryItem): KeyDayCode | undefined {
  if (item.placeId === 'rawdah') return 'rawdah';
  if (item.activity === 'jumuah') return 'jumuah';
  return KEY_DAY_CODES_BY_ITEM_ID[item.id];
}

export function listKeyDays(trip: TripDetails, days: readonly DayView[]): KeyDay[] {
  return days.flatMap(({ day, type, items }) => {
    // By road to Makkah, the transfer starts with the drive to the miqat.
    const firstLeg = items.find(({ id }) => id === 'to-miqat' || id === 'transfer');
    return items.flatMap((item) => {
      const code = type === 'transfer' && item === firstLeg ? 'transfer' : getKeyDayCode(item);
      if (!code) return [];
      const date = getDayDate(trip, day + item.dayOffset);
      return { code, day, date, time: item.time, itemId: item.id };
    });
  });
}

export function listAssumptions(trip: TripDetails): AssumptionCode[] {
  const { arrivalAirport, departureAirport, transferDay } = resolveTrip(trip);
  return selectCodes<AssumptionCode>({
    landInJeddah: !trip.arrivalAirport && arrivalAirport === 'jeddah',
    landInMedina: !trip.arrivalAirport && arrivalAirport === 'medina',
    afternoonLanding: !trip.landingTime,
    road: !trip.transport && transferDay !== null,
    leaveFromJeddah: !trip.departureAirport && departureAirport === 'jeddah',
    leaveFromMedina: !trip.departureAirport && departureAirport === 'medina',
    eveningTakeoff: !trip.takeoffTime,
  });
}
