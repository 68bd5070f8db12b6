import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { IngredientLine, PersonalRecipe, Recipe } from '@domain/recipes/recipe';
import { normalizeText } from '@domain/text/normalize-text';

import {
  compareEntries,
  createIndexedIngredient,
  createIndexEntry,
  type IndexedIngredient,
  type IndexEntry,
} from './index-entry';
import { countLines, countUses } from './ingredient-usage';
import { updateInvertedIndex, type InvertedIndex } from './inverted-index';
import { updateRecentRecipes } from './recent-recipes';
import { updateSortedList } from './update-sorted-list';

export type { IndexEntry };

/** Undefined marks a deleted recipe. */
type EntryMap = ReadonlyMap<string, IndexEntry | undefined>;

/** An immutable snapshot of every built-in and personal recipe, with precomputed keys. */
export interface RecipeIndex {
  catalog: IngredientCatalog;
  /** Sorted A-Z. An entry keeps its identity across updates until its recipe changes. */
  entries: readonly IndexEntry[];
  /** Read both through `findEntry`. They are separate so that a save copies only the changes. */
  initialEntriesById: EntryMap;
  changedEntriesById: EntryMap;
  /** Every personal recipe, most recently updated first, then A-Z. */
  recentRecipes: readonly PersonalRecipe[];
  /** Exceeds every `IndexEntry.ordinal`, so it is the length of an array that they index. */
  nextEntryOrdinal: number;
  /** Every ingredient name seen since the build. Append-only, so that ordinals stay valid. */
  ingredients: readonly IndexedIngredient[];
  /** The inverse of `IndexEntry.ingredients`. */
  invertedIndex: InvertedIndex;
  /** The inverse of `IndexEntry.requiredIngredients`. */
  requiredInvertedIndex: InvertedIndex;
  /** The number of lines that call for each ingredient id. */
  lineCounts: ReadonlyMap<string, number>;
  /** The number of lines that call for each ingredient id or for something made from it. */
  useCounts: ReadonlyMap<string, number>;
}

export function findEntry(index: RecipeIndex, recipeId: string): IndexEntry | undefined {
  const isChanged = index.changedEntriesById.has(recipeId);
  return (isChanged ? index.changedEntriesById : index.initialEntriesById).get(recipeId);
}

export function getUseCount(index: RecipeIndex, ingredientId: string): number {
  return index.useCounts.get(ingredientId) ?? 0;
}

export function buildRecipeIndex(
  recipes: readonly Recipe[],
  catalog: IngredientCatalog,
): RecipeIndex {
  const emptyIndex: RecipeIndex = {
    catalog,
    entries: [],
    initialEntriesById: new Map(),
    changedEntriesById: new Map(),
    recentRecipes: [],
    nextEntryOrdinal: 0,
    ingredients: [],
    invertedIndex: [],
    requiredInvertedIndex: [],
    lineCounts: new Map(),
    useCounts: new Map(),
  };
  const index = updateRecipeIndex(emptyIndex, recipes, []);
  return { ...index, initialEntriesById: index.changedEntriesById, changedEntriesById: new Map() };
}

/** Returns the entries of `recipes` A-Z, and `index.ingredients` extended by their new names. */
function createEntries(
  index: RecipeIndex,
  recipes: readonly Recipe[],
): { addedEntries: IndexEntry[]; ingredients: IndexedIngredient[] } {
  const ingredientsByName = new Map(index.ingredients.map((item) => [item.name, item]));

  function internIngredient({ name }: IngredientLine): IndexedIngredient {
    let ingredient = ingredientsByName.get(name);
    if (!ingredient) {
      ingredient = createIndexedIngredient(index.catalog, name, ingredientsByName.size);
      ingredientsByName.set(name, ingredient);
    }
    return ingredient;
  }

  // Sorting first allocates the entries in the order of later scans, which avoids cache misses.
  const addedEntries = recipes
    .map((recipe) => ({ recipe, nameKey: normalizeText(recipe.name) }))
    .sort(compareEntries)
    .map(({ recipe, nameKey }, offset) => {
      const lines = recipe.ingredients.map(internIngredient);
      return createIndexEntry(recipe, nameKey, lines, index.nextEntryOrdinal + offset);
    });
  return { addedEntries, ingredients: [...ingredientsByName.values()] };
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
  const changedEntriesById = new Map(index.changedEntriesById);
  const removedEntries: IndexEntry[] = [];
  const removedIds = new Set(deletedRecipeIds.concat(savedRecipes.map((recipe) => recipe.id)));
  removedIds.forEach((id) => {
    const entry = findEntry(index, id);
    if (entry) {
      changedEntriesById.set(id, undefined);
      removedEntries.push(entry);
    }
  });

  const { addedEntries, ingredients } = createEntries(index, savedRecipes);
  addedEntries.forEach((entry) => changedEntriesById.set(entry.recipe.id, entry));

  const change = { ingredients, addedEntries, removedEntries };
  const invertedIndex = updateInvertedIndex(index.invertedIndex, 'ingredients', change);
  const lineCounts = countLines(ingredients, invertedIndex);
  return {
    catalog: index.catalog,
    entries: updateSortedList(
      index.entries,
      { addedItems: addedEntries, removedItems: removedEntries },
      compareEntries,
    ),
    initialEntriesById: index.initialEntriesById,
    changedEntriesById,
    recentRecipes: updateRecentRecipes(index.recentRecipes, addedEntries, removedEntries),
    nextEntryOrdinal: index.nextEntryOrdinal + addedEntries.length,
    ingredients,
    invertedIndex,
    requiredInvertedIndex: updateInvertedIndex(
      index.requiredInvertedIndex,
      'requiredIngredients',
      change,
    ),
    lineCounts,
    useCounts: countUses(index.catalog, lineCounts),
  };
}
