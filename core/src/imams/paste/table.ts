import type { Cell, PasteIssue } from './cells';
import { parseHeading, parsePrayer, type Heading } from './vocabulary';

export interface LabelledCell extends Cell {
  heading: Heading;
}

/** A pasted table, independent of its orientation. */
export interface Table {
  /** The cells above the header. */
  titleCells: Cell[];
  /** Each record belongs to one day. */
  records: LabelledCell[][];
  /** Whether a record without a day cell belongs to the preceding record's day. */
  hasMergedDays: boolean;
  issues: PasteIssue[];
}

function isRowNumber(cell: Cell): boolean {
  return /^\d{1,2}\.?$/.test(cell.text);
}

function isListHeader(headings: (Heading | undefined)[]): boolean {
  return (
    headings.some((heading) => heading?.kind === 'day') &&
    headings.some((heading) => heading?.kind === 'prayer') &&
    headings.some((heading) => heading?.kind === 'name' && !heading.prayer)
  );
}

function isGridHeader(headings: (Heading | undefined)[]): boolean {
  const prayers = headings.flatMap((heading) => (heading?.kind === 'name' && heading.prayer) || []);
  const hasDayHeading = headings.some((heading) => heading?.kind === 'day');
  // "Friday" and "Jumaat" name a weekday as well as a prayer, so they also occur in a row of days.
  if (prayers.every((prayer) => prayer === 'jumuah')) {
    return prayers.length > 0 && hasDayHeading && headings.every(Boolean);
  }
  return prayers.length > 1 || hasDayHeading;
}

/** In a grid, every name column must identify its prayer. "Khatib" alone implies Jumu'ah. */
function parseGridHeading(text: string): Heading | undefined {
  const heading = parseHeading(/^kh[ao]t(i|ee)b$/i.test(text) ? 'jumuah' : text);
  return heading?.kind === 'name' && !heading.prayer ? undefined : heading;
}

/** Reads a table with one record per row. */
function readRowRecords(
  header: Cell[],
  body: Cell[][],
  isList: boolean,
): Omit<Table, 'titleCells'> {
  const issues: PasteIssue[] = [];
  const headings = new Map<number, Heading>();
  for (const cell of header) {
    const heading = isList ? parseHeading(cell.text) : parseGridHeading(cell.text);
    if (!heading) issues.push({ ...cell, code: 'unknownHeading' });
    headings.set(cell.column, heading ?? { kind: 'ignored' });
  }

  const firstColumn = header[0]!.column;
  const records = body.map((cells) =>
    cells.flatMap((cell): LabelledCell[] => {
      const heading = headings.get(cell.column);
      if (heading) return [{ ...cell, heading }];
      // Day and row number columns at the start of a table often have no heading.
      if (cell.column < firstColumn) {
        return isRowNumber(cell) ? [] : [{ ...cell, heading: { kind: 'day' } }];
      }
      issues.push({ ...cell, code: 'missingHeading' });
      return [];
    }),
  );
  return { records, hasMergedDays: isList, issues };
}

/** Reads a table with one record per column: days across `header`, prayers down the side. */
function readColumnRecords(
  header: Cell[],
  body: Cell[][],
  labelColumn: number,
): Omit<Table, 'titleCells'> {
  const issues: PasteIssue[] = [];
  const records = new Map<number, LabelledCell[]>();
  for (const cell of header.filter(({ column }) => column !== labelColumn)) {
    const kind = parseHeading(cell.text)?.kind === 'ignored' ? 'ignored' : 'day';
    records.set(cell.column, [{ ...cell, heading: { kind } }]);
  }

  for (const cells of body) {
    const label = cells.find(({ column }) => column === labelColumn);
    const heading = label && parseGridHeading(label.text);
    if (label && !heading) {
      issues.push({ ...label, code: 'unknownPrayer' });
      continue;
    }
    for (const cell of cells.filter(({ column }) => column !== labelColumn)) {
      const record = records.get(cell.column);
      if (record && heading) record.push({ ...cell, heading });
      else if (!isRowNumber(cell))
        issues.push({ ...cell, code: heading ? 'missingDay' : 'missingPrayer' });
    }
  }
  const dayRecords = [...records.values()].filter(([cell]) => cell?.heading.kind === 'day');
  return { records: dayRecords, hasMergedDays: false, issues };
}

function joinCellText(cells: Cell[]): string {
  return cells.map(({ text }) => text.toLowerCase()).join('\t');
}

function splitAtHeader(
  rows: Cell[][],
  headerIndex: number,
): { titleCells: Cell[]; header: Cell[]; body: Cell[][] } {
  const header = rows[headerIndex]!;
  const headerText = joinCellText(header);
  return {
    titleCells: rows.slice(0, headerIndex).flat(),
    header,
    // A table copied from several pages repeats its header.
    body: rows.slice(headerIndex + 1).filter((cells) => joinCellText(cells) !== headerText),
  };
}

function findRowTable(rows: Cell[][]): Table | undefined {
  for (const [index, cells] of rows.entries()) {
    const headings = cells.map(({ text }) => parseHeading(text));
    if (isListHeader(headings) || isGridHeader(headings)) {
      const { titleCells, header, body } = splitAtHeader(rows, index);
      return { titleCells, ...readRowRecords(header, body, isListHeader(headings)) };
    }
  }
  return undefined;
}

function isDailyPrayerLabel({ text }: Cell): boolean {
  const prayer = parsePrayer(text);
  return prayer !== undefined && prayer !== 'jumuah';
}

/** The header is the row above the first prayer label. */
function findColumnTable(rows: Cell[][]): Table | undefined {
  const labelColumn = rows.flat().find(isDailyPrayerLabel)?.column;
  if (labelColumn === undefined) return undefined;
  const headerIndex =
    rows.findIndex((cells) =>
      cells.some(({ column, text }) => column === labelColumn && parsePrayer(text)),
    ) - 1;
  if (!rows[headerIndex]?.some(({ column }) => column !== labelColumn)) return undefined;
  const { titleCells, header, body } = splitAtHeader(rows, headerIndex);
  return { titleCells, ...readColumnRecords(header, body, labelColumn) };
}

/** Locates the header in `rows` and labels each cell below it. Undefined if there is no header. */
export function findTable(rows: Cell[][]): Table | undefined {
  return findRowTable(rows) ?? findColumnTable(rows);
}
