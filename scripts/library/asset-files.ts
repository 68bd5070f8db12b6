import path from 'node:path';

import { ingredientSchema, type Ingredient } from '@domain/ingredients/ingredient';
import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { isAlcoholicLine } from '@domain/recipes/drink-strength';
import type { Library } from '@domain/recipes/library';
import { builtInRecipeSchema, type BuiltInRecipe } from '@domain/recipes/recipe';
import { resolveLines } from '@domain/recipes/resolved-line';
import { capitalize } from '@domain/text/capitalize';
import { sortByName } from '@domain/text/sort-by-name';

import { isOutdated, readOptionalFile, type OutputFile } from './output-file';
import type { RecipeSource } from './read-recipe-sources';

const RECIPES_FILE_NAME = 'recipes.json';
const INGREDIENTS_FILE_NAME = 'ingredients.json';

/** Drops the source-only fields and fixes the key order, as builtInRecipeSchema does. */
const shippedIngredientSchema = ingredientSchema.strip();

/** Keeps the `updatedAt` found in `outputDirectory` unless the content of either file changes. */
export function createAssetFiles(
  outputDirectory: string,
  sources: readonly RecipeSource[],
  catalog: IngredientCatalog,
): OutputFile[] {
  const recipes = sortByName(sources.map((source) => createBuiltInRecipe(source, catalog)));
  const ingredients = sortByName(
    catalog.ingredients.map((entry) => shippedIngredientSchema.parse(entry)),
  );
  const updatedAt = readUpdatedAt(outputDirectory);
  if (updatedAt !== undefined) {
    const files = serializeLibrary(outputDirectory, { updatedAt, recipes, ingredients });
    if (!files.some(isOutdated)) {
      return files;
    }
  }
  return serializeLibrary(outputDirectory, {
    updatedAt: new Date().toISOString(),
    recipes,
    ingredients,
  });
}

function createBuiltInRecipe(source: RecipeSource, catalog: IngredientCatalog): BuiltInRecipe {
  return builtInRecipeSchema.parse({
    ...source,
    alcoholic: resolveLines(source.ingredients, catalog).some(isAlcoholicLine),
    ingredients: source.ingredients.map((line) => ({ ...line, name: capitalize(line.name) })),
    imageAsset: source.id,
  });
}

/** Does not parse the JSON, so that a build can replace a file that has merge conflict markers. */
function readUpdatedAt(outputDirectory: string): string | undefined {
  const content = readOptionalFile(path.join(outputDirectory, RECIPES_FILE_NAME));
  return content?.match(/^\{"updatedAt":"([^"]+)"/)?.[1];
}

function serializeLibrary(outputDirectory: string, library: Library): OutputFile[] {
  return [
    {
      filePath: path.join(outputDirectory, RECIPES_FILE_NAME),
      content: `{"updatedAt":"${library.updatedAt}","recipes":${serializeList(library.recipes)}}\n`,
    },
    {
      filePath: path.join(outputDirectory, INGREDIENTS_FILE_NAME),
      content: `${serializeList(library.ingredients)}\n`,
    },
  ];
}

/** Writes one entry per line, so that a diff shows which entries changed. */
function serializeList(entries: readonly (BuiltInRecipe | Ingredient)[]): string {
  return `[${entries.map((entry) => `\n${JSON.stringify(entry)}`).join(',')}\n]`;
}
