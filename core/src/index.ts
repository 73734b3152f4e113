// The stable API. The app imports by subpath instead, so each screen bundles only what it uses.
export { parseAmount } from './money';
export { placeAt, searchCities } from './places';
export { planItinerary } from './planner';
export { prayerDay } from './prayer';
export { qiblaBearing } from './qibla';
