import {
  getTravelLimits,
  HOTEL_CHECK_IN_MINUTES,
  IHRAM_PREPARATION_MINUTES,
  type Interval,
  type TravelLimits,
} from '../../trip';
import {
  CONGREGATION_MINUTES,
  getClockMinute,
  listCongregations,
  listDaysDuring,
  listHeatHours,
  type CityDay,
  type TripCalendar,
} from '../calendar';
import { createInterval, isFree, roundDownToStep, roundUpToStep, STEP_MINUTES } from '../intervals';
import { getJumuahEnd, listObservances } from './observances';
import {
  CHECK_OUT_MINUTES,
  FAREWELL_TAWAF_MINUTES,
  HAIR_CUT_MINUTES,
  MIN_SLEEP_MINUTES,
  type KeyTimes,
} from './types';

const MORNING_TRANSFER_TIME = '10:00';
/** A stay this short needs the morning of the transfer day for its sites. */
const SHORT_STAY_NIGHTS = 2;
/** Enough to check in and greet the Prophet. */
const MIN_MEDINA_MINUTES = 180;
const BOARDING_MINUTES = 15;

type TransferLimits = NonNullable<TravelLimits['transfer']>;

/** Tarawih is not avoided: after a journey, it and four hours of rites are too much for a night. */
function listTimesToAvoid(calendar: TripCalendar, day: CityDay): Interval[] {
  const observances = listObservances(calendar, day).filter(
    ({ activity }) => activity !== 'tarawih',
  );
  return [...observances, ...listHeatHours(day)];
}

/**
 * The first start from `readyAt` at which no prayer interrupts Tawaf or Sa'i, or failing that
 * Tawaf alone. Jumu'ah, suhur, iftar and the heat are avoided. All of these yield to
 * `leaveAt`, before which the farewell Tawaf must also fit.
 */
function chooseUmrah(
  calendar: TripCalendar,
  readyAt: number,
  leaveAt: number,
  minutes: number,
): Interval {
  const tawafAndSaiMinutes = minutes - HAIR_CUT_MINUTES;
  const attempts = [
    { uninterruptedMinutes: tawafAndSaiMinutes, maxWaitMinutes: 5 * 60 },
    { uninterruptedMinutes: tawafAndSaiMinutes / 2, maxWaitMinutes: 9 * 60 },
  ];
  for (const { uninterruptedMinutes, maxWaitMinutes } of attempts) {
    const latestStart = Math.min(
      readyAt + maxWaitMinutes,
      leaveAt - FAREWELL_TAWAF_MINUTES - minutes,
    );
    const days = listDaysDuring(calendar, 'mecca', { start: readyAt, end: latestStart + minutes });
    const congregations = days.flatMap((day) => listCongregations(day, 0));
    const avoided = days.flatMap((day) => listTimesToAvoid(calendar, day));
    for (let start = roundUpToStep(readyAt); start <= latestStart; start += STEP_MINUTES) {
      const umrah = createInterval(start, minutes);
      const isUninterrupted = isFree(createInterval(start, uninterruptedMinutes), congregations);
      if (isUninterrupted && isFree(umrah, avoided)) return umrah;
    }
  }
  return createInterval(readyAt, minutes);
}

/** The transfer's start when neither flight constrains it. */
function getPreferredTransferStart(calendar: TripCalendar, transferDay: number): number {
  const { firstCity, transport } = calendar.trip;
  const day = calendar.getDay(firstCity, transferDay);
  const isFromMecca = firstCity === 'mecca';
  if (day.isFriday) {
    const leadMinutes = isFromMecca
      ? CHECK_OUT_MINUTES + FAREWELL_TAWAF_MINUTES
      : IHRAM_PREPARATION_MINUTES;
    return getJumuahEnd(day) + leadMinutes;
  }
  const isShortStay = transferDay - 1 <= SHORT_STAY_NIGHTS;
  // An afternoon train still reaches Makkah in time for Umrah after Isha.
  const isTrainToMecca = transport === 'train' && !isFromMecca;
  if (isShortStay || isTrainToMecca || day.isEid) {
    const leadMinutes = isFromMecca ? FAREWELL_TAWAF_MINUTES : BOARDING_MINUTES;
    return roundUpToStep(day.times.dhuhr + CONGREGATION_MINUTES) + leadMinutes;
  }
  return getClockMinute(day, MORNING_TRANSFER_TIME);
}

