import { expect } from '@playwright/test';

import {
  captureState,
  chooseOption,
  expectText,
  fillField,
  getByRole,
  openRecipe,
  pressButton,
  test,
  toggleCheckbox,
} from './support/preview';

test('a few ticks in the pantry list drinks', async ({ page }) => {
  await pressButton(page, /^What can I make/);
  for (const name of ['Sugar', 'Lemon', 'Milk', 'Honey', 'Gin']) {
    await toggleCheckbox(page, name);
  }
  await captureState(page, 'pantry-setup');

  await pressButton(page, /^Show \d+ drinks/);

  await expectText(page, /^Ready to make/);
  await captureState(page, 'pantry-drinks');
});

test('the pantry search finds an ingredient to tick', async ({ page }) => {
  await pressButton(page, /^What can I make/);
  await chooseOption(page, 'My pantry');
  await fillField(page, 'Search ingredients', 'zzqx');
  await captureState(page, 'pantry-no-ingredients');
  await fillField(page, 'Search ingredients', 'ginger');

  await toggleCheckbox(page, 'Ginger beer');
  await captureState(page, 'pantry-search');
  await pressButton(page, 'Clear text');

  await expectText(page, 'My pantry · 1');
  await captureState(page, 'pantry-groups');
});

test('a pantry without matches offers to add ingredients', async ({ page }) => {
  await pressButton(page, /^What can I make/);
  await toggleCheckbox(page, 'Sugar');
  await pressButton(page, /^Show/);

  await pressButton(page, /^Source:/);
  await chooseOption(page, 'Mine');

  await expectText(page, 'Add ingredients');
  await captureState(page, 'pantry-no-drinks');
});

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
