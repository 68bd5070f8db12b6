import fc from 'fast-check';

import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { NO_FILTERS } from '@domain/search/recipe-filters';
import { buildRecipeIndex } from '@domain/search/recipe-index';
import { buildIngredient } from '@test/builders';
import { buildDrink, buildIndex, SEARCH_CATALOG } from '@test/search-fixtures';

import { matchPantry, type PantryResult } from './match-pantry';
import type { Pantry } from './pantry';

function matchDrinks(pantry: Pantry, lineNamesByDrink: string[][]): PantryResult {
  const recipes = lineNamesByDrink.map((lineNames) => buildDrink('Drink', ...lineNames));
  return matchPantry(buildIndex(...recipes), pantry, NO_FILTERS);
}

test('names the ingredient that makes the most additional drinks', () => {
  const drinks = [['gin'], ['gin', 'mint'], ['mint'], ['rum'], ['rum', 'sugar'], ['rum', 'ginger']];

  const { bestPurchase } = matchDrinks(['gin'], drinks);

  expect(bestPurchase).toEqual({ ingredientId: 'mint', name: 'mint', recipeCount: 2 });
});

test('prefers limes to lime juice', () => {
  const { bestPurchase } = matchDrinks([], [['lime juice']]);

  expect(bestPurchase).toEqual({ ingredientId: 'lime', name: 'limes', recipeCount: 1 });
});

test('prefers a syrup to a source that no recipe names', () => {
  const { bestPurchase } = matchDrinks(['sugar'], [['ginger syrup']]);

  expect(bestPurchase?.ingredientId).toBe('ginger-syrup');
});

test('counts the drinks that a purchase makes as a kind and as a substitute', () => {
  const { bestPurchase } = matchDrinks([], [['whiskey'], ['bourbon'], ['bourbon'], ['rye']]);

  expect(bestPurchase).toMatchObject({ ingredientId: 'bourbon', recipeCount: 4 });
});

test('counts the drinks in which a purchase replaces a more specific kind', () => {
  const { bestPurchase } = matchDrinks([], [['mint'], ['gin'], ['London dry gin']]);

  expect(bestPurchase).toMatchObject({ ingredientId: 'gin', recipeCount: 2 });
});

test('does not credit a substitute in a drink that also calls for it', () => {
  const drinks = [['London dry gin', 'gin'], ['London dry gin', 'gin'], ['gin']];
  const catalog = createIngredientCatalog([
    buildIngredient('vodka'),
    buildIngredient('gin', { substituteIds: ['vodka'] }),
    buildIngredient('london-dry-gin', { parentId: 'gin' }),
  ]);
  const index = buildRecipeIndex(
    drinks.map((lineNames) => buildDrink('Drink', ...lineNames)),
    catalog,
  );

  const { bestPurchase } = matchPantry(index, ['vodka'], NO_FILTERS);

  expect(bestPurchase).toMatchObject({ ingredientId: 'london-dry-gin', recipeCount: 2 });
});

test('prefers a common ingredient to a rare kind of it', () => {
  const { bestPurchase } = matchDrinks([], [['lime'], ['lime'], ['lime'], ['key lime']]);

  expect(bestPurchase?.ingredientId).toBe('lime');
});

test('names nothing when no drink is one ingredient away', () => {
  expect(matchDrinks(['gin'], [['gin'], ['rum', 'mint']]).bestPurchase).toBeNull();
});

test('counts exactly the drinks that become ready after the purchase', () => {
  const ids = SEARCH_CATALOG.ingredients.map(({ id }) => id);
  const drinkArbitrary = fc.shuffledSubarray(ids, { minLength: 1, maxLength: 3 });

  const property = fc.property(
    fc.subarray(ids, { maxLength: 10 }),
    fc.array(drinkArbitrary, { minLength: 30, maxLength: 40 }),
    (pantry, drinks) => {
      const { ready, bestPurchase } = matchDrinks(pantry, drinks);
      const nextPantry = bestPurchase ? [...pantry, bestPurchase.ingredientId] : pantry;

      const addedCount = matchDrinks(nextPantry, drinks).ready.length - ready.length;

      expect(bestPurchase?.recipeCount ?? 0).toBe(addedCount);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});
