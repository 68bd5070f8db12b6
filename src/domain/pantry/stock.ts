import { getUseCount, type RecipeIndex } from '@domain/search/recipe-index';

import { getAvailableIds, type Pantry } from './pantry';

/**
 * The use count of a kind, relative to its parent's, from which the kind is a reasonable purchase
 * for the parent. People buy bourbon when they need whiskey, but not Key limes for limes.
 */
const MIN_KIND_USE_RATIO = 0.5;

/** What a pantry provides for the recipes of one index. */
export interface Stock {
  index: RecipeIndex;
  pantry: Pantry;
  availableIds: ReadonlySet<string>;
}

export function createStock(index: RecipeIndex, pantry: Pantry): Stock {
  return { index, pantry, availableIds: getAvailableIds(index.catalog, pantry) };
}

/** Returns the available ingredients that can replace `missingId`, preferred first. */
export function listSubstituteIds(
  { index, pantry, availableIds }: Stock,
  missingId: string,
): string[] {
  const ingredient = index.catalog.ingredientsById.get(missingId);
  if (!ingredient) {
    return [];
  }
  const { substituteIds, parentId } = ingredient;
  const ids = substituteIds.filter((id) => availableIds.has(id));
  // Someone who ticked plain "gin" can use it where a recipe names London dry gin.
  return parentId !== undefined && pantry.includes(parentId) ? [...ids, parentId] : ids;
}

/** Returns the ingredients of which buying any one supplies `missingId`, starting with itself. */
export function listPurchaseIds({ index, availableIds }: Stock, missingId: string): string[] {
  const { ingredientsById, childrenByParentId } = index.catalog;
  if (!childrenByParentId.has(missingId) && !ingredientsById.get(missingId)?.madeFromIds.length) {
    return [missingId];
  }
  // Iteration over a Set also visits the ids that are added during the loop, once each.
  const purchaseIds = new Set([missingId]);
  purchaseIds.forEach((purchaseId) => {
    const sourceIds = ingredientsById.get(purchaseId)?.madeFromIds ?? [];
    const missingSourceIds = sourceIds.filter((sourceId) => !availableIds.has(sourceId));
    if (missingSourceIds.length === 1) {
      missingSourceIds.forEach((sourceId) => purchaseIds.add(sourceId));
    }
    childrenByParentId.get(purchaseId)?.forEach((kind) => {
      if (getUseCount(index, kind.id) >= MIN_KIND_USE_RATIO * getUseCount(index, purchaseId)) {
        purchaseIds.add(kind.id);
      }
    });
  });
  return [...purchaseIds];
}
