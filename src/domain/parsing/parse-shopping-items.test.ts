import { formatShoppingList } from '@domain/shopping/format-shopping-list';
import { addShoppingItems } from '@domain/shopping/shopping-list';
import { TEST_CATALOG } from '@test/library-fixtures';

import { parseShoppingItems } from './parse-shopping-items';

test.each([
  ['6 limes', 'lime', [{ amount: 6, unit: 'piece' }]],
  ['Gin 700ml', 'gin', [{ amount: 700, unit: 'ml' }]],
  ['1,5 l milk', 'milk', [{ amount: 1500, unit: 'ml' }]],
  ['club soda', 'soda-water', []],
  ['paper straws', 'custom:paper straw', []],
])('parses %j as one item', (text, ingredientId, quantities) => {
  expect(parseShoppingItems(TEST_CATALOG, text)).toMatchObject([
    { ingredientId, quantities, recipeNames: [], isBought: false },
  ]);
});

test.each(['milk, 6 limes', 'milk,limes', 'milk,6 limes', ' milk , , limes, ', 'milk\n6 limes'])(
  'splits %j into two items',
  (text) => {
    const items = parseShoppingItems(TEST_CATALOG, text);

    expect(items.map((item) => item.ingredientId)).toEqual(['milk', 'lime']);
  },
);

test('keeps a note with its comma', () => {
  expect(parseShoppingItems(TEST_CATALOG, 'Milk (whole, not skim)')).toMatchObject([
    { ingredientId: 'milk', notes: ['Milk (whole, not skim)'] },
  ]);
});

test('keeps an unsupported unit as typed', () => {
  expect(parseShoppingItems(TEST_CATALOG, '2 bottles gin')).toMatchObject([
    { ingredientId: 'gin', quantities: [], notes: ['2 bottles gin'] },
  ]);
});

test('keeps an unsupported unit when the ingredient is already on the list', () => {
  const list = addShoppingItems(
    parseShoppingItems(TEST_CATALOG, '60 ml gin'),
    parseShoppingItems(TEST_CATALOG, '2 bottles gin'),
  );

  expect(formatShoppingList(TEST_CATALOG, list, 'metric')).toContain('bottles');
});

test.each(['', '  ', ','])('returns no items for %j', (text) => {
  expect(parseShoppingItems(TEST_CATALOG, text)).toEqual([]);
});
