import { MIN_SLEEP_MINUTES } from '../fixed/types';
import { countSleepMinutes } from '../sleep';
import type { DayDraft } from './stay-draft';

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
      const busy = [previousDay, day].flatMap(({ frame, placement }) => [
        ...frame.busy,
        ...placement.occupied,
      ]);
      const sleepMinutes = countSleepMinutes(previousDay.frame, day.frame, busy);
      deficitMinutes += Math.max(0, MIN_SLEEP_MINUTES - sleepMinutes);
    }
  }
  return deficitMinutes;
}
