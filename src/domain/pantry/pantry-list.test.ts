import { updateRecipeIndex } from '@domain/search/recipe-index';
import { buildDrink, buildIndex } from '@test/search-fixtures';

import { listPantryGroups, listStarterIngredients } from './pantry-list';

test('lists every ingredient of a category A-Z', () => {
  const herbs = listPantryGroups(buildIndex(), [], '').find(({ category }) => category === 'herbs');

  expect(herbs?.items.map(({ name }) => name)).toEqual(['lime leaves', 'mint']);
});

test('groups the matches of a search in store order', () => {
  const groups = listPantryGroups(buildIndex(), [], 'ginger');

  expect(groups.map(({ category }) => category)).toEqual(['produce', 'mixers', 'groceries']);
});

test('finds an ingredient by its alias', () => {
  expect(listPantryGroups(buildIndex(), [], 'club')).toMatchObject([
    { items: [{ name: 'soda water' }] },
  ]);
});

test('leaves out water and ice', () => {
  const groups = listPantryGroups(buildIndex(), [], '');

  expect(groups.map(({ category }) => category)).not.toContain('water-and-ice');
});

test('lists an ingredient that only recipes name once, under Other', () => {
  const index = buildIndex(buildDrink('Soda', 'Yuzu'), buildDrink('Sour', 'fresh yuzus'));

  expect(listPantryGroups(index, [], 'yuzu')).toEqual([
    { category: 'other', label: 'Other', items: [{ ingredientId: 'custom:yuzu', name: 'Yuzu' }] },
  ]);
});

test('drops a custom ingredient once its last recipe is deleted', () => {
  const recipe = buildDrink('Soda', 'Yuzu');
  const index = updateRecipeIndex(buildIndex(recipe), [], [recipe.id]);

  expect(listPantryGroups(index, [], 'yuzu')).toEqual([]);
});

test('lists a pantry ingredient that no recipe names', () => {
  expect(listPantryGroups(buildIndex(), ['custom:yuzu'], 'yuzu')).toMatchObject([
    { items: [{ name: 'yuzu' }] },
  ]);
});

test('offers the staples that recipes use as starters, then the most used basic ingredients', () => {
  const index = buildIndex(
    buildDrink('Milano Torino', 'Campari', 'sweet vermouth', 'ice'),
    buildDrink('Vermouth Sour', 'sweet vermouth', 'lime juice', 'ice'),
  );

  const names = listStarterIngredients(index, 9).map(({ name }) => name);

  expect(names).toEqual(['lime', 'sweet vermouth', 'Campari']);
});
