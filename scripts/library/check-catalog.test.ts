import type { Ingredient } from '@domain/ingredients/ingredient';
import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { buildIngredient } from '@test/builders';

import { checkCatalog } from './check-catalog';
import { formatProblem } from './problem';

function listProblems(whiskeyOverrides: Partial<Ingredient>): string[] {
  const ingredients = [
    buildIngredient('whiskey', whiskeyOverrides),
    buildIngredient('bourbon', { parentId: 'whiskey', substituteIds: ['whiskey'] }),
    buildIngredient('whiskey-cream', { madeFromIds: ['whiskey'] }),
  ].map((ingredient) => ({ ...ingredient, filePath: 'spirits.yaml' }));
  return checkCatalog(ingredients, createIngredientCatalog(ingredients)).map(formatProblem);
}

test('accepts two ingredients that substitute for each other', () => {
  expect(listProblems({ substituteIds: ['bourbon'] })).toEqual([]);
});

test.each<[string, Partial<Ingredient>]>([
  ['bourbon: id: duplicates id of bourbon', { id: 'bourbon' }],
  ['whiskey: name: duplicates name of bourbon', { name: 'Bourbon' }],
  ['whiskey: aliases[0]: duplicates name of bourbon', { aliases: ['bourbon'] }],
  ['whiskey: aliases: "bourbons" resolves to bourbon', { aliases: ['bourbons'] }],
  ['whiskey: parentId: "spirit" is not the id of another', { parentId: 'spirit' }],
  ['whiskey: madeFromIds: "barley" is not the id of another', { madeFromIds: ['barley'] }],
  ['whiskey: substituteIds: "whiskey" is not the id of another', { substituteIds: ['whiskey'] }],
  ['whiskey: parentId: references form a cycle', { parentId: 'bourbon' }],
  ['whiskey: madeFromIds: references form a cycle', { madeFromIds: ['whiskey-cream'] }],
])('reports %s', (expected, overrides) => {
  expect(listProblems(overrides)).toContainEqual(expect.stringContaining(expected));
});
