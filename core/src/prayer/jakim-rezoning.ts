import type { IsoDate } from '../time';

/**
 * On this date Selangor changed from 3 zones to 9 and Sarawak from 9 to 12, reusing the codes, and
 * the timetable of WLY01 (Kuala Lumpur) was recalculated.
 */
export const REZONING_DATE: IsoDate = '2027-01-01';

/** Maps each revised zone to the zone that contained it before `REZONING_DATE`. */
export const PREVIOUS_ZONES: Record<string, string> = {
  SGR01: 'SGR01',
  SGR02: 'SGR01',
  SGR03: 'SGR01',
  SGR04: 'SGR01',
  SGR05: 'SGR01',
  SGR06: 'SGR02',
  SGR07: 'SGR02',
  SGR08: 'SGR03',
  SGR09: 'SGR03',
  SWK01: 'SWK01',
  SWK02: 'SWK09',
  SWK03: 'SWK01',
  SWK04: 'SWK03',
  SWK05: 'SWK02',
  SWK06: 'SWK03',
  SWK07: 'SWK04',
  SWK08: 'SWK04',
  SWK09: 'SWK05',
  SWK10: 'SWK06',
  SWK11: 'SWK07',
  SWK12: 'SWK08',
  WLY01: 'WLY01',
};

/** Returns the code under which JAKIM published the timetable of `currentZone` on `date`. */
export function getJakimZoneOnDate(currentZone: string, date: IsoDate): string {
  return date < REZONING_DATE ? (PREVIOUS_ZONES[currentZone] ?? currentZone) : currentZone;
}
