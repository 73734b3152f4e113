import type { Mosque } from '../../mosques';
import type { IsoDate } from '../../time';
import { isValidSlot, resolveSlot, type NameField, type Slot } from '../schedule';
import type { Cell, PasteIssue } from './cells';
import { parseDay } from './days';
import { isEmptyMarker } from './names';
import type { LabelledCell, Table } from './table';
import { parseMosque, parsePrayer, type Heading } from './vocabulary';

/** A cell that holds a name, with the slot and field that it assigns. */
export interface NameCell {
  cell: Cell;
  slot: Slot;
  field: NameField;
}

export type ReportIssue = (cell: Cell, code: PasteIssue['code']) => void;

/** A parsed cell: undefined if the cell is absent, null if it is invalid and has been reported. */
type Parsed<Value> = Value | null | undefined;

function selectCells(record: LabelledCell[], kind: Heading['kind']): LabelledCell[] {
  return record.filter(({ heading }) => heading.kind === kind);
}

/** A record may have several day cells, such as a weekday and a date, which must agree. */
function readDate(dayCells: Cell[], weekStart: IsoDate, reportIssue: ReportIssue): Parsed<IsoDate> {
  let date: IsoDate | undefined;
  for (const cell of dayCells) {
    const cellDate = parseDay(cell.text, weekStart);
    if (!cellDate || (date && cellDate !== date)) {
      reportIssue(cell, cellDate ? 'conflictingDay' : 'invalidDay');
      return null;
    }
    date = cellDate;
  }
  return date;
}

function readPrayer(record: LabelledCell[], reportIssue: ReportIssue): Parsed<Slot['prayer']> {
  // "Waktu" heads either prayer names or clock times.
  const cell = selectCells(record, 'prayer').find(({ text }) => !/^\d{1,2}[:.]\d{2}/.test(text));
  if (!cell) return undefined;
  const prayer = parsePrayer(cell.text);
  if (!prayer) reportIssue(cell, 'unknownPrayer');
  return prayer ?? null;
}

function readRecord(
  record: LabelledCell[],
  date: Parsed<IsoDate>,
  reportIssue: ReportIssue,
): NameCell[] {
  const recordPrayer = readPrayer(record, reportIssue);
  return record.flatMap(({ heading, ...cell }) => {
    if (heading.kind !== 'name' || isEmptyMarker(cell.text)) return [];
    const prayer = heading.prayer ?? recordPrayer;
    if (date === undefined) reportIssue(cell, 'missingDay');
    else if (prayer === undefined) reportIssue(cell, 'missingPrayer');
    if (!date || !prayer) return [];

    const slot = resolveSlot(date, prayer);
    if (isValidSlot(slot)) return [{ cell, slot, field: heading.field }];
    reportIssue(cell, prayer === 'jumuah' ? 'notFriday' : 'notRamadan');
    return [];
  });
}

/** Resolves the slot of every name in `table`. Records for the other mosque are skipped. */
export function listNameCells(
  table: Table,
  mosque: Mosque,
  weekStart: IsoDate,
  reportIssue: ReportIssue,
): NameCell[] {
  const nameCells: NameCell[] = [];
  // A merged spreadsheet cell is copied only into its first row, so these values carry forward.
  let recordMosque: Mosque | undefined = mosque;
  let dayCells: Cell[] = [];

  for (const record of table.records) {
    const [mosqueCell] = selectCells(record, 'mosque');
    if (mosqueCell) {
      recordMosque = parseMosque(mosqueCell.text);
      if (!recordMosque) reportIssue(mosqueCell, 'unknownMosque');
    }
    const recordDayCells = selectCells(record, 'day');
    if (recordDayCells.length > 0 || !table.hasMergedDays) dayCells = recordDayCells;

    if (recordMosque === mosque) {
      nameCells.push(
        ...readRecord(record, readDate(dayCells, weekStart, reportIssue), reportIssue),
      );
    }
  }
  return nameCells;
}
