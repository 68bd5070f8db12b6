import { z } from 'zod';

import { unitSchema } from '@domain/measurements/unit';
import { categoryIdSchema } from '@domain/recipes/category';
import { idSchema, photoSchema, timestampSchema } from '@domain/recipes/recipe';

/** The editor's fields as typed, before validation. */
export const recipeFormValuesSchema = z.object({
  name: z.string(),
  category: categoryIdSchema.nullable(),
  tags: z.array(z.string()),
  /** A tag that is typed but not yet submitted. */
  tagText: z.string(),
  alcoholic: z.boolean(),
  glass: z.string(),
  servings: z.int(),
  prepMinutes: z.string(),
  ingredients: z.array(
    z.object({
      name: z.string(),
      amount: z.string(),
      unit: unitSchema,
      note: z.string(),
      isOptional: z.boolean(),
    }),
  ),
  steps: z.array(z.object({ text: z.string() })),
  servingTip: z.string(),
  info: z.string(),
  notes: z.string(),
  photos: z.array(photoSchema),
  collectionIds: z.array(idSchema),
});

export const editorDraftSchema = z.object({
  /** The version of the recipe that the editor opened, or null for a new recipe. */
  baseRecipe: z.object({ id: idSchema, updatedAt: timestampSchema }).nullable(),
  values: recipeFormValuesSchema,
});

export type RecipeFormValues = z.infer<typeof recipeFormValuesSchema>;
export type EditorDraft = z.infer<typeof editorDraftSchema>;
