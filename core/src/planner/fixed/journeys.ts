import {
  AIRPORT_CHECK_IN_MINUTES,
  FROM_AIRPORT_MINUTES,
  getDayOfMinute,
  LANDING_MINUTES,
  type ActivityCode,
  type City,
  type ReasonCode,
  type ResolvedTrip,
} from '../../trip';
import { chainSteps, selectCodes, type Block, type BlockStep } from '../blocks';
import type { TripCalendar } from '../calendar';
import { getDuration } from '../intervals';
import { getJumuahEnd } from './observances';
import type { KeyTimes } from './types';

/** Crews announce the miqat about half an hour before landing at Jeddah. */
const PLANE_IHRAM_LEAD_MINUTES = 75;
const PLANE_IHRAM_MINUTES = 30;
const MIQAT_DRIVE_MINUTES = 25;
const MIQAT_STOP_MINUTES = 35;
export const HOTEL_IHRAM_MINUTES = 15;

function createLeg(
  id: string,
  activity: ActivityCode,
  city: City,
  minutes: number,
  reasons: ReasonCode[] = [],
): BlockStep {
  return { id, kind: 'journey', activity, city, minutes, reasons };
}

function createIhram(city: City, minutes: number, reason: ReasonCode): BlockStep {
  return { id: 'ihram', kind: 'rite', riteId: 'ihram', city, minutes, reasons: [reason] };
}

function listRoadToMeccaSteps(id: string, minutes: number, reasons: ReasonCode[]): BlockStep[] {
  return [
    createLeg('to-miqat', 'driveToMiqat', 'medina', MIQAT_DRIVE_MINUTES, reasons),
    createIhram('medina', MIQAT_STOP_MINUTES, 'ihramAtMiqat'),
    createLeg(id, 'driveToMecca', 'mecca', minutes - MIQAT_DRIVE_MINUTES - MIQAT_STOP_MINUTES),
  ];
}

/** From the plane to the first hotel, with Ihram when that hotel is in Makkah. */
export function placeArrival(trip: ResolvedTrip, { landing }: KeyTimes): Block[] {
  const { arrivalAirport, firstCity } = trip;
  const driveMinutes = FROM_AIRPORT_MINUTES[arrivalAirport][firstCity];
  const activity = arrivalAirport === 'jeddah' ? 'landInJeddah' : 'landInMedina';
  const landingStep = createLeg('landing', activity, firstCity, LANDING_MINUTES[arrivalAirport]);

  if (arrivalAirport === 'medina') {
    const driveSteps =
      firstCity === 'mecca'
        ? listRoadToMeccaSteps('from-airport', driveMinutes, [])
        : [createLeg('from-airport', 'driveToHotel', 'medina', driveMinutes)];
    return chainSteps([{ ...landingStep, city: 'medina' }, ...driveSteps], 1, landing);
  }
  if (firstCity === 'medina') {
    const drive = createLeg('from-airport', 'driveToMedina', 'medina', driveMinutes);
    return chainSteps([{ ...landingStep, reasons: ['noIhramYet'] }, drive], 1, landing);
  }
  const ihram = createIhram('mecca', PLANE_IHRAM_MINUTES, 'ihramOnPlane');
  const drive = createLeg('from-airport', 'driveToMecca', 'mecca', driveMinutes);
  return [
    ...chainSteps([ihram], 1, landing - PLANE_IHRAM_LEAD_MINUTES),
    ...chainSteps([landingStep, drive], 1, landing),
  ];
}

/** From one hotel to the other, with Ihram when the second is in Makkah. */
export function placeTransfer(calendar: TripCalendar, { transfer }: KeyTimes): Block[] {
  if (!transfer) return [];
  const { firstCity, transport } = calendar.trip;
  const cityDay = calendar.getDay(firstCity, getDayOfMinute(transfer.start));
  const { day } = cityDay;
  const minutes = getDuration(transfer);
  const reasons = selectCodes<ReasonCode>({
    afterJumuah: cityDay.isFriday && transfer.start >= getJumuahEnd(cityDay),
  });

  if (firstCity === 'mecca') {
    const activity = transport === 'train' ? 'trainToMedina' : 'driveToMedina';
    const leg = createLeg('transfer', activity, 'medina', minutes, reasons);
    return chainSteps([leg], day, transfer.start);
  }
  if (transport === 'road') {
    return chainSteps(listRoadToMeccaSteps('transfer', minutes, reasons), day, transfer.start);
  }
  const steps = [
    createIhram('medina', HOTEL_IHRAM_MINUTES, 'ihramOnTrain'),
    createLeg('transfer', 'trainToMecca', 'mecca', minutes, reasons),
  ];
  return chainSteps(steps, day, transfer.start - HOTEL_IHRAM_MINUTES);
}

/** From the last hotel to the take-off. The drive is listed under `leavingDay`. */
export function placeDeparture(
  trip: ResolvedTrip,
  { hotelDeparture, takeoff }: KeyTimes,
  leavingDay: number,
): Block[] {
  const { departureAirport, lastCity } = trip;
  const isJeddah = departureAirport === 'jeddah';
  const checkInMinutes = AIRPORT_CHECK_IN_MINUTES[departureAirport];
  const airportArrival = takeoff - checkInMinutes;
  const driveActivity = isJeddah ? 'driveToJeddahAirport' : 'driveToMedinaAirport';
  const drive = createLeg('to-airport', driveActivity, lastCity, airportArrival - hotelDeparture);
  const checkIn = createLeg('airport-check-in', 'airportCheckIn', lastCity, checkInMinutes, [
    isJeddah ? 'jeddahAirportTime' : 'medinaAirportTime',
  ]);
  return [
    ...chainSteps([drive], leavingDay, hotelDeparture),
    ...chainSteps([checkIn], getDayOfMinute(airportArrival), airportArrival),
    ...chainSteps([createLeg('takeoff', 'takeoff', lastCity, 0)], trip.dayCount, takeoff),
  ];
}
