import { MIN_PHOTO_PIXELS, type ImageSize } from './photo';

/** A region of an image, in image pixels. Never taller than it is wide. */
export interface CropRect extends ImageSize {
  originX: number;
  originY: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The largest centred crop. `aspectRatio` is reduced if it would make the crop too short. */
export function createInitialCrop(image: ImageSize, aspectRatio: number): CropRect {
  const height = clampValue(image.width / aspectRatio, MIN_PHOTO_PIXELS, image.height);
  const width = Math.min(image.width, height * aspectRatio);
  return {
    originX: (image.width - width) / 2,
    originY: (image.height - height) / 2,
    width,
    height,
  };
}

export function moveCrop(
  crop: CropRect,
  image: ImageSize,
  deltaX: number,
  deltaY: number,
): CropRect {
  return {
    ...crop,
    originX: clampValue(crop.originX + deltaX, 0, image.width - crop.width),
    originY: clampValue(crop.originY + deltaY, 0, image.height - crop.height),
  };
}

/** Zooms about the centre. A `zoomFactor` above 1 zooms in, down to `MIN_PHOTO_PIXELS`. */
export function zoomCrop(crop: CropRect, image: ImageSize, zoomFactor: number): CropRect {
  const minScale = MIN_PHOTO_PIXELS / crop.height;
  const maxScale = Math.min(image.width / crop.width, image.height / crop.height);
  const scale = clampValue(1 / zoomFactor, minScale, maxScale);
  const resized = { ...crop, width: crop.width * scale, height: crop.height * scale };
  return moveCrop(
    resized,
    image,
    (crop.width - resized.width) / 2,
    (crop.height - resized.height) / 2,
  );
}

/** Rounds to whole pixels and stays inside `image`, as the native crop requires. */
export function roundCrop(crop: CropRect, image: ImageSize): CropRect {
  const rounded = {
    originX: Math.round(crop.originX),
    originY: Math.round(crop.originY),
    width: Math.round(crop.width),
    height: Math.round(crop.height),
  };
  return moveCrop(rounded, image, 0, 0);
}
