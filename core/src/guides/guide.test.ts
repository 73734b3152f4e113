import fc from 'fast-check';
import { addRating } from './guide';

test('adding ratings one at a time gives their exact mean', () => {
  const starLists = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, size: 'large' });
  fc.assert(
    fc.property(starLists, (starList) => {
      const starTotal = starList.reduce((sum, stars) => sum + stars);
      expect(starList.reduce(addRating, { rating: 0, reviewCount: 0 })).toEqual({
        rating: starTotal / starList.length,
        reviewCount: starList.length,
      });
    }),
    { seed: 7 },
  );
});
