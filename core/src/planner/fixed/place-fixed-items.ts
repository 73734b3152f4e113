import { getDayOfMinute, HOTEL_CHECK_IN_MINUTES, type City, type Interval } from '../../trip';
import type { Block } from '../blocks';
import { getClockInterval, type TripCalendar } from '../calendar';
import { containsMinute } from '../intervals';
import { placeGreetings } from './greetings';
import { getLeavingDay, placeCheckIn, placeCheckOut } from './hotel';
import { placeArrival, placeDeparture, placeTransfer } from './journeys';
import { chooseKeyTimes } from './key-times';
import { placeObservances } from './observances';
import { placeFarewellTawaf, placeUmrah } from './rites';
import type { FixedPlan, HotelStay, KeyTimes } from './types';

/** The end of an arrival in a city that kept the pilgrim up past midnight. */
interface LateNight {
  city: City;
  day: number;
  bedtime: number;
}

function listHotelStays({ mecca, medina }: KeyTimes): HotelStay[] {
  return medina ? [mecca, medina] : [mecca];
}

export function listLateNights(keyTimes: KeyTimes): LateNight[] {
  return listHotelStays(keyTimes)
    .map(({ city, start }) => {
      const bedtime = city === 'mecca' ? keyTimes.umrah.end : start + HOTEL_CHECK_IN_MINUTES;
      return { city, bedtime, day: getDayOfMinute(bedtime) };
    })
    .filter((night) => containsMinute(getClockInterval(night, '00:01', '12:00'), night.bedtime));
}

/** From arrival at the hotel of `stay` until its check-out starts. */
export function getCheckedInWindow(stay: HotelStay, blocks: readonly Block[]): Interval {
  const checkOut = blocks.find(({ id }) => id === `check-out-${stay.city}`);
  return { start: stay.start, end: checkOut?.start ?? stay.end };
}

/**
 * Places everything but visits and rests. Each step takes only the time that the earlier ones
 * left, which gives the order of precedence: journeys, Umrah, the farewell Tawaf, then Jumu'ah
 * and the observances of Ramadan.
 */
export function placeFixedItems(calendar: TripCalendar): FixedPlan {
  const { trip } = calendar;
  const keyTimes = chooseKeyTimes(calendar);
  const { mecca, medina } = keyTimes;
  const lastStay = keyTimes[trip.lastCity] ?? mecca;
  const farewellDay = getLeavingDay(trip, mecca);
  const farewellTawaf = placeFarewellTawaf(keyTimes, farewellDay);

  const blocks = [
    ...placeArrival(trip, keyTimes),
    ...placeTransfer(calendar, keyTimes),
    ...placeDeparture(trip, keyTimes, getLeavingDay(trip, lastStay)),
    ...placeUmrah(calendar, keyTimes),
    ...farewellTawaf,
  ];
  for (const stay of listHotelStays(keyTimes)) {
    blocks.push(...placeCheckOut(calendar, keyTimes, stay, blocks));
    blocks.push(...placeCheckIn(stay, blocks));
  }

  const { blocks: observances, collisions } = placeObservances(calendar, keyTimes, blocks);
  blocks.push(...observances);
  if (farewellTawaf.length === 0) {
    const interval = { start: keyTimes.umrah.start, end: mecca.end };
    collisions.unshift({ day: farewellDay, notice: 'farewellTawafMissed', interval });
  }

  const clearMorningDays = listLateNights(keyTimes).map(({ day }) => day);
  if (medina) {
    const window = getCheckedInWindow(medina, blocks);
    blocks.push(...placeGreetings(calendar, window, blocks, clearMorningDays));
  }
  return { keyTimes, blocks, collisions, clearMorningDays };
}
