import type { Allergen } from '@domain/ingredients/ingredient';
import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';

import { estimateStrengthPercent, isAlcoholicLine } from './drink-strength';
import type { RecipeContent } from './recipe';
import { resolveLines } from './resolved-line';

/** Optional lines count toward every fact. */
export interface RecipeFacts {
  isAlcoholic: boolean;
  /**
   * The estimated alcohol by volume after dilution, in whole percent. Null when there is no
   * alcohol or an alcoholic line has no measurable amount.
   */
  strengthPercent: number | null;
  /** In the order of the ingredient lines. */
  allergens: Allergen[];
  hasCaffeine: boolean;
}

/** Returns null when any ingredient of `recipe` is not in `catalog`. */
export function deriveRecipeFacts(
  recipe: RecipeContent,
  catalog: IngredientCatalog,
): RecipeFacts | null {
  const lines = resolveLines(recipe.ingredients, catalog);
  if (lines.length < recipe.ingredients.length) {
    return null;
  }
  return {
    isAlcoholic: lines.some(isAlcoholicLine),
    strengthPercent: estimateStrengthPercent(lines, recipe.steps),
    allergens: [...new Set(lines.flatMap((line) => line.ingredient.allergens))],
    hasCaffeine: lines.some((line) => line.ingredient.hasCaffeine),
  };
}
