import { MINUTE_MS, utcDate, utcMidnight, type IsoDate } from './calendar-date';

export type Instant = Date | number;

export const SAUDI_ZONE = 'Asia/Riyadh';

// Most users live in these zones, none of which changes its clocks. Knowing them keeps Intl,
// whose first formatter is slow to build, out of start-up and out of the planner.
const FIXED_OFFSETS: Record<string, number | undefined> = {
  [SAUDI_ZONE]: 180,
  'Asia/Jakarta': 420,
  'Asia/Pontianak': 420,
  'Asia/Makassar': 480,
  'Asia/Jayapura': 540,
  'Asia/Kuala_Lumpur': 480,
  'Asia/Kuching': 480,
  'Asia/Singapore': 480,
  'Asia/Brunei': 480,
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Minutes ahead of UTC. It reads `format`, because Hermes gets `formatToParts` wrong. */
export function offsetMinutes(instant: Instant, timeZone: string): number {
  const fixed = FIXED_OFFSETS[timeZone];
  if (fixed !== undefined) return fixed;
  const fields = formatterFor(timeZone).format(instant).split(/\D+/).map(Number);
  const [month, day, year, hour, minute] = fields as [number, number, number, number, number];
  // Some engines write midnight as 24.
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall / MINUTE_MS - Math.floor(Number(instant) / MINUTE_MS);
}

function wallTime(instant: Instant, timeZone: string): number {
  return Number(instant) + offsetMinutes(instant, timeZone) * MINUTE_MS;
}

export function dateIn(instant: Instant, timeZone: string): IsoDate {
  return utcDate(wallTime(instant, timeZone));
}

export function getSaudiDate(instant: Instant): IsoDate {
  return dateIn(instant, SAUDI_ZONE);
}

/** `HH:MM` on a 24-hour clock, as the official timetables print it. */
export function clockIn(instant: Instant, timeZone: string): string {
  return new Date(wallTime(instant, timeZone)).toISOString().slice(11, 16);
}

/** The instant at which clocks in a zone show `HH:MM` on a date. */
export function instantAt(date: IsoDate, clock: string, timeZone: string): number {
  const wall = utcMidnight(date) + clockToMinutes(clock) * MINUTE_MS;
  // The second pass corrects a first guess that fell across a clock change.
  const guess = wall - offsetMinutes(wall, timeZone) * MINUTE_MS;
  return wall - offsetMinutes(guess, timeZone) * MINUTE_MS;
}

export function clockToMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

/** Minutes from midnight as `HH:MM`, wrapping into the day before or after. */
export function minutesToClock(minutes: number): string {
  const time = new Date(minutes * MINUTE_MS);
  const hours = String(time.getUTCHours()).padStart(2, '0');
  return `${hours}:${String(time.getUTCMinutes()).padStart(2, '0')}`;
}
