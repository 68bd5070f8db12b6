import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type SaveFormat,
} from 'expo-image-manipulator';

import {
  MAX_PHOTO_EDGE_LENGTH,
  PHOTO_JPEG_QUALITY,
  type ImageSize,
} from '@domain/ports/photo-storage';

import { deleteIfExists } from './file-operations';
import { detectFullDisk } from './native-errors';

interface EncodedImage extends ImageSize {
  base64: string;
}

let queueTail: Promise<unknown> = Promise.resolve();

async function limitLongEdge(context: ImageManipulatorContext): Promise<void> {
  // Only a rendered image has the upright size. The picker can report 0 or the unrotated size.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  // resize also enlarges, and it stretches the image when it receives both dimensions.
  if (Math.max(width, height) > MAX_PHOTO_EDGE_LENGTH) {
    context.resize(
      width >= height ? { width: MAX_PHOTO_EDGE_LENGTH } : { height: MAX_PHOTO_EDGE_LENGTH },
    );
  }
}

async function renderBase64(
  context: ImageManipulatorContext,
  format: SaveFormat,
): Promise<EncodedImage> {
  const image = await context.renderAsync();
  try {
    const { uri, base64, width, height } = await detectFullDisk(() =>
      image.saveAsync({ format, compress: PHOTO_JPEG_QUALITY, base64: true }),
    );
    // The file can be truncated on a full disk, because the Android module ignores the result of
    // Bitmap.compress. base64 is encoded in memory and is always complete.
    deleteIfExists(new File(uri));
    if (base64 === undefined) {
      throw new Error(`saveAsync returned no base64 for format ${format}`);
    }
    return { base64, width, height };
  } finally {
    image.release();
  }
}

async function manipulateImage(sourceUri: string, format: SaveFormat): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitLongEdge(context);
    return await renderBase64(context, format);
  } finally {
    // The decoded bitmap otherwise stays in native memory until garbage collection.
    context.release();
  }
}

/**
 * Re-encodes the image at `sourceUri` upright and size-limited, without its EXIF and GPS data.
 * Calls run one at a time, because a decoded 48-megapixel photo takes 192 MB.
 */
export function encodeImage(sourceUri: string, format: SaveFormat): Promise<EncodedImage> {
  const encoding = queueTail.then(() => manipulateImage(sourceUri, format));
  queueTail = Promise.allSettled([encoding]);
  return encoding;
}
