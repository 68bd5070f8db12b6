import { expect } from '@playwright/test';

import {
  captureState,
  chooseOption,
  expectText,
  getByRole,
  pressButton,
  test,
} from './support/preview';

test('Browse reaches the shopping list below the categories', async ({ page }) => {
  await expectText(page, 'Random drink');
  await captureState(page, 'browse');

  await getByRole(page, 'button', /^Shopping list/).scrollIntoViewIfNeeded();

  await expect(getByRole(page, 'button', /^Shopping list/)).toBeInViewport();
  await captureState(page, 'browse-scrolled');
});

test('Browse offers Retry when the library fails to load', async ({ page }) => {
  await page.goto('/?library=error');

  await expect(getByRole(page, 'button', 'Retry')).toBeVisible();
  await captureState(page, 'browse-library-error');
});

test('a category list jumps to a letter and keeps that position', async ({ page }) => {
  await pressButton(page, /^Cocktails,/);
  await captureState(page, 'category-list');
  await pressButton(page, 'Jump to a letter');
  await captureState(page, 'category-list-letter-sheet');
  await pressButton(page, 'N');
  await captureState(page, 'category-list-scrolled');

  await pressButton(page, /^Negroni Gin/);
  await pressButton(page, 'Back');

  await expect(getByRole(page, 'checkbox', 'Favorite Negroni')).toBeInViewport();
});

test('a category list sorts by prep time', async ({ page }) => {
  await pressButton(page, /^Milkshakes,/);
  await pressButton(page, 'Sort by: A–Z');
  await captureState(page, 'category-list-sort-sheet');

  await chooseOption(page, 'Prep time');

  await expect(getByRole(page, 'button', 'Sort by: Prep time')).toBeVisible();
  await captureState(page, 'category-list-sorted');
});
