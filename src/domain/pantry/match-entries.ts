import type { IndexEntry } from '@domain/search/index-entry';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { addShortage, NO_SHORTAGE, type Shortage } from './shortage';
import { listPurchaseIds, listSubstituteIds, type Stock } from './stock';
import { addSubstitution, type Substitution } from './substitutions';

export interface PantryMatch {
  entry: IndexEntry;
  substitutions: readonly Substitution[];
  /** The required ingredients that are neither available nor substituted. */
  shortage: Shortage;
}

export interface PantryMatches {
  ready: readonly PantryMatch[];
  oneAway: readonly PantryMatch[];
}

interface UnavailableIngredient {
  substituteIds: readonly string[];
  /** Applies to a recipe that can use none of `substituteIds`. */
  shortage: Shortage;
}

/** Indexed by ingredient ordinal, with null for one that is available or never required. */
type UnavailableIngredients = readonly (UnavailableIngredient | null)[];

function listUnavailableIngredients(stock: Stock): UnavailableIngredients {
  const { ingredients, requiredInvertedIndex } = stock.index;
  return ingredients.map(({ id, ordinal }) => {
    if (requiredInvertedIndex[ordinal]?.length === 0 || stock.availableIds.has(id)) {
      return null;
    }
    const shortage = { missingIds: [id], purchaseIds: listPurchaseIds(stock, id) };
    return { substituteIds: listSubstituteIds(stock, id), shortage };
  });
}

/** Reads the lines of `entry` in order. Returns null if it needs more than one purchase. */
function matchLines(entry: IndexEntry, ingredients: UnavailableIngredients): PantryMatch | null {
  const substitutions: Substitution[] = [];
  let shortage: Shortage | null = NO_SHORTAGE;
  entry.requiredIngredients.forEach(({ id, ordinal }) => {
    const ingredient = ingredients[ordinal];
    if (ingredient && !addSubstitution(entry, substitutions, id, ingredient.substituteIds)) {
      shortage = addShortage(shortage, ingredient.shortage);
    }
  });
  return shortage && { entry, substitutions, shortage };
}

/**
 * Returns, by entry ordinal, the shortage from the lines that have no substitute, and whether any
 * line has one. This settles most entries at half the cost of `matchLines`.
 */
function summarizeEntries(
  { requiredInvertedIndex, nextEntryOrdinal }: RecipeIndex,
  ingredients: UnavailableIngredients,
): { shortages: (Shortage | null)[]; hasSubstitute: boolean[] } {
  const shortages = new Array<Shortage | null>(nextEntryOrdinal).fill(NO_SHORTAGE);
  const hasSubstitute = new Array<boolean>(nextEntryOrdinal).fill(false);
  requiredInvertedIndex.forEach((entryOrdinals, ingredientOrdinal) => {
    const ingredient = ingredients[ingredientOrdinal];
    if (!ingredient) {
      return;
    }
    const { substituteIds, shortage } = ingredient;
    const isReplaceable = substituteIds.length > 0;
    entryOrdinals.forEach((ordinal) => {
      if (isReplaceable) {
        hasSubstitute[ordinal] = true;
      } else {
        shortages[ordinal] = addShortage(shortages[ordinal] ?? null, shortage);
      }
    });
  });
  return { shortages, hasSubstitute };
}

/** Returns the `entries` that `stock` makes and those that need one purchase, in the same order. */
export function matchEntries(entries: readonly IndexEntry[], stock: Stock): PantryMatches {
  const ingredients = listUnavailableIngredients(stock);
  const { shortages, hasSubstitute } = summarizeEntries(stock.index, ingredients);
  const ready: PantryMatch[] = [];
  const oneAway: PantryMatch[] = [];

  entries.forEach((entry) => {
    const shortage = shortages[entry.ordinal];
    if (!shortage) {
      return;
    }
    const dependsOnLineOrder = hasSubstitute[entry.ordinal] || shortage.missingIds.length > 1;
    const match = dependsOnLineOrder
      ? matchLines(entry, ingredients)
      : { entry, substitutions: [], shortage };
    if (match) {
      (match.shortage === NO_SHORTAGE ? ready : oneAway).push(match);
    }
  });
  return { ready, oneAway };
}
