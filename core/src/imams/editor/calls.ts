import { z } from 'zod';
import { defineCall, isoDate, optionalText } from '../../calls';
import { MOSQUES } from '../../mosques';
import {
  DAYS_PER_WEEK,
  findEntry,
  getWeekStart,
  isValidSlot,
  SCHEDULE_PRAYERS,
  type Assignment,
} from '../schedule';

export const MAX_NAME_LENGTH = 80;
const MAX_SLOTS_PER_DAY = 6;
const MAX_CHANGE_COUNT = DAYS_PER_WEEK * MAX_SLOTS_PER_DAY;

const name = optionalText(MAX_NAME_LENGTH);
const names = z.object({ imamName: name, reserveName: name, muezzinName: name });
const IMAM_REQUIRED = { path: ['imamName'], message: 'required' };

/** A reserve imam or muezzin requires an imam. An entirely empty assignment clears its slot. */
export function isValidAssignment({ imamName, reserveName, muezzinName }: Assignment): boolean {
  return imamName !== '' || (reserveName === '' && muezzinName === '');
}

export const assignmentSchema = names.refine(isValidAssignment, IMAM_REQUIRED);

const change = names
  .extend({ date: isoDate, prayer: z.enum(SCHEDULE_PRAYERS) })
  .refine(isValidAssignment, IMAM_REQUIRED);

const weekChanges = z.object({
  mosque: z.enum(MOSQUES),
  weekStart: isoDate,
  changes: z.array(change).min(1, 'required').max(MAX_CHANGE_COUNT, `tooLong:${MAX_CHANGE_COUNT}`),
});

// A separate pipeline stage, because these refinements throw on a malformed date.
const slotRules = z
  .custom<z.infer<typeof weekChanges>>()
  .refine(
    ({ weekStart, changes }) => changes.every(({ date }) => getWeekStart(date) === weekStart),
    'dateOutsideWeek',
  )
  .refine(({ changes }) => changes.every(isValidSlot), 'invalidSlot')
  .refine(
    ({ changes }) => changes.every((entry) => findEntry(changes, entry) === entry),
    'duplicateSlot',
  );

/**
 * Applies `changes` to one week atomically. Slots that are not listed keep their values, so two
 * staff members editing different slots do not overwrite each other.
 */
export const publishImamWeek = defineCall()(
  'publishImamWeek',
  'staff',
  weekChanges.pipe(slotRules),
);
