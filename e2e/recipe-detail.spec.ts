import { expect } from '@playwright/test';

import {
  captureState,
  expectText,
  getByRole,
  openRecipe,
  pressButton,
  test,
  toggleCheckbox,
} from './support/preview';

test('Recipe Detail scales its amounts', async ({ page }) => {
  await openRecipe(page, 'Mojito');
  await captureState(page, 'recipe-detail');

  await pressButton(page, 'More servings');
  await pressButton(page, 'More servings');
  await toggleCheckbox(page, /^White rum/);
  await getByRole(page, 'heading', /^Steps/).scrollIntoViewIfNeeded();

  await expectText(page, '135 ml');
  await captureState(page, 'recipe-detail-scaled');
});

test('the servings sheet scales to twelve in one tap', async ({ page }) => {
  await openRecipe(page, 'Red Sangria');
  await pressButton(page, /^\d+ servings$/);
  await captureState(page, 'recipe-detail-servings-sheet');

  await pressButton(page, '12');

  await expect(getByRole(page, 'button', '12 servings')).toBeVisible();
  await expect(getByRole(page, 'heading', 'Servings')).toBeHidden();
  await captureState(page, 'recipe-detail-party');
});

test('Recipe Detail duplicates a built-in recipe', async ({ page }) => {
  await openRecipe(page, 'Cappuccino');
  await captureState(page, 'recipe-detail-non-alcoholic');
  await getByRole(page, 'heading', 'Similar drinks').scrollIntoViewIfNeeded();
  await captureState(page, 'recipe-detail-end');
  await pressButton(page, 'More actions');
  await captureState(page, 'recipe-detail-action-sheet');

  await pressButton(page, 'Duplicate to My Recipes');

  await expectText(page, 'Coffee · My recipe');
  await captureState(page, 'recipe-detail-duplicated');
});

test('the ingredient sheet searches for its ingredient', async ({ page }) => {
  await openRecipe(page, 'French 75');
  await pressButton(page, 'About Simple syrup');
  await captureState(page, 'recipe-detail-ingredient-sheet');

  await pressButton(page, 'Find drinks with simple syrup');

  await expect(getByRole(page, 'button', 'Remove simple syrup')).toBeVisible();
});

test('Export PDF opens the recipe card', async ({ page }) => {
  await openRecipe(page, 'Piña Colada');
  const popup = page.waitForEvent('popup');

  await pressButton(page, 'Export PDF');

  await expect(getByRole(await popup, 'heading', 'Piña Colada')).toBeVisible();
});

test('a failed PDF export offers Retry', async ({ page }) => {
  await openRecipe(page, 'Piña Colada');
  await page.evaluate(() => {
    window.open = () => null;
  });

  await pressButton(page, 'Export PDF');

  await expect(getByRole(page, 'button', 'Retry')).toBeVisible();
  await captureState(page, 'recipe-detail-pdf-error');
});
