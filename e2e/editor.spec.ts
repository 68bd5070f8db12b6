import { expect, type Page } from '@playwright/test';

import { createPhotoFile, pickFiles } from './support/files';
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

const LONG_NAME =
  'Great-Aunt Wilhelmina’s Midsummer Elderflower and Gooseberry Garden Party Punch!';
const PASTED_INGREDIENTS =
  '• 50ml gin\n• 3/4oz elderflower cordial\n• 2-3 gooseberries from the bush behind the old shed\n• 0,5 l soda water';

async function pasteIngredients(page: Page): Promise<void> {
  await pressButton(page, 'Paste a list, Ingredients');
  await fillField(page, 'Pasted list', PASTED_INGREDIENTS);
  await captureState(page, 'editor-paste-dialog');
  await pressButton(page, 'Add ingredients');
}

async function fillRequiredFields(page: Page): Promise<void> {
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Category: Choose');
  await captureState(page, 'editor-category-sheet');
  await chooseOption(page, 'Party');
  await pasteIngredients(page);
  await fillField(
    page,
    'Step 1',
    'Crush the gooseberries with the cordial, add the gin and leave for 10 minutes before topping with the soda water.',
  );
}

async function addPhotos(page: Page): Promise<void> {
  await pickFiles(page, 'Choose from library', [
    await createPhotoFile('lemonade', '#7A9E7E'),
    await createPhotoFile('party', '#E8D8C3'),
  ]);
  await expect(getByRole(page, 'button', 'Photo 2')).toBeVisible();
}

async function dragFirstIngredientDown(page: Page): Promise<void> {
  await getByRole(page, 'button', 'Reorder ingredient 1').hover();
  const target = await getByRole(page, 'button', 'Reorder ingredient 2').evaluate((handle) =>
    handle.getBoundingClientRect(),
  );
  await page.mouse.down();
  // The drag begins after a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openTab(page, 'My Recipes');
  await pressButton(page, 'Create recipe');
});

test('an empty form shows an error by each required field', async ({ page }) => {
  await captureState(page, 'editor-new');

  await pressButton(page, 'Save');

  await expectText(page, 'Add at least one ingredient.');
  await captureState(page, 'editor-errors');
});

test('Save scrolls to the first error', async ({ page }) => {
  await fillRequiredFields(page);
  await fillField(page, 'Ingredient 2 amount', '1,000');
  await captureState(page, 'editor-fractions');
  await fillField(page, 'Tags', 'summer, Family');
  await page.keyboard.press('Enter');
  await getByRole(page, 'button', 'New collection').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-details');

  await pressButton(page, 'Save');

  await expect(page.getByText('Did you mean 1000 or 1?')).toBeInViewport();
  await captureState(page, 'editor-row-error');
});

test('Return moves from an amount to a new ingredient row', async ({ page }) => {
  await fillField(page, 'Ingredient 1 name', 'lem');
  await captureState(page, 'editor-suggestions');
  await pressButton(page, 'Lemon juice');
  await expect(getByRole(page, 'textbox', 'Ingredient 1 amount')).toBeFocused();

  await page.keyboard.press('Enter');

  await expect(getByRole(page, 'textbox', 'Ingredient 2 name')).toBeFocused();
});

test('the unit sheet changes the unit of its row', async ({ page }) => {
  await pressButton(page, 'Ingredient 1 unit: ml');
  await captureState(page, 'editor-unit-sheet');

  await chooseOption(page, 'tbsp');

  await expect(getByRole(page, 'button', 'Ingredient 1 unit: tbsp')).toBeVisible();
});

test('repeated drags reorder the ingredients of a scrolled form', async ({ page }) => {
  await pasteIngredients(page);
  await getByRole(page, 'heading', /^Ingredients/).evaluate((heading) => heading.scrollIntoView());
  await captureState(page, 'editor-rows');
  const firstName = getByRole(page, 'textbox', 'Ingredient 1 name');

  await dragFirstIngredientDown(page);
  await expect(firstName).toHaveValue('Elderflower cordial');
  await dragFirstIngredientDown(page);

  await expect(firstName).toHaveValue('Gin');
});

test('a double tap in a sheet keeps the first choice', async ({ page }) => {
  await pressButton(page, 'Category: Choose');

  await chooseOption(page, 'Lemonades');
  await page.waitForTimeout(80);
  await page.mouse.down();
  await page.mouse.up();

  await expect(getByRole(page, 'button', 'Category: Lemonades')).toBeVisible();
});

test('a recipe with photos survives a reload', async ({ page }) => {
  await addPhotos(page);
  await captureState(page, 'editor-photos');
  await pressButton(page, 'Photo 2');
  await captureState(page, 'editor-photo-sheet');
  await pressButton(page, 'Make cover photo');
  await fillRequiredFields(page);
  await pressButton(page, 'Save');
  await expectText(page, 'Party · My recipe');
  await captureState(page, 'recipe-detail-photos');

  await page.reload();

  await openTab(page, 'My Recipes');
  await captureState(page, 'my-recipes-long-name');
  await pressButton(page, /^Great-Aunt/);
  await pressButton(page, 'Open photo 1 of 2');
  await expect(getByRole(page, 'img', /^Photo of/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await captureState(page, 'photo-viewer');
});

test('a denied camera offers Open Settings', async ({ page, context }) => {
  await context.grantPermissions([]);

  await pressButton(page, 'Take photo');

  await expectText(page, 'Open Settings');
  await captureState(page, 'editor-camera-denied');
});

test('closing with unsaved changes asks for confirmation', async ({ page }) => {
  await fillField(page, 'Name', 'Mojito');

  await pressButton(page, 'Close');

  await expectText(page, 'Discard changes?');
  await captureState(page, 'editor-discard-dialog');
});

test('an unfinished draft is offered after a reload', async ({ page }) => {
  await fillField(page, 'Name', 'Porch Lemonade');
  await addPhotos(page);

  await page.reload();

  await expectText(page, 'You were working on “Porch Lemonade”');
  await captureState(page, 'draft-dialog');
});
