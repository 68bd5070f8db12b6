import { buildRecipeContent } from '@test/builders';
import { buildLine } from '@test/library-fixtures';
import { buildDrink, SEARCH_CATALOG } from '@test/search-fixtures';

import {
  createRecipeShoppingItems,
  createShoppingItem,
  listItemsToBuy,
} from './create-shopping-items';

test('scales volumes and counts to the chosen servings', () => {
  const ingredients = [buildLine('Club soda', 200), buildLine('Limes', 1, 'piece')];
  const recipe = buildRecipeContent({ name: 'Rickey', servings: 2, ingredients });

  expect(createRecipeShoppingItems(SEARCH_CATALOG, recipe, 6)).toMatchObject([
    { name: 'soda water', quantities: [{ amount: 600, unit: 'ml' }], recipeNames: ['Rickey'] },
    { name: 'lime', quantities: [{ amount: 3, unit: 'piece' }], recipeNames: ['Rickey'] },
  ]);
});

test('merges two lines of the same ingredient', () => {
  const ingredients = [buildLine('sugar', 10, 'g'), buildLine('Sugar', 5, 'g')];

  const items = createRecipeShoppingItems(SEARCH_CATALOG, buildRecipeContent({ ingredients }), 1);

  expect(items).toMatchObject([{ quantities: [{ amount: 15, unit: 'g' }] }]);
});

test('keeps the name of a typed item', () => {
  const item = createShoppingItem(SEARCH_CATALOG, buildLine('Gin (blue bottle)', 700));

  expect(item).toMatchObject({ ingredientId: 'gin', name: 'Gin (blue bottle)' });
});

test.each([buildLine('mint', null), buildLine('mint', 0), buildLine('mint', 1, 'to_taste')])(
  'stores no quantity for $amount $unit',
  (line) => {
    expect(createShoppingItem(SEARCH_CATALOG, line).quantities).toEqual([]);
  },
);

test.each([
  ['lime wedges', '', 'slice'],
  ['lime', 'Wedges, to garnish', 'slice'],
  ['lime', 'Long twist', 'slice'],
  ['lime', 'Cut into wedges', 'piece'],
  ['lime', 'Peel it first', 'piece'],
])('counts pieces of %j with the note %j by the %s', (name, note, expectedUnit) => {
  const item = createShoppingItem(SEARCH_CATALOG, { ...buildLine(name, 4, 'piece'), note });

  expect(item.quantities).toEqual([{ amount: 4, unit: expectedUnit }]);
});

test('leaves ice and what the pantry satisfies out of the items to buy', () => {
  const recipe = buildDrink('Smash', 'whiskey', 'lime juice', 'mint', 'ice');
  const items = createRecipeShoppingItems(SEARCH_CATALOG, recipe, 1);

  expect(listItemsToBuy(SEARCH_CATALOG, items, ['bourbon', 'lime'])).toMatchObject([
    { name: 'mint' },
  ]);
});

test.each([
  ['Mint', 'Sprigs, plus more to garnish', ['72 sprigs']],
  ['Mint leaves', '', ['72 leaves']],
  ['Lime', '', []],
])('says what a count of %s with the note %j counts', (name, note, expectedNotes) => {
  const recipe = buildRecipeContent({ ingredients: [{ ...buildLine(name, 6, 'piece'), note }] });

  const [item] = createRecipeShoppingItems(SEARCH_CATALOG, recipe, 12);

  expect(item?.notes).toEqual(expectedNotes);
});
