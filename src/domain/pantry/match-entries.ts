import type { IndexEntry } from '@domain/search/index-entry';

import type { Shortage, Stock } from './stock';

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

/** Adds `shortage` to what `match` misses, and returns whether one purchase supplies it all. */
function addMissingIngredient(match: PantryMatch, { id, purchaseIds }: Shortage): boolean {
  if (match.missingIds.length === 0) {
    match.missingIds = [id];
    match.purchaseIds = purchaseIds;
  } else if (!match.missingIds.includes(id)) {
    match.missingIds = match.missingIds.concat(id);
    match.purchaseIds = match.purchaseIds.filter((purchaseId) => purchaseIds.includes(purchaseId));
  }
  return match.purchaseIds.length > 0;
}

/** Adds `shortage` to `match`, and returns whether `match` needs at most one purchase. */
function addShortage(match: PantryMatch, shortage: Shortage): boolean {
  const isSubstituted = shortage.substituteIds.length > 0 && addSubstitution(match, shortage);
  return isSubstituted || addMissingIngredient(match, shortage);
}

/** Returns the `entries` that `stock` makes and those that need one purchase, in the same order. */
export function matchEntries(entries: readonly IndexEntry[], stock: Stock): PantryMatches {
  const { isAvailable, getShortage } = stock;
  const ready: PantryMatch[] = [];
  const oneAway: PantryMatch[] = [];

  entries.forEach((entry) => {
    const match: PantryMatch = { entry, substitutions: NONE, missingIds: NONE, purchaseIds: NONE };
    const needsAtMostOnePurchase = entry.requiredIngredients.every(
      (line) => isAvailable[line.ordinal] === true || addShortage(match, getShortage(line.id)),
    );
    if (needsAtMostOnePurchase) {
      (match.missingIds.length === 0 ? ready : oneAway).push(match);
    }
  });

  return { ready, oneAway };
}
