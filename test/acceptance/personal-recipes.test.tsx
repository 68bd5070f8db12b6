import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '@test/screens/actions';
import { fillRecipeBasics, openBlankEditor } from '@test/screens/editor-actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp, restartApp } from '@test/screens/render-app';

test('check 4: a new recipe appears in All and survives a restart', async () => {
  const services = await renderApp();
  await openBlankEditor();

  await fillRecipeBasics('Porch Lemonade');
  await fillField('Ingredient 1 name', 'Lemon juice');
  await pressButton('Add ingredient');
  await fillField('Ingredient 2 name', 'Honey');
  await fillField('Step 1', 'Stir.');
  await pressButton('Save');
  await pressButton('Back');

  expect(listRecipeNames()).toEqual(['Porch Lemonade']);
  await restartApp(services);
  await openTab('My Recipes');
  expect(listRecipeNames()).toEqual(['Porch Lemonade']);
});

test('check 5: saving without ingredients is blocked with an error', async () => {
  await renderApp();
  await openBlankEditor();
  await fillRecipeBasics('Porch Lemonade');
  await fillField('Step 1', 'Stir.');

  await pressButton('Save');

  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
  expect(screen.getByText('New recipe')).toBeOnTheScreen();
});

test('check 6: with the camera denied, the library still adds a photo', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.isCameraDenied = true;
  await openBlankEditor();

  await pressButton('Take photo');
  await pressButton('Choose from library');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  expect(screen.getByText('Cover')).toBeOnTheScreen();
});

test('check 12: removing the sample data keeps the edited sample', async () => {
  await renderApp();
  await openTab('My Recipes');
  await pressButton('Load sample data');
  await pressButton('School Run Smoothie');
  await pressButton('Edit');
  await fillField('Notes', 'Less milk next time.');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Settings');
  await pressButton('Remove sample data');
  await pressButton('Back');

  expect(screen.getByText('Removed 5 sample recipes')).toBeOnTheScreen();
  expect(listRecipeNames()).toEqual(['School Run Smoothie']);
});
