import { placeAt } from '@marhala/core/places';
import { prayerDay, PRAYERS } from '@marhala/core/prayer';
import { clockIn, clockToMinutes } from '@marhala/core/time';
import { getPathArgument, readReferencePlaces, type ReferencePlace } from './dataset';
import { meetsThreshold, scoreErrors, THRESHOLDS, type Score } from './score';

const OUTLIER_WITHIN_ONE_MINUTE = 99;

/** Compares displayed clock times, so that a wrong time zone also counts as an error. */
function measureErrors({ latitude, longitude, rows }: ReferencePlace): number[] {
  const place = placeAt({ latitude, longitude });
  return rows.flatMap((row) => {
    const day = prayerDay(place, row.date);
    return PRAYERS.filter((prayer) => row[prayer]).map(
      (prayer) =>
        clockToMinutes(clockIn(day[prayer], place.timeZone)) - clockToMinutes(row[prayer]),
    );
  });
}

function formatScore({ withinOneMinute, early, exact }: Score): string[] {
  return [withinOneMinute, early, exact].map((percentage) => `${percentage.toFixed(2)}%`);
}

function printRow(label: string, cells: (string | number)[]): void {
  console.log(label.padEnd(22) + cells.map((cell) => String(cell).padStart(14)).join(''));
}

const directory = getPathArgument(0, 'npm run accuracy -- DIRECTORY');
const results = readReferencePlaces(directory).map((reference) => ({
  ...reference,
  errors: measureErrors(reference),
}));
if (results.length === 0) throw new Error(`places.csv in ${directory} has no rows`);

printRow('Authority', ['Times', 'Within 1 min', 'Early', 'Exact', 'Result']);
for (const authority of new Set(results.map((result) => result.authority))) {
  const authorityResults = results.filter((result) => result.authority === authority);
  const errors = authorityResults.flatMap((result) => result.errors);
  const score = scoreErrors(errors);
  const threshold = THRESHOLDS[authority];
  if (!threshold) throw new Error(`No threshold is defined for authority "${authority}"`);
  const hasPassed = meetsThreshold(score, threshold);
  if (!hasPassed) process.exitCode = 1;
  printRow(authority, [errors.length, ...formatScore(score), hasPassed ? 'pass' : 'FAIL']);

  for (const result of authorityResults) {
    const placeScore = scoreErrors(result.errors);
    if (placeScore.withinOneMinute >= OUTLIER_WITHIN_ONE_MINUTE) continue;
    printRow(`  ${result.name}`, [result.errors.length, ...formatScore(placeScore)]);
  }
}
