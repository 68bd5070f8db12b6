import {
  groupByIngredientCategory,
  type IngredientGroup,
} from '@domain/ingredients/group-by-ingredient-category';
import { isWaterOrIce } from '@domain/ingredients/ingredient-catalog';
import { getUseCount } from '@domain/search/ingredient-usage';
import {
  createKnownIngredient,
  getKnownIngredientName,
  listKnownIngredients,
  searchKnownIngredients,
} from '@domain/search/known-ingredients';
import type { RecipeIndex } from '@domain/search/recipe-index';

import type { Pantry } from './pantry';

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

/** Returns the `count` most used catalog ingredients, with limes in place of lime juice. */
export function listStarterIngredients(index: RecipeIndex, count: number): PantryItem[] {
  return index.catalog.ingredients
    .filter(({ id, madeFromIds }) => madeFromIds.length === 0 && !isWaterOrIce(index.catalog, id))
    .map(({ id, name }) => ({ item: { ingredientId: id, name }, useCount: getUseCount(index, id) }))
    .filter(({ useCount }) => useCount > 0)
    .sort((a, b) => b.useCount - a.useCount)
    .slice(0, count)
    .map(({ item }) => item);
}
