import type { AppContext } from '@application/app-context';
import type { AppServices } from '@domain/ports/app-services';
import { getRecipePhotos, type Recipe } from '@domain/recipes/recipe';
import { getIllustration } from '@presentation/images/recipe-images';

import { createPdfFileName } from './pdf-file-name';
import { renderRecipeCardHtml } from './recipe-card-html';

/** Uses the first photo, or the illustration when that photo is absent or unreadable. */
function createCoverDataUri(
  { pdfRenderer, photoStorage }: AppServices,
  recipe: Recipe,
): Promise<string> {
  const illustration = getIllustration(recipe);
  const [photo] = getRecipePhotos(recipe);
  if (photo === undefined) {
    return pdfRenderer.createImageDataUri(illustration);
  }
  return pdfRenderer
    .createImageDataUri(photoStorage.getUri(photo.fileName))
    .catch(() => pdfRenderer.createImageDataUri(illustration));
}

/** Renders `recipe` at `servings` in the user's units and opens the share sheet. */
export async function exportRecipePdf(
  { services, store }: AppContext,
  recipe: Recipe,
  servings: number,
): Promise<void> {
  const { settings, recipeIndex } = store.getState();
  const html = renderRecipeCardHtml(recipe, {
    targetServings: servings,
    unitSystem: settings.units,
    catalog: recipeIndex.catalog,
    coverDataUri: await createCoverDataUri(services, recipe),
  });
  const file = await services.pdfRenderer.renderPdf(html, createPdfFileName(recipe.name));
  await services.shareService.shareFile(file);
}
