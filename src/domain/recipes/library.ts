import type { Ingredient } from '@domain/ingredients/ingredient';

import type { BuiltInRecipe } from './recipe';

/** The bundled, read-only content. It is validated by the library build, not at launch. */
export interface Library {
  /** ISO 8601 timestamp. */
  updatedAt: string;
  recipes: readonly BuiltInRecipe[];
  ingredients: readonly Ingredient[];
}
