import { createImage, GPS_EXIF } from '../../../test/support/images';
import { isValidVisaPhoto } from './photo-validation';

const toBase64 = async (image) => (await image.toBuffer()).toString('base64');

test('accepts a 600 x 600 JPEG', async () => {
  expect(isValidVisaPhoto(await toBase64(createImage(600, 600).jpeg()))).toBe(true);
});

test.each([
  ['a JPEG 599 pixels high', createImage(900, 599).jpeg()],
  ['a PNG', createImage(600, 600).png()],
  ['a JPEG with GPS tags', createImage(600, 600).withExif(GPS_EXIF).jpeg()],
  ['a JPEG with a rotation tag', createImage(600, 600).withMetadata({ orientation: 6 }).jpeg()],
  ['a JPEG over 700 KB', createImage(1200, 1200, { noisy: true }).jpeg({ quality: 100 })],
])('rejects %s', async (_description, image) => {
  expect(isValidVisaPhoto(await toBase64(image))).toBe(false);
});

test('rejects a truncated JPEG', async () => {
  const jpegBase64 = await toBase64(createImage(600, 600, { noisy: true }).jpeg());
  expect(isValidVisaPhoto(jpegBase64.slice(0, 20_000))).toBe(false);
});
