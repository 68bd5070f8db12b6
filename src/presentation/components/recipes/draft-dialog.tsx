import type { ReactNode } from 'react';

import { saveEditorDraft } from '@application/recipes/recipe-workflows';
import { findEditedRecipe } from '@domain/editor/draft-recipe';
import type { EditorDraft } from '@domain/editor/editor-draft';
import { Button } from '@presentation/components/base/button';
import { Dialog } from '@presentation/components/overlays/dialog';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';

function describeDraft(draft: EditorDraft, isCopy: boolean): string {
  const name = draft.values.name.trim();
  const subject = name === '' ? 'a recipe' : `“${name}”`;
  const message = `You were working on ${subject} when Brimful closed. Finish or discard it before you edit another.`;
  return isCopy
    ? `${message} The original has since changed or gone, so it will be saved as a copy.`
    : message;
}

interface DraftDialogProps {
  draft: EditorDraft;
  onContinue: () => void;
  onDiscarded: () => void;
  /** Keeps the draft. */
  onClose: () => void;
}

export function DraftDialog({
  draft,
  onContinue,
  onDiscarded,
  onClose,
}: DraftDialogProps): ReactNode {
  const app = useApp();
  const recipesById = useAppState((state) => state.recipesById);
  const isCopy =
    draft.baseRecipe !== null && findEditedRecipe(recipesById, draft.baseRecipe) === undefined;
  return (
    <Dialog
      artwork="noRecipes"
      title="Finish your recipe?"
      message={describeDraft(draft, isCopy)}
      onClose={onClose}
    >
      <Button label="Continue editing" onPress={onContinue} />
      <Button
        label="Discard draft"
        variant="destructive"
        onPress={() => saveEditorDraft(app, null).then(onDiscarded, showSaveError)}
      />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
