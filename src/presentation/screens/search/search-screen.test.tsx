import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LIGHT_COLORS } from '@presentation/theme/colors';
import { buildBuiltInRecipe, buildIngredientLines, buildPersonalRecipe } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import {
  chooseOption,
  fillField,
  openTab,
  pressButton,
  pressReturnKey,
} from '@test/screens/actions';
import { mockListLayout } from '@test/screens/list-layout';
import { listRecipeNames } from '@test/screens/queries';
import { advanceTime, renderApp, restartApp } from '@test/screens/render-app';
import { buildDrink, SEARCH_CATALOG } from '@test/search-fixtures';

const NAME_FIELD = 'Search drinks';
const INGREDIENT_FIELD = /^Add (an|another) ingredient$/;

const cocktailFields = { category: 'cocktail', alcoholic: true } as const;
const testData = {
  library: {
    ingredients: SEARCH_CATALOG.ingredients,
    recipes: [
      { ...buildDrink('Margarita', 'Tequila', 'Lime juice'), ...cocktailFields, id: 'margarita' },
      { ...buildDrink('Mojito', 'Rum', 'Lime juice', 'Mint', 'Sugar'), ...cocktailFields },
      buildDrink('Virgin Mojito', 'Lime juice', 'Mint', 'Soda water'),
    ],
  },
  recipes: [buildPersonalRecipe({ name: 'Garden Tea', ingredients: buildIngredientLines('Mint') })],
};

async function renderSearch(mode: 'Name' | 'Ingredient'): Promise<FakeServices> {
  const services = await renderApp(testData);
  await openTab('Search');
  await chooseOption(mode);
  return services;
}

beforeAll(mockListLayout);

describe('a name search', () => {
  beforeEach(() => renderSearch('Name'));

  test('updates 150 ms after the last keystroke', async () => {
    fireEvent.changeText(screen.getByLabelText(NAME_FIELD), 'm');
    await advanceTime(100);
    fireEvent.changeText(screen.getByLabelText(NAME_FIELD), 'mo');

    await advanceTime(149);
    expect(screen.queryByText(/^\d drinks$/)).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('2 drinks')).toBeOnTheScreen();
  });

  test('highlights the matched text', async () => {
    await fillField(NAME_FIELD, 'RITA');

    expect(screen.getByText('rita')).toHaveStyle({ color: LIGHT_COLORS.primary });
  });

  test('announces the result count', async () => {
    await fillField(NAME_FIELD, 'm');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 drinks');
  });

  test('corrects a typo through "Did you mean"', async () => {
    await fillField(NAME_FIELD, 'margerita');

    await pressButton('Did you mean Margarita?');

    expect(listRecipeNames()).toEqual(['Margarita']);
  });

  test('updates its results after a save', async () => {
    await fillField(NAME_FIELD, 'garden');
    await pressButton('Garden Tea');
    await pressButton('Edit');
    await fillField('Name', 'Garden Cooler');

    await pressButton('Save');

    await pressButton('Back');
    expect(listRecipeNames()).toEqual(['Garden Cooler']);
  });

  test('starts from a suggestion', async () => {
    await pressButton('Margarita');

    expect(listRecipeNames()).toEqual(['Margarita']);
  });
});

describe('an ingredient search', () => {
  beforeEach(() => renderSearch('Ingredient'));

  test('turns the text before a comma into a chip', async () => {
    await fillField(INGREDIENT_FIELD, 'mint, li');

    expect(screen.getByRole('button', { name: 'Remove mint' })).toBeOnTheScreen();
    expect(screen.getByLabelText(INGREDIENT_FIELD)).toHaveDisplayValue('li');
  });

  test('turns a pressed suggestion into a chip', async () => {
    await fillField(INGREDIENT_FIELD, 'sod');

    await pressButton('Add soda water');

    expect(screen.getByRole('button', { name: 'Remove soda water' })).toBeOnTheScreen();
    expect(screen.getByLabelText(INGREDIENT_FIELD)).toHaveDisplayValue('');
  });

  test('ranks the recipes that match the chip and the text by fewest extra ingredients', async () => {
    await fillField(INGREDIENT_FIELD, 'mint, li');

    expect(listRecipeNames()).toEqual(['Virgin Mojito', 'Mojito']);
  });

  test('stops requiring a removed chip', async () => {
    await fillField(INGREDIENT_FIELD, 'mint, rum,');

    await pressButton('Remove rum');

    expect(listRecipeNames()).toEqual(['Garden Tea', 'Virgin Mojito', 'Mojito']);
  });

  test('splits a comma-separated list that was typed in Name mode', async () => {
    await chooseOption('Name');
    await fillField(NAME_FIELD, 'mint, lime');

    await chooseOption('Ingredient');

    expect(listRecipeNames()).toEqual(['Virgin Mojito', 'Mojito']);
  });
});

describe('a filter', () => {
  beforeEach(() => renderSearch('Name'));

  test.each([
    ['Cocktails', /^Category:/, ['Margarita', 'Mojito']],
    ['Non-alcoholic', /^Alcohol:/, ['Garden Tea', 'Virgin Mojito']],
    ['Mine', /^Source:/, ['Garden Tea']],
  ])(
    'set to %s lists every matching recipe for an empty query',
    async (option, chipLabel, expectedNames) => {
      await pressButton(chipLabel);
      await chooseOption(option);

      expect(listRecipeNames()).toEqual(expectedNames);
    },
  );

  test('that hides every match can be cleared from the empty state', async () => {
    await pressButton(/^Source:/);
    await chooseOption('Mine');
    await fillField(NAME_FIELD, 'mojito');

    await pressButton('Clear filters');

    expect(listRecipeNames()).toEqual(['Mojito', 'Virgin Mojito']);
  });
});

test('a list limited to 200 results shows the total count', async () => {
  const recipes = Array.from({ length: 431 }, () => buildBuiltInRecipe({ name: 'Punch' }));
  await renderApp({ library: { recipes } });
  await openTab('Search');

  await fillField(NAME_FIELD, 'punch');

  expect(screen.getByText('Showing the first 200 of 431')).toBeOnTheScreen();
});

describe('recent searches', () => {
  test('record the search whose result was opened, and no earlier keystroke', async () => {
    await renderSearch('Name');
    await fillField(NAME_FIELD, 'mo');
    await fillField(NAME_FIELD, 'moj');

    await pressButton('Virgin Mojito');

    await pressButton('Back');
    await pressButton('Clear text');
    expect(screen.getByRole('button', { name: /^mo/ })).toHaveAccessibleName('moj');
  });

  test('restore the mode and chips of a submitted search after a restart', async () => {
    const services = await renderSearch('Ingredient');
    await fillField(INGREDIENT_FIELD, 'mint, rum');
    await pressReturnKey(INGREDIENT_FIELD);
    await restartApp(services);
    await openTab('Search');

    await pressButton('mint + rum');

    expect(screen.getByRole('radio', { name: 'Ingredient' })).toBeChecked();
    expect(screen.getAllByRole('button', { name: /^Remove (mint|rum)$/ })).toHaveLength(2);
  });

  test('can be cleared', async () => {
    await renderSearch('Name');
    await fillField(NAME_FIELD, 'mojito');
    await pressReturnKey(NAME_FIELD);
    await pressButton('Clear text');

    await pressButton('Clear, Recent searches');

    expect(screen.queryByRole('button', { name: 'mojito' })).toBeNull();
  });
});
