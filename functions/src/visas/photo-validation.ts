import { isPhotoLargeEnough, MAX_PHOTO_BASE64_LENGTH } from '@marhala/core/visa';
import ExifReader from 'exifreader';
import { decode } from 'jpeg-js';

const DECODE_LIMITS = { maxResolutionInMP: 4, maxMemoryUsageInMB: 128 };
const UPRIGHT_ORIENTATION = 1;

/** Whether `jpegBase64` is a complete, upright JPEG within the size limits, with no GPS tags. */
export function isValidVisaPhoto(jpegBase64: string): boolean {
  if (jpegBase64.length > MAX_PHOTO_BASE64_LENGTH) return false;
  const bytes = Buffer.from(jpegBase64, 'base64');
  try {
    const image = decode(bytes, DECODE_LIMITS);
    const { exif, gps } = ExifReader.load(bytes, { expanded: true });
    const orientation = exif?.Orientation?.value ?? UPRIGHT_ORIENTATION;
    return isPhotoLargeEnough(image) && orientation === UPRIGHT_ORIENTATION && !gps;
  } catch {
    return false;
  }
}
