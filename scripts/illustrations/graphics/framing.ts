import sharp from 'sharp';

import { createSvgDocument, type Box, type Drawing } from './svg';

export const IMAGE_SIZE = 720;

const MEASURED_REGION: Box = { left: -450, top: -350, width: 900, height: 1000 };
const UNITS_PER_MEASURED_PIXEL = 5;

/** The fraction of the image's side that the drawing may span. */
const CONTENT_FRACTION = 0.88;
/** Limits magnification, so that a short glass does not appear much larger than a tall one. */
const MIN_VIEW_SIZE = 470;

async function measureBounds(drawing: Drawing): Promise<Box> {
  const pixelWidth = MEASURED_REGION.width / UNITS_PER_MEASURED_PIXEL;
  const { info } = await sharp(Buffer.from(createSvgDocument(drawing, MEASURED_REGION, pixelWidth)))
    .trim()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { trimOffsetLeft = 0, trimOffsetTop = 0, width, height } = info;
  return {
    left: MEASURED_REGION.left - trimOffsetLeft * UNITS_PER_MEASURED_PIXEL,
    top: MEASURED_REGION.top - trimOffsetTop * UNITS_PER_MEASURED_PIXEL,
    width: width * UNITS_PER_MEASURED_PIXEL,
    height: height * UNITS_PER_MEASURED_PIXEL,
  };
}

/** Returns a square SVG document whose view box fits `drawing`, a vessel standing on x = 0. */
export async function frameDrawing(drawing: Drawing): Promise<string> {
  const bounds = await measureBounds(drawing);
  const boundsCenterX = bounds.left + bounds.width / 2;
  // A handle or garnish moves the vessel only slightly, so vessels line up in a list.
  const centerX = boundsCenterX * 0.45;
  const contentWidth = bounds.width + 2 * Math.abs(boundsCenterX - centerX);
  const size = Math.max(MIN_VIEW_SIZE, Math.max(contentWidth, bounds.height) / CONTENT_FRACTION);
  const viewBox = {
    left: centerX - size / 2,
    top: bounds.top - (size - bounds.height) * 0.56,
    width: size,
    height: size,
  };
  return createSvgDocument(drawing, viewBox, IMAGE_SIZE);
}
