import { getDayOfMinute, type Interval, type ReasonCode } from '../../trip';
import { selectCodes, type Block } from '../blocks';
import {
  getClockInterval,
  getClockMinute,
  listCongregations,
  listDaysDuring,
  type TripCalendar,
} from '../calendar';
import { findEarliestSlot, findLatestSlot, padInterval } from '../intervals';

const GREETING_MINUTES = 40;
/** The walk between the hotel and the mosque. */
const WALK_MINUTES = 10;
/** In a shorter stay, the first greeting is also the farewell. */
const MIN_MINUTES_BETWEEN_GREETINGS = 3 * 60;

function createGreeting(
  id: string,
  activity: 'firstGreeting' | 'farewellGreeting',
  slot: Interval,
): Block {
  return {
    ...slot,
    id,
    activity,
    kind: 'greeting',
    city: 'medina',
    day: getDayOfMinute(slot.start),
  };
}

/**
 * The first and last thing within `window`, the time between checking in and out in Madinah.
 * Both avoid nights and clear mornings, unless the stay has no other time for the first.
 */
export function placeGreetings(
  calendar: TripCalendar,
  window: Interval,
  fixedBlocks: readonly Block[],
  clearMorningDays: readonly number[],
): Block[] {
  const days = listDaysDuring(calendar, 'medina', window);
  const busy = [
    ...fixedBlocks.map((block) => padInterval(block, WALK_MINUTES)),
    ...days.flatMap((day) => listCongregations(day, 0)),
  ];
  const sleepingHours = days.flatMap((day) => [
    {
      start: getClockMinute(day, '00:00'),
      end: clearMorningDays.includes(day.day) ? day.times.dhuhr : day.times.fajr,
    },
    getClockInterval(day, '22:30', '24:00'),
  ]);
  const busyOrAsleep = [...busy, ...sleepingHours];

  const first =
    findEarliestSlot(window, GREETING_MINUTES, busyOrAsleep) ??
    findLatestSlot(window, GREETING_MINUTES, busy);
  if (!first) return [];
  const farewellWindow = { start: first.end + MIN_MINUTES_BETWEEN_GREETINGS, end: window.end };
  // A farewell that falls in the evening precedes an early start.
  const lateEvenings = days.map((day) => getClockInterval(day, '21:00', '24:00'));
  const farewell = findLatestSlot(farewellWindow, GREETING_MINUTES, [
    ...busyOrAsleep,
    ...lateEvenings,
  ]);
  const reasons = selectCodes<ReasonCode>({
    womenGreetFromTheirSide: calendar.trip.party !== 'men',
  });
  return [
    { ...createGreeting('first-greeting', 'firstGreeting', first), reasons },
    ...(farewell ? [createGreeting('farewell-greeting', 'farewellGreeting', farewell)] : []),
  ];
}
