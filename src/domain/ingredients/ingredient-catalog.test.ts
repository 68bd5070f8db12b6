import { SEARCH_CATALOG } from '@test/search-fixtures';

import { slugSchema } from './ingredient';
import { findIngredient, getAncestorIds, resolveIngredientId } from './ingredient-catalog';

test.each([
  ['  LIME  Juice ', 'lime-juice'],
  ['Club soda', 'soda-water'],
  ['limes', 'lime'],
  ['strawberry', 'strawberries'],
  ['gingerbeer', 'ginger-beer'],
  ['Fresh mint leaves', 'mint'],
  ['freshly-squeezed lime juice', 'lime-juice'],
  ['ice cubes', 'ice'],
  ['Club soda, chilled', 'soda-water'],
  ['vermouth, sweet', 'sweet-vermouth'],
  ['gin (London dry)', 'london-dry-gin'],
  ['gin (any brand)', 'gin'],
  ['fresh lime leaves', 'lime-leaves'],
  ['strong cold brew', 'cold-brew'],
])('resolves %j to %s', (name, expectedId) => {
  expect(resolveIngredientId(SEARCH_CATALOG, name)).toBe(expectedId);
});

test.each(['ginger wine', 'mint chocolate', 'lime, sugar', 'fresh', '', '()', 'constructor'])(
  'finds no catalog entry for %j',
  (name) => {
    expect(findIngredient(SEARCH_CATALOG, name)).toBeUndefined();
  },
);

test.each(['Açaí berry', 'acai berries', 'Fresh acai-berries'])(
  'derives the same custom id from %j',
  (name) => {
    expect(resolveIngredientId(SEARCH_CATALOG, name)).toBe('custom:acai berry');
  },
);

test('derives a custom id that is not a valid catalog id', () => {
  const id = resolveIngredientId(SEARCH_CATALOG, 'yuzu');

  expect(slugSchema.safeParse(id).success).toBe(false);
});

test.each([
  ['islay-malt', ['scotch', 'whiskey']],
  ['whiskey', []],
  ['custom:yuzu', []],
])('lists the ancestors of %s, nearest first', (id, expectedIds) => {
  expect(getAncestorIds(SEARCH_CATALOG, id)).toEqual(expectedIds);
});
