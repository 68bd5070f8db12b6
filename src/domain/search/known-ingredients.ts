import {
  getNameFromId,
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { compareText } from '@domain/text/compare-text';

import { memoizeByReference } from './memoize-by-reference';
import { createNameKeys, searchByName, type NameKeys } from './name-search';
import type { RecipeIndex } from './recipe-index';
import { isBlankText } from './search-query';

export interface KnownIngredient extends NameKeys {
  id: string;
  name: string;
}

export function createKnownIngredient(
  id: string,
  name: string,
  aliases: readonly string[] = [],
): KnownIngredient {
  // The singular is one more alias, so that "berry" finds blueberries.
  return { id, name, ...createNameKeys(name, [...aliases, getWordsKey(name).trim()]) };
}

const listCatalogIngredients = memoizeByReference((catalog: IngredientCatalog) =>
  catalog.ingredients.map(({ id, name, aliases }) => createKnownIngredient(id, name, aliases)),
);

function listCustomIngredients(index: RecipeIndex): KnownIngredient[] {
  const ingredientsById = new Map<string, KnownIngredient>();
  for (const ingredient of index.ingredients) {
    const { id, name } = ingredient;
    const isUsed = index.invertedIndex[ingredient.ordinal]?.length !== 0;
    if (isUsed && !index.catalog.ingredientsById.has(id) && !ingredientsById.has(id)) {
      ingredientsById.set(id, createKnownIngredient(id, name));
    }
  }
  return [...ingredientsById.values()];
}

/** Returns the catalog's ingredients and those that only personal recipes name, A-Z. */
export const listKnownIngredients = memoizeByReference(
  (index: RecipeIndex): readonly KnownIngredient[] =>
    [...listCatalogIngredients(index.catalog), ...listCustomIngredients(index)].sort((a, b) =>
      compareText(a.nameKey, b.nameKey),
    ),
);

/** Returns the `ingredients` that match `text` in singular or plural, best match first. */
export function searchKnownIngredients(
  catalog: IngredientCatalog,
  ingredients: readonly KnownIngredient[],
  text: string,
): readonly KnownIngredient[] {
  const singularText = getWordsKey(text);
  if (isBlankText(singularText)) {
    return searchByName(ingredients, text);
  }
  const resolvedId = resolveIngredientId(catalog, text);
  const matches = new Set([
    ...ingredients.filter(({ id }) => id === resolvedId),
    ...searchByName(ingredients, text),
    ...ingredients.filter(({ searchText }) => `${searchText} `.includes(singularText.trimStart())),
  ]);
  return [...matches];
}

/** Returns the catalog name of `id`, or the spelling in a recipe if `id` is a custom id. */
export function getKnownIngredientName({ catalog, ingredients }: RecipeIndex, id: string): string {
  const ingredient = catalog.ingredientsById.get(id) ?? ingredients.find((item) => item.id === id);
  return ingredient?.name ?? getNameFromId(id);
}
