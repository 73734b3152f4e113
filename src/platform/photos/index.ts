import type { CropRect, ImageSize } from '@marhala/core/visa';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { deleteTemporaryFile } from './temporary-file';

export type PhotoSource = 'camera' | 'library';

export interface LocalImage extends ImageSize {
  uri: string;
}

const EDITING_QUALITY = 0.95;

const temporaryUris: string[] = [];

async function saveJpeg(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  const bitmap = await context.renderAsync();
  const result = await bitmap.saveAsync({ format: SaveFormat.JPEG, ...options });
  temporaryUris.push(result.uri);
  // A camera bitmap takes tens of megabytes of native memory, which JavaScript's GC does not see.
  context.release();
  bitmap.release();
  return result;
}

export async function requestCameraPermission(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/**
 * Resolves to an upright JPEG copy without EXIF data, or to null if the user cancels.
 * Rejects if the platform cannot decode the file.
 */
export async function pickImage(source: PhotoSource): Promise<LocalImage | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  temporaryUris.push(uri);
  return saveJpeg(ImageManipulator.manipulate(uri), { compress: EDITING_QUALITY });
}

export function rotateImageClockwise({ uri }: LocalImage): Promise<LocalImage> {
  return saveJpeg(ImageManipulator.manipulate(uri).rotate(90), { compress: EDITING_QUALITY });
}

/** Crops `image`, scales it down to `maxWidth`, and returns it as base64 JPEG. */
export async function encodeCroppedJpeg(
  image: LocalImage,
  crop: CropRect,
  { maxWidth, quality }: { maxWidth: number; quality: number },
): Promise<string> {
  const context = ImageManipulator.manipulate(image.uri).crop(crop);
  if (crop.width > maxWidth) context.resize({ width: maxWidth });
  const { base64 } = await saveJpeg(context, { compress: quality, base64: true });
  return base64!;
}

/** Deletes every cache file that this module has produced, so no passport image stays on disk. */
export function deleteTemporaryImages(): void {
  temporaryUris.splice(0).forEach(deleteTemporaryFile);
}
