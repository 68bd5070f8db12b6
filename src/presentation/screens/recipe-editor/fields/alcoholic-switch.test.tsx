import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildIngredientLines, buildPersonalRecipe } from '@test/builders';
import { TEST_CATALOG } from '@test/library-fixtures';
import { chooseOption, fillField, openTab, pressButton } from '@test/screens/actions';
import { listInputValues, readStoredRecipes } from '@test/screens/queries';
import { renderApp } from '@test/screens/render-app';
import { renderEditor } from '@test/screens/render-screens';

const recipe = buildPersonalRecipe({ ingredients: buildIngredientLines('Juice', 'Honey') });
const library = { ingredients: [...TEST_CATALOG.ingredients] };

test('turns on for a known alcoholic ingredient', async () => {
  const services = await renderEditor(recipe, { library });

  await fillField('Ingredient 1 name', 'Gin');

  expect(screen.getByRole('switch')).toBeChecked();
  await pressButton('Save');
  expect(await readStoredRecipes(services)).toMatchObject([{ alcoholic: true }]);
});

test('turns off again when "Gin" becomes "Ginger"', async () => {
  await renderEditor(recipe, { library });
  await fillField('Ingredient 1 name', 'Gin');

  await fillField('Ingredient 1 name', 'Ginger');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('stays off after the user turned it off', async () => {
  await renderEditor(recipe, { library });
  await fillField('Ingredient 1 name', 'Gin');
  await act(async () => fireEvent.press(screen.getByRole('switch')));

  await fillField('Ingredient 2 name', 'Rum');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('turns on for an alcoholic ingredient that a search prefills', async () => {
  await renderApp({ library });
  await openTab('Search');
  await chooseOption('Ingredient');
  await fillField('Add an ingredient', 'gin');

  await pressButton('Create this recipe');

  expect(listInputValues(/^Ingredient \d name$/)).toEqual(['Gin']);
  expect(screen.getByRole('switch')).toBeChecked();
});
