import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { BuiltInRecipe, Recipe } from '@domain/recipes/recipe';
import { NO_FILTERS } from '@domain/search/recipe-filters';
import { buildRecipeIndex, type IndexEntry, type RecipeIndex } from '@domain/search/recipe-index';
import type { SearchQuery } from '@domain/search/search-query';

import { buildBuiltInRecipe, buildIngredient, buildIngredientLines } from './builders';

/** A catalog with aliases, kinds, substitutes and ingredients that are made from others. */
export const SEARCH_CATALOG = createIngredientCatalog([
  buildIngredient('water', { ingredientCategory: 'water-and-ice' }),
  buildIngredient('ice', { ingredientCategory: 'water-and-ice' }),
  buildIngredient('lime', { ingredientCategory: 'produce', pieceNames: ['lime', 'limes'] }),
  buildIngredient('key-lime', { ingredientCategory: 'produce', parentId: 'lime' }),
  buildIngredient('lemon', { ingredientCategory: 'produce' }),
  buildIngredient('ginger', { ingredientCategory: 'produce' }),
  buildIngredient('strawberries', { ingredientCategory: 'produce' }),
  buildIngredient('scotch-bonnet', { ingredientCategory: 'produce' }),
  buildIngredient('mint', { ingredientCategory: 'herbs' }),
  buildIngredient('lime-leaves', { ingredientCategory: 'herbs' }),
  buildIngredient('lime-juice', { madeFromIds: ['lime'], substituteIds: ['lemon-juice'] }),
  buildIngredient('lemon-juice', { madeFromIds: ['lemon'] }),
  buildIngredient('soda-water', { ingredientCategory: 'mixers', aliases: ['club soda'] }),
  buildIngredient('ginger-beer', { ingredientCategory: 'mixers' }),
  buildIngredient('sugar', { ingredientCategory: 'sweeteners' }),
  buildIngredient('simple-syrup', { madeFromIds: ['sugar', 'water'] }),
  buildIngredient('ginger-syrup', { madeFromIds: ['ginger', 'simple-syrup'] }),
  buildIngredient('cold-brew'),
  buildIngredient('gin', { ingredientCategory: 'spirits' }),
  buildIngredient('london-dry-gin', { name: 'London dry gin', parentId: 'gin' }),
  buildIngredient('whiskey', { aliases: ['whisky'] }),
  buildIngredient('bourbon', { parentId: 'whiskey' }),
  buildIngredient('rye', { parentId: 'whiskey', substituteIds: ['bourbon'] }),
  buildIngredient('scotch', { parentId: 'whiskey', substituteIds: ['bourbon'] }),
  buildIngredient('islay-malt', { parentId: 'scotch' }),
  buildIngredient('rum', { ingredientCategory: 'spirits' }),
  buildIngredient('campari', { name: 'Campari' }),
  buildIngredient('sweet-vermouth'),
]);

export function buildDrink(name: string, ...ingredientNames: string[]): BuiltInRecipe {
  return buildBuiltInRecipe({ name, ingredients: buildIngredientLines(...ingredientNames) });
}

export function buildIndex(...recipes: Recipe[]): RecipeIndex {
  return buildRecipeIndex(recipes, SEARCH_CATALOG);
}

export function buildIndexOfNames(...names: string[]): RecipeIndex {
  return buildIndex(...names.map((name) => buildBuiltInRecipe({ name })));
}

export function buildNameQuery(
  text: string,
  filters: Partial<SearchQuery['filters']> = {},
): SearchQuery {
  return { mode: 'name', text, chips: [], filters: { ...NO_FILTERS, ...filters } };
}

export function buildIngredientQuery(chips: readonly string[], text = ''): SearchQuery {
  return { mode: 'ingredient', text, chips, filters: NO_FILTERS };
}

export function getRecipeNames(entries: readonly IndexEntry[]): string[] {
  return entries.map((entry) => entry.recipe.name);
}
