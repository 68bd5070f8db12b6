import { screen } from '@testing-library/react-native';

import {
  buildBuiltInRecipe,
  buildIngredientLine,
  buildIngredientLines,
  buildPersonalRecipe,
} from '@test/builders';
import type { TestData } from '@test/create-test-app';
import type { FakeServices } from '@test/fakes/fake-services';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderApp, restartApp } from '@test/screens/render-app';
import { buildDrink, SEARCH_CATALOG } from '@test/search-fixtures';

const limeade = buildBuiltInRecipe({
  name: 'Limeade',
  ingredients: [
    ...buildIngredientLines('Lime juice', 'Sugar', 'Water', 'Ice'),
    buildIngredientLine({ name: 'Mint', isOptional: true }),
  ],
});
const cocktails = [
  buildDrink('Mule', 'Whiskey', 'Ginger beer'),
  buildDrink('Manhattan', 'Rye', 'Sweet vermouth'),
  buildDrink('Rob Roy', 'Scotch', 'Sweet vermouth'),
].map((drink) => buildBuiltInRecipe({ ...drink, category: 'cocktail', alcoholic: true }));
const library = { recipes: [limeade, ...cocktails], ingredients: [...SEARCH_CATALOG.ingredients] };

async function renderPantry(testData: TestData = {}): Promise<FakeServices> {
  const services = await renderApp({ library, ...testData });
  await pressButton(/^What can I make\?/);
  return services;
}

describe('the pantry', () => {
  test('lists drinks after two taps on the first visit', async () => {
    await renderPantry();

    await toggleCheckbox('Lime');
    await toggleCheckbox('Sugar');
    await pressButton('Show 1 drink');

    expect(screen.getByText('Ready to make · 1')).toBeOnTheScreen();
    expect(listRecipeNames()).toEqual(['Limeade']);
  });

  test('keeps the changes in a group after a restart', async () => {
    const services = await renderPantry({ pantry: ['ginger'] });
    await chooseOption(/^My pantry/);
    await pressButton('Fruit and vegetables');

    await toggleCheckbox('Ginger');
    await toggleCheckbox('Lemon');
    await restartApp(services);

    await pressButton(/^What can I make\?/);
    await chooseOption('My pantry · 1');
    expect(screen.getByRole('button', { name: 'Fruit and vegetables' })).toHaveTextContent(/Lemon/);
  });

  test('finds an ingredient that only a personal recipe names', async () => {
    const ingredients = buildIngredientLines('Quince jam', 'Club soda');
    const recipe = buildPersonalRecipe({ name: 'Quince Fizz', ingredients });
    await renderPantry({ recipes: [recipe], pantry: ['soda-water'] });
    await chooseOption(/^My pantry/);

    await fillField('Search ingredients', 'quin');
    await toggleCheckbox('Quince jam');
    await chooseOption('Drinks');

    expect(screen.getByText('Ready to make · 1')).toBeOnTheScreen();
    expect(listRecipeNames()).toEqual(['Quince Fizz']);
  });
});

describe('the drinks', () => {
  test('name their missing ingredient', async () => {
    await renderPantry({ pantry: ['bourbon', 'ginger'] });

    expect(screen.getByText('One ingredient away · 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mule' })).toHaveTextContent(/Needs ginger beer/);
  });

  test('count and name a substitute', async () => {
    await renderPantry({ pantry: ['bourbon', 'sweet-vermouth'] });

    expect(screen.getByText('Ready to make · 2')).toBeOnTheScreen();
    expect(screen.getByText('Use bourbon for rye')).toBeOnTheScreen();
  });

  test.each([
    ['Category: Any category', 'Cocktails', 'Mule'],
    ['Alcohol: With or without', 'Non-alcoholic', 'Limeade'],
  ])('are filtered by changing "%s" to %s', async (filterLabel, option, expectedName) => {
    await renderPantry({ pantry: ['lime', 'sugar', 'ginger-beer'] });

    await pressButton(filterLabel);
    await chooseOption(option);

    expect(listRecipeNames()).toEqual([expectedName]);
  });

  test('have an empty state that opens the pantry', async () => {
    await renderPantry({ pantry: ['mint'] });
    expect(screen.getByText('Nothing to make yet')).toBeOnTheScreen();

    await pressButton('Add ingredients');

    expect(screen.getByLabelText('Search ingredients')).toBeOnTheScreen();
  });
});

describe('"Buy next"', () => {
  test('names the ingredient that makes the most drinks', async () => {
    await renderPantry({ pantry: ['bourbon'] });

    expect(screen.getByText('Buy sweet vermouth next')).toBeOnTheScreen();
    expect(screen.getByText('Makes 2 more drinks')).toBeOnTheScreen();
  });

  test('adds its ingredient to the shopping list', async () => {
    await renderPantry({ pantry: ['bourbon'] });

    await pressButton('Add to list');
    await pressButton('On list');

    expect(screen.getByRole('checkbox', { name: 'Sweet vermouth' })).not.toBeChecked();
  });
});
