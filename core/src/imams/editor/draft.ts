import type { IsoDate } from '../../time';
import {
  addWeeks,
  EMPTY_ASSIGNMENT,
  findEntry,
  isValidSlot,
  listSlots,
  listWeekDates,
  NAME_FIELDS,
  type Assignment,
  type ScheduleEntry,
  type SchedulePrayer,
  type Slot,
} from '../schedule';

type Entries = readonly ScheduleEntry[];

/** The name fields of `slot`, all empty if `entries` does not contain it. */
export function getAssignment(entries: Entries, slot: Slot): Assignment {
  const { imamName, reserveName, muezzinName } = findEntry(entries, slot) ?? EMPTY_ASSIGNMENT;
  return { imamName, reserveName, muezzinName };
}

/** Where both lists contain a slot, the entry from `overrides` is kept. */
export function mergeEntries(base: Entries, overrides: Entries): ScheduleEntry[] {
  return [...base.filter((entry) => !findEntry(overrides, entry)), ...overrides];
}

/** The subset of `edits` that differs from `published`. */
export function listChanges(published: Entries, edits: Entries): ScheduleEntry[] {
  return edits.filter((edit) => {
    const assignment = getAssignment(published, edit);
    return NAME_FIELDS.some((field) => edit[field] !== assignment[field]);
  });
}

/** Edits that set `assignment` on every day of the week that has `prayer`. */
export function fillPrayerAcrossWeek(
  weekStart: IsoDate,
  prayer: SchedulePrayer,
  assignment: Assignment,
): ScheduleEntry[] {
  return listWeekDates(weekStart)
    .map((date) => ({ ...assignment, date, prayer }))
    .filter(isValidSlot);
}

/** Edits that repeat the preceding week's assignments. A slot that was empty yields no edit. */
export function copyPreviousWeek(published: Entries, weekStart: IsoDate): ScheduleEntry[] {
  return listWeekDates(weekStart)
    .flatMap(listSlots)
    .map((slot) => ({
      ...slot,
      ...getAssignment(published, { ...slot, date: addWeeks(slot.date, -1) }),
    }))
    .filter(({ imamName }) => imamName !== '');
}
