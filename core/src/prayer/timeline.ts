import { addDays, dateIn, MINUTE_MS, type IsoDate } from '../time';
import type { Place } from './place';
import { prayerDay } from './prayer-day';
import { PRAYERS, type Prayer, type PrayerSettings } from './settings';

export interface PrayerEvent {
  prayer: Prayer;
  /** The timetable day. At high latitudes, `startsAt` can be past that day's midnight. */
  date: IsoDate;
  /** Epoch milliseconds. */
  startsAt: number;
  /** True when a high-latitude rule applies on `date`. */
  isEstimated: boolean;
}

export interface PrayerStatus {
  /** The latest prayer that has started. */
  previous: PrayerEvent;
  /** The same as `previous`, except between sunrise and Dhuhr, when it is null. */
  current: PrayerEvent | null;
  next: PrayerEvent;
  /** The calendar day at the place. */
  today: IsoDate;
}

function listDayEvents(
  place: Place,
  date: IsoDate,
  settings?: Partial<PrayerSettings>,
): PrayerEvent[] {
  const day = prayerDay(place, date, settings);
  return PRAYERS.map((prayer) => ({
    prayer,
    date,
    startsAt: day[prayer],
    isEstimated: day.isEstimated,
  }));
}

/** Lists the first `count` prayers that start after `now`, in chronological order. */
export function listUpcomingPrayers(
  place: Place,
  now: number,
  count: number,
  settings?: Partial<PrayerSettings>,
): PrayerEvent[] {
  const events: PrayerEvent[] = [];
  // Yesterday's Maghrib and Isha can start after midnight.
  let date = addDays(dateIn(now, place.timeZone), -1);
  while (events.length < count) {
    events.push(...listDayEvents(place, date, settings).filter((event) => event.startsAt > now));
    date = addDays(date, 1);
  }
  return events.sort((a, b) => a.startsAt - b.startsAt).slice(0, count);
}

export function getPrayerStatus(
  place: Place,
  now: number,
  settings?: Partial<PrayerSettings>,
): PrayerStatus {
  const today = dateIn(now, place.timeZone);
  const events = [-1, 0, 1, 2]
    .flatMap((dayOffset) => listDayEvents(place, addDays(today, dayOffset), settings))
    .sort((a, b) => a.startsAt - b.startsAt);
  const nextIndex = events.findIndex((event) => event.startsAt > now);
  const previous = events[nextIndex - 1];
  const next = events[nextIndex];
  if (!previous || !next) throw new RangeError(`No prayer found around now=${now}`);

  const hasEnded =
    previous.prayer === 'fajr' && now >= prayerDay(place, previous.date, settings).sunrise;
  return { previous, current: hasEnded ? null : previous, next, today };
}

/** Returns the start of the last third of the night from Maghrib on `date` to the next Fajr. */
export function getLastThirdOfNight(
  place: Place,
  date: IsoDate,
  settings?: Partial<PrayerSettings>,
): number {
  const { maghrib } = prayerDay(place, date, settings);
  const { fajr } = prayerDay(place, addDays(date, 1), settings);
  return Math.ceil((maghrib + ((fajr - maghrib) * 2) / 3) / MINUTE_MS) * MINUTE_MS;
}
