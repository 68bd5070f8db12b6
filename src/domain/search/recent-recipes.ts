import type { PersonalRecipe } from '@domain/recipes/recipe';
import { sortNewestFirst } from '@domain/recipes/sort-newest-first';
import { compareText } from '@domain/text/compare-text';
import { normalizeText } from '@domain/text/normalize-text';

import { selectPersonalRecipes, type IndexEntry } from './index-entry';
import { updateSortedList } from './update-sorted-list';

function compareByRecency(a: PersonalRecipe, b: PersonalRecipe): number {
  return (
    Date.parse(b.updatedAt) - Date.parse(a.updatedAt) ||
    compareText(normalizeText(a.name), normalizeText(b.name))
  );
}

/** Returns `RecipeIndex.recentRecipes` after a change. `addedEntries` must be A-Z. */
export function updateRecentRecipes(
  recentRecipes: readonly PersonalRecipe[],
  addedEntries: readonly IndexEntry[],
  removedEntries: readonly IndexEntry[],
): PersonalRecipe[] {
  const change = {
    addedItems: sortNewestFirst(selectPersonalRecipes(addedEntries), (recipe) => recipe.updatedAt),
    removedItems: selectPersonalRecipes(removedEntries),
  };
  return updateSortedList(recentRecipes, change, compareByRecency);
}
