/** A day on the calendar as `YYYY-MM-DD`. It has no zone, so it reads the same on every phone. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcMidnight(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function utcDate(instant: number): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  const midnight = utcMidnight(text);
  // The round trip refuses 30 February, which Date rolls over into March.
  return !Number.isNaN(midnight) && utcDate(midnight) === text;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(utcMidnight(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY_MS;
}

/** The number of dates from `first` to `last`, both included. */
export function countDates(first: IsoDate, last: IsoDate): number {
  return daysBetween(first, last) + 1;
}

/** Every date from `first` to `last`, both included. */
export function eachDate(first: IsoDate, last: IsoDate): IsoDate[] {
  return Array.from({ length: countDates(first, last) }, (_, days) => addDays(first, days));
}

/** 0 for Sunday to 6 for Saturday. */
export function weekday(date: IsoDate): number {
  return new Date(utcMidnight(date)).getUTCDay();
}

export function isFriday(date: IsoDate): boolean {
  return weekday(date) === 5;
}
