export { parseAmount } from './money';
export { placeAt, searchCities } from './places';
export { prayerDay } from './prayer';
export { planItinerary } from './planner';
