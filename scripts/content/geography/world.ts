import { getDistanceKm, type Coordinates } from '@marhala/core/prayer';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Town } from './geonames';

export interface ZonedTown extends Town {
  timeZone: string;
}

/** Node 20 has the accessor, and later versions have the method. */
interface LocaleWithTimeZones {
  timeZones?: string[];
  getTimeZones?(): string[] | undefined;
}

const MIN_POPULATION = 100_000;
const FAR_NORTH = { minLatitude: 63, minPopulation: 5_000 };
const GRID_CELL_DEGREES = 0.3;

const countryTimeZones = new Map<string, string[]>();
const canonicalTimeZones = new Map<string, string>();

function getCountryTimeZones(country: string): string[] {
  if (!countryTimeZones.has(country)) {
    const locale = new Intl.Locale(`und-${country}`) as LocaleWithTimeZones;
    countryTimeZones.set(country, locale.getTimeZones?.() ?? locale.timeZones ?? []);
  }
  return countryTimeZones.get(country)!;
}

function hasOwnCountryTimeZone({ country, timeZone }: ZonedTown): boolean {
  if (!canonicalTimeZones.has(timeZone)) {
    const options = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions();
    canonicalTimeZones.set(timeZone, options.timeZone);
  }
  return getCountryTimeZones(country).includes(canonicalTimeZones.get(timeZone)!);
}

/** The lookup grid assigns some border towns to the next country's time zone. */
function correctTimeZone(town: ZonedTown, verifiedTowns: ZonedTown[]): ZonedTown {
  if (hasOwnCountryTimeZone(town)) return town;
  const [nearest] = verifiedTowns
    .filter((other) => other.country === town.country)
    .map((other) => ({ timeZone: other.timeZone, distanceKm: getDistanceKm(town, other) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const timeZone = nearest?.timeZone ?? getCountryTimeZones(town.country)[0] ?? town.timeZone;
  return { ...town, timeZone };
}

function getCellKey({ latitude, longitude }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(latitude / GRID_CELL_DEGREES) + rowOffset;
  const column = Math.floor(longitude / GRID_CELL_DEGREES) + columnOffset;
  return `${row},${column}`;
}

function listSurroundingCellKeys(point: Coordinates): string[] {
  return [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => getCellKey(point, row, column)));
}

/**
 * Selects large cities, capitals, towns of the far north, the largest town of each time zone, and
 * every town just across a border from one of `detailedTowns`.
 */
export function selectWorldTowns(towns: Town[], detailedTowns: Town[]): ZonedTown[] {
  const zonedTowns = towns
    .map((town) => ({ ...town, timeZone: lookUpTimeZone(town.latitude, town.longitude) }))
    .sort((a, b) => a.population - b.population);
  const verifiedTowns = zonedTowns.filter(hasOwnCountryTimeZone);
  // Later, more populous towns overwrite earlier ones.
  const largestByTimeZone = new Map(verifiedTowns.map((town) => [town.timeZone, town]));
  const borderCellKeys = new Set(detailedTowns.flatMap(listSurroundingCellKeys));
  return zonedTowns
    .filter(
      (town) =>
        town.population >= MIN_POPULATION ||
        town.isCapital ||
        (town.latitude >= FAR_NORTH.minLatitude && town.population >= FAR_NORTH.minPopulation) ||
        largestByTimeZone.get(town.timeZone) === town ||
        borderCellKeys.has(getCellKey(town)),
    )
    .map((town) => correctTimeZone(town, verifiedTowns));
}
