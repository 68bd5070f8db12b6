import {
  captureState,
  chooseOption,
  expectText,
  fillField,
  loadSampleData,
  openTab,
  pressButton,
  test,
  toggleCheckbox,
} from './support/preview';

test('My Recipes starts without collections', async ({ page }) => {
  await openTab(page, 'My Recipes');
  await captureState(page, 'my-recipes-empty');

  await chooseOption(page, 'Collections');

  await expectText(page, 'No collections yet');
  await captureState(page, 'collections-empty');
});

test('a new collection is filled from the picker', async ({ page }) => {
  await loadSampleData(page);
  await chooseOption(page, 'Collections');
  await pressButton(page, 'New collection');
  await fillField(page, 'Collection name', 'For the kids after their swimming lesson');
  await captureState(page, 'collection-name-dialog');
  await pressButton(page, 'Create');
  await pressButton(page, /^For the kids/);
  await captureState(page, 'collection-empty');

  await pressButton(page, 'Add recipes');
  await toggleCheckbox(page, /^Grandma/);
  await toggleCheckbox(page, /^Maya/);
  await captureState(page, 'collection-picker');
  await pressButton(page, 'Done');
  await captureState(page, 'collection');
  await pressButton(page, 'Back');

  await expectText(page, '2 recipes');
  await captureState(page, 'collections');
});

test('deleting a collection keeps its recipes', async ({ page }) => {
  await loadSampleData(page);
  await chooseOption(page, 'Collections');
  await pressButton(page, 'Actions for Family favorites');
  await captureState(page, 'collection-action-sheet');
  await pressButton(page, 'Delete collection');
  await captureState(page, 'collection-delete-dialog');

  await pressButton(page, 'Delete');
  await expectText(page, 'No collections yet');
  await page.reload();

  await openTab(page, 'My Recipes');
  await expectText(page, '6 recipes');
  await captureState(page, 'my-recipes');
});

test('Recipe Detail removes a recipe from a collection', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, /^Grandma/);
  await pressButton(page, /^Add to collection/);
  await captureState(page, 'recipe-detail-collection-sheet');

  await toggleCheckbox(page, 'Family favorites');
  await pressButton(page, 'Close');

  await expectText(page, 'Not in a collection yet');
  await captureState(page, 'recipe-detail-personal-end');
});

test('deleting a recipe returns to the list without it', async ({ page }) => {
  await loadSampleData(page);
  await pressButton(page, /^Grandma/);
  await pressButton(page, 'More actions');
  await captureState(page, 'recipe-detail-personal-action-sheet');
  await pressButton(page, 'Delete recipe');
  await captureState(page, 'recipe-delete-dialog');

  await pressButton(page, 'Delete');

  await expectText(page, '5 recipes');
});
