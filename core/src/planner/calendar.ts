import { isRamadan, RAMADAN, toHijriDate, type HijriDate } from '../hijri';
import { HOLY_CITIES, prayerDay, PRAYERS, type Prayer } from '../prayer';
import {
  addDays,
  clockToMinutes,
  instantAt,
  isFriday,
  MINUTE_MS,
  SAUDI_ZONE,
  weekday,
  type IsoDate,
} from '../time';
import {
  getDayDate,
  getDayOfMinute,
  getDayStart,
  isEidAlFitr,
  isLastTenDays,
  isSummer,
  resolveTrip,
  type City,
  type ClockTime,
  type Interval,
  type ResolvedTrip,
  type TripDetails,
} from '../trip';
import { containsMinute } from './intervals';

export const SATURDAY = 6;

/** From the adhan until the congregation has left. */
export const CONGREGATION_MINUTES = 30;
/** The time to reach the mosque from the hotel before the adhan. */
const PRAYER_LEAD_MINUTES = 15;
/** An outing is back this long before the adhan. */
export const OUTING_LEAD_MINUTES = 30;

/** One date in one city. */
export interface CityDay {
  day: number;
  city: City;
  date: IsoDate;
  hijri: HijriDate;
  weekday: number;
  isFriday: boolean;
  isSummer: boolean;
  isFasting: boolean;
  /** True when the next date is a fast, as the Hijri date begins at sunset. */
  hasTarawih: boolean;
  isLastTenDays: boolean;
  isEid: boolean;
  /** The city's Umm al-Qura times, in trip minutes. */
  times: Record<Prayer | 'sunrise', number>;
}

export interface TripCalendar {
  trip: ResolvedTrip;
  /** Memoised. `day` may lie outside the trip. */
  getDay: (city: City, day: number) => CityDay;
}

function createCityDay(trip: ResolvedTrip, city: City, day: number): CityDay {
  const date = getDayDate(trip, day);
  const hijri = toHijriDate(date);
  const instants = prayerDay(HOLY_CITIES[city], date);
  const tripStart = instantAt(trip.arrival, '00:00', SAUDI_ZONE);
  const toTripMinute = (instant: number): number => (instant - tripStart) / MINUTE_MS;
  return {
    day,
    city,
    date,
    hijri,
    weekday: weekday(date),
    isFriday: isFriday(date),
    isSummer: isSummer(date),
    isFasting: hijri.month === RAMADAN,
    hasTarawih: isRamadan(addDays(date, 1)),
    isLastTenDays: isLastTenDays(hijri),
    isEid: isEidAlFitr(hijri),
    times: {
      fajr: toTripMinute(instants.fajr),
      sunrise: toTripMinute(instants.sunrise),
      dhuhr: toTripMinute(instants.dhuhr),
      asr: toTripMinute(instants.asr),
      maghrib: toTripMinute(instants.maghrib),
      isha: toTripMinute(instants.isha),
    },
  };
}

// Every edit rebuilds the view of the same days, and the solar calculation is its largest cost.
const cityDayCache = new Map<string, CityDay>();

export function createCalendar(details: TripDetails): TripCalendar {
  const trip = resolveTrip(details);
  return {
    trip,
    getDay(city, day) {
      const key = `${trip.arrival} ${city} ${day}`;
      const cityDay = cityDayCache.get(key) ?? createCityDay(trip, city, day);
      cityDayCache.set(key, cityDay);
      return cityDay;
    },
  };
}

/** The trip minute of `clock` on a day. Hours from 24 continue into the next date. */
export function getClockMinute({ day }: { day: number }, clock: ClockTime): number {
  return getDayStart(day) + clockToMinutes(clock);
}

export function getClockInterval(day: { day: number }, from: ClockTime, to: ClockTime): Interval {
  return { start: getClockMinute(day, from), end: getClockMinute(day, to) };
}

/** True when the night that ends at this day's Fajr may be Laylat al-Qadr. */
export function isOddNightOfLastTen(day: CityDay): boolean {
  return day.isLastTenDays && day.hijri.day % 2 === 1;
}

export function listDayNumbers(firstDay: number, lastDay: number): number[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}

/** The calendar days that `interval` touches. */
export function listDaysDuring(calendar: TripCalendar, city: City, interval: Interval): CityDay[] {
  const days = listDayNumbers(getDayOfMinute(interval.start), getDayOfMinute(interval.end));
  return days.map((day) => calendar.getDay(city, day));
}

/** The five congregations, each starting `leadMinutes` before its adhan. */
export function listCongregations(day: CityDay, leadMinutes = PRAYER_LEAD_MINUTES): Interval[] {
  return PRAYERS.map((prayer) => ({
    start: day.times[prayer] - leadMinutes,
    end: day.times[prayer] + CONGREGATION_MINUTES,
  }));
}

/** The hours in which nothing is planned outdoors. Empty outside summer. */
export function listHeatHours(day: CityDay): Interval[] {
  return day.isSummer ? [getClockInterval(day, '11:00', '16:00')] : [];
}

export function listPrayersDuring(
  calendar: TripCalendar,
  city: City,
  interval: Interval,
): Prayer[] {
  return listDaysDuring(calendar, city, interval).flatMap(({ times }) =>
    PRAYERS.filter((prayer) => containsMinute(interval, times[prayer])),
  );
}

/** An id suffix that survives a change of dates or city order: `mecca-2`. */
export function getStayDayKey(trip: ResolvedTrip, city: City, day: number): string {
  const firstDay = city === trip.firstCity ? 1 : (trip.transferDay ?? 1);
  return `${city}-${day - firstDay + 1}`;
}
