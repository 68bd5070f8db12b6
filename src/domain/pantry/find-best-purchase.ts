import { getUseCount } from '@domain/search/ingredient-usage';
import { getKnownIngredientName } from '@domain/search/known-ingredients';
import type { RecipeFilters } from '@domain/search/recipe-filters';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { canSubstitute, matchPantry, type PantryMatch, type PantryMatches } from './match-pantry';
import { getAvailableIds, type Pantry } from './pantry';
import { listPurchaseIds } from './shortages';

export interface Purchase {
  ingredientId: string;
  /** Plural for what is bought by the piece: "limes", but "gin". */
  name: string;
  /** The number of additional recipes that are ready once the ingredient is in the pantry. */
  recipeCount: number;
}

function getPurchaseName(index: RecipeIndex, id: string): string {
  const name = getKnownIngredientName(index, id);
  const pieceNames = index.catalog.ingredientsById.get(id)?.pieceNames;
  return pieceNames?.[0] === name ? pieceNames[1] : name;
}

/** Counts the `matches` that each ingredient would complete, directly or as a substitute. */
function countMatchesByPurchaseId(
  index: RecipeIndex,
  pantry: Pantry,
  matches: readonly PantryMatch[],
): Map<string, number> {
  const availableIds = getAvailableIds(index.catalog, pantry);
  const purchaseIdsById = new Map<string, readonly string[]>();

  function getPurchaseIds(id: string): readonly string[] {
    const purchaseIds = purchaseIdsById.get(id) ?? listPurchaseIds(index, availableIds, id);
    purchaseIdsById.set(id, purchaseIds);
    return purchaseIds;
  }

  const matchCounts = new Map<string, number>();
  for (const match of matches) {
    const purchaseIds = new Set(match.purchaseIds);
    for (const substituteId of listPossibleSubstituteIds(index, match)) {
      getPurchaseIds(substituteId).forEach((id) => purchaseIds.add(id));
    }
    purchaseIds.forEach((id) => matchCounts.set(id, (matchCounts.get(id) ?? 0) + 1));
  }
  return matchCounts;
}

function listPossibleSubstituteIds(index: RecipeIndex, match: PantryMatch): string[] {
  const missingId = match.missingIds[0];
  if (missingId === undefined || match.missingIds.length > 1) {
    return [];
  }
  const substituteIds = index.catalog.ingredientsById.get(missingId)?.substituteIds ?? [];
  return substituteIds.filter((id) => canSubstitute(match, id));
}

/**
 * Returns the ingredient that makes the most additional recipes, or null if none makes any.
 * A tie goes to the more widely used ingredient, and then to limes over lime juice.
 * `matches` is the result of `matchPantry` for the other arguments.
 */
export function findBestPurchase(
  index: RecipeIndex,
  pantry: Pantry,
  filters: RecipeFilters,
  matches: PantryMatches,
): Purchase | null {
  const [bestCandidate] = [...countMatchesByPurchaseId(index, pantry, matches.oneAway)]
    .map(([id, matchCount]) => ({
      id,
      matchCount,
      useCount: getUseCount(index, id),
      sourceCount: index.catalog.ingredientsById.get(id)?.madeFromIds.length ?? 0,
    }))
    .sort(
      (a, b) =>
        b.matchCount - a.matchCount || b.useCount - a.useCount || a.sourceCount - b.sourceCount,
    );
  if (!bestCandidate) {
    return null;
  }

  // matchCount omits a recipe in which the purchase supplies one line and substitutes another.
  const { ready } = matchPantry(index, [...pantry, bestCandidate.id], filters);
  return {
    ingredientId: bestCandidate.id,
    name: getPurchaseName(index, bestCandidate.id),
    recipeCount: ready.length - matches.ready.length,
  };
}
