import { MAX_PHOTO_BASE64_LENGTH, roundCrop, type CropRect } from '@marhala/core/visa';
import { encodeCroppedJpeg, type LocalImage } from '@/platform/photos';

// Tried in order. At the smallest maxWidth, a passport page is still over 600 pixels high.
const ENCODINGS = [
  { maxWidth: 1500, quality: 0.85 },
  { maxWidth: 1200, quality: 0.7 },
  { maxWidth: 900, quality: 0.6 },
];

/** Returns the best base64 JPEG of `crop` that fits `MAX_PHOTO_BASE64_LENGTH`. */
export async function encodePhoto(image: LocalImage, crop: CropRect): Promise<string> {
  for (const encoding of ENCODINGS) {
    const jpegBase64 = await encodeCroppedJpeg(image, roundCrop(crop, image), encoding);
    if (jpegBase64.length <= MAX_PHOTO_BASE64_LENGTH) return jpegBase64;
  }
  throw new Error(`No encoding fits ${MAX_PHOTO_BASE64_LENGTH} base64 characters.`);
}
