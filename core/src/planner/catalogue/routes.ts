import type { City, PlaceId } from '../../trip';

/** Neighbours that share a day. A lower pace takes a prefix of `stops`. */
export interface Route {
  stops: PlaceId[];
  /** The shortest stay that includes this route. */
  minNights?: number;
}

interface CityProgramme {
  /** The first stop of each is one of the city's most valued sites, in order of value. */
  essentialRoutes: { stops: [PlaceId, ...PlaceId[]] }[];
  /** For the remaining days, in order of value. Climbs and a second Umrah are never listed. */
  optionalRoutes: Route[];
  /** Repeatable visits in the mosque, used in rotation. */
  worship: PlaceId[];
  nightPrayer: PlaceId;
  /** Seated, and possible at any hour. */
  seatedWorship: PlaceId[];
}

export const LIGHT_DAY_VISITS: PlaceId[] = ['birthplace-library', 'clock-tower-museum'];

export const PROGRAMMES: Record<City, CityProgramme> = {
  mecca: {
    essentialRoutes: [
      { stops: ['arafat', 'muzdalifah-mina', 'thawr-view'] },
      { stops: ['hira-district'] },
    ],
    optionalRoutes: [
      { stops: ['taif-ibn-abbas', 'taif-roses', 'taif-addas'], minNights: 6 },
      { stops: ['mualla', 'masjid-jinn'] },
      { stops: ['two-mosques-exhibition', 'hudaybiyyah'] },
      { stops: ['birthplace-library'] },
      { stops: ['clock-tower-museum'] },
      { stops: ['jeddah-corniche', 'jeddah-balad'], minNights: 12 },
      { stops: ['kakiyah-market'] },
    ],
    worship: [
      'haram-quran',
      'haram-dua',
      'extra-tawaf',
      'haram-night-prayer',
      'haram-study-circle',
      'haram-dzikir',
    ],
    nightPrayer: 'haram-night-prayer',
    seatedWorship: ['haram-quran', 'haram-dua', 'haram-study-circle'],
  },
  medina: {
    essentialRoutes: [
      { stops: ['rawdah'] },
      { stops: ['quba', 'date-farm', 'ghars-well'] },
      { stops: ['uhud', 'qiblatayn', 'khandaq'] },
      { stops: ['baqi', 'ijabah'] },
    ],
    optionalRoutes: [
      { stops: ['qiblatayn', 'khandaq'] },
      { stops: ['ghamamah', 'saqifah'] },
      { stops: ['seerah-museum'] },
      { stops: ['badr'], minNights: 8 },
      { stops: ['date-market'] },
      { stops: ['quran-complex'] },
      { stops: ['dar-al-madinah'] },
      { stops: ['date-farm', 'ghars-well'] },
      { stops: ['railway-museum'] },
    ],
    worship: [
      'nabawi-quran',
      'nabawi-dua',
      'nabawi-dzikir',
      'nabawi-study-circle',
      'nabawi-night-prayer',
      'greeting',
    ],
    nightPrayer: 'nabawi-night-prayer',
    seatedWorship: ['nabawi-quran', 'nabawi-dua', 'nabawi-study-circle'],
  },
};
