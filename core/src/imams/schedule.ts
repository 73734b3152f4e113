import { isRamadan } from '../hijri';
import type { Mosque } from '../mosques';
import { addDays, eachDate, isFriday, weekday, type IsoDate } from '../time';

export const SCHEDULES_COLLECTION = 'imamSchedules';
export const DAYS_PER_WEEK = 7;

export const SCHEDULE_PRAYERS = [
  'fajr',
  'dhuhr',
  'jumuah',
  'asr',
  'maghrib',
  'isha',
  'taraweeh',
] as const;
export type SchedulePrayer = (typeof SCHEDULE_PRAYERS)[number];

/** One congregational prayer. `date` is in Saudi time. */
export interface Slot {
  date: IsoDate;
  prayer: SchedulePrayer;
}

export interface Assignment {
  /** For `jumuah`, the khatib. */
  imamName: string;
  /** Empty if there is none. */
  reserveName: string;
  /** Empty if there is none. */
  muezzinName: string;
}

export const NAME_FIELDS = ['imamName', 'reserveName', 'muezzinName'] as const;
export type NameField = (typeof NAME_FIELDS)[number];

export const EMPTY_ASSIGNMENT: Assignment = { imamName: '', reserveName: '', muezzinName: '' };

export type ScheduleEntry = Slot & Assignment;

/** `imamSchedules/{id}`. */
export interface ImamSchedule extends ScheduleEntry {
  id: string;
  mosque: Mosque;
}

export function getScheduleId(mosque: Mosque, { date, prayer }: Slot): string {
  return `${mosque}_${date}_${prayer}`;
}

/** The Sunday on or before `date`. The Saudi week starts on Sunday. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -weekday(date));
}

export function getWeekEnd(weekStart: IsoDate): IsoDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function addWeeks(date: IsoDate, weekCount: number): IsoDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

export function listWeekDates(weekStart: IsoDate): IsoDate[] {
  return eachDate(weekStart, getWeekEnd(weekStart));
}

/** The slot for `prayer` on `date`: on a Friday, `dhuhr` resolves to `jumuah`. */
export function resolveSlot(date: IsoDate, prayer: SchedulePrayer): Slot {
  return { date, prayer: prayer === 'dhuhr' && isFriday(date) ? 'jumuah' : prayer };
}

/** A Hijri day starts at sunset, so the evening of `date` belongs to the next Hijri day. */
export function isTaraweehNight(date: IsoDate): boolean {
  return isRamadan(addDays(date, 1));
}

/** Whether staff may assign an imam to `slot`. */
export function isValidSlot({ date, prayer }: Slot): boolean {
  switch (prayer) {
    case 'dhuhr':
      return !isFriday(date);
    case 'jumuah':
      return isFriday(date);
    case 'taraweeh':
      // The moon sighting can move either end of Ramadan one day from the calendar.
      return [-1, 0, 1].some((offset) => isTaraweehNight(addDays(date, offset)));
    default:
      return true;
  }
}

/** The valid slots of `date`, in chronological order. */
export function listSlots(date: IsoDate): Slot[] {
  return SCHEDULE_PRAYERS.map((prayer) => ({ date, prayer })).filter(isValidSlot);
}

export function isSameSlot(first: Slot, second: Slot): boolean {
  return first.date === second.date && first.prayer === second.prayer;
}

export function findEntry<Entry extends Slot>(
  entries: readonly Entry[],
  slot: Slot,
): Entry | undefined {
  return entries.find((entry) => isSameSlot(entry, slot));
}
