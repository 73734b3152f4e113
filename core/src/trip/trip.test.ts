import { getSeasonNotices, splitNights, tripSchema, validateTrip } from '.';
import { createTrip } from '../../../test/support/trips';
import { toGregorianDate } from '../hijri';
import { getProblemText } from '../trip-text';

const MARCH_DATES = { arrival: '2027-03-01', departure: '2027-03-04' };

describe('validateTrip', () => {
  test.each([
    ['1 night too many', { ...MARCH_DATES, meccaNights: 2, medinaNights: 2 }],
    ['2 nights too few', { ...MARCH_DATES, meccaNights: 1, medinaNights: 0 }],
    ['Umrah needs at least 1 night in Makkah', { meccaNights: 0, medinaNights: 3 }],
    ['A trip can last up to 90 nights: 1 night too many', { meccaNights: 87, medinaNights: 4 }],
    ['Departure must be after arrival', { arrival: '2027-03-04', departure: '2027-03-04' }],
    ['Choose your arrival and departure dates', { departure: '2027-02-30' }],
    ['Enter a whole number of nights', { ...MARCH_DATES, meccaNights: 4, medinaNights: -1 }],
    ['Check the flight time', { landingTime: '24:00' }],
    [
      'These flights leave no time for Umrah',
      { meccaNights: 1, medinaNights: 0, landingTime: '23:30', takeoffTime: '09:00' },
    ],
    [
      'These flights leave no time for Umrah',
      {
        meccaNights: 1,
        medinaNights: 1,
        landingTime: '23:30',
        arrivalAirport: 'jeddah',
        takeoffTime: '00:30',
      },
    ],
  ])('reports "%s"', (expectedText, overrides) => {
    expect(getProblemText(validateTrip(createTrip(overrides)), 'en')).toBe(expectedText);
  });

  test('accepts flights that leave exactly enough time for Umrah', () => {
    // 23:30 + 2 h landing + 1:45 road + 1 h check-in + 3 h rites + 1:45 road + 4 h airport.
    const flights = { meccaNights: 1, medinaNights: 0, landingTime: '23:30' };
    expect(validateTrip(createTrip({ ...flights, takeoffTime: '13:00' }))).toBeNull();
    expect(validateTrip(createTrip({ ...flights, takeoffTime: '12:59' }))).not.toBeNull();
  });

  test('accepts an arrival in the past, so a trip under way can be planned', () => {
    expect(validateTrip(createTrip({ arrival: '2020-01-01' }))).toBeNull();
  });
});

test('tripSchema reports a wrong sum on the night count', () => {
  const { error } = tripSchema.safeParse(
    createTrip({ ...MARCH_DATES, meccaNights: 2, medinaNights: 2 }),
  );
  expect(error.issues).toMatchObject([{ message: 'tooManyNights', path: ['medinaNights'] }]);
});

test('splitNights gives a valid split of every length', () => {
  for (let nights = 1; nights <= 90; nights++) {
    const split = splitNights(nights);
    expect(split.meccaNights + split.medinaNights).toBe(nights);
    expect(validateTrip(createTrip(split))).toBeNull();
  }
});

describe('getSeasonNotices', () => {
  const getDate = (month, day) => toGregorianDate({ year: 1450, month, day });

  test.each([
    ['January 2027', '2027-01-10', '2027-01-19', []],
    ['1 to 4 March 2027', '2027-03-01', '2027-03-04', ['ramadan', 'lastTenNights']],
    ['a stay that reaches 1 Shawwal', '2027-03-09', '2027-03-12', ['eid']],
    ['a stay that ends on 1 May', '2031-04-28', '2031-05-01', ['summer']],
    ['entry on 15 Shawwal', getDate(10, 15), getDate(10, 25), []],
    ['entry on 16 Shawwal', getDate(10, 16), getDate(10, 25), ['hajjClosure']],
    ["a stay into Dhul Qa'dah", getDate(10, 10), getDate(11, 2), ['hajjClosure']],
    ['entry on 20 Dhul Hijjah', '2031-04-13', '2031-04-20', []],
  ])('%s', (_title, arrival, departure, expectedNotices) => {
    expect(getSeasonNotices(arrival, departure)).toEqual(expectedNotices);
  });
});
