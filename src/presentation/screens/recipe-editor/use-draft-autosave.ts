import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AppContext } from '@application/app-context';
import { saveEditorDraft } from '@application/recipes/recipe-workflows';
import { ignoreError } from '@application/storage/ignore-error';
import type { EditorDraft } from '@domain/editor/editor-draft';
import { useApp } from '@presentation/hooks/use-app';

import type { RecipeFormApi } from './use-recipe-form';

const AUTOSAVE_INTERVAL_MS = 500;

export interface DraftAutosave {
  /** Writes the current values at once. Never rejects. */
  saveDraft: () => Promise<void>;
  cancelPendingSave: () => void;
  discardDraft: () => void;
  /** Saves after every change until the returned function is called. */
  watchForm: () => () => void;
}

function createDraftAutosave(
  app: AppContext,
  form: RecipeFormApi,
  draft: EditorDraft,
): DraftAutosave {
  let pendingTimeout: ReturnType<typeof setTimeout> | undefined;
  let savedJson = JSON.stringify(form.getValues());
  let isDiscarded = false;

  function cancelPendingSave(): void {
    clearTimeout(pendingTimeout);
    pendingTimeout = undefined;
  }

  function writeDraft(editorDraft: EditorDraft | null): Promise<void> {
    cancelPendingSave();
    // The values stay in the form, and Save reports the same failure, so it is not shown here.
    return saveEditorDraft(app, editorDraft).catch(ignoreError);
  }

  async function saveDraft(): Promise<void> {
    // A photo import can finish after the editor was closed.
    if (!isDiscarded) {
      // The form mutates its values in place, so the draft gets a copy.
      savedJson = JSON.stringify(form.getValues());
      await writeDraft({ ...draft, values: JSON.parse(savedJson) });
    }
  }

  function saveDraftIfChanged(): void {
    cancelPendingSave();
    if (JSON.stringify(form.getValues()) !== savedJson) {
      void saveDraft();
    }
  }

  function discardDraft(): void {
    isDiscarded = true;
    void writeDraft(null);
  }

  function watchForm(): () => void {
    const appStateSubscription = AppState.addEventListener('change', saveDraftIfChanged);
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => {
        pendingTimeout ??= setTimeout(saveDraftIfChanged, AUTOSAVE_INTERVAL_MS);
      },
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromForm();
      cancelPendingSave();
    };
  }

  return { saveDraft, cancelPendingSave, discardDraft, watchForm };
}

/** Keeps the form's values in storage, so that they survive the app being killed. */
export function useDraftAutosave(form: RecipeFormApi, draft: EditorDraft): DraftAutosave {
  const app = useApp();
  const [autosave] = useState(() => createDraftAutosave(app, form, draft));
  useEffect(() => autosave.watchForm(), [autosave]);
  return autosave;
}
