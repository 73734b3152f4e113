import fc from 'fast-check';
import { createInitialCrop, moveCrop, roundCrop, zoomCrop } from './crop';
import { PHOTO_ASPECT_RATIOS } from './photo';

const sideLength = fc.integer({ min: 600, max: 9000 });
const gesture = fc.record({
  zoomFactor: fc.double({ min: 0.1, max: 10, noNaN: true }),
  deltaX: fc.integer({ min: -9000, max: 9000 }),
  deltaY: fc.integer({ min: -9000, max: 9000 }),
});
const editedCrop = fc
  .record({
    image: fc.record({ width: sideLength, height: sideLength }),
    aspectRatio: fc.constantFrom(...Object.values(PHOTO_ASPECT_RATIOS)),
    gestures: fc.array(gesture),
  })
  .map(({ image, aspectRatio, gestures }) => {
    let crop = createInitialCrop(image, aspectRatio);
    for (const { zoomFactor, deltaX, deltaY } of gestures) {
      crop = moveCrop(zoomCrop(crop, image, zoomFactor), image, deltaX, deltaY);
    }
    return { image, crop: roundCrop(crop, image) };
  });

test('a crop stays inside the image after any gestures', () => {
  const property = fc.property(editedCrop, ({ image, crop }) => {
    expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
    expect(crop.originX + crop.width).toBeLessThanOrEqual(image.width);
    expect(crop.originY + crop.height).toBeLessThanOrEqual(image.height);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a crop stays at least 600 x 600 after any gestures', () => {
  const property = fc.property(editedCrop, ({ crop }) => {
    expect(Math.min(crop.width, crop.height)).toBeGreaterThanOrEqual(600);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('the initial passport crop is page-shaped and centred', () => {
  const image = { width: 2500, height: 4000 };
  const crop = roundCrop(createInitialCrop(image, PHOTO_ASPECT_RATIOS.passportPhoto), image);
  expect(crop).toEqual({ originX: 0, originY: 1120, width: 2500, height: 1760 });
});
