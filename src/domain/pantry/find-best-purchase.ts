import type { IndexEntry } from '@domain/search/index-entry';
import { getEntryIndexes, getLineCount } from '@domain/search/ingredient-usage';
import { getKnownIngredientName } from '@domain/search/known-ingredients';
import { filterEntries, type RecipeFilters } from '@domain/search/recipe-filters';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { canSubstitute, matchEntries, type PantryMatch, type PantryMatches } from './match-entries';
import { createStock, type Stock } from './stock';

export interface Purchase {
  ingredientId: string;
  /** Plural for what is bought by the piece: "limes", but "gin". */
  name: string;
  /** The number of additional recipes that are ready once the ingredient is in the pantry. */
  recipeCount: number;
}

interface PurchaseContext {
  index: RecipeIndex;
  stock: Stock;
  filters: RecipeFilters;
  /** The matches of `stock` among the entries that pass `filters`. */
  matches: PantryMatches;
}

interface MatchGroup {
  missingIds: readonly string[];
  purchaseIds: readonly string[];
  matches: PantryMatch[];
}

function groupByMissingIds(matches: readonly PantryMatch[]): MatchGroup[] {
  const groups = new Map<string, MatchGroup>();
  matches.forEach((match) => {
    const key = match.missingIds.join();
    const group = groups.get(key);
    if (group) {
      group.matches.push(match);
    } else {
      groups.set(key, {
        missingIds: match.missingIds,
        purchaseIds: match.purchaseIds,
        matches: [match],
      });
    }
  });
  return [...groups.values()];
}

/** Returns each unavailable substitute for `missingId`, with the purchases that would supply it. */
function listSubstitutes(
  { index, stock }: PurchaseContext,
  missingId: string,
): { id: string; purchaseIds: readonly string[] }[] {
  const { substituteIds = [], parentId } = index.catalog.ingredientsById.get(missingId) ?? {};
  const substitutes = substituteIds
    .filter((id) => !stock.availableIds.has(id))
    .map(stock.getShortage);
  if (parentId === undefined || stock.availableIds.has(parentId)) {
    return substitutes;
  }
  // A parent substitutes only when it is itself in the pantry.
  return [...substitutes, { id: parentId, purchaseIds: [parentId] }];
}

/** Counts the matches of `group` that each ingredient completes, directly or as a substitute. */
function countCompletedMatches(context: PurchaseContext, group: MatchGroup): Map<string, number> {
  const matchCounts = new Map<string, number>();
  group.purchaseIds.forEach((id) => matchCounts.set(id, group.matches.length));
  const missingId = group.missingIds[0];
  if (missingId === undefined || group.missingIds.length > 1) {
    return matchCounts;
  }
  for (const substitute of listSubstitutes(context, missingId)) {
    const matchCount = group.matches.filter((match) => canSubstitute(match, substitute.id)).length;
    for (const id of substitute.purchaseIds) {
      matchCounts.set(id, Math.max(matchCount, matchCounts.get(id) ?? 0));
    }
  }
  return matchCounts;
}

/**
 * A tie goes to what people buy: first what is sold by the piece (limes over lime juice), then what
 * recipes name most often (grenadine over pomegranate juice).
 */
function findBestPurchaseId(context: PurchaseContext): string | undefined {
  const { index, matches } = context;
  const matchCounts = new Map<string, number>();
  for (const group of groupByMissingIds(matches.oneAway)) {
    countCompletedMatches(context, group).forEach((matchCount, id) => {
      matchCounts.set(id, (matchCounts.get(id) ?? 0) + matchCount);
    });
  }

  const maxMatchCount = Math.max(...matchCounts.values());
  const [bestCandidate] = [...matchCounts.keys()]
    .filter((id) => matchCounts.get(id) === maxMatchCount)
    .map((id) => ({
      id,
      isSoldByPiece: index.catalog.ingredientsById.get(id)?.pieceNames !== undefined,
      lineCount: getLineCount(index, id),
    }))
    .sort((a, b) => Number(b.isSoldByPiece) - Number(a.isSoldByPiece) || b.lineCount - a.lineCount);
  return bestCandidate?.id;
}

/** Returns the entries with a line that one of `newIds` supplies or could substitute for. */
function listAffectedEntries(index: RecipeIndex, newIds: readonly string[]): IndexEntry[] {
  const isNew = (id: string | undefined): boolean => id !== undefined && newIds.includes(id);
  const affectedIngredients = index.ingredients.filter(({ id }) => {
    const ingredient = index.catalog.ingredientsById.get(id);
    return isNew(id) || isNew(ingredient?.parentId) || ingredient?.substituteIds.some(isNew);
  });
  const entryIndexes = affectedIngredients.flatMap(({ ordinal }) =>
    getEntryIndexes(index, ordinal),
  );
  return [...new Set(entryIndexes)].flatMap((entryIndex) => index.entries[entryIndex] ?? []);
}

/**
 * Matches every affected entry again. The one-away list alone would omit a recipe in which
 * `purchaseId` supplies one line and substitutes for another.
 */
function countAdditionalRecipes(
  { index, stock, filters }: PurchaseContext,
  purchaseId: string,
): number {
  const nextStock = createStock(index, [...stock.pantry, purchaseId]);
  const newIds = [...nextStock.availableIds].filter((id) => !stock.availableIds.has(id));
  const entries = filterEntries(listAffectedEntries(index, newIds), filters);
  const readyEntries = matchEntries(entries, nextStock).ready.map((match) => match.entry);
  return readyEntries.length - matchEntries(readyEntries, stock).ready.length;
}

function getPurchaseName(index: RecipeIndex, id: string): string {
  const name = getKnownIngredientName(index, id);
  const pieceNames = index.catalog.ingredientsById.get(id)?.pieceNames;
  return pieceNames?.[0] === name ? pieceNames[1] : name;
}

/** Returns the ingredient that completes the most one-away recipes, or null if there are none. */
export function findBestPurchase(context: PurchaseContext): Purchase | null {
  const ingredientId = findBestPurchaseId(context);
  if (ingredientId === undefined) {
    return null;
  }
  return {
    ingredientId,
    name: getPurchaseName(context.index, ingredientId),
    recipeCount: countAdditionalRecipes(context, ingredientId),
  };
}
