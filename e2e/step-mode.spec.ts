import { expect } from '@playwright/test';

import {
  captureState,
  expectText,
  getByRole,
  loadSampleData,
  openTab,
  pressButton,
  test,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await loadSampleData(page);
  await page.reload();
  await openTab(page, 'My Recipes');
  await pressButton(page, /^Mom’s Rainy Day Tea/);
  await pressButton(page, 'Step by step');
});

test('the buttons advance through the steps to the last page', async ({ page }) => {
  await pressButton(page, 'All ingredients');
  await captureState(page, 'step-mode-ingredient-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next step');
  await pressButton(page, 'Next step');
  await pressButton(page, 'Finish');

  await expect(getByRole(page, 'heading', 'Cheers!')).toBeInViewport();
  await captureState(page, 'step-mode-finished');
});

test('a swipe advances to the next step', async ({ page, viewport }) => {
  await getByRole(page, 'heading', 'Step 1 of 3').hover();

  await page.mouse.wheel(viewport?.width ?? 0, 0);

  await expect(getByRole(page, 'heading', 'Step 2 of 3')).toBeInViewport();
});

test('leaving with a timer running on another step asks for confirmation', async ({ page }) => {
  await pressButton(page, 'Start timer');
  await page.clock.setFixedTime(Date.now() + 72_000);
  await captureState(page, 'step-mode');
  await pressButton(page, 'Next step');
  await captureState(page, 'step-mode-other-timer');

  await pressButton(page, 'Close');

  await expectText(page, 'Stop the timer?');
  await captureState(page, 'step-mode-leave-dialog');
});

test('a timer ends at its end time', async ({ page }) => {
  await pressButton(page, 'Start timer');

  await page.clock.setSystemTime(Date.now() + 240_000);

  await expectText(page, 'Time’s up for step 1');
  await captureState(page, 'step-mode-timer-ended');
});
