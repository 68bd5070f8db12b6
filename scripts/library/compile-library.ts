import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';

import { createAssetFiles } from './asset-files';
import { checkCatalog } from './check-catalog';
import { checkRecipes } from './check-recipes';
import { isOutdated, type OutputFile } from './output-file';
import type { Problem } from './problem';
import { readIngredientSources } from './read-ingredient-sources';
import { readRecipeSources } from './read-recipe-sources';
import { checkShippedIds, createShippedIdsFile } from './shipped-ids';

interface CompileResult {
  problems: Problem[];
  /** The files whose content on disk differs from the source. Empty when there are problems. */
  outdatedFiles: OutputFile[];
}

/** Validates the source and computes the output files without writing them. */
export function compileLibrary(sourceDirectory: string, outputDirectory: string): CompileResult {
  const ingredients = readIngredientSources(sourceDirectory);
  const recipes = readRecipeSources(sourceDirectory);
  const recipeIds = recipes.entries.map((recipe) => recipe.id);
  const catalog = createIngredientCatalog(ingredients.entries);
  const problems = [
    ...ingredients.problems,
    ...checkCatalog(ingredients.entries, catalog),
    ...recipes.problems,
    ...checkRecipes(recipes.entries, catalog),
    ...checkShippedIds(sourceDirectory, recipeIds),
  ];
  if (problems.length > 0) {
    return { problems, outdatedFiles: [] };
  }
  const files = [
    ...createAssetFiles(outputDirectory, recipes.entries, catalog),
    createShippedIdsFile(sourceDirectory, recipeIds),
  ];
  return { problems, outdatedFiles: files.filter(isOutdated) };
}
