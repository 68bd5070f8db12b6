import type { AppState } from '@application/app-context';
import type { EditorDraft } from '@domain/editor/editor-draft';
import { hasNewAlcoholicIngredient } from '@domain/editor/form-suggestions';
import { convertRecipeToFormValues, createFormValues } from '@domain/editor/form-values';
import type { StackParamList } from '@presentation/navigation/routes';

/** Returns a draft of the recipe `params.recipeId`, or of a new recipe prefilled from `params`. */
export function createDraft(state: AppState, params: StackParamList['RecipeEditor']): EditorDraft {
  const recipe = params.recipeId === undefined ? undefined : state.recipesById.get(params.recipeId);
  if (recipe) {
    return {
      baseRecipe: { id: recipe.id, updatedAt: recipe.updatedAt },
      values: convertRecipeToFormValues(recipe),
    };
  }
  const values = createFormValues(state.settings.units, params);
  const alcoholic = hasNewAlcoholicIngredient(state.recipeIndex.catalog, values.ingredients, []);
  return { baseRecipe: null, values: { ...values, alcoholic } };
}
