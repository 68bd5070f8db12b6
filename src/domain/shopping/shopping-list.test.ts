import type { Unit } from '@domain/measurements/unit';
import { buildLine } from '@test/library-fixtures';
import { SEARCH_CATALOG } from '@test/search-fixtures';

import { createShoppingItem } from './create-shopping-items';
import { formatShoppingList, groupShoppingItems } from './format-shopping-list';
import type { ShoppingItem } from './shopping-item';
import {
  addShoppingItems,
  moveBoughtItemsToPantry,
  removeShoppingItems,
  setItemBought,
} from './shopping-list';

function buildItem(name: string, amount: number | null, unit: Unit = 'piece'): ShoppingItem {
  return createShoppingItem(SEARCH_CATALOG, buildLine(name, amount, unit));
}

const lemon = buildItem('lemon', 1);
const limes = buildItem('limes', 2);
const boughtLimes = { ...limes, isBought: true };

test.each([
  ['lime', 'Limes'],
  ['club soda', 'soda water'],
  ['paper straw', 'Paper straws'],
])('merges %s with %s', (name, otherName) => {
  const list = addShoppingItems([buildItem(name, 1)], [buildItem(otherName, 2)]);

  expect(list).toEqual([buildItem(name, 3)]);
});

test('records each recipe of a merged item once', () => {
  const items = ['Mojito', 'Gimlet', 'Mojito'].map((name) => ({ ...limes, recipeNames: [name] }));

  expect(addShoppingItems([], items)).toMatchObject([{ recipeNames: ['Mojito', 'Gimlet'] }]);
});

test('replaces a bought item when more of it is added', () => {
  expect(addShoppingItems([boughtLimes], [buildItem('lime', 1)])).toEqual([buildItem('lime', 1)]);
});

test('marks only the given item as bought', () => {
  expect(setItemBought([lemon, limes], 'lime', true)).toEqual([lemon, boughtLimes]);
});

test('removes only the given item', () => {
  expect(removeShoppingItems([lemon, limes], ['lime'])).toEqual([lemon]);
});

test('restores a removed item to its display position', () => {
  const list = [lemon, limes];

  const restoredList = addShoppingItems(removeShoppingItems(list, ['lemon']), [lemon]);

  expect(groupShoppingItems(SEARCH_CATALOG, restoredList)).toMatchObject([{ items: list }]);
});

test('moves bought items to the pantry', () => {
  expect(moveBoughtItemsToPantry([lemon, boughtLimes], ['gin'])).toEqual({
    shoppingList: [lemon],
    pantry: ['gin', 'lime'],
  });
});

test('shares the items that are still to buy by category, in the chosen units', () => {
  const list = [buildItem('paper straws', null), buildItem('gin', 90, 'ml'), boughtLimes, lemon];

  expect(formatShoppingList(SEARCH_CATALOG, list, 'us').split('\n\n')).toEqual([
    'Shopping list',
    'Fruit and vegetables\n- Lemon: 1',
    'Spirits\n- Gin: 3.04 oz',
    'Other\n- Paper straws',
  ]);
});
