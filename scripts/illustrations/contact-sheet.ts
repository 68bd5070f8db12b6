import sharp from 'sharp';

import type { CategoryId } from '@domain/recipes/category';
import { CATEGORY_COLORS, LIGHT_COLORS } from '@presentation/theme/colors';

import { applyTransform } from './graphics/compositing';
import { ORIGIN } from './graphics/geometry';
import { createDiagonalGradient } from './graphics/gradients';
import { fillRectangle } from './graphics/shapes';
import { createElement, createSvgDocument, type Drawing } from './graphics/svg';

export interface DrinkImage {
  id: string;
  category: CategoryId;
  webp: Buffer;
}

const COLUMN_COUNT = 6;
const TILE_SIZE = 300;
const LABEL_HEIGHT = 28;
const GAP = 8;

function getTilePosition(index: number): { left: number; top: number } {
  return {
    left: GAP + (index % COLUMN_COUNT) * (TILE_SIZE + GAP),
    top: GAP + Math.floor(index / COLUMN_COUNT) * (TILE_SIZE + LABEL_HEIGHT),
  };
}

function drawTile({ id, category }: DrinkImage, index: number): Drawing {
  const { left, top } = getTilePosition(index);
  return applyTransform({ x: left, y: top }, [
    fillRectangle(
      ORIGIN,
      [TILE_SIZE, TILE_SIZE],
      createDiagonalGradient(...CATEGORY_COLORS[category].gradient),
      20,
    ),
    createElement(
      'text',
      { x: GAP, y: TILE_SIZE + 19, 'font-family': 'sans-serif', 'font-size': 16 },
      id,
    ),
  ]);
}

/** Returns a PNG grid of `images`, each on its category gradient and labeled with its id. */
export async function renderContactSheet(images: readonly DrinkImage[]): Promise<Buffer> {
  const width = GAP + COLUMN_COUNT * (TILE_SIZE + GAP);
  const height = getTilePosition(images.length - 1).top + TILE_SIZE + LABEL_HEIGHT;
  const background = [
    fillRectangle(ORIGIN, [width, height], LIGHT_COLORS.background),
    images.map(drawTile),
  ];
  const overlays = await Promise.all(
    images.map(async ({ webp }, index) => ({
      input: await sharp(webp).resize(TILE_SIZE).png().toBuffer(),
      ...getTilePosition(index),
    })),
  );
  return sharp(
    Buffer.from(createSvgDocument(background, { left: 0, top: 0, width, height }, width)),
  )
    .composite(overlays)
    .png()
    .toBuffer();
}
