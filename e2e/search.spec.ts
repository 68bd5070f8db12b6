import { expect } from '@playwright/test';

import {
  captureState,
  chooseOption,
  expectText,
  fillField,
  getByRole,
  openTab,
  pressButton,
  test,
} from './support/preview';

test.beforeEach(({ page }) => openTab(page, 'Search'));

test('a submitted name search enters the recent searches', async ({ page }) => {
  await captureState(page, 'search-start');
  await fillField(page, 'Search drinks', 'marg');
  await page.keyboard.press('Enter');
  await captureState(page, 'search-by-name');

  await pressButton(page, 'Clear text');

  await expect(getByRole(page, 'button', 'marg')).toBeVisible();
  await captureState(page, 'search-recent');
});

test('commas turn ingredients into chips', async ({ page }) => {
  await chooseOption(page, 'Ingredient');
  await captureState(page, 'search-ingredient-start');

  await getByRole(page, 'textbox', /^Add an/).pressSequentially('mint, lime,');

  await expect(getByRole(page, 'button', 'Remove lime')).toBeVisible();
  await captureState(page, 'search-by-ingredient');
});

test('a misspelled name offers a correction', async ({ page }) => {
  await fillField(page, 'Search drinks', 'margerita');

  await expectText(page, 'Did you mean Margarita?');
  await captureState(page, 'search-no-results');
});

test('a filter that hides every match offers to clear it', async ({ page }) => {
  await fillField(page, 'Search drinks', 'negroni');
  await pressButton(page, /^Category:/);
  await captureState(page, 'search-filter-sheet');

  await chooseOption(page, 'Milkshakes');

  await expectText(page, 'Clear filters');
  await captureState(page, 'search-filtered-out');
});
