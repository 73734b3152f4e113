import { getCountryName, JAKIM_ZONES, placeAt, searchCities } from '.';
import fitted from '../prayer/fitted-offsets.json';
import { offsetMinutes } from '../time';
import { CITY_ALIASES } from './aliases';
import { CITIES } from './cities';

describe('placeAt', () => {
  test.each([
    ['Kuala Selangor', 8, 3.34, 101.25],
    ['Tumpat', 8, 6.199, 102.169],
    ['Sri Aman', 8, 1.237, 111.462],
    ['Batam', 7, 1.13, 104.05],
    ['Banyuwangi', 7, -8.22, 114.37],
    ['Denpasar', 8, -8.67, 115.21],
    ['Jayapura', 9, -2.5337, 140.7181],
    ['Narathiwat', 7, 6.426, 101.823],
    ['Dubai', 4, 25.25, 55.36],
  ])('%s is at UTC+%i', (_, hours, latitude, longitude) => {
    const { timeZone } = placeAt({ latitude, longitude });
    expect(offsetMinutes(Date.UTC(2027, 0, 1), timeZone)).toBe(hours * 60);
  });

  test.each([
    ['Putrajaya', 'WLY01', 2.926, 101.696],
    ['Petaling Jaya', 'SGR03', 3.107, 101.606],
    ['Pulau Tioman', 'PHG01', 2.79, 104.17],
    ['Genting Highlands', 'PHG06', 3.424, 101.793],
    ['Taiping, below Bukit Larut,', 'PRK06', 4.855, 100.77],
    ['Kuching', 'SWK12', 1.56, 110.345],
  ])('%s is in JAKIM zone %s', (_, expected, latitude, longitude) => {
    expect(placeAt({ latitude, longitude }).jakimZone).toBe(expected);
  });

  test('the two ends of the Johor causeway are in different countries', () => {
    expect(placeAt({ latitude: 1.462, longitude: 103.764 }).country).toBe('MY');
    expect(placeAt({ latitude: 1.443, longitude: 103.769 }).country).toBe('SG');
  });

  test('a position in a city is named after the city, not its nearest suburb', () => {
    expect(placeAt({ latitude: 3.128, longitude: 101.679 }).name).toBe('Kuala Lumpur');
  });

  test('Mina is named Makkah', () => {
    expect(placeAt({ latitude: 21.413, longitude: 39.893 }).name).toBe('Makkah');
  });

  test('a position on the open sea is named by its coordinates', () => {
    expect(placeAt({ latitude: 0, longitude: -30 }).name).toBe('0.00°, -30.00°');
  });
});

describe('searchCities', () => {
  test.each([
    ['case', 'JAKARTA', 'Jakarta'],
    ['accents', 'sao paulo', 'São Paulo'],
    ['spacing', ' kualalumpur ', 'Kuala Lumpur'],
    ['an English name', 'Mecca', 'Makkah'],
    ['a Malay name', 'mekah', 'Makkah'],
    ['a name that other towns share', 'Medina', 'Madinah'],
    ['a nickname', 'jogja', 'Yogyakarta'],
    ['a wrong letter', 'kuala lumpor', 'Kuala Lumpur'],
    ['a missing letter', 'surabya', 'Surabaya'],
    ['swapped letters', 'bandnug', 'Bandung'],
    ['a prefix', 'johor b', 'Johor Bahru'],
    ['a last word', 'kinabalu', 'Kota Kinabalu'],
    ['a country after a comma', 'Ipoh, Malaysia', 'Ipoh'],
  ])('accepts %s: %p finds %s first', (_, query, expected) => {
    expect(searchCities(query)[0].name).toBe(expected);
  });

  test('the larger of two cities with the same name is first', () => {
    expect(searchCities('london')[0].country).toBe('GB');
  });

  test.each(['', '  ', '?!', 'qqqqzzzz'])('%p finds nothing', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('city data', () => {
  const zoneCodes = new Set(JAKIM_ZONES.map((zone) => zone.code));

  test('Malaysian towns cover exactly the JAKIM zones', () => {
    const towns = CITIES.filter((city) => city.area.country === 'MY');
    expect(new Set(towns.map((town) => town.area.jakimZone))).toEqual(zoneCodes);
  });

  test('every JAKIM zone has a calibration', () => {
    expect(new Set(Object.keys({ ...fitted.jakim2026, ...fitted.jakim2027 }))).toEqual(zoneCodes);
  });

  test('every alias refers to a listed city', () => {
    const cityKeys = new Set(CITIES.map((city) => `${city.area.country}:${city.name}`));
    expect(Object.keys(CITY_ALIASES).filter((key) => !cityKeys.has(key))).toEqual([]);
  });

  test('country names are translated', () => {
    expect(getCountryName('SA', 'ms')).toBe('Arab Saudi');
  });
});
