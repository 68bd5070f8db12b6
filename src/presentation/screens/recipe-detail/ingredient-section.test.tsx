import { screen } from '@testing-library/react-native';

import { buildIngredient, buildPersonalRecipe } from '@test/builders';
import { buildLine } from '@test/library-fixtures';
import { pressButton, toggleCheckbox } from '@test/screens/actions';
import { listRecipeNames } from '@test/screens/queries';
import { renderRecipeDetail } from '@test/screens/render-screens';
import { buildDrink } from '@test/search-fixtures';

const library = {
  recipes: [buildDrink('Gold Rush', 'Honey syrup'), buildDrink('Paloma', 'Agave syrup')],
  ingredients: [
    buildIngredient('agave-syrup'),
    buildIngredient('honey-syrup', {
      description: 'Honey thinned to mix when cold.',
      preparation: 'Stir honey into warm water.',
      substituteIds: ['agave-syrup'],
    }),
  ],
};

async function renderIngredientSection(servings = 1): Promise<void> {
  const recipe = buildPersonalRecipe({
    name: 'Porch Lemonade',
    servings,
    ingredients: [buildLine('Honey syrup', 15), buildLine('House mix', 60)],
  });
  await renderRecipeDetail(recipe, { library });
}

test.each([
  ['Fewer servings', 2, '1 serving'],
  ['More servings', 19, '20 servings'],
])('"%s" from %d stops at %s', async (buttonName, servings, expectedLabel) => {
  await renderIngredientSection(servings);

  await pressButton(buttonName);
  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('keeps only the checked ingredient checked when the servings change', async () => {
  await renderIngredientSection();

  await toggleCheckbox('Honey syrup, 15 ml');
  await pressButton('More servings');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Honey syrup, 30 ml',
  );
});

describe('the servings grid', () => {
  beforeEach(async () => {
    await renderIngredientSection(2);
    await pressButton('2 servings');
  });

  test('offers 1 to 20 servings', () => {
    const cells = screen.getAllByRole('button', { name: /^\d+$/ });

    expect(cells).toHaveLength(20);
    expect(cells.at(0)).toHaveTextContent('1');
    expect(cells.at(-1)).toHaveTextContent('20');
  });

  test('selects only the current servings', () => {
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('2');
  });

  test('scales the amounts to the pressed servings', async () => {
    await pressButton('12');

    expect(screen.getByRole('checkbox', { name: 'Honey syrup, 90 ml' })).toBeOnTheScreen();
  });
});

describe('the ingredient sheet', () => {
  test('is offered only for a known ingredient', async () => {
    await renderIngredientSection();

    expect(screen.getByRole('button', { name: /^About / })).toHaveAccessibleName(
      'About Honey syrup',
    );
  });

  test('shows the description, preparation and substitutes', async () => {
    await renderIngredientSection();

    await pressButton('About Honey syrup');

    expect(await screen.findByText('Honey thinned to mix when cold.')).toBeOnTheScreen();
    expect(screen.getByText('Stir honey into warm water.')).toBeOnTheScreen();
    expect(screen.getByText('Agave syrup')).toBeOnTheScreen();
  });

  test('searches for the drinks that use the ingredient', async () => {
    await renderIngredientSection();
    await pressButton('About Honey syrup');

    await pressButton('Find drinks with honey syrup');

    expect(listRecipeNames()).toEqual(['Gold Rush', 'Porch Lemonade']);
  });
});
