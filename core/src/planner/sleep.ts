import type { Interval } from '../trip';
import { getClockMinute, listCongregations, type CityDay } from './calendar';
import { getDuration, listGaps } from './intervals';
import { getMiddayWindow, MIN_NAP_MINUTES } from './rests';

const LATEST_MORNING_NAP_END = '11:00';

/** The night after `previousDay`, plus the morning and midday naps of `day`. */
export function countSleepMinutes(
  previousDay: CityDay,
  day: CityDay,
  busy: readonly Interval[],
): number {
  const awakeIntervals = [...busy, ...listCongregations(previousDay), ...listCongregations(day)];
  const nightAndMorning = {
    start: previousDay.times.isha,
    end: getClockMinute(day, LATEST_MORNING_NAP_END),
  };
  return [nightAndMorning, getMiddayWindow(day)]
    .flatMap((window) => listGaps(window, awakeIntervals))
    .map(getDuration)
    .filter((minutes) => minutes >= MIN_NAP_MINUTES)
    .reduce((total, minutes) => total + minutes, 0);
}
