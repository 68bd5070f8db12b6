import { searchByName } from '@domain/search/name-search';
import type { RecipeIndex } from '@domain/search/recipe-index';

import {
  isPersonalRecipe,
  personalRecipeSchema,
  type PersonalRecipe,
  type RecipeContent,
} from './recipe';
import { sortNewestFirst } from './sort-newest-first';

export type PersonalSortOrder = 'updated' | 'name';

/** Returns a recipe created now. Fields that only built-in recipes have are dropped. */
export function createPersonalRecipe(
  id: string,
  fields: RecipeContent & Partial<PersonalRecipe>,
): PersonalRecipe {
  const timestamp = new Date().toISOString();
  return personalRecipeSchema.parse({
    photos: [],
    notes: '',
    collectionIds: [],
    isSample: false,
    originId: null,
    ...fields,
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Returns `recipe` after an edit, which makes a sample the user's own. */
export function editPersonalRecipe(
  recipe: PersonalRecipe,
  fields: Partial<PersonalRecipe>,
): PersonalRecipe {
  // Merge keeps the later updatedAt, so it must increase even when the clock was set back.
  const updateTime = Math.max(Date.now(), Date.parse(recipe.updatedAt) + 1);
  return { ...recipe, ...fields, isSample: false, updatedAt: new Date(updateTime).toISOString() };
}

/** Returns the personal recipes A-Z or, for a `nameQuery`, its matches with the best first. */
export function listPersonalRecipes(index: RecipeIndex, nameQuery = ''): PersonalRecipe[] {
  return searchByName(index.entries, nameQuery)
    .map(({ recipe }) => recipe)
    .filter(isPersonalRecipe);
}

/** `recipes` must be A-Z. */
export function sortPersonalRecipes(
  recipes: readonly PersonalRecipe[],
  sortOrder: PersonalSortOrder,
): readonly PersonalRecipe[] {
  return sortOrder === 'name' ? recipes : sortNewestFirst(recipes, (recipe) => recipe.updatedAt);
}
