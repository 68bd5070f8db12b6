import type { IndexEntry } from '@domain/search/index-entry';
import { filterEntries, type RecipeFilters } from '@domain/search/recipe-filters';
import type { RecipeIndex } from '@domain/search/recipe-index';
import { sortByRank } from '@domain/search/sort-by-rank';

import type { Pantry } from './pantry';
import { listShortages, type Shortage } from './shortages';

export interface PantryMatch {
  entry: IndexEntry;
  substitutions: readonly { ingredientId: string; substituteId: string }[];
  /** The required ingredients that are neither available nor substituted. */
  missingIds: readonly string[];
  /** The ingredients of which buying any one supplies all of `missingIds`, most direct first. */
  purchaseIds: readonly string[];
}

export interface PantryMatches {
  ready: readonly PantryMatch[];
  oneAway: readonly PantryMatch[];
}

const NONE: readonly never[] = [];

/** An ingredient fills one role, so a drink of lemon and lime is not made with lemon alone. */
export function canSubstitute(
  { entry, substitutions }: PantryMatch,
  substituteId: string,
): boolean {
  return (
    entry.requiredIngredients.every(({ id }) => id !== substituteId) &&
    substitutions.every((substitution) => substitution.substituteId !== substituteId)
  );
}

/** Adds a substitution for `shortage` to `match` if possible, and returns whether it has one. */
function addSubstitution(match: PantryMatch, shortage: Shortage): boolean {
  if (match.substitutions.some(({ ingredientId }) => ingredientId === shortage.id)) {
    return true;
  }
  const substituteId = shortage.substituteIds.find((id) => canSubstitute(match, id));
  if (substituteId === undefined) {
    return false;
  }
  match.substitutions = [...match.substitutions, { ingredientId: shortage.id, substituteId }];
  return true;
}

/** Adds `shortage` to what `match` misses, and returns whether one purchase still supplies it all. */
function addMissingIngredient(match: PantryMatch, { id, purchaseIds }: Shortage): boolean {
  if (match.missingIds.length === 0) {
    match.missingIds = [id];
    match.purchaseIds = purchaseIds;
  } else if (!match.missingIds.includes(id)) {
    match.missingIds = [...match.missingIds, id];
    match.purchaseIds = match.purchaseIds.filter((purchaseId) => purchaseIds.includes(purchaseId));
  }
  return match.purchaseIds.length > 0;
}

function countSubstitutions(match: PantryMatch): number {
  return match.substitutions.length;
}

/**
 * Returns the recipes that `pantry` makes and those that need one purchase. Each list has the
 * recipes with the fewest substitutions first, then A-Z.
 */
export function matchPantry(
  index: RecipeIndex,
  pantry: Pantry,
  filters: RecipeFilters,
): PantryMatches {
  const shortages = listShortages(index, pantry);
  const ready: PantryMatch[] = [];
  const oneAway: PantryMatch[] = [];

  filterEntries(index.entries, filters).forEach((entry) => {
    const match: PantryMatch = { entry, substitutions: NONE, missingIds: NONE, purchaseIds: NONE };
    const needsAtMostOnePurchase = entry.requiredIngredients.every(({ ordinal }) => {
      const shortage = shortages[ordinal];
      return (
        !shortage ||
        (shortage.substituteIds.length > 0 && addSubstitution(match, shortage)) ||
        addMissingIngredient(match, shortage)
      );
    });
    if (needsAtMostOnePurchase) {
      (match.missingIds.length === 0 ? ready : oneAway).push(match);
    }
  });

  return {
    ready: sortByRank(ready, countSubstitutions),
    oneAway: sortByRank(oneAway, countSubstitutions),
  };
}
