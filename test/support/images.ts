import sharp from 'sharp';

export const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '3/1 8/1 20/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '101/1 41/1 13/1',
  },
};

/** A blue image. With `noisy`, random pixels instead, which compress worse than any photo. */
export function createImage(width, height, { noisy = false } = {}) {
  const noise = noisy ? { type: 'gaussian', mean: 128, sigma: 60 } : undefined;
  return sharp({ create: { width, height, channels: 3, background: '#3070c0', noise } });
}
