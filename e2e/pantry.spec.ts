import { expect } from '@playwright/test';

import {
  captureState,
  chooseOption,
  expectText,
  fillField,
  pressButton,
  test,
  toggleCheckbox,
} from './support/preview';

test('checking pantry items lists drinks', async ({ page }) => {
  await pressButton(page, /^What can I make/);
  for (const name of ['Sugar', 'Lemon', 'Milk', 'Honey', 'Gin']) {
    await toggleCheckbox(page, name);
  }
  await captureState(page, 'pantry-setup');

  await pressButton(page, /^Show \d+ drinks/);

  await expectText(page, /^Ready to make/);
  await captureState(page, 'pantry-drinks');
});

test('the pantry search finds an ingredient to check', async ({ page }) => {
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

test('the kid-friendly filter hides coffee', async ({ page }) => {
  await pressButton(page, /^What can I make/);
  for (const name of ['Milk', 'Honey', 'Coffee beans']) {
    await toggleCheckbox(page, name);
  }
  await pressButton(page, /^Show \d+ drinks/);
  await expectText(page, 'AeroPress Coffee');

  await toggleCheckbox(page, 'Kid-friendly');

  await expectText(page, 'Warm Honey Milk');
  await expect(page.getByText('AeroPress Coffee')).toBeHidden();
  await captureState(page, 'pantry-kid-friendly');
});
