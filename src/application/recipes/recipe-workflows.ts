import type { AppContext } from '@application/app-context';
import { findEditedRecipe } from '@domain/editor/draft-recipe';
import type { EditorDraft } from '@domain/editor/editor-draft';
import type { RecipeFields } from '@domain/editor/recipe-form-schema';
import { replaceFavorite } from '@domain/favorites/favorite-list';
import { createPersonalRecipe, editPersonalRecipe } from '@domain/recipes/personal-recipes';
import type { BuiltInRecipe } from '@domain/recipes/recipe';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';

/** Clears `sampleLoaded` when `recipeId` is the last sample, so that samples can load again. */
function deriveSampleLoadedChange(
  { recipesById, settings }: UserData,
  recipeId: string,
): UserDataChange {
  const isLastSample =
    recipesById.get(recipeId)?.isSample === true &&
    ![...recipesById.values()].some((recipe) => recipe.isSample && recipe.id !== recipeId);
  return isLastSample ? { settings: { ...settings, sampleLoaded: false } } : {};
}

/**
 * Saves `fields` over `baseRecipe` and clears the editor draft in one commit. Creates a recipe
 * when `baseRecipe` is null, changed or deleted. Resolves to the id of the saved recipe.
 */
export async function saveRecipe(
  app: AppContext,
  fields: RecipeFields,
  baseRecipe: EditorDraft['baseRecipe'],
): Promise<string> {
  let recipeId = app.services.generateId();
  await app.commitChange((userData) => {
    const collectionIds = fields.collectionIds.filter((collectionId) =>
      userData.collections.some((collection) => collection.id === collectionId),
    );
    const editedRecipe = findEditedRecipe(userData.recipesById, baseRecipe);
    const originId = (baseRecipe && userData.recipesById.get(baseRecipe.id)?.originId) ?? null;
    const recipe = editedRecipe
      ? editPersonalRecipe(editedRecipe, { ...fields, collectionIds })
      : createPersonalRecipe(recipeId, { ...fields, collectionIds, originId });
    recipeId = recipe.id;
    return {
      savedRecipes: [recipe],
      editorDraft: null,
      ...deriveSampleLoadedChange(userData, recipe.id),
    };
  });
  return recipeId;
}

/** Resolves to the id of the editable copy. */
export async function duplicateRecipe(app: AppContext, recipe: BuiltInRecipe): Promise<string> {
  const copy = createPersonalRecipe(app.services.generateId(), { ...recipe, originId: recipe.id });
  await app.commitChange(() => ({ savedRecipes: [copy] }));
  return copy.id;
}

export function deleteRecipe(app: AppContext, recipeId: string): Promise<void> {
  return app.commitChange((userData) => ({
    deletedRecipeIds: [recipeId],
    favorites: replaceFavorite(userData.favorites, recipeId, null),
    ...deriveSampleLoadedChange(userData, recipeId),
  }));
}

/** Null discards the draft, and with it the photos that only the draft references. */
export function saveEditorDraft(app: AppContext, editorDraft: EditorDraft | null): Promise<void> {
  return app.commitChange(() => ({ editorDraft }));
}
