import { getKnownIngredientName } from '@domain/search/known-ingredients';
import type { RecipeIndex } from '@domain/search/recipe-index';

import type { PantryMatch } from './match-entries';

export interface PantryMatchDescription {
  /** The one ingredient to buy, or null when the recipe is ready. */
  missingName: string | null;
  substitutions: { ingredientName: string; substituteName: string }[];
}

/** Returns the ingredient names that the row of `match` shows. Call it per visible row. */
export function describePantryMatch(
  index: RecipeIndex,
  match: PantryMatch,
): PantryMatchDescription {
  const [purchaseId] = match.shortage.purchaseIds;
  return {
    missingName: purchaseId === undefined ? null : getKnownIngredientName(index, purchaseId),
    substitutions: match.substitutions.map(({ ingredientId, substituteId }) => ({
      ingredientName: getKnownIngredientName(index, ingredientId),
      substituteName: getKnownIngredientName(index, substituteId),
    })),
  };
}
