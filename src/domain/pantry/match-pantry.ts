import { filterEntries, type RecipeFilters } from '@domain/search/recipe-filters';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { findBestPurchase, type Purchase } from './find-best-purchase';
import { matchEntries, type PantryMatches } from './match-entries';
import type { Pantry } from './pantry';
import { createStock } from './stock';

export interface PantryResult extends PantryMatches {
  bestPurchase: Purchase | null;
}

/** Returns the ready and the one-away recipes of `pantry`, each A-Z, and what to buy next. */
export function matchPantry(
  index: RecipeIndex,
  pantry: Pantry,
  filters: RecipeFilters,
): PantryResult {
  const stock = createStock(index, pantry);
  const entries = filterEntries(index.entries, filters);
  const { ready, oneAway } = matchEntries(entries, stock);
  return { ready, oneAway, bestPurchase: findBestPurchase(entries, oneAway, stock) };
}

export function countReadyRecipes(index: RecipeIndex, pantry: Pantry): number {
  return matchEntries(index.entries, createStock(index, pantry)).ready.length;
}
