import type { IndexEntry } from '@domain/search/index-entry';
import { getKnownIngredientName } from '@domain/search/known-ingredients';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { countAdditionalRecipes } from './count-additional-recipes';
import type { PantryMatch } from './match-entries';
import type { Shortage } from './shortage';
import { listPurchaseIds, type Stock } from './stock';
import type { Substitution } from './substitutions';

export interface Purchase {
  ingredientId: string;
  /** Plural for what is bought by the piece: "limes", but "gin". */
  name: string;
  /** The number of additional recipes that are ready once the ingredient is in the pantry. */
  recipeCount: number;
}

/** The one-away matches that miss the same ingredients. */
interface MatchGroup {
  shortage: Shortage;
  matchCount: number;
  substitutions: Substitution[];
}

function groupByShortage(matches: readonly PantryMatch[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  matches.forEach(({ shortage, substitutions }) => {
    const key = shortage.missingIds.join();
    let group = groups.get(key);
    if (!group) {
      group = { shortage, matchCount: 0, substitutions: [] };
      groups.set(key, group);
    }
    group.matchCount += 1;
    if (substitutions.length > 0) {
      group.substitutions.push(...substitutions);
    }
  });
  return [...groups.values()];
}

/** Returns each unavailable substitute for `missingId`, with the purchases that would supply it. */
function listUnavailableSubstitutes(
  stock: Stock,
  missingId: string,
): { id: string; purchaseIds: readonly string[] }[] {
  const { index, availableIds } = stock;
  const { substituteIds = [], parentId } = index.catalog.ingredientsById.get(missingId) ?? {};
  const substitutes = substituteIds
    .filter((id) => !availableIds.has(id))
    .map((id) => ({ id, purchaseIds: listPurchaseIds(stock, id) }));
  // A parent substitutes only when it is itself in the pantry.
  if (parentId !== undefined && !availableIds.has(parentId)) {
    substitutes.push({ id: parentId, purchaseIds: [parentId] });
  }
  return substitutes;
}

/** Counts the matches of `group` that each ingredient completes, directly or as a substitute. */
function countCompletedMatches(group: MatchGroup, stock: Stock): Map<string, number> {
  const { missingIds, purchaseIds } = group.shortage;
  const matchCounts = new Map<string, number>();
  purchaseIds.forEach((id) => matchCounts.set(id, group.matchCount));
  const missingId = missingIds[0];
  if (missingId === undefined || missingIds.length > 1) {
    return matchCounts;
  }
  listUnavailableSubstitutes(stock, missingId).forEach((substitute) => {
    // An ingredient fills one role, and a recipe that already replaces it has a role for it.
    const conflicts = group.substitutions.filter(
      ({ ingredientId }) => ingredientId === substitute.id,
    );
    const matchCount = group.matchCount - conflicts.length;
    substitute.purchaseIds.forEach((id) => {
      matchCounts.set(id, Math.max(matchCount, matchCounts.get(id) ?? 0));
    });
  });
  return matchCounts;
}

/**
 * A tie goes to what people buy: first what is sold by the piece (limes over lime juice), then what
 * recipes name most often (grenadine over pomegranate juice).
 */
function findBestPurchaseId(oneAway: readonly PantryMatch[], stock: Stock): string | undefined {
  const { index } = stock;
  const matchCounts = new Map<string, number>();
  groupByShortage(oneAway).forEach((group) => {
    countCompletedMatches(group, stock).forEach((matchCount, id) => {
      matchCounts.set(id, (matchCounts.get(id) ?? 0) + matchCount);
    });
  });

  const maxMatchCount = Math.max(...matchCounts.values());
  const [bestCandidate] = [...matchCounts.keys()]
    .filter((id) => matchCounts.get(id) === maxMatchCount)
    .map((id) => ({
      id,
      isSoldByPiece: index.catalog.ingredientsById.get(id)?.pieceNames !== undefined,
      lineCount: index.lineCounts.get(id) ?? 0,
    }))
    .sort((a, b) => Number(b.isSoldByPiece) - Number(a.isSoldByPiece) || b.lineCount - a.lineCount);
  return bestCandidate?.id;
}

function getPurchaseName(index: RecipeIndex, id: string): string {
  const name = getKnownIngredientName(index, id);
  const pieceNames = index.catalog.ingredientsById.get(id)?.pieceNames;
  return pieceNames?.[0] === name ? pieceNames[1] : name;
}

/**
 * Returns the ingredient that completes the most of `oneAway`, or null if it is empty. `oneAway`
 * must be the one-away matches of `stock` among `entries`.
 */
export function findBestPurchase(
  entries: readonly IndexEntry[],
  oneAway: readonly PantryMatch[],
  stock: Stock,
): Purchase | null {
  const ingredientId = findBestPurchaseId(oneAway, stock);
  if (ingredientId === undefined) {
    return null;
  }
  return {
    ingredientId,
    name: getPurchaseName(stock.index, ingredientId),
    recipeCount: countAdditionalRecipes(entries, stock, ingredientId),
  };
}
