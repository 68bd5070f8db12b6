import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { CATEGORY_DRINKS } from './category-drinks';
import type { DrinkImage } from './contact-sheet';
import { renderDrinks, writeContactSheets, writeDrinkImages } from './write-assets';

let outputDirectory: string;

function buildImage(id: string): DrinkImage {
  return { id, category: 'cocktail', webp: Buffer.from(id) };
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'illustrations-'));
});

afterEach(() => {
  rmSync(outputDirectory, { recursive: true });
});

test('writes a drink as a transparent 720 px WebP named after its id', async () => {
  writeDrinkImages(await renderDrinks([CATEGORY_DRINKS.coffee]), outputDirectory);

  const metadata = await sharp(path.join(outputDirectory, 'cappuccino.webp')).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 720, height: 720, hasAlpha: true });
});

test('indexes the images with lazy requires, sorted by id', () => {
  writeDrinkImages([buildImage('mojito'), buildImage('b-52')], outputDirectory);

  expect(readFileSync(path.join(outputDirectory, 'index.ts'), 'utf8')).toContain(
    "  'b-52': () => require('./b-52.webp'),\n  'mojito': () => require('./mojito.webp'),\n",
  );
});

test('deletes the image of a removed recipe', () => {
  writeDrinkImages([buildImage('mojito'), buildImage('negroni')], outputDirectory);

  writeDrinkImages([buildImage('mojito')], outputDirectory);

  expect(readdirSync(outputDirectory).sort()).toEqual(['index.ts', 'mojito.webp']);
});

test('writes separate contact sheets for each category', async () => {
  const images = await renderDrinks([CATEGORY_DRINKS.coffee, CATEGORY_DRINKS.tea]);

  await writeContactSheets(images, outputDirectory);

  expect(readdirSync(outputDirectory).sort()).toEqual(['coffee-01.png', 'tea-01.png']);
});
