export const PHOTO_KINDS = ['passportPhoto', 'portrait'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const MIN_PHOTO_PIXELS = 600;

/** Below the 2 MB visa limit, because the base64 text must fit a 1 MiB Firestore document. */
const MAX_PHOTO_BYTES = 700_000;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

/** Width over height. A passport page is 125 x 88 mm. */
export const PHOTO_ASPECT_RATIOS: Record<PhotoKind, number> = {
  passportPhoto: 125 / 88,
  portrait: 1,
};

export interface VisaPhoto {
  jpegBase64: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export function isPhotoLargeEnough({ width, height }: ImageSize): boolean {
  return Math.min(width, height) >= MIN_PHOTO_PIXELS;
}
