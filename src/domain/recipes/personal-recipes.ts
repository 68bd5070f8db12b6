import { selectPersonalRecipes } from '@domain/search/index-entry';
import { searchByName } from '@domain/search/name-search';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { personalRecipeSchema, type PersonalRecipe, type RecipeContent } from './recipe';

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

/** Returns the personal recipes that match `nameQuery`, best first and then A-Z. */
export function searchPersonalRecipes(index: RecipeIndex, nameQuery: string): PersonalRecipe[] {
  return selectPersonalRecipes(searchByName(index.entries, nameQuery));
}

/** Returns all personal recipes, or the members of `collectionId`, in `sortOrder`. */
export function listPersonalRecipes(
  index: RecipeIndex,
  sortOrder: PersonalSortOrder,
  collectionId?: string,
): readonly PersonalRecipe[] {
  const recipes = sortOrder === 'name' ? selectPersonalRecipes(index.entries) : index.recentRecipes;
  return collectionId === undefined
    ? recipes
    : recipes.filter((recipe) => recipe.collectionIds.includes(collectionId));
}
