import type { Interval } from '../../trip';
import { getClockMinute, listCongregations } from '../calendar';
import { MIN_SLEEP_MINUTES } from '../fixed/types';
import { getDuration, listGaps } from '../intervals';
import { getMiddayWindow, MIN_NAP_MINUTES } from '../rests';
import type { DayDraft } from './stay-draft';

const LATEST_MORNING_NAP_END = '11:00';

function listAwakeIntervals({ frame, placement }: DayDraft): Interval[] {
  return [...frame.busy, ...placement.occupied, ...listCongregations(frame)];
}

/** The night after `previousDay`, plus the morning and midday naps of `day`. */
function countSleepMinutes(previousDay: DayDraft, day: DayDraft): number {
  const awakeIntervals = [...listAwakeIntervals(previousDay), ...listAwakeIntervals(day)];
  const nightAndMorning = {
    start: previousDay.frame.times.isha,
    end: getClockMinute(day.frame, LATEST_MORNING_NAP_END),
  };
  return [nightAndMorning, getMiddayWindow(day.frame)]
    .flatMap((window) => listGaps(window, awakeIntervals))
    .map(getDuration)
    .filter((minutes) => minutes >= MIN_NAP_MINUTES)
    .reduce((total, minutes) => total + minutes, 0);
}

/** Outside Ramadan, the night alone is long enough. A travel day gets a notice instead. */
function isSleepAtRisk(previousDay: DayDraft, day: DayDraft): boolean {
  return day.frame.isFasting && previousDay.frame.type === 'full' && day.frame.type === 'full';
}

/** The minutes by which the nights between consecutive `days` fall short of `MIN_SLEEP_MINUTES`. */
export function countSleepDeficit(days: readonly DayDraft[]): number {
  let deficitMinutes = 0;
  for (const [index, day] of days.entries()) {
    const previousDay = days[index - 1];
    if (previousDay && isSleepAtRisk(previousDay, day)) {
      deficitMinutes += Math.max(0, MIN_SLEEP_MINUTES - countSleepMinutes(previousDay, day));
    }
  }
  return deficitMinutes;
}
