import path from 'node:path';

import { z } from 'zod';

import { slugSchema } from '@domain/ingredients/ingredient';
import { unitSchema } from '@domain/measurements/unit';
import { CATEGORY_IDS, type CategoryId } from '@domain/recipes/category';
import { GLASSES } from '@domain/recipes/glass';
import { builtInRecipeSchema, RECIPE_LIMITS } from '@domain/recipes/recipe';

import { illustrationSpecSchema } from './illustration-spec';
import { SOURCE_DIRECTORY } from './library-paths';
import type { SourceEntry } from './problem';
import {
  listYamlFiles,
  mergeReadResults,
  readYamlEntries,
  rejectFile,
  type ReadResult,
} from './read-yaml-entries';

const requiredTextSchema = z.string().trim().min(1);

const ingredientLineSourceSchema = z.strictObject({
  name: requiredTextSchema,
  amount: z.number().positive().max(RECIPE_LIMITS.maxAmount).nullable().default(null),
  unit: unitSchema,
  note: z.string().trim().default(''),
  isOptional: z.boolean().default(false),
});

const recipeSourceSchema = z.strictObject({
  ...builtInRecipeSchema.omit({ category: true, alcoholic: true, imageAsset: true }).shape,
  id: slugSchema,
  aliases: z.array(requiredTextSchema).default([]),
  glass: z.enum(GLASSES),
  ingredients: z.array(ingredientLineSourceSchema).min(1),
  servingTip: requiredTextSchema,
  info: requiredTextSchema,
  illustrationSpec: illustrationSpecSchema,
});

export interface RecipeSource extends z.infer<typeof recipeSourceSchema>, SourceEntry {
  category: CategoryId;
}

/** Reads every `recipes/<category>/<family>.yaml` file and validates it against the schema. */
export function readRecipeSources(
  sourceDirectory: string = SOURCE_DIRECTORY,
): ReadResult<RecipeSource> {
  return mergeReadResults(
    listYamlFiles(sourceDirectory, 'recipes').map((filePath) =>
      readRecipeFile(sourceDirectory, filePath),
    ),
  );
}

function readRecipeFile(sourceDirectory: string, filePath: string): ReadResult<RecipeSource> {
  const category = CATEGORY_IDS.find((id) => path.dirname(filePath) === `recipes/${id}`);
  if (category === undefined) {
    return rejectFile(filePath, `directory name must be one of ${CATEGORY_IDS.join(', ')}`);
  }
  const { entries, problems } = readYamlEntries(sourceDirectory, filePath, recipeSourceSchema);
  return { entries: entries.map((entry) => ({ ...entry, category, filePath })), problems };
}
