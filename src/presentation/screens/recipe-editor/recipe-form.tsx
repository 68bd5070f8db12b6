import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { EditorDraft } from '@domain/editor/editor-draft';
import { getFormIssueMessage } from '@domain/editor/form-messages';
import { recipeFormSchema } from '@domain/editor/recipe-form-schema';
import { Screen } from '@presentation/components/layout/screen';

import { EditorHeader } from './editor-header';
import { BasicFields } from './fields/basic-fields';
import { DetailFields } from './fields/detail-fields';
import { createFocusTracker, FocusTrackerContext } from './focus/focus-tracker';
import { SuggestionBar } from './focus/suggestion-bar';
import { PhotosField } from './photos/photos-field';
import { usePhotoImport } from './photos/use-photo-import';
import { FormRows } from './rows/form-rows';
import { useDraftAutosave } from './use-draft-autosave';
import type { RecipeFormApi } from './use-recipe-form';

interface RecipeFormProps {
  draft: EditorDraft;
  /** Whether `draft` is an unfinished one from an earlier launch. */
  isResumed: boolean;
  onSaved: (recipeId: string) => void;
}

export function RecipeForm({ draft, isResumed, onSaved }: RecipeFormProps): ReactNode {
  const form: RecipeFormApi = useForm({
    defaultValues: draft.values,
    resolver: zodResolver(recipeFormSchema, { error: getFormIssueMessage }),
    shouldFocusError: false,
  });
  const [focusTracker] = useState(createFocusTracker);
  const autosave = useDraftAutosave(form, draft);
  const photoImport = usePhotoImport(form, { isResumed, saveDraft: autosave.saveDraft });

  return (
    <FormProvider {...form}>
      <FocusTrackerContext value={focusTracker}>
        <Screen hasTextInput>
          <EditorHeader
            baseRecipe={draft.baseRecipe}
            autosave={autosave}
            isResumed={isResumed}
            isImportingPhotos={photoImport.isImporting}
            onSaved={onSaved}
          />
          <FormRows
            header={
              <>
                <PhotosField photoImport={photoImport} />
                <BasicFields recipeId={draft.baseRecipe?.id} />
              </>
            }
            footer={<DetailFields />}
          />
          <SuggestionBar />
        </Screen>
      </FocusTrackerContext>
    </FormProvider>
  );
}
