import type { Recipe } from '@domain/recipes/recipe';
import { buildIngredientLine } from '@test/builders';
import { buildDrink, buildIndex, getRecipeNames } from '@test/search-fixtures';

import { findSimilarRecipes } from './find-similar-recipes';

const negroni = buildDrink('Negroni', 'gin', 'Campari', 'sweet vermouth', 'ice');

function findSimilarNames(recipe: Recipe, otherRecipes: readonly Recipe[]): string[] {
  return getRecipeNames(findSimilarRecipes(buildIndex(recipe, ...otherRecipes), recipe, 2));
}

test('finds the drinks that share the most defining ingredients', () => {
  const names = findSimilarNames(negroni, [
    buildDrink('Gimlet', 'gin', 'lime juice', 'ice'),
    buildDrink('Americano', 'Campari', 'sweet vermouth', 'soda water'),
    buildDrink('Manhattan', 'rye', 'sweet vermouth', 'ice'),
    buildDrink('Boulevardier', 'bourbon', 'Campari', 'sweet vermouth'),
  ]);

  expect(names).toEqual(['Americano', 'Boulevardier']);
});

test('ranks another kind of the same spirit above a different spirit', () => {
  const names = findSimilarNames(buildDrink('Manhattan', 'rye', 'sweet vermouth'), [
    buildDrink('Martinez', 'gin', 'sweet vermouth'),
    buildDrink('Rob Roy', 'scotch', 'sweet vermouth'),
  ]);

  expect(names).toEqual(['Rob Roy', 'Martinez']);
});

test('ignores shared ice', () => {
  expect(findSimilarNames(negroni, [buildDrink('Iced Coffee', 'cold brew', 'ice')])).toEqual([]);
});

test('ignores a shared ingredient that is optional', () => {
  const limeade = buildDrink('Limeade', 'lime juice');
  limeade.ingredients.push(buildIngredientLine({ name: 'gin', isOptional: true }));

  expect(findSimilarNames(negroni, [limeade])).toEqual([]);
});

test('leaves out a copy with the same name', () => {
  expect(findSimilarNames(negroni, [{ ...negroni, id: 'copy' }])).toEqual([]);
});

test('suggests no alcoholic drink for an alcohol-free one', () => {
  const gimlet = { ...buildDrink('Gimlet', 'gin', 'lime juice'), alcoholic: true };

  expect(findSimilarNames(buildDrink('Limeade', 'lime juice'), [gimlet])).toEqual([]);
});
