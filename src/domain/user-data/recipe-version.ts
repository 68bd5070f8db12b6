import type { PersonalRecipe } from '@domain/recipes/recipe';

/** Whether `recipe` was updated at a later instant than `otherVersion`, or has no other version. */
export function isNewerVersion(
  recipe: PersonalRecipe,
  otherVersion: PersonalRecipe | undefined,
): boolean {
  return !otherVersion || Date.parse(recipe.updatedAt) > Date.parse(otherVersion.updatedAt);
}
