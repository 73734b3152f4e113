import { getDayOfMinute, type Interval } from '../../trip';
import { selectCodes, type Block } from '../blocks';
import {
  getClockMinute,
  getStayDayKey,
  listDayNumbers,
  type CityDay,
  type TripCalendar,
} from '../calendar';
import { containsInterval, isFree, roundDownToStep, roundUpToStep } from '../intervals';
import type { Collision, CollisionNotice } from '../notices';
import type { KeyTimes } from './types';

const JUMUAH_LEAVE_TIME = '10:00';
const IFTAR_MINUTES = 60;
const TARAWIH_MINUTES = 120;

/** Jumu'ah, or a meal or prayer of Ramadan. Its time is set by the calendar. */
interface Observance extends Block {
  /** The part without which the observance is missed. The rest may be trimmed. */
  required: Interval;
  missedNotice: CollisionNotice;
}

export function getJumuahEnd(day: CityDay): number {
  return roundUpToStep(day.times.dhuhr + 55);
}

export function listObservances({ trip }: TripCalendar, cityDay: CityDay): Observance[] {
  const { day, city } = cityDay;
  const { fajr, sunrise, dhuhr, maghrib, isha } = cityDay.times;
  const dayKey = getStayDayKey(trip, city, day);
  const observances: Omit<Observance, 'day' | 'city'>[] = [];
  if (cityDay.isFasting) {
    observances.push(
      {
        id: `suhur-${dayKey}`,
        kind: 'meal',
        activity: 'suhur',
        start: roundDownToStep(fajr - 75),
        end: roundDownToStep(fajr - 30),
        required: { start: fajr - 55, end: fajr - 35 },
        missedNotice: 'suhurOnTheWay',
      },
      {
        id: `iftar-${dayKey}`,
        kind: 'meal',
        activity: 'iftar',
        // Not rounded: a start before Maghrib would break the fast early.
        start: maghrib,
        end: maghrib + IFTAR_MINUTES,
        required: { start: maghrib, end: maghrib + 20 },
        missedNotice: 'iftarOnTheWay',
      },
    );
  }
  if (cityDay.hasTarawih) {
    observances.push({
      id: `tarawih-${dayKey}`,
      kind: 'prayer',
      activity: 'tarawih',
      start: isha,
      end: isha + TARAWIH_MINUTES,
      required: { start: isha, end: isha + 90 },
      missedNotice: 'tarawihMissed',
      reasons: selectCodes({ firstTarawih: !cityDay.isFasting, moonSighting: !cityDay.isFasting }),
    });
  }
  if (cityDay.isEid) {
    observances.push({
      id: 'eid-prayer',
      kind: 'prayer',
      activity: 'eidPrayer',
      start: roundDownToStep(fajr - 60),
      end: roundUpToStep(sunrise + 60),
      required: { start: sunrise - 30, end: sunrise + 45 },
      missedNotice: 'eidPrayerMissed',
      reasons: ['mosqueFillsEarly', 'moonSighting'],
    });
  }
  if (cityDay.isFriday) {
    observances.push({
      id: `jumuah-${Math.ceil(day / 7)}`,
      kind: 'prayer',
      activity: 'jumuah',
      start: getClockMinute(cityDay, JUMUAH_LEAVE_TIME),
      end: getJumuahEnd(cityDay),
      required: { start: dhuhr - 20, end: dhuhr + 40 },
      missedNotice: 'jumuahMissed',
      reasons: ['mosqueFillsEarly'],
    });
  }
  return observances.map((observance) => ({ ...observance, day, city }));
}

/** Shortens `observance` to clear `busy`, which must not overlap its required part. */
function trimObservance(observance: Observance, busy: readonly Interval[]): Block {
  const { required, missedNotice, ...block } = observance;
  const earlierEnds = busy.map(({ end }) => end).filter((end) => end <= required.start);
  const laterStarts = busy.map(({ start }) => start).filter((start) => start >= required.end);
  return {
    ...block,
    start: Math.max(block.start, ...earlierEnds),
    end: Math.min(block.end, ...laterStarts),
  };
}

/** On the transfer day, each observance belongs to the city that the pilgrim is in or bound for. */
function listTripObservances(calendar: TripCalendar, { transfer }: KeyTimes): Observance[] {
  const { firstCity, lastCity, dayCount } = calendar.trip;
  const transferStart = transfer?.start ?? Infinity;
  const transferDay = getDayOfMinute(transferStart);
  return listDayNumbers(1, dayCount).flatMap((day) => {
    if (day < transferDay) return listObservances(calendar, calendar.getDay(firstCity, day));
    const inLastCity = listObservances(calendar, calendar.getDay(lastCity, day));
    if (day > transferDay) return inLastCity;
    const beforeTransfer = listObservances(calendar, calendar.getDay(firstCity, day)).filter(
      ({ required }) => required.start < transferStart,
    );
    return inLastCity.map(
      (observance) =>
        beforeTransfer.find(({ activity }) => activity === observance.activity) ?? observance,
    );
  });
}

/** Places the observances that journeys and rites (`busy`) allow, and reports the others. */
export function placeObservances(
  calendar: TripCalendar,
  keyTimes: KeyTimes,
  busy: readonly Interval[],
): { blocks: Block[]; collisions: Collision[] } {
  const inCountry = { start: keyTimes.landing, end: keyTimes.takeoff };
  const blocks: Block[] = [];
  const collisions: Collision[] = [];
  for (const observance of listTripObservances(calendar, keyTimes)) {
    const { day, required } = observance;
    if (!isFree(required, busy)) {
      collisions.push({ day, notice: observance.missedNotice, interval: required });
    } else if (containsInterval(inCountry, required)) {
      const block = trimObservance(observance, busy);
      blocks.push(block);
      if (block.activity === 'jumuah' && block.start > observance.start) {
        const interval = { start: observance.start, end: block.start };
        collisions.push({ day, notice: 'jumuahLate', interval });
      }
    }
  }
  return { blocks, collisions };
}
