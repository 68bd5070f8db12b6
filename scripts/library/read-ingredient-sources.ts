import {
  ingredientCategorySchema,
  ingredientSchema,
  type Ingredient,
} from '@domain/ingredients/ingredient';

import type { SourceEntry } from './problem';
import {
  listYamlFiles,
  mergeReadResults,
  readYamlEntries,
  rejectFile,
  type ReadResult,
} from './read-yaml-entries';

export interface IngredientSource extends Ingredient, SourceEntry {}

const ingredientSourceSchema = ingredientSchema.omit({ ingredientCategory: true });

/** Reads every `ingredients/<ingredientCategory>.yaml` file and validates it against the schema. */
export function readIngredientSources(sourceDirectory: string): ReadResult<IngredientSource> {
  return mergeReadResults(
    listYamlFiles(sourceDirectory, 'ingredients').map((filePath) =>
      readIngredientFile(sourceDirectory, filePath),
    ),
  );
}

function readIngredientFile(
  sourceDirectory: string,
  filePath: string,
): ReadResult<IngredientSource> {
  const categories = ingredientCategorySchema.options;
  const ingredientCategory = categories.find((name) => filePath === `ingredients/${name}.yaml`);
  if (ingredientCategory === undefined) {
    return rejectFile(filePath, `file name must be one of ${categories.join(', ')}, plus .yaml`);
  }
  const { entries, problems } = readYamlEntries(sourceDirectory, filePath, ingredientSourceSchema);
  return {
    entries: entries.map((entry) => ({ ...entry, ingredientCategory, filePath })),
    problems,
  };
}
