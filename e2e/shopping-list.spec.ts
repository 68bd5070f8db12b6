import { expect } from '@playwright/test';

import {
  captureState,
  expectText,
  fillField,
  getByRole,
  openRecipe,
  pressButton,
  test,
  toggleCheckbox,
} from './support/preview';

test('the shopping list starts empty', async ({ page }) => {
  await pressButton(page, /^Shopping list/);

  await expect(getByRole(page, 'heading', 'Nothing to buy')).toBeVisible();
  await captureState(page, 'shopping-list-empty');
});

test('bought items from a recipe can move to the pantry', async ({ page }) => {
  await openRecipe(page, 'Mojito');
  await pressButton(page, 'Add to list, Ingredients');
  await captureState(page, 'recipe-detail-shopping-sheet');
  await pressButton(page, /^Add \d+ items/);
  await pressButton(page, 'View list');
  await fillField(page, /^Add an item/, '6 limes, paper straws');
  await page.keyboard.press('Enter');

  await toggleCheckbox(page, /^Mint/);

  await expectText(page, 'Move 1 item to my pantry');
  await captureState(page, 'shopping-list');
});
