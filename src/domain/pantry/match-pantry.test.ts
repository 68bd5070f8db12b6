import { NO_FILTERS } from '@domain/search/recipe-filters';
import { updateRecipeIndex } from '@domain/search/recipe-index';
import { buildIngredientLine } from '@test/builders';
import { buildDrink, buildIndex } from '@test/search-fixtures';

import { describePantryMatch, type PantryMatchDescription } from './describe-pantry-match';
import { matchPantry } from './match-pantry';
import type { Pantry } from './pantry';

/** Returns undefined if a drink of `lineNames` is neither ready nor one ingredient away. */
function matchLines(pantry: Pantry, lineNames: string[]): PantryMatchDescription | undefined {
  const index = buildIndex(buildDrink('Drink', ...lineNames));
  const { ready, oneAway } = matchPantry(index, pantry, NO_FILTERS);
  return [...ready, ...oneAway].map((match) => describePantryMatch(index, match))[0];
}

test('separates ready drinks from drinks that are one ingredient away', () => {
  const index = buildIndex(
    buildDrink('Daiquiri', 'rum', 'lime juice'),
    buildDrink('Gimlet', 'gin', 'lime juice'),
    buildDrink('Mojito', 'rum', 'mint', 'lime juice'),
  );

  const { ready, oneAway } = matchPantry(index, ['gin', 'lime-juice'], NO_FILTERS);

  expect(ready.map(({ entry }) => entry.recipe.name)).toEqual(['Gimlet']);
  expect(oneAway.map(({ entry }) => entry.recipe.name)).toEqual(['Daiquiri']);
});

test.each([
  [['gin'], ['gin', 'ice cubes', 'cold water']],
  [['bourbon'], ['whiskey']],
  [['lime'], ['lime juice']],
  [['key-lime'], ['lime juice']],
  [['ginger', 'sugar'], ['ginger syrup']],
  [['custom:yuzu'], ['Fresh yuzus']],
])('%j makes a drink of %j', (pantry, lineNames) => {
  expect(matchLines(pantry, lineNames)).toEqual({ missingName: null, substitutions: [] });
});

test.each([
  [['ginger'], ['ginger beer'], 'ginger beer'],
  [['ginger'], ['ginger syrup'], 'ginger syrup'],
  [['lime-juice'], ['limes'], 'lime'],
  [['rye'], ['bourbon'], 'bourbon'],
  [['bourbon'], ['bourbon', 'whiskey', 'mint'], 'mint'],
  [[], ['mint', 'mint leaves'], 'mint'],
  [[], ['lime juice', 'lime'], 'lime'],
  [[], ['Añejo Cordial'], 'Añejo Cordial'],
])('with %j a drink of %j needs %s', (pantry, lineNames, expectedName) => {
  expect(matchLines(pantry, lineNames)?.missingName).toBe(expectedName);
});

test.each([
  [['bourbon'], 'rye', 'bourbon'],
  [['lemon'], 'lime juice', 'lemon juice'],
  [['gin'], 'London dry gin', 'gin'],
])('%j replaces %s with %s', (pantry, ingredientName, substituteName) => {
  expect(matchLines(pantry, [ingredientName])).toEqual({
    missingName: null,
    substitutions: [{ ingredientName, substituteName }],
  });
});

test('substitutes once for an ingredient on two lines', () => {
  expect(matchLines(['bourbon'], ['rye', 'Rye'])).toEqual({
    missingName: null,
    substitutions: [{ ingredientName: 'rye', substituteName: 'bourbon' }],
  });
});

test('does not substitute an ingredient that the recipe already uses', () => {
  expect(matchLines(['lemon'], ['lime juice', 'lemon juice'])?.missingName).toBe('lime juice');
});

test('does not substitute one bottle for two ingredients', () => {
  expect(matchLines(['bourbon'], ['rye', 'scotch'])?.missingName).toBe('scotch');
});

test('does not require an optional line', () => {
  const recipe = buildDrink('Gin on the Rocks', 'gin');
  recipe.ingredients.push(buildIngredientLine({ name: 'mint', isOptional: true }));

  expect(matchPantry(buildIndex(recipe), ['gin'], NO_FILTERS).ready).toHaveLength(1);
});

test('applies the filters to both lists and to the purchase', () => {
  const index = buildIndex(buildDrink('Limeade', 'lime'), buildDrink('Mint Water', 'mint'));

  const result = matchPantry(index, ['lime'], { ...NO_FILTERS, category: 'coffee' });

  expect(result).toEqual({ ready: [], oneAway: [], bestPurchase: null });
});

test('needs two purchases when the substitute for one of two missing lines is in use', () => {
  expect(matchLines(['lemon'], ['lime juice', 'lemon juice', 'mint'])).toBeUndefined();
});

test('matches an edited recipe by its new lines', () => {
  const recipe = buildDrink('Cooler', 'rum', 'mint');
  const editedRecipe = { ...buildDrink('Cooler', 'gin', 'ginger beer'), id: recipe.id };
  const index = updateRecipeIndex(buildIndex(recipe), [editedRecipe], []);

  const { oneAway } = matchPantry(index, ['gin'], NO_FILTERS);

  expect(oneAway.map((match) => describePantryMatch(index, match).missingName)).toEqual([
    'ginger beer',
  ]);
});