function clampTransfer(transfer: TransferLimits, start: number): Interval {
  const clampedStart = Math.max(transfer.earliestStart, Math.min(start, transfer.latestStart));
  return createInterval(clampedStart, transfer.minutes);
}

function chooseTransferToMecca(
  limits: TravelLimits,
  transfer: TransferLimits,
  preferredStart: number,
): Interval {
  const restedStart =
    limits.hotelArrival + MIN_MEDINA_MINUTES + MIN_SLEEP_MINUTES + IHRAM_PREPARATION_MINUTES;
  const meccaMinutes = HOTEL_CHECK_IN_MINUTES + limits.umrah.minutes + FAREWELL_TAWAF_MINUTES;
  const latestForRites = limits.hotelDeparture - meccaMinutes - transfer.minutes;
  const comfortableStart = Math.max(preferredStart, roundUpToStep(restedStart));
  return clampTransfer(transfer, Math.min(comfortableStart, roundDownToStep(latestForRites)));
}

function chooseTransferToMedina(
  limits: TravelLimits,
  transfer: TransferLimits,
  preferredStart: number,
  umrah: Interval,
): Interval {
  const earliestForRites = umrah.end + FAREWELL_TAWAF_MINUTES;
  const restedStart = earliestForRites + MIN_SLEEP_MINUTES + CHECK_OUT_MINUTES;
  const latestForMedina = limits.hotelDeparture - MIN_MEDINA_MINUTES - transfer.minutes;
  const comfortableStart = Math.min(
    Math.max(preferredStart, roundUpToStep(restedStart)),
    roundDownToStep(latestForMedina),
  );
  return clampTransfer(transfer, Math.max(comfortableStart, earliestForRites));
}

/** Chooses the times of the transfer and of Umrah, within the limits that the flights set. */
export function chooseKeyTimes(calendar: TripCalendar): KeyTimes {
  const { firstCity, transferDay } = calendar.trip;
  const limits = getTravelLimits(calendar.trip);
  const { landing, takeoff, hotelArrival, hotelDeparture } = limits;
  const flights = { landing, takeoff, hotelDeparture };
  const chooseUmrahAfter = (meccaArrival: number): Interval =>
    chooseUmrah(
      calendar,
      meccaArrival + HOTEL_CHECK_IN_MINUTES,
      limits.umrah.latestEnd,
      limits.umrah.minutes,
    );

  if (transferDay === null || limits.transfer === null) {
    return {
      ...flights,
      transfer: null,
      umrah: chooseUmrahAfter(hotelArrival),
      mecca: { city: 'mecca', firstDay: 1, start: hotelArrival, end: hotelDeparture },
      medina: null,
    };
  }

  const preferredStart = getPreferredTransferStart(calendar, transferDay);
  if (firstCity === 'mecca') {
    const umrah = chooseUmrahAfter(hotelArrival);
    const transfer = chooseTransferToMedina(limits, limits.transfer, preferredStart, umrah);
    return {
      ...flights,
      transfer,
      umrah,
      mecca: { city: 'mecca', firstDay: 1, start: hotelArrival, end: transfer.start },
      medina: { city: 'medina', firstDay: transferDay, start: transfer.end, end: hotelDeparture },
    };
  }

  const transfer = chooseTransferToMecca(limits, limits.transfer, preferredStart);
  return {
    ...flights,
    transfer,
    umrah: chooseUmrahAfter(transfer.end),
    medina: { city: 'medina', firstDay: 1, start: hotelArrival, end: transfer.start },
    mecca: { city: 'mecca', firstDay: transferDay, start: transfer.end, end: hotelDeparture },
  };
}
