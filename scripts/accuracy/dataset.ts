import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Coordinates, TimeName } from '@marhala/core/prayer';
import type { IsoDate } from '@marhala/core/time';
import Papa from 'papaparse';

/** Local `HH:MM` times. An empty string marks a misprint in the source. */
export type TimetableRow = Record<TimeName, string> & { date: IsoDate };

/** A position, and the official timetable that applies there. */
export interface ReferencePlace extends Coordinates {
  authority: string;
  name: string;
  timeZone: string;
  rows: TimetableRow[];
}

type PlaceColumn = 'authority' | 'place' | 'latitude' | 'longitude' | 'timeZone' | 'timetable';

/** Resolves a command-line argument against the directory in which npm was invoked. */
export function getPathArgument(index: number, usage: string): string {
  const argument = process.argv[2 + index];
  if (!argument) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function readCsv<Row>(...pathSegments: string[]): Row[] {
  const text = readFileSync(path.join(...pathSegments), 'utf8');
  return Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
}

export function readReferencePlaces(directory: string): ReferencePlace[] {
  return readCsv<Record<PlaceColumn, string>>(directory, 'places.csv').map((row) => ({
    authority: row.authority,
    name: row.place,
    latitude: Number(row.latitude),
    longitude: Number(row.longitude),
    timeZone: row.timeZone,
    rows: readCsv<TimetableRow>(directory, 'timetables', row.timetable),
  }));
}
