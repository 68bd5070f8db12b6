import { filterEntries, type RecipeFilters } from '@domain/search/recipe-filters';
import type { RecipeIndex } from '@domain/search/recipe-index';
import { sortByRank } from '@domain/search/sort-by-rank';

import { findBestPurchase, type Purchase } from './find-best-purchase';
import { matchEntries, type PantryMatch, type PantryMatches } from './match-entries';
import type { Pantry } from './pantry';
import { createStock } from './stock';

export interface PantryResult extends PantryMatches {
  bestPurchase: Purchase | null;
}

function countSubstitutions(match: PantryMatch): number {
  return match.substitutions.length;
}

/**
 * Returns the recipes that `pantry` makes, those that need one purchase, and what to buy next. Each
 * list has the recipes with the fewest substitutions first, then A-Z.
 */
export function matchPantry(
  index: RecipeIndex,
  pantry: Pantry,
  filters: RecipeFilters,
): PantryResult {
  const stock = createStock(index, pantry);
  const matches = matchEntries(filterEntries(index.entries, filters), stock);
  return {
    ready: sortByRank(matches.ready, countSubstitutions),
    oneAway: sortByRank(matches.oneAway, countSubstitutions),
    bestPurchase: findBestPurchase({ index, stock, filters, matches }),
  };
}
