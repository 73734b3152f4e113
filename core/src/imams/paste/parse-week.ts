import type { Mosque } from '../../mosques';
import type { IsoDate } from '../../time';
import { isValidAssignment } from '../editor/calls';
import {
  EMPTY_ASSIGNMENT,
  isSameSlot,
  listSlots,
  listWeekDates,
  NAME_FIELDS,
  type Assignment,
  type ScheduleEntry,
} from '../schedule';
import { parseCells, type Cell, type PasteIssue } from './cells';
import { getNameKey, validateName } from './names';
import { listNameCells, type NameCell, type ReportIssue } from './records';
import { findTable, type Table } from './table';
import { parseMosque } from './vocabulary';

export const MAX_PASTE_LENGTH = 30_000;

const DELIMITERS = ['\t', ';', ',', '|'];

interface PasteOptions {
  mosque: Mosque;
  weekStart: IsoDate;
  /** A pasted name with the same `getNameKey` as one of these takes its spelling. */
  history?: readonly Assignment[];
}

export type PasteResult =
  | { ok: true; entries: ScheduleEntry[] }
  | { ok: false; reason: 'tooLarge' | 'noHeader' | 'noNames' }
  | { ok: false; reason: 'invalidCells'; issues: PasteIssue[] };

/** Combines the cells of one slot. `spellings` maps name keys to their stored spelling. */
function buildAssignment(
  nameCells: NameCell[],
  spellings: Map<string, string>,
  reportIssue: ReportIssue,
): Assignment {
  const assignment = { ...EMPTY_ASSIGNMENT };
  for (const { cell, field } of nameCells) {
    const nameKey = getNameKey(cell.text);
    assignment[field] ||= spellings.get(nameKey) ?? cell.text;
    const isConflict = getNameKey(assignment[field]) !== nameKey;
    const code = validateName(cell.text) ?? (isConflict ? 'conflictingName' : undefined);
    if (code) reportIssue(cell, code);
  }
  if (!isValidAssignment(assignment)) reportIssue(nameCells[0]!.cell, 'missingImam');
  return assignment;
}

/** The title cell that names the other mosque, unless the title also names `mosque`. */
function findOtherMosqueTitle(titleCells: Cell[], mosque: Mosque): Cell | undefined {
  const titleMosque = parseMosque(titleCells.map(({ text }) => text).join(' '));
  if (!titleMosque || titleMosque === mosque) return undefined;
  return titleCells.find(({ text }) => parseMosque(text));
}

function parseTable(table: Table, { mosque, weekStart, history = [] }: PasteOptions): PasteResult {
  const issues = [...table.issues];
  const reportIssue: ReportIssue = ({ text, row, column }, code) => {
    // A merged cell applies to several records, but is reported once.
    const lastIssue = issues.at(-1);
    if (lastIssue?.row !== row || lastIssue.column !== column)
      issues.push({ text, row, column, code });
  };

  const otherMosqueTitle = findOtherMosqueTitle(table.titleCells, mosque);
  if (otherMosqueTitle) reportIssue(otherMosqueTitle, 'otherMosque');

  const knownNames = history.flatMap((assignment) => NAME_FIELDS.map((field) => assignment[field]));
  const spellings = new Map(knownNames.map((name) => [getNameKey(name), name]));
  const nameCells = listNameCells(table, mosque, weekStart, reportIssue);
  const entries = listWeekDates(weekStart)
    .flatMap(listSlots)
    .flatMap((slot) => {
      const slotCells = nameCells.filter((nameCell) => isSameSlot(nameCell.slot, slot));
      if (slotCells.length === 0) return [];
      return [{ ...slot, ...buildAssignment(slotCells, spellings, reportIssue) }];
    });

  if (issues.length > 0) {
    issues.sort((first, second) => first.row - second.row || first.column - second.column);
    return { ok: false, reason: 'invalidCells', issues };
  }
  return entries.length > 0 ? { ok: true, entries } : { ok: false, reason: 'noNames' };
}

/**
 * Parses spreadsheet text into one week's entries, in chronological order. It returns either every
 * entry or none. docs/staff.md describes the accepted layouts.
 */
export function parsePastedWeek(text: string, options: PasteOptions): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) return { ok: false, reason: 'tooLarge' };
  // Title rows defeat Papa Parse's delimiter detection, so use the delimiter that yields a header.
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const { rows, issues } = parseCells(text, delimiter);
    const table = findTable(rows);
    if (!table) continue;
    return issues.length > 0
      ? { ok: false, reason: 'invalidCells', issues }
      : parseTable(table, options);
  }
  return { ok: false, reason: 'noHeader' };
}
