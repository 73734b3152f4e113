import fc from 'fast-check';
import { mergePages, PAGE_SIZE } from './merge-pages';

function createQuery(collection, createdTimes, overrides = {}) {
  return {
    source: { collection },
    data: createdTimes?.map((createdAt, index) => ({ id: String(index), createdAt })),
    status: 'live',
    savedAt: undefined,
    hasMore: false,
    isLoadingMore: false,
    loadMore: jest.fn(),
    ...overrides,
  };
}

const listCreatedTimes = (merged) => merged.data.map(({ order }) => order.createdAt);
const sortDescending = (numbers) => [...numbers].sort((first, second) => second - first);

test('orders older than a truncated query are withheld', () => {
  const merged = mergePages([
    createQuery('donations', [90, 50], { hasMore: true }),
    createQuery('bookings', [70, 10]),
  ]);
  expect(listCreatedTimes(merged)).toEqual([90, 70, 50]);
});

test('older orders stay withheld while the next page loads', () => {
  const merged = mergePages([
    createQuery('donations', [90, 50], { isLoadingMore: true }),
    createQuery('bookings', [10]),
  ]);
  expect(listCreatedTimes(merged)).toEqual([90, 50]);
});

test('paging to the end lists every order once, newest first', () => {
  const createdTimes = fc.array(fc.nat(200), { maxLength: 60, size: 'max' }).map(sortDescending);
  fc.assert(
    fc.property(fc.array(createdTimes, { minLength: 1, maxLength: 6 }), (collections) => {
      const limits = collections.map(() => PAGE_SIZE);
      const mergeLoadedPages = () =>
        mergePages(
          collections.map((times, index) =>
            createQuery(`collection-${index}`, times.slice(0, limits[index]), {
              hasMore: times.length >= limits[index],
              loadMore: () => (limits[index] += PAGE_SIZE),
            }),
          ),
        );
      while (mergeLoadedPages().hasMore) mergeLoadedPages().loadMore();
      expect(listCreatedTimes(mergeLoadedPages())).toEqual(sortDescending(collections.flat()));
    }),
    { seed: 6 },
  );
});

test('there is no data until every query has responded', () => {
  const merged = mergePages([
    createQuery('donations', [90]),
    createQuery('bookings', undefined, { status: 'loading' }),
  ]);
  expect(merged).toMatchObject({ data: undefined, status: 'loading' });
});

test('offline, cached orders are listed with the oldest cache time', () => {
  const merged = mergePages([
    createQuery('donations', [90], { status: 'offline', savedAt: 500 }),
    createQuery('bookings', [70], { status: 'offline', savedAt: 400 }),
    createQuery('visaApplications', undefined, { status: 'offline' }),
  ]);
  expect(merged).toMatchObject({ data: { length: 2 }, status: 'offline', savedAt: 400 });
});

test('an uncached collection is not reported as empty', () => {
  const merged = mergePages([
    createQuery('donations', [], { status: 'offline', savedAt: 500 }),
    createQuery('visaApplications', undefined, { status: 'offline' }),
  ]);
  expect(merged.data).toBeUndefined();
});
