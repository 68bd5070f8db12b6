import { z } from 'zod';

import { unitSchema } from '@domain/measurements/unit';

import { categoryIdSchema } from './category';

export const RECIPE_LIMITS = {
  maxNameLength: 80,
  minServings: 1,
  maxServings: 20,
  maxPrepMinutes: 600,
  maxAmount: 10_000,
  maxNotesLength: 4_000,
  maxPhotoCount: 5,
} as const;

export const idSchema = z.string().min(1);

export const timestampSchema = z.iso.datetime({ offset: true });

export const ingredientLineSchema = z.object({
  name: z.string().trim().min(1),
  amount: z.number().min(0).max(RECIPE_LIMITS.maxAmount).nullable(),
  unit: unitSchema,
  note: z.string(),
  isOptional: z.boolean().default(false),
});

/** The fields that built-in and personal recipes share. */
const recipeContentSchema = z.object({
  name: z.string().trim().min(1).max(RECIPE_LIMITS.maxNameLength),
  category: categoryIdSchema,
  tags: z.array(z.string()),
  alcoholic: z.boolean(),
  glass: z.string(),
  servings: z.int().min(RECIPE_LIMITS.minServings).max(RECIPE_LIMITS.maxServings),
  prepMinutes: z.int().min(0).max(RECIPE_LIMITS.maxPrepMinutes),
  ingredients: z.array(ingredientLineSchema).min(1),
  steps: z.array(z.string().trim().min(1)).min(1),
  servingTip: z.string(),
  info: z.string(),
});

export const builtInRecipeSchema = recipeContentSchema.extend({
  id: idSchema,
  aliases: z.array(z.string()).default([]),
  imageAsset: z.string().nullable(),
  sourceId: z.enum(['iba', 'traditional', 'original']),
});

export const photoSchema = z.object({
  id: idSchema,
  // A single path segment, because adapters join fileName to the photo directory.
  fileName: z.string().regex(/^[^./\\][^/\\]*$/),
  width: z.int().positive(),
  height: z.int().positive(),
  addedAt: timestampSchema,
});

export const personalRecipeSchema = recipeContentSchema.extend({
  id: idSchema,
  photos: z.array(photoSchema).max(RECIPE_LIMITS.maxPhotoCount),
  notes: z.string().max(RECIPE_LIMITS.maxNotesLength),
  collectionIds: z.array(idSchema),
  isSample: z.boolean(),
  /** The id of the built-in recipe whose illustration is shown while `photos` is empty. */
  originId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type IngredientLine = z.infer<typeof ingredientLineSchema>;
export type RecipeContent = z.infer<typeof recipeContentSchema>;
export type BuiltInRecipe = z.infer<typeof builtInRecipeSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PersonalRecipe = z.infer<typeof personalRecipeSchema>;
export type Recipe = BuiltInRecipe | PersonalRecipe;

export function isPersonalRecipe(recipe: Recipe): recipe is PersonalRecipe {
  return 'photos' in recipe;
}

export function getRecipePhotos(recipe: Recipe): readonly Photo[] {
  return isPersonalRecipe(recipe) ? recipe.photos : [];
}
