import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { IngredientLine, Recipe } from '@domain/recipes/recipe';

import {
  compareEntries,
  createIndexedIngredient,
  createIndexEntry,
  type IndexedIngredient,
  type IndexEntry,
} from './index-entry';

export type { IndexEntry };

/** An immutable snapshot of every built-in and personal recipe, with precomputed keys. */
export interface RecipeIndex {
  catalog: IngredientCatalog;
  /** Sorted A-Z. An entry keeps its identity across updates until its recipe changes. */
  entries: readonly IndexEntry[];
  entriesById: ReadonlyMap<string, IndexEntry>;
  /** Every ingredient name seen since the build. Append-only, so that ordinals stay valid. */
  ingredients: readonly IndexedIngredient[];
  /** The number of ingredient lines in `entries` that use each of `ingredients`. */
  lineCounts: readonly number[];
}

/** Merges two sorted arrays in linear time. `sort` on Hermes does not exploit sorted runs. */
function mergeEntries(left: readonly IndexEntry[], right: readonly IndexEntry[]): IndexEntry[] {
  const mergedEntries: IndexEntry[] = [];
  let rightIndex = 0;
  for (const leftEntry of left) {
    let rightEntry = right[rightIndex];
    while (rightEntry && compareEntries(rightEntry, leftEntry) < 0) {
      mergedEntries.push(rightEntry);
      rightIndex += 1;
      rightEntry = right[rightIndex];
    }
    mergedEntries.push(leftEntry);
  }
  return mergedEntries.concat(right.slice(rightIndex));
}

export function buildRecipeIndex(
  recipes: readonly Recipe[],
  catalog: IngredientCatalog,
): RecipeIndex {
  const emptyIndex: RecipeIndex = {
    catalog,
    entries: [],
    entriesById: new Map(),
    ingredients: [],
    lineCounts: [],
  };
  return updateRecipeIndex(emptyIndex, recipes, []);
}

/**
 * Returns a copy of `index` without `deletedRecipeIds` and with `savedRecipes` added or replaced.
 * An id in both arguments is saved. `savedRecipes` must have distinct ids.
 */
export function updateRecipeIndex(
  index: RecipeIndex,
  savedRecipes: readonly Recipe[],
  deletedRecipeIds: readonly string[],
): RecipeIndex {
  const entriesById = new Map(index.entriesById);
  const ingredientsByName = new Map(index.ingredients.map((item) => [item.name, item]));
  const lineCounts = index.lineCounts.slice();

  function addLine({ name }: IngredientLine): IndexedIngredient {
    let ingredient = ingredientsByName.get(name);
    if (!ingredient) {
      ingredient = createIndexedIngredient(index.catalog, name, ingredientsByName.size);
      ingredientsByName.set(name, ingredient);
    }
    lineCounts[ingredient.ordinal] = (lineCounts[ingredient.ordinal] ?? 0) + 1;
    return ingredient;
  }

  const removedEntries = new Set<IndexEntry>();
  for (const id of [...deletedRecipeIds, ...savedRecipes.map((recipe) => recipe.id)]) {
    const entry = entriesById.get(id);
    if (entry) {
      entriesById.delete(id);
      removedEntries.add(entry);
      for (const { ordinal } of entry.ingredients) {
        lineCounts[ordinal] = (lineCounts[ordinal] ?? 0) - 1;
      }
    }
  }

  const addedEntries = savedRecipes
    .map((recipe) => createIndexEntry(recipe, recipe.ingredients.map(addLine)))
    .sort(compareEntries);
  for (const entry of addedEntries) {
    entriesById.set(entry.recipe.id, entry);
  }

  const keptEntries = index.entries.filter((entry) => !removedEntries.has(entry));
  return {
    catalog: index.catalog,
    entries: mergeEntries(keptEntries, addedEntries),
    entriesById,
    ingredients: [...ingredientsByName.values()],
    lineCounts,
  };
}
