import { getUseCount } from '@domain/search/ingredient-usage';
import type { RecipeIndex } from '@domain/search/recipe-index';

import { getAvailableIds, type Pantry } from './pantry';

/**
 * The use count of a kind, relative to its parent's, from which the kind is a reasonable purchase
 * for the parent. People buy bourbon when they need whiskey, but not Key limes for limes.
 */
const MIN_KIND_USE_RATIO = 0.5;

/** An ingredient that a pantry does not satisfy. */
export interface Shortage {
  id: string;
  /** The available ingredients that can replace it, preferred first. */
  substituteIds: readonly string[];
  /** The ingredients of which buying any one makes it available, starting with itself. */
  purchaseIds: readonly string[];
}

/** What a pantry provides for the recipes of one index. Shortages are computed on first use. */
export interface Stock {
  pantry: Pantry;
  availableIds: ReadonlySet<string>;
  /** Whether each of `index.ingredients` is in `availableIds`. */
  isAvailable: readonly boolean[];
  /** `id` must not be in `availableIds`. */
  getShortage: (id: string) => Shortage;
}

function listPurchaseIds(
  index: RecipeIndex,
  availableIds: ReadonlySet<string>,
  id: string,
): string[] {
  const { ingredientsById, childrenByParentId } = index.catalog;
  if (!childrenByParentId.has(id) && ingredientsById.get(id)?.madeFromIds.length === 0) {
    return [id];
  }
  // Iteration over a Set also visits the ids that are added during the loop, once each.
  const purchaseIds = new Set([id]);
  for (const purchaseId of purchaseIds) {
    const sourceIds = ingredientsById.get(purchaseId)?.madeFromIds ?? [];
    const missingSourceIds = sourceIds.filter((sourceId) => !availableIds.has(sourceId));
    if (missingSourceIds.length === 1) {
      missingSourceIds.forEach((sourceId) => purchaseIds.add(sourceId));
    }
    for (const kind of childrenByParentId.get(purchaseId) ?? []) {
      if (getUseCount(index, kind.id) >= MIN_KIND_USE_RATIO * getUseCount(index, purchaseId)) {
        purchaseIds.add(kind.id);
      }
    }
  }
  return [...purchaseIds];
}

export function createStock(index: RecipeIndex, pantry: Pantry): Stock {
  const availableIds = getAvailableIds(index.catalog, pantry);
  const pantryIds = new Set(pantry);
  const shortagesById = new Map<string, Shortage>();

  function createShortage(id: string): Shortage {
    const ingredient = index.catalog.ingredientsById.get(id);
    if (!ingredient) {
      return { id, substituteIds: [], purchaseIds: [id] };
    }
    const substituteIds = ingredient.substituteIds.filter((item) => availableIds.has(item));
    // Someone who ticked plain "gin" can use it where a recipe names London dry gin.
    if (ingredient.parentId !== undefined && pantryIds.has(ingredient.parentId)) {
      substituteIds.push(ingredient.parentId);
    }
    return { id, substituteIds, purchaseIds: listPurchaseIds(index, availableIds, id) };
  }

  function getShortage(id: string): Shortage {
    let shortage = shortagesById.get(id);
    if (!shortage) {
      shortage = createShortage(id);
      shortagesById.set(id, shortage);
    }
    return shortage;
  }

  const isAvailable = index.ingredients.map(({ id }) => availableIds.has(id));
  return { pantry, availableIds, isAvailable, getShortage };
}
