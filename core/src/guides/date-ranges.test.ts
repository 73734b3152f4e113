import fc from 'fast-check';
import { addDays, eachDate } from '../time';
import { applyAvailability, extendSelection, findNextFreeDate, isRangeFree } from './date-ranges';

const TODAY = '2028-02-15';
const getDate = (dayOffset) => addDays(TODAY, dayOffset);
const getRange = (startOffset, endOffset) => ({
  start: getDate(startOffset),
  end: getDate(endOffset),
});

test('after any sequence of changes, a range is free exactly when each of its days is', () => {
  const dayOffset = fc.nat(20);
  const change = fc.record({ date: dayOffset.map(getDate), free: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(fc.array(change)),
      dayOffset,
      fc.nat(3),
      (batches, startOffset, extraDays) => {
        const freeRanges = batches.reduce(
          (ranges, changes) => applyAvailability(ranges, changes, TODAY),
          [],
        );
        const freeByDate = new Map(batches.flat().map(({ date, free }) => [date, free]));
        const range = getRange(startOffset, startOffset + extraDays);
        const expected = eachDate(range.start, range.end).every((date) => freeByDate.get(date));
        expect(isRangeFree(freeRanges, range)).toBe(expected);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('freeing the day between two ranges merges them', () => {
  const changes = [{ date: getDate(3), free: true }];
  expect(applyAvailability([getRange(0, 2), getRange(4, 20)], changes, TODAY)).toEqual([
    getRange(0, 20),
  ]);
});

test('applyAvailability drops past dates', () => {
  expect(applyAvailability([getRange(-9, -5), getRange(-2, 2)], [], TODAY)).toEqual([
    getRange(0, 2),
  ]);
});

test.each([
  ['today inside a range', [getRange(-3, 2)], TODAY],
  ['the start of a later range', [getRange(-5, -1), getRange(4, 6)], getDate(4)],
  ['null when every range has passed', [getRange(-5, -1)], null],
])('findNextFreeDate returns %s', (_description, freeRanges, expected) => {
  expect(findNextFreeDate(freeRanges, TODAY)).toBe(expected);
});

test.each([
  ['a first tap selects one day', null, 5, getRange(5, 5)],
  ['a later day ends the range', getRange(5, 5), 8, getRange(5, 8)],
  ['an earlier day starts the range', getRange(5, 5), 2, getRange(2, 5)],
  ['the same day clears the selection', getRange(5, 5), 5, null],
  ['the day after a range extends it', getRange(5, 8), 9, getRange(5, 9)],
  ['any other third tap starts again', getRange(5, 8), 6, getRange(6, 6)],
])('extendSelection: %s', (_description, selection, dayOffset, expected) => {
  expect(extendSelection(selection, getDate(dayOffset))).toEqual(expected);
});
