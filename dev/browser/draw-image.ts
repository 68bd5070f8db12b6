import { MAX_PHOTO_EDGE_LENGTH } from '@domain/ports/photo-storage';

/** Returns a canvas with the image at `uri`, upright and limited to `MAX_PHOTO_EDGE_LENGTH`. */
export async function drawImage(uri: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, MAX_PHOTO_EDGE_LENGTH / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));

  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas has no 2d context');
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}
