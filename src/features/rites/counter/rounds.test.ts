import { getGuidanceKey, getSaiDestination, ROUND_NUMBERS } from './rounds';

test("the odd lengths of Sa'i end at Marwah", () => {
  expect(ROUND_NUMBERS.filter((length) => getSaiDestination(length) === 'marwah')).toEqual([
    1, 3, 5, 7,
  ]);
});

test('raml ends with the third round of the Umrah Tawaf', () => {
  expect([getGuidanceKey('tawaf', 2), getGuidanceKey('tawaf', 3)]).toEqual([
    'tawafRaml',
    'tawafWalk',
  ]);
});

test('the farewell Tawaf has no raml', () => {
  const guidanceKeys = [0, 1, 2].map((completedRounds) =>
    getGuidanceKey('farewell-tawaf', completedRounds),
  );
  expect(guidanceKeys).toEqual(['farewellStart', 'tawafWalk', 'tawafWalk']);
});
