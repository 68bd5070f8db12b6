import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  renderDrinks,
  writeAppImages,
  writeContactSheets,
  writeDrinkImages,
} from './illustrations/write-assets';
import { formatProblem } from './library/problem';
import { readRecipeSources } from './library/read-recipe-sources';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');

async function buildIllustrations(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'contact-sheets': { type: 'string' } } });
  const { entries: recipes, problems } = readRecipeSources();
  // An invalid recipe is missing from `recipes`, so continuing would delete its image.
  if (problems.length > 0) {
    const summary = `Problems in the recipe source: ${problems.length}. No file was written.`;
    throw new Error([...problems.map(formatProblem), summary].join('\n'));
  }

  console.log(`Rendering ${recipes.length} drinks.`);
  const images = await renderDrinks(recipes);
  const sheetDirectory = options['contact-sheets'];
  if (sheetDirectory !== undefined) {
    await writeContactSheets(images, sheetDirectory);
    console.log(`Wrote contact sheets to ${sheetDirectory}.`);
    return;
  }

  writeDrinkImages(images, path.join(ASSET_DIRECTORY, 'drinks'));
  await writeAppImages(ASSET_DIRECTORY);
  const megabytes = images.reduce((total, { webp }) => total + webp.length, 0) / 1e6;
  console.log(`Wrote the drinks (${megabytes.toFixed(1)} MB), categories, artwork and icons.`);
}

buildIllustrations().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
