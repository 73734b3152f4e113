import { CATEGORIES, getSuggestedCategoryId } from './categories';

test('the categories together hold all 65 duas', () => {
  const duaIds = Object.values(CATEGORIES).flatMap(({ duas }) => duas.map(({ id }) => id));
  expect(new Set(duaIds).size).toBe(65);
});

test.each([
  ['morning', 3],
  ['after-prayer', 1],
])('the %s set repeats Al-Ikhlas %d time(s)', (categoryId, expectedCount) => {
  const ikhlas = CATEGORIES[categoryId].duas.find(({ id }) => id === 'ikhlas');
  expect(ikhlas.repeatCount).toBe(expectedCount);
});

test.each([
  [6, 'morning'],
  [13, 'after-prayer'],
  [17, 'evening'],
])('at hour %d the suggested set is %s', (hour, expectedId) => {
  expect(getSuggestedCategoryId(hour)).toBe(expectedId);
});
