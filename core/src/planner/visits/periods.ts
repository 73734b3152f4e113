import type { Interval } from '../../trip';
import { getClockMinute, type CityDay } from '../calendar';
import type { Period } from '../catalogue/types';
import { intersectIntervals, listGaps, STEP_MINUTES } from '../intervals';

const DINNER_ENDS_AFTER_ISHA_MINUTES = 60;
/** Leaves room for the night prayer ahead of suhur. */
const NIGHT_PRAYER_WINDOW_MINUTES = 150;

/** In these periods the latest start is the best, and in the others the earliest. */
const LATEST_FIRST_PERIODS: Period[] = ['beforeFajr', 'earlyMorning', 'beforeMaghrib'];

function getPeriodWindow(day: CityDay, period: Period): Interval {
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = day.times;
  const afterDinner = isha + DINNER_ENDS_AFTER_ISHA_MINUTES;
  switch (period) {
    case 'beforeFajr':
      return { start: fajr - NIGHT_PRAYER_WINDOW_MINUTES, end: fajr };
    case 'afterFajr':
      return { start: fajr, end: dhuhr };
    case 'earlyMorning':
      return { start: sunrise, end: dhuhr };
    case 'morning': {
      const afterBreakfast = day.isSummer || day.isFriday ? '07:00' : '08:00';
      return { start: Math.max(sunrise, getClockMinute(day, afterBreakfast)), end: dhuhr };
    }
    case 'midMorning':
      return { start: getClockMinute(day, '09:00'), end: dhuhr };
    case 'midday':
      return { start: dhuhr, end: asr };
    case 'afterAsr':
    case 'beforeMaghrib':
      return { start: asr, end: maghrib };
    case 'afterMaghrib':
      return { start: maghrib, end: isha };
    case 'afterIsha':
      return { start: afterDinner, end: getClockMinute(day, '23:00') };
    case 'lateNight':
      return { start: afterDinner, end: getClockMinute(day, '26:00') };
    case 'anyTime':
      return { start: fajr, end: getClockMinute(day, '26:00') };
  }
}

interface StartQuery {
  day: CityDay;
  /** Best first. */
  periods: readonly Period[];
  minutes: number;
  window: Interval;
  busy: readonly Interval[];
  isAcceptable: (start: number) => boolean;
}

/** The best acceptable start of a free interval of `minutes`, or null. */
export function findStart(query: StartQuery): number | null {
  const { day, minutes, busy, isAcceptable } = query;
  for (const period of query.periods) {
    const window = intersectIntervals(query.window, getPeriodWindow(day, period));
    const starts: number[] = [];
    for (const gap of listGaps(window, busy)) {
      for (let start = gap.start; start + minutes <= gap.end; start += STEP_MINUTES) {
        starts.push(start);
      }
    }
    if (LATEST_FIRST_PERIODS.includes(period)) starts.reverse();
    const start = starts.find(isAcceptable);
    if (start !== undefined) return start;
  }
  return null;
}
