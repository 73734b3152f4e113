import { readdirSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@marhala/core/account';
import { getDistanceKm, type Place } from '@marhala/core/prayer';
import {
  DETAILED_COUNTRIES,
  type Area,
  type CityData,
  type CityRow,
} from '../../core/src/places/city-row';
import { JAKIM_ZONES } from '../../core/src/places/jakim-zones';
import { fromRoot } from '../lib/paths';
import {
  readDetailedTowns,
  readRegionNames,
  readWorldTowns,
  SAME_TOWN_DISTANCE_KM,
  type Town,
} from './geography/geonames';
import { getProvince, isHighlandTown } from './geography/indonesia';
import {
  EXTRA_MALAYSIAN_TOWNS,
  getJakimZone,
  getMalaysianTimeZone,
  MALAYSIAN_TOWN_RENAMES,
} from './geography/malaysia';
import { selectWorldTowns } from './geography/world';

interface CityRecord extends Pick<Place, 'name' | 'latitude' | 'longitude'> {
  area: Area;
  population: number;
  radiusKm?: number;
}

const OUTPUT_PATH = 'core/src/places/cities.generated.ts';

const SINGLE_TIME_ZONES: Record<string, string> = {
  SA: 'Asia/Riyadh',
  SG: 'Asia/Singapore',
  BN: 'Asia/Brunei',
};
/** Countries in which city names repeat often enough to need the state beside them. */
const COUNTRIES_WITH_REGIONS = ['US', 'CA', 'AU', 'BR', 'MX', 'CN', 'IN', 'RU', 'PH', 'JP'];

function getMalaysianArea(jakimZone: string): Area {
  const region = JAKIM_ZONES.find((zone) => zone.code === jakimZone)?.state;
  return { country: 'MY', timeZone: getMalaysianTimeZone(jakimZone), region, jakimZone };
}

function toDetailedRecord(town: Town): CityRecord {
  const { name, country, admin1, admin2 } = town;
  switch (country) {
    case 'MY':
      return {
        ...town,
        name: MALAYSIAN_TOWN_RENAMES[name] ?? name,
        area: getMalaysianArea(getJakimZone(name, admin2)),
      };
    case 'ID':
      return {
        ...town,
        area: { country, ...getProvince(admin1), isHighland: isHighlandTown(name, admin2) },
      };
    default:
      return { ...town, area: { country, timeZone: SINGLE_TIME_ZONES[country]! } };
  }
}

function collectRecords(): CityRecord[] {
  const worldTowns = readWorldTowns();
  const detailedTowns = readDetailedTowns(DETAILED_COUNTRIES, worldTowns);
  const otherTowns = worldTowns.filter((town) => !DETAILED_COUNTRIES.includes(town.country));
  const regionNames = readRegionNames();
  return [
    ...detailedTowns.map(toDetailedRecord),
    ...EXTRA_MALAYSIAN_TOWNS.map(([name, zone, latitude, longitude, radiusKm]) => ({
      name,
      latitude,
      longitude,
      radiusKm,
      population: 0,
      area: getMalaysianArea(zone),
    })),
    ...selectWorldTowns(otherTowns, detailedTowns).map(({ country, timeZone, ...town }) => {
      const hasRegion = COUNTRIES_WITH_REGIONS.includes(country);
      const region = hasRegion ? regionNames.get(`${country}.${town.admin1}`) : undefined;
      return { ...town, area: { country, timeZone, region } };
    }),
  ];
}

/** Keeps the first of several records of the same town. */
function removeDuplicates(records: CityRecord[]): CityRecord[] {
  const recordsByName = new Map<string, CityRecord[]>();
  return records.filter((record) => {
    const key = `${record.area.country}:${record.name}`;
    const namesakes = recordsByName.get(key) ?? [];
    recordsByName.set(key, [...namesakes, record]);
    return namesakes.every((other) => getDistanceKm(record, other) >= SAME_TOWN_DISTANCE_KM);
  });
}

/** Hermes has no `Intl.DisplayNames`, so the names are resolved here. */
function getCountryNames(country: string): Record<string, string> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country,
    ]),
  );
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function encodeRecords(records: CityRecord[]): CityData {
  const areas: Area[] = [];
  const areaIndexes = new Map<string, number>();
  const countryNames: CityData['countryNames'] = {};
  const rows = records.map(({ name, latitude, longitude, area, population, radiusKm }) => {
    const areaKey = JSON.stringify(area);
    if (!areaIndexes.has(areaKey)) {
      areaIndexes.set(areaKey, areas.length);
      areas.push(area);
    }
    countryNames[area.country] ??= getCountryNames(area.country);
    const row: CityRow = [
      name,
      roundDegrees(latitude),
      roundDegrees(longitude),
      areaIndexes.get(areaKey)!,
      Math.round(population / 1000),
    ];
    if (radiusKm) row.push(radiusKm);
    return row;
  });
  return { areas, rows, countryNames };
}

function getModifiedTime(relativePath: string): number {
  return statSync(fromRoot(relativePath), { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isOutputCurrent(): boolean {
  const geographyDirectory = 'scripts/content/geography';
  const inputPaths = [
    'package-lock.json',
    'scripts/content/places.ts',
    'core/src/places/city-row.ts',
    'core/src/places/jakim-zones.ts',
    ...readdirSync(fromRoot(geographyDirectory)).map((name) => `${geographyDirectory}/${name}`),
  ];
  return inputPaths.every((path) => getModifiedTime(path) < getModifiedTime(OUTPUT_PATH));
}

export async function writePlaces(): Promise<void> {
  if (isOutputCurrent()) return;
  const records = removeDuplicates(collectRecords().sort((a, b) => b.population - a.population));
  // JSON.parse loads faster than an object literal, and TypeScript does not check its content.
  const jsonLiteral = JSON.stringify(JSON.stringify(encodeRecords(records)));
  await writeFile(
    fromRoot(OUTPUT_PATH),
    `// Generated by scripts/content/places.ts from GeoNames (CC BY 4.0).
import type { CityData } from './city-row';

export const CITY_DATA: CityData = JSON.parse(${jsonLiteral});
`,
  );
}
