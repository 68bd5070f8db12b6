import { useState, type ReactNode } from 'react';

import type { AppState } from '@application/app-context';
import type { EditorDraft } from '@domain/editor/editor-draft';
import { hasNewAlcoholicIngredient } from '@domain/editor/form-suggestions';
import { convertRecipeToFormValues, createFormValues } from '@domain/editor/form-values';
import { Screen } from '@presentation/components/layout/screen';
import { DraftDialog } from '@presentation/components/recipes/draft-dialog';
import { useApp } from '@presentation/hooks/use-app';
import type { ScreenProps, StackParamList } from '@presentation/navigation/routes';

import { RecipeForm } from './recipe-form';

function createDraft(state: AppState, params: StackParamList['RecipeEditor']): EditorDraft {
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

export function RecipeEditorScreen({ route, navigation }: ScreenProps<'RecipeEditor'>): ReactNode {
  const { store } = useApp();
  const { params } = route;
  const [newDraft] = useState(() => createDraft(store.getState(), params));
  const [storedDraft, setStoredDraft] = useState(() => store.getState().editorDraft);

  function showSavedRecipe(recipeId: string): void {
    if (recipeId === params.recipeId) {
      navigation.goBack();
    } else {
      navigation.replace('RecipeDetail', { recipeId });
    }
  }

  // Only one draft is stored, so a postponed one must be settled before another replaces it.
  if (storedDraft !== null && params.shouldResumeDraft !== true) {
    return (
      <Screen>
        <DraftDialog
          draft={storedDraft}
          onContinue={() => navigation.setParams({ shouldResumeDraft: true })}
          onDiscarded={() => setStoredDraft(null)}
          onClose={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  return (
    <RecipeForm
      draft={storedDraft ?? newDraft}
      isResumed={storedDraft !== null}
      onSaved={showSavedRecipe}
    />
  );
}
