import type { PersonalRecipe } from '@domain/recipes/recipe';
import type { TestData } from '@test/create-test-app';
import type { FakeServices } from '@test/fakes/fake-services';

import { openPersonalRecipe, pressButton } from './actions';
import { renderApp } from './render-app';

/** Launches the whole app on `testData` and opens Settings. */
export async function renderSettings(testData: TestData = {}): Promise<FakeServices> {
  const services = await renderApp(testData);
  await pressButton('Settings');
  return services;
}

/** Launches the whole app with `recipe` as the only personal recipe, and opens Recipe Detail. */
export async function renderRecipeDetail(
  recipe: PersonalRecipe,
  testData: TestData = {},
): Promise<FakeServices> {
  const services = await renderApp({ ...testData, recipes: [recipe] });
  await openPersonalRecipe(recipe.name);
  return services;
}

/** Launches the whole app with `recipe` as the only personal recipe, and opens it in the editor. */
export async function renderEditor(
  recipe: PersonalRecipe,
  testData: TestData = {},
): Promise<FakeServices> {
  const services = await renderRecipeDetail(recipe, testData);
  await pressButton('Edit');
  return services;
}
