import sharp from 'sharp';

import type { Glass } from '@domain/recipes/glass';

import { ICON_SVGS } from './artwork/icons';
import { createArtworkSvgs } from './artwork/scenes';
import { drawDrink } from './draw-drink';
import { createDrink } from './drink';
import { frameDrawing } from './graphics/framing';
import type { Point } from './graphics/geometry';

const SAMPLE_SIZE = 96;
/** The three tallest and the three widest. */
const LARGEST_GLASSES: Glass[] = [
  'Flute',
  'Collins',
  'Hurricane',
  'Punch bowl',
  'Teacup',
  'Pitcher',
];

/** Returns the visible pixels, in coordinates that run from -1 to 1 across the image. */
async function getVisiblePoints(svg: string): Promise<Point[]> {
  const alphas = await sharp(Buffer.from(svg))
    .resize(SAMPLE_SIZE)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const normalizeIndex = (index: number): number => (2 * index + 1) / SAMPLE_SIZE - 1;
  return [...alphas.keys()]
    .filter((index) => alphas[index] !== 0)
    .map((index) => [
      normalizeIndex(index % SAMPLE_SIZE),
      normalizeIndex(Math.floor(index / SAMPLE_SIZE)),
    ]);
}

async function measureSquareExtent(svg: string): Promise<number> {
  return Math.max(...(await getVisiblePoints(svg)).flat().map(Math.abs));
}

async function measureRadialExtent(svg: string): Promise<number> {
  return Math.max(...(await getVisiblePoints(svg)).map((point) => Math.hypot(...point)));
}

test.each(LARGEST_GLASSES)(
  'leaves a margin around a %s with the tallest garnishes',
  async (glass) => {
    const drink = createDrink('test-drink', 'party', glass, {
      colors: ['#E8452B'],
      texture: 'creamy',
      topping: 'whipped-cream',
      garnishes: ['pineapple', 'celery', 'lavender'],
      effects: ['straw', 'steam'],
    });

    const svg = await frameDrawing(drawDrink(drink));

    expect(await measureSquareExtent(svg)).toBeLessThan(0.93);
  },
);

test('scales a shot glass to span most of the image', async () => {
  const drink = createDrink('test-drink', 'party', 'Shot glass', {
    colors: ['#E8452B'],
    texture: 'clear',
  });

  const svg = await frameDrawing(drawDrink(drink));

  expect(await measureSquareExtent(svg)).toBeGreaterThan(0.6);
});

test.each(createArtworkSvgs())('keeps the $name artwork inside a circle', async ({ svg }) => {
  expect(await measureRadialExtent(svg)).toBeLessThan(1);
});

test.each([
  { name: 'adaptive-foreground', maxExtent: 66 / 108 },
  { name: 'adaptive-monochrome', maxExtent: 66 / 108 },
  { name: 'splash-light', maxExtent: 1 },
  { name: 'splash-dark', maxExtent: 1 },
] as const)("keeps $name inside Android's safe zone", async ({ name, maxExtent }) => {
  expect(await measureRadialExtent(ICON_SVGS[name])).toBeLessThan(maxExtent);
});
