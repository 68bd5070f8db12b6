import type { IndexEntry, RecipeIndex } from '@domain/search/recipe-index';
import { sortByRank } from '@domain/search/sort-by-rank';

import type { CategoryId } from './category';
import { RECIPE_LIMITS } from './recipe';

const MAX_TAG_COUNT = 14;
/** A tag that more than this fraction of a category carries narrows nothing. */
const MAX_TAG_FRACTION = 0.8;
const NON_LETTER_INITIAL = '#';

export type CategorySortOrder = 'name' | 'prepTime';

export function countRecipesByCategory(index: RecipeIndex): ReadonlyMap<CategoryId, number> {
  const counts = new Map<CategoryId, number>();
  for (const { recipe } of index.entries) {
    counts.set(recipe.category, (counts.get(recipe.category) ?? 0) + 1);
  }
  return counts;
}

/** Returns the built-in and personal recipes of `category`, A-Z. */
export function listCategoryEntries(index: RecipeIndex, category: CategoryId): IndexEntry[] {
  return index.entries.filter(({ recipe }) => recipe.category === category);
}

/** Returns the tags that are useful for narrowing `entries`, most frequent first. */
export function listFilterTags(entries: readonly IndexEntry[]): string[] {
  const counts = new Map<string, number>();
  for (const { recipe } of entries) {
    for (const tag of recipe.tags) {
      counts.set(tag, (counts.get(tag) ?? 0) + 1);
    }
  }
  return [...counts]
    .filter(([, count]) => count > 1 && count <= entries.length * MAX_TAG_FRACTION)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_TAG_COUNT)
    .map(([tag]) => tag);
}

/** A `prepMinutes` of 0 means that no time was entered, which sorts last. */
function getPrepTimeRank({ recipe }: IndexEntry): number {
  return recipe.prepMinutes === 0 ? RECIPE_LIMITS.maxPrepMinutes + 1 : recipe.prepMinutes;
}

/** Returns the `entries` that carry `tag` (all of them for null) in `sortOrder`, then A-Z. */
export function filterAndSortEntries(
  entries: readonly IndexEntry[],
  tag: string | null,
  sortOrder: CategorySortOrder,
): IndexEntry[] {
  const taggedEntries = entries.filter(({ recipe }) => tag === null || recipe.tags.includes(tag));
  return sortOrder === 'name' ? taggedEntries : sortByRank(taggedEntries, getPrepTimeRank);
}

/** Maps each initial of the A-Z `entries` to the index of its first entry. */
export function indexEntriesByInitial(entries: readonly IndexEntry[]): ReadonlyMap<string, number> {
  const firstIndexes = new Map<string, number>();
  entries.forEach((entry, index) => {
    const character = entry.nameKey.charAt(0);
    const initial =
      character >= 'a' && character <= 'z' ? character.toUpperCase() : NON_LETTER_INITIAL;
    if (!firstIndexes.has(initial)) {
      firstIndexes.set(initial, index);
    }
  });
  return firstIndexes;
}
