export { getCountryName, MAJOR_CITIES } from './cities';
export { JAKIM_ZONES } from './jakim-zones';
export { placeAt } from './place-at';
export { searchCities } from './search-cities';
