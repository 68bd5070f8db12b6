import { expect, type Page } from '@playwright/test';

import { exhaustStorageQuota } from './support/files';
import { captureState, expectText, openTab, pressButton, test } from './support/preview';

async function starFirstRecipe(page: Page, categoryLabel: string): Promise<void> {
  await pressButton(page, new RegExp(`^${categoryLabel},`));
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Back');
}

test('Favorites starts empty', async ({ page }) => {
  await openTab(page, 'Favorites');

  await expectText(page, 'Tap the star on any drink to save it here.');
  await captureState(page, 'favorites-empty');
});

test('a swipe removes a favorite', async ({ page }) => {
  for (const categoryLabel of ['Cocktails', 'Smoothies', 'Coffee', 'Teas', 'Party']) {
    await starFirstRecipe(page, categoryLabel);
  }
  await openTab(page, 'Favorites');
  await captureState(page, 'favorites');
  const row = page.getByRole('button', { name: 'Teas ·' });
  const { x, y, width } = await row.evaluate((element) => element.getBoundingClientRect());

  await page.mouse.move(x + width - 10, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + 30, { steps: 12 });
  await page.mouse.up();

  await expect(row).toBeHidden();
  await captureState(page, 'favorites-undo-toast');
});

test('a star reverts when the disk is full', async ({ page }) => {
  await pressButton(page, /^Teas,/);
  await exhaustStorageQuota(page);

  await page.getByRole('checkbox').first().click();

  await expectText(page, 'Couldn’t save');
  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  await captureState(page, 'save-error-toast');
});
