import {
  groupByIngredientCategory,
  type IngredientGroup,
} from '@domain/ingredients/group-by-ingredient-category';
import { findIngredient, isWaterOrIce } from '@domain/ingredients/ingredient-catalog';
import {
  createKnownIngredient,
  getKnownIngredientName,
  listKnownIngredients,
  searchKnownIngredients,
} from '@domain/search/known-ingredients';
import { getUseCount, type RecipeIndex } from '@domain/search/recipe-index';

import type { Pantry } from './pantry';

/** What homes commonly have. Use counts alone would favor bar ingredients and garnishes. */
const STAPLE_NAMES = [
  'lemon',
  'lime',
  'orange',
  'banana',
  'strawberries',
  'mint',
  'ginger',
  'milk',
  'yogurt',
  'vanilla ice cream',
  'sugar',
  'honey',
  'salt',
  'ground coffee',
  'black tea',
  'cocoa powder',
  'vanilla extract',
  'soda water',
  'vodka',
  'gin',
  'white rum',
  'bourbon',
  'tequila',
  'triple sec',
];

export interface PantryItem {
  ingredientId: string;
  name: string;
}

/**
 * Returns the ingredients that can be ticked and that match `searchText`, by category. An id in
 * `pantry` is listed even if no recipe names it, so that it can be unticked.
 */
export function listPantryGroups(
  index: RecipeIndex,
  pantry: Pantry,
  searchText: string,
): IngredientGroup<PantryItem>[] {
  const { catalog } = index;
  const knownIngredients = listKnownIngredients(index);
  const knownIds = new Set(knownIngredients.map(({ id }) => id));
  const unusedIngredients = pantry
    .filter((id) => !knownIds.has(id))
    .map((id) => createKnownIngredient(id, getKnownIngredientName(index, id)));

  const items = searchKnownIngredients(
    catalog,
    [...knownIngredients, ...unusedIngredients],
    searchText,
  )
    .filter(({ id }) => !isWaterOrIce(catalog, id))
    .map(({ id, name }) => ({ ingredientId: id, name }));
  return groupByIngredientCategory(catalog, items);
}

/**
 * Returns `count` ingredients to offer on the first visit: household staples, then the catalog's
 * most used ingredients that are not made from others.
 */
export function listStarterIngredients(index: RecipeIndex, count: number): PantryItem[] {
  const { catalog } = index;
  const staples = STAPLE_NAMES.flatMap((name) => findIngredient(catalog, name) ?? []);
  const basicIngredients = catalog.ingredients
    .filter(({ id, madeFromIds }) => madeFromIds.length === 0 && !isWaterOrIce(catalog, id))
    .sort((a, b) => getUseCount(index, b.id) - getUseCount(index, a.id));

  return [...new Set([...staples, ...basicIngredients])]
    .filter(({ id }) => getUseCount(index, id) > 0)
    .slice(0, count)
    .map(({ id, name }) => ({ ingredientId: id, name }));
}
