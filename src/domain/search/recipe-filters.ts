import type { CategoryId } from '@domain/recipes/category';
import { isPersonalRecipe } from '@domain/recipes/recipe';

import type { IndexEntry } from './index-entry';

/** A null field accepts every recipe. */
export interface RecipeFilters {
  category: CategoryId | null;
  alcoholic: boolean | null;
  source: 'builtin' | 'personal' | null;
  tag: string | null;
}

export const NO_FILTERS: RecipeFilters = {
  category: null,
  alcoholic: null,
  source: null,
  tag: null,
};

export function hasActiveFilters(filters: RecipeFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

export function filterEntries(
  entries: readonly IndexEntry[],
  filters: RecipeFilters,
): readonly IndexEntry[] {
  if (!hasActiveFilters(filters)) {
    return entries;
  }
  const { category, alcoholic, source, tag } = filters;
  return entries.filter(
    ({ recipe }) =>
      (category === null || recipe.category === category) &&
      (alcoholic === null || recipe.alcoholic === alcoholic) &&
      (source === null || isPersonalRecipe(recipe) === (source === 'personal')) &&
      (tag === null || recipe.tags.includes(tag)),
  );
}
