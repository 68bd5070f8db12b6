import type { PersonalRecipe } from '@domain/recipes/recipe';
import type { RecipeIndex } from '@domain/search/recipe-index';
import { normalizeText } from '@domain/text/normalize-text';

import type { EditorDraft } from './editor-draft';

/**
 * Returns the recipe that a Save overwrites. Returns undefined for a new recipe, and for one that
 * was changed or deleted after the editor opened it.
 */
export function findEditedRecipe(
  recipesById: ReadonlyMap<string, PersonalRecipe>,
  baseRecipe: EditorDraft['baseRecipe'],
): PersonalRecipe | undefined {
  if (baseRecipe === null) {
    return undefined;
  }
  const recipe = recipesById.get(baseRecipe.id);
  return recipe?.updatedAt === baseRecipe.updatedAt ? recipe : undefined;
}

/** Returns whether a recipe other than `ownRecipeId` is called `name`. */
export function isDuplicateName(
  index: RecipeIndex,
  name: string,
  ownRecipeId: string | undefined,
): boolean {
  const normalizedName = normalizeText(name);
  return index.entries.some(
    (entry) => entry.nameKey === normalizedName && entry.recipe.id !== ownRecipeId,
  );
}
