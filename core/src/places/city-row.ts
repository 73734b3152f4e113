/** The attributes that many cities share, stored once. */
export interface Area {
  country: string;
  timeZone: string;
  region?: string;
  jakimZone?: string;
  isHighland?: boolean;
}

export type CityRow = [
  name: string,
  latitude: number,
  longitude: number,
  areaIndex: number,
  populationThousands: number,
  /** Limits a summit's or an island's zone, which would otherwise extend to the lowland nearby. */
  radiusKm?: number,
];

/** The content of cities.generated.ts. */
export interface CityData {
  areas: Area[];
  /** Sorted by descending population. */
  rows: CityRow[];
  /** Keyed by ISO country code, then by language. */
  countryNames: Record<string, Record<string, string>>;
}

/** Countries whose every town is listed, with a time zone derived from its state or province. */
export const DETAILED_COUNTRIES = ['MY', 'ID', 'SA', 'SG', 'BN'];
