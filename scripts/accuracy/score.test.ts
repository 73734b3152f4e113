import { meetsThreshold, scoreErrors, THRESHOLDS } from './score';

test('errors are scored as percentages', () => {
  expect(scoreErrors([0, 0, 1, -2])).toEqual({ withinOneMinute: 75, early: 25, exact: 50 });
});

test('a score equal to the threshold passes', () => {
  expect(meetsThreshold(THRESHOLDS.JAKIM, THRESHOLDS.JAKIM)).toBe(true);
});

test.each([{ withinOneMinute: 99.7 }, { early: 1.1 }, { exact: 69 }])('%o fails', (override) => {
  expect(meetsThreshold({ ...THRESHOLDS.JAKIM, ...override }, THRESHOLDS.JAKIM)).toBe(false);
});

test('an empty timetable fails', () => {
  expect(meetsThreshold(scoreErrors([]), THRESHOLDS.JAKIM)).toBe(false);
});
