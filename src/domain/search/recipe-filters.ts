import type { CategoryId } from '@domain/recipes/category';
import { isPersonalRecipe } from '@domain/recipes/recipe';

import type { IndexEntry } from './index-entry';

/** A null field accepts every recipe. */
export interface RecipeFilters {
  category: CategoryId | null;
  alcoholic: boolean | null;
  source: 'builtin' | 'personal' | null;
}

export const NO_FILTERS: RecipeFilters = { category: null, alcoholic: null, source: null };

export function hasActiveFilters({ category, alcoholic, source }: RecipeFilters): boolean {
  return category !== null || alcoholic !== null || source !== null;
}

export function filterEntries(
  entries: readonly IndexEntry[],
  filters: RecipeFilters,
): readonly IndexEntry[] {
  if (!hasActiveFilters(filters)) {
    return entries;
  }
  const { category, alcoholic, source } = filters;
  return entries.filter(
    ({ recipe }) =>
      (category === null || recipe.category === category) &&
      (alcoholic === null || recipe.alcoholic === alcoholic) &&
      (source === null || isPersonalRecipe(recipe) === (source === 'personal')),
  );
}
