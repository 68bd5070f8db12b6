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
}

/** Up to this many entries, binary insertion is cheaper than sorting all entries again. */
const MAX_INSERTION_COUNT = 100;

function findInsertionIndex(entries: readonly IndexEntry[], entry: IndexEntry): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleEntry = entries[middle];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function insertEntries(
  sortedEntries: readonly IndexEntry[],
  addedEntries: readonly IndexEntry[],
): IndexEntry[] {
  if (addedEntries.length > MAX_INSERTION_COUNT) {
    return sortedEntries.concat(addedEntries).sort(compareEntries);
  }
  const entries = sortedEntries.slice();
  for (const entry of addedEntries) {
    entries.splice(findInsertionIndex(entries, entry), 0, entry);
  }
  return entries;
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

  function internIngredient({ name }: IngredientLine): IndexedIngredient {
    let ingredient = ingredientsByName.get(name);
    if (!ingredient) {
      ingredient = createIndexedIngredient(index.catalog, name, ingredientsByName.size);
      ingredientsByName.set(name, ingredient);
    }
    return ingredient;
  }

  const removedEntries = new Set<IndexEntry>();
  for (const id of [...deletedRecipeIds, ...savedRecipes.map((recipe) => recipe.id)]) {
    const entry = entriesById.get(id);
    if (entry) {
      entriesById.delete(id);
      removedEntries.add(entry);
    }
  }

  const addedEntries = savedRecipes.map((recipe) =>
    createIndexEntry(recipe, recipe.ingredients.map(internIngredient)),
  );
  for (const entry of addedEntries) {
    entriesById.set(entry.recipe.id, entry);
  }

  const keptEntries = index.entries.filter((entry) => !removedEntries.has(entry));
  return {
    catalog: index.catalog,
    entries: insertEntries(keptEntries, addedEntries),
    entriesById,
    ingredients: [...ingredientsByName.values()],
  };
}
