import Papa from 'papaparse';

/** `row` and `column` are 1-based positions in the pasted text, counting empty rows. */
export interface Cell {
  text: string;
  row: number;
  column: number;
}

export interface PasteIssue extends Cell {
  code:
    | 'malformedQuotes'
    | 'unknownHeading'
    | 'missingHeading'
    | 'invalidDay'
    | 'missingDay'
    | 'conflictingDay'
    | 'unknownPrayer'
    | 'missingPrayer'
    | 'notFriday'
    | 'notRamadan'
    | 'unknownMosque'
    | 'otherMosque'
    | 'invalidName'
    | 'nameTooLong'
    | 'conflictingName'
    | 'missingImam';
}

// Zero-width space, bidirectional controls and the byte-order mark.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

function normalizeCellText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Parses `text` into its non-empty cells, grouped by row. Empty rows are omitted. */
export function parseCells(
  text: string,
  delimiter: string,
): { rows: Cell[][]; issues: PasteIssue[] } {
  // Papa Parse accepts only one line ending per input.
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    transform: normalizeCellText,
  });
  const rows = data.map((values, rowIndex) =>
    values
      .map((value, columnIndex) => ({ text: value, row: rowIndex + 1, column: columnIndex + 1 }))
      .filter((cell) => cell.text !== ''),
  );
  // A malformed quote consumes the text after it, so only the first error has a reliable position.
  const malformedCell = errors[0] && rows[errors[0].row ?? 0]?.at(-1);
  return {
    rows: rows.filter((cells) => cells.length > 0),
    issues: malformedCell ? [{ ...malformedCell, code: 'malformedQuotes' }] : [],
  };
}
