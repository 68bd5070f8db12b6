import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { getIllustration } from '@presentation/images/recipe-images';
import {
  buildBuiltInRecipe,
  buildIngredientLine,
  buildPersonalRecipe,
  buildPhoto,
} from '@test/builders';
import { createTestApp, type TestApp } from '@test/create-test-app';

import { exportRecipePdf } from './export-recipe-pdf';

function getRenderedHtml({ services }: TestApp): string | undefined {
  return services.pdfRenderer.renderedPdfs[0]?.html;
}

async function expectCoverImage(app: TestApp, source: string | number): Promise<void> {
  const expectedDataUri = await app.services.pdfRenderer.createImageDataUri(source);
  expect(getRenderedHtml(app)).toContain(`src="${expectedDataUri}"`);
}

test('shares a PDF that is named after the recipe', async () => {
  const app = await createTestApp();

  await exportRecipePdf(app, buildBuiltInRecipe({ name: 'Piña Colada' }), 1);

  expect(app.services.shareService.sharedFiles).toMatchObject([{ fileName: 'pina-colada.pdf' }]);
});

test.each([
  ['metric', '90 ml'],
  ['us', '3.04 oz'],
] as const)('prints 3 servings of 30 ml in %s units as %s', async (units, expectedAmount) => {
  const app = await createTestApp({ settings: { ...DEFAULT_SETTINGS, units } });
  const ingredients = [buildIngredientLine({ amount: 30, unit: 'ml' })];

  await exportRecipePdf(app, buildBuiltInRecipe({ servings: 1, ingredients }), 3);

  expect(getRenderedHtml(app)).toContain(expectedAmount);
});

test('embeds the first photo', async () => {
  const app = await createTestApp();
  const photos = [buildPhoto({ fileName: 'cover.jpg' }), buildPhoto()];

  await exportRecipePdf(app, buildPersonalRecipe({ photos }), 1);

  await expectCoverImage(app, app.services.photoStorage.getUri('cover.jpg'));
});

test('embeds the illustration of a recipe with no photo', async () => {
  const app = await createTestApp();
  const recipe = buildPersonalRecipe({ photos: [] });

  await exportRecipePdf(app, recipe, 1);

  await expectCoverImage(app, getIllustration(recipe));
});

test('embeds the illustration when the photo file is missing', async () => {
  const app = await createTestApp();
  const recipe = buildPersonalRecipe({ photos: [buildPhoto({ fileName: 'missing.jpg' })] });
  app.services.pdfRenderer.unreadableSources.add(app.services.photoStorage.getUri('missing.jpg'));

  await exportRecipePdf(app, recipe, 1);

  await expectCoverImage(app, getIllustration(recipe));
});

test('rejects and shares nothing when rendering fails', async () => {
  const app = await createTestApp();
  app.services.pdfRenderer.renderError = new Error('Printing failed');

  await expect(exportRecipePdf(app, buildBuiltInRecipe(), 1)).rejects.toThrow('Printing failed');

  expect(app.services.shareService.sharedFiles).toEqual([]);
});
