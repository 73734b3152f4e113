import { CATEGORIES } from './categories';
import { findResumeDua, isProgressExpired } from './progress';

function getLocalInstant(day, hour, minute) {
  return new Date(2027, 2, day, hour, minute).getTime();
}

describe('isProgressExpired', () => {
  test('keeps a daily count for the whole day', () => {
    expect(isProgressExpired('daily', getLocalInstant(1, 6, 0), getLocalInstant(1, 23, 0))).toBe(
      false,
    );
  });

  test("expires yesterday's morning set", () => {
    expect(isProgressExpired('morning', getLocalInstant(1, 7, 0), getLocalInstant(2, 6, 0))).toBe(
      true,
    );
  });

  test('keeps a count that runs across midnight', () => {
    expect(isProgressExpired('daily', getLocalInstant(1, 23, 58), getLocalInstant(2, 0, 5))).toBe(
      false,
    );
  });

  test('expires the after-prayer set between Maghrib and Isha', () => {
    expect(
      isProgressExpired('after-prayer', getLocalInstant(1, 19, 45), getLocalInstant(1, 20, 50)),
    ).toBe(true);
  });
});

describe('findResumeDua', () => {
  const { duas } = CATEGORIES['after-prayer'];

  test('returns a partly counted dua before the skipped ones', () => {
    expect(findResumeDua(duas, { 'prayer-tasbih': 12 }).id).toBe('prayer-tasbih');
  });

  test('returns the first skipped dua once the last is complete', () => {
    expect(findResumeDua(duas, { 'prayer-fajr-knowledge': 1 }).id).toBe('prayer-istighfar');
  });
});
