import sharp from 'sharp';

/**
 * Keeps the library within its size budget. alphaQuality 70 leaves 16 levels of opacity, so
 * translucent areas such as glass and shadows use flat fills: a gradient there would band.
 */
const WEBP_OPTIONS = { quality: 72, alphaQuality: 70, effort: 5, smartSubsample: true };

export function encodeWebp(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).webp(WEBP_OPTIONS).toBuffer();
}

/** Omits the alpha channel of an opaque image, because the App Store rejects an icon with one. */
export async function encodePng(svg: string): Promise<Buffer> {
  const image = sharp(Buffer.from(svg));
  const { isOpaque } = await image.stats();
  return (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toBuffer();
}
