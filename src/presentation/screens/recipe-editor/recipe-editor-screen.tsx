import { useState, type ReactNode } from 'react';

import { Screen } from '@presentation/components/layout/screen';
import { DraftDialog } from '@presentation/components/recipes/draft-dialog';
import { useApp } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';

import { createDraft } from './create-draft';
import { RecipeForm } from './recipe-form';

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

  // Only one draft is stored, so storedDraft must be resumed or discarded first.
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
