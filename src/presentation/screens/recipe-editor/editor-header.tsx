import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { saveRecipe } from '@application/recipes/recipe-workflows';
import type { EditorDraft, RecipeFormValues } from '@domain/editor/editor-draft';
import type { RecipeFields } from '@domain/editor/recipe-form-schema';
import { Button } from '@presentation/components/base/button';
import { StackHeader } from '@presentation/components/layout/headers';
import { ConfirmDialog } from '@presentation/components/overlays/confirm-dialog';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useLeaveConfirmation } from '@presentation/hooks/use-leave-confirmation';

import { useFocusTracker } from './focus/focus-tracker';
import type { DraftAutosave } from './use-draft-autosave';
import { useRecipeForm } from './use-recipe-form';

/** The fields that can be invalid, from top to bottom. */
const VALIDATED_FIELD_NAMES = [
  'name',
  'category',
  'ingredients',
  'steps',
  'prepMinutes',
  'notes',
] as const;

function findFirstErrorAnchor(errors: FieldErrors<RecipeFormValues>): string {
  const fieldName = VALIDATED_FIELD_NAMES.find((name) => errors[name] !== undefined) ?? 'name';
  if (fieldName === 'ingredients' && Array.isArray(errors.ingredients)) {
    const rowIndex = errors.ingredients.findIndex((rowErrors) => rowErrors !== undefined);
    if (rowIndex >= 0) {
      return `ingredients.${rowIndex}`;
    }
  }
  return fieldName;
}

interface EditorHeaderProps {
  baseRecipe: EditorDraft['baseRecipe'];
  autosave: DraftAutosave;
  isResumed: boolean;
  isImportingPhotos: boolean;
  onSaved: (recipeId: string) => void;
}

/** Submits the form on Save, and asks for confirmation before closing with unsaved changes. */
export function EditorHeader({
  baseRecipe,
  autosave,
  isResumed,
  isImportingPhotos,
  onSaved,
}: EditorHeaderProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const focusTracker = useFocusTracker();
  const { control, handleSubmit } = useRecipeForm();
  const { isDirty } = useFormState({ control });
  const [savedRecipeId, setSavedRecipeId] = useState<string | null>(null);
  const hasUnsavedChanges = (isDirty || isResumed) && savedRecipeId === null;
  const leaveConfirmation = useLeaveConfirmation(hasUnsavedChanges);

  // onSaved navigates, so it must wait for the render that disables leaveConfirmation.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedRecipeId !== null) {
      handleSaved(savedRecipeId);
    }
  }, [savedRecipeId]);

  // A change that was typed and then undone has already stored a draft.
  useEffect(() => {
    if (hasUnsavedChanges) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', autosave.discardDraft);
  }, [hasUnsavedChanges, navigation, autosave]);

  function saveFields(fields: RecipeFields): Promise<void> {
    autosave.cancelPendingSave();
    return saveRecipe(app, fields, baseRecipe).then(setSavedRecipeId, showSaveError);
  }

  function showFirstError(errors: FieldErrors<RecipeFormValues>): void {
    focusTracker.showError(findFirstErrorAnchor(errors));
    AccessibilityInfo.announceForAccessibility('Not saved. Check the marked fields.');
  }

  const [submitForm, isSaving] = useExclusiveAction(() =>
    handleSubmit(saveFields, showFirstError)(),
  );

  return (
    <>
      <StackHeader hasCloseButton title={baseRecipe === null ? 'New recipe' : 'Edit recipe'}>
        <Button
          label="Save"
          size="compact"
          isBusy={isSaving || savedRecipeId !== null}
          disabled={isImportingPhotos}
          onPress={submitForm}
        />
      </StackHeader>
      {leaveConfirmation.isPending && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed here won’t be saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            autosave.discardDraft();
            leaveConfirmation.confirmLeave();
          }}
          onClose={leaveConfirmation.cancelLeave}
        />
      )}
    </>
  );
}
