import { searchGuides } from './search';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const EARLY_MARCH = { start: '2027-03-01', end: '2027-03-10' };
const EMPTY_FILTER = { language: null, dates: null, minRating: null, maxDailyRateCents: null };
const GUIDES = [
  {
    id: 'unrated',
    languages: ['ms'],
    rating: 0,
    reviewCount: 0,
    dailyRateCents: 20_000,
    freeRanges: [MARCH],
  },
  {
    id: 'popular',
    languages: ['id'],
    rating: 4.46,
    reviewCount: 50,
    dailyRateCents: 50_000,
    freeRanges: [],
  },
  {
    id: 'topRated',
    languages: ['ms', 'id'],
    rating: 5,
    reviewCount: 3,
    dailyRateCents: 30_000,
    freeRanges: [EARLY_MARCH],
  },
];

function searchIds(filter, sortOrder = 'rating') {
  return searchGuides(GUIDES, { ...EMPTY_FILTER, ...filter }, sortOrder).map(({ id }) => id);
}

test('the language filter keeps guides who speak it', () => {
  expect(searchIds({ language: 'id' })).toEqual(['topRated', 'popular']);
});

test('the date filter requires every day to be free', () => {
  expect(searchIds({ dates: { start: '2027-03-09', end: '2027-03-11' } })).toEqual(['unrated']);
});

test('the rating filter compares the displayed, rounded rating', () => {
  expect(searchIds({ minRating: 4.5 })).toEqual(['topRated', 'popular']);
});

test('the price filter includes its maximum', () => {
  expect(searchIds({ maxDailyRateCents: 30_000 })).toEqual(['topRated', 'unrated']);
});

test('a guide must match every filter', () => {
  expect(searchIds({ language: 'id', maxDailyRateCents: 30_000 })).toEqual(['topRated']);
});

test.each([
  ['rating', ['topRated', 'popular', 'unrated']],
  ['reviewCount', ['popular', 'topRated', 'unrated']],
  ['lowestPrice', ['unrated', 'topRated', 'popular']],
  ['highestPrice', ['popular', 'topRated', 'unrated']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(searchIds({}, sortOrder)).toEqual(expectedIds);
});
