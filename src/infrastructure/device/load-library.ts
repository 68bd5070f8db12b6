import type { Library } from '@domain/recipes/library';

/**
 * Unlike `import`, `require` defers evaluating the JSON until this call, where the caller can
 * handle a failure, and keeps TypeScript from inferring the type of megabytes of data.
 */
export function loadLibrary(): Library {
  const recipeFile = require('@assets/library/recipes.json') as Omit<Library, 'ingredients'>;
  const ingredients = require('@assets/library/ingredients.json') as Library['ingredients'];
  return { updatedAt: recipeFile.updatedAt, recipes: recipeFile.recipes, ingredients };
}
