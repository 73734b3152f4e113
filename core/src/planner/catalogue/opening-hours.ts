import type { Interval } from '../../trip';
import { getClockInterval, getClockMinute, SATURDAY, type CityDay } from '../calendar';
import { containsInterval } from '../intervals';
import type { CataloguePlace, HoursCode } from './types';

export type VisitorGroup = 'men' | 'women';

/** Baqi opens for one hour once the Asr congregation has finished. */
const BAQI_CLOSES_AFTER_ASR_MINUTES = 75;
const JUMUAH_SERVICE_MINUTES = 45;

/** The timetable published in December 2025. */
function getRawdahHours(day: CityDay, group: VisitorGroup): Interval[] {
  const { fajr, dhuhr, isha } = day.times;
  if (group === 'women') {
    return [
      getClockInterval(day, '00:00', '02:00'),
      { start: fajr, end: getClockMinute(day, day.isFriday ? '09:00' : '11:00') },
      { start: isha, end: getClockMinute(day, '26:00') },
    ];
  }
  const night = { start: getClockMinute(day, '02:00'), end: fajr };
  if (!day.isFriday) return [night, { start: getClockMinute(day, '11:20'), end: isha }];
  const afterJumuah = { start: dhuhr + JUMUAH_SERVICE_MINUTES, end: isha };
  return [night, getClockInterval(day, '09:20', '11:20'), afterJumuah];
}

// `museum`, `shops` and `weekdayMornings` are estimates for places with no published hours.
const OPENING_HOURS: Record<HoursCode, (day: CityDay, group: VisitorGroup) => Interval[]> = {
  always: () => [{ start: -Infinity, end: Infinity }],
  daylight: ({ times }) => [{ start: times.fajr, end: times.maghrib }],
  rawdah: getRawdahHours,
  baqi: (day) => [
    { start: day.times.fajr, end: getClockMinute(day, '08:00') },
    { start: day.times.asr, end: day.times.asr + BAQI_CLOSES_AFTER_ASR_MINUTES },
  ],
  clockTower: (day) => [getClockInterval(day, '13:00', '18:00')],
  exhibition: (day) => [
    getClockInterval(day, '08:00', '14:00'),
    getClockInterval(day, '16:00', '21:30'),
  ],
  museum: (day) => [getClockInterval(day, day.isFriday ? '15:30' : '08:30', '21:00')],
  shops: (day) => [getClockInterval(day, day.isFriday ? '15:30' : '09:00', '23:30')],
  weekdayMornings: (day) =>
    day.isFriday || day.weekday === SATURDAY ? [] : [getClockInterval(day, '08:00', '11:30')],
};

export function isOpenDuring(
  place: CataloguePlace,
  day: CityDay,
  interval: Interval,
  group: VisitorGroup,
): boolean {
  return OPENING_HOURS[place.hours](day, group).some((hours) => containsInterval(hours, interval));
}
