// Regenerates core/src/prayer/fitted-offsets.json. docs/prayer-times.md describes the inputs.
import { writeFileSync } from 'node:fs';
import {
  MADINAH,
  MAKKAH,
  TIME_NAMES,
  type Coordinates,
  type Method,
  type Place,
} from '@marhala/core/prayer';
import { clockIn, dateIn, instantAt } from '@marhala/core/time';
import { format, resolveConfig } from 'prettier';
import {
  getSeasonalTerms,
  MUIS_POINT,
  UMM_AL_QURA_POINTS,
  type Calibration,
} from '../../core/src/prayer/calibration';
import { PREVIOUS_ZONES } from '../../core/src/prayer/jakim-rezoning';
import { calculateSolarTimes } from '../../core/src/prayer/solar-times';
import { fromRoot } from '../lib/paths';
import { getPathArgument, readCsv, type TimetableRow } from './dataset';
import { fitOffsets, type Sample } from './regression';

type PointRow = Record<'zone' | 'latitude' | 'longitude', string>;
/** The time columns are in epoch seconds. */
type DumpRow = Record<'zone' | 'fajar' | 'syuruk' | 'zohor' | 'asar' | 'maghrib' | 'isyak', string>;

const USAGE = 'npm run accuracy:fit -- DIRECTORY JAKIM_2027_CSV';
const MALAYSIA_TIME_ZONE = 'Asia/Kuala_Lumpur';
const SINGAPORE = { ...MUIS_POINT, name: 'Singapore', country: 'SG', timeZone: 'Asia/Singapore' };

const directory = getPathArgument(0, USAGE);
const dumpRows = readCsv<DumpRow>(getPathArgument(1, USAGE));

function read2026Timetable(name: string): TimetableRow[] {
  return readCsv(directory, 'timetables', `${name}-2026.csv`);
}

function read2027Timetable(zone: string): TimetableRow[] {
  const toClock = (seconds: string): string => clockIn(Number(seconds) * 1000, MALAYSIA_TIME_ZONE);
  return dumpRows
    .filter((row) => row.zone === zone)
    .map((row) => ({
      date: dateIn(Number(row.zohor) * 1000, MALAYSIA_TIME_ZONE),
      fajr: toClock(row.fajar),
      sunrise: toClock(row.syuruk),
      dhuhr: toClock(row.zohor),
      asr: toClock(row.asar),
      maghrib: toClock(row.maghrib),
      isha: toClock(row.isyak),
    }));
}

function toSamples(
  rows: TimetableRow[],
  place: Place,
  method: Method,
  point: Coordinates,
): Sample[] {
  if (rows.length < 365) throw new Error(`${place.name} has ${rows.length} rows; expected 365`);
  return rows.flatMap((row) => {
    const times = calculateSolarTimes(
      { place, date: row.date, method, asrSchool: 'standard' },
      { point },
    );
    return TIME_NAMES.filter((name) => row[name]).map((name) => ({
      name,
      terms: getSeasonalTerms(row.date),
      differenceSeconds: (instantAt(row.date, row[name], place.timeZone) - times[name]) / 1000,
    }));
  });
}

function fitJakimZone(zone: string, rows: TimetableRow[], point: Coordinates): Calibration {
  const place = {
    ...point,
    name: zone,
    country: 'MY',
    timeZone: MALAYSIA_TIME_ZONE,
    jakimZone: zone,
  };
  return { point, offsets: fitOffsets(toSamples(rows, place, 'jakim', point)) };
}

const jakim2026: Record<string, Calibration> = {};
for (const { zone, latitude, longitude } of readCsv<PointRow>(directory, 'jakim-fit.csv')) {
  const point = { latitude: Number(latitude), longitude: Number(longitude) };
  jakim2026[zone] = fitJakimZone(zone, read2026Timetable(`jakim-${zone.toLowerCase()}`), point);
}

// A revised zone keeps the previous zone's point; its offsets absorb the displacement.
const jakim2027: Record<string, Calibration> = {};
for (const [zone, previousZone] of Object.entries(PREVIOUS_ZONES)) {
  jakim2027[zone] = fitJakimZone(zone, read2027Timetable(zone), jakim2026[previousZone]!.point);
}

// Jeddah is excluded, so that it tests how the fit generalises to other towns.
const ummAlQura = fitOffsets([
  ...toSamples(
    read2026Timetable('ummalqura-makkah'),
    MAKKAH,
    'ummAlQura',
    UMM_AL_QURA_POINTS.mecca,
  ),
  ...toSamples(
    read2026Timetable('ummalqura-madinah'),
    MADINAH,
    'ummAlQura',
    UMM_AL_QURA_POINTS.medina,
  ),
]);
const muis = fitOffsets(
  toSamples(read2026Timetable('muis-singapore'), SINGAPORE, 'muis', MUIS_POINT),
);

const outputPath = fromRoot('core/src/prayer/fitted-offsets.json');
const json = JSON.stringify({ ummAlQura, muis, jakim2026, jakim2027 });
void resolveConfig(outputPath)
  .then((options) => format(json, { ...options, filepath: outputPath }))
  .then((formattedJson) => writeFileSync(outputPath, formattedJson));
