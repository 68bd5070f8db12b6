import { useFormContext, type FieldPathByValue, type UseFormReturn } from 'react-hook-form';

import type { RecipeFormValues } from '@domain/editor/editor-draft';
import type { RecipeFields } from '@domain/editor/recipe-form-schema';

export type RecipeFormApi = UseFormReturn<RecipeFormValues, unknown, RecipeFields>;

export type TextFieldName = FieldPathByValue<RecipeFormValues, string>;

/** The fields that hold a list of rows. */
export type SectionName = 'ingredients' | 'steps';

export function useRecipeForm(): RecipeFormApi {
  return useFormContext<RecipeFormValues, unknown, RecipeFields>();
}
