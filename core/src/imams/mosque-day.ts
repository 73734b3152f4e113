import type { Mosque } from '../mosques';
import { MADINAH, MAKKAH, prayerDay } from '../prayer';
import type { IsoDate } from '../time';
import {
  findEntry,
  getWeekStart,
  SCHEDULE_PRAYERS,
  type SchedulePrayer,
  isTaraweehNight,
  listSlots,
  type Assignment,
  type ScheduleEntry,
  type Slot,
} from './schedule';

const MOSQUE_PLACES = { masjid_al_haram: MAKKAH, masjid_nabawi: MADINAH };

export interface MosquePrayer extends Slot {
  /** The mosque's own adhan time. Null for `taraweeh`, which follows Isha. */
  startsAt: number | null;
  assignment: Assignment | undefined;
}

/** The prayers at `mosque` on `date`, joined with that mosque's `entries`. */
export function listMosquePrayers(
  mosque: Mosque,
  date: IsoDate,
  entries: readonly ScheduleEntry[],
): MosquePrayer[] {
  const day = prayerDay(MOSQUE_PLACES[mosque], date);
  const startTimes = { ...day, jumuah: day.dhuhr, taraweeh: null };
  return listSlots(date)
    .map((slot) => ({
      ...slot,
      startsAt: startTimes[slot.prayer],
      assignment: findEntry(entries, slot),
    }))
    .filter(
      ({ prayer, assignment }) => prayer !== 'taraweeh' || assignment || isTaraweehNight(date),
    );
}

export interface ImamWeek {
  imamName: string;
  prayers: { prayer: SchedulePrayer; dates: IsoDate[] }[];
}

/** The week's entries grouped by imam, in alphabetical order, and then by prayer. */
export function groupWeekByImam(entries: readonly ScheduleEntry[], weekStart: IsoDate): ImamWeek[] {
  const weekEntries = entries.filter(({ date }) => getWeekStart(date) === weekStart);
  const imamNames = [...new Set(weekEntries.map(({ imamName }) => imamName))].sort();
  return imamNames.map((imamName) => ({
    imamName,
    prayers: SCHEDULE_PRAYERS.map((prayer) => ({
      prayer,
      dates: weekEntries
        .filter((entry) => entry.imamName === imamName && entry.prayer === prayer)
        .map(({ date }) => date)
        .sort(),
    })).filter(({ dates }) => dates.length > 0),
  }));
}
