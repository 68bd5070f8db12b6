import { memoizeByReference } from './memoize-by-reference';
import type { RecipeIndex } from './recipe-index';

const getUseCounts = memoizeByReference(({ catalog, ingredients, lineCounts }: RecipeIndex) => {
  const useCounts = new Map<string, number>();
  for (const ingredient of ingredients) {
    // Iteration over a Set also visits the ids that are added during the loop, once each.
    const usedIds = new Set([ingredient.id]);
    for (const id of usedIds) {
      useCounts.set(id, (useCounts.get(id) ?? 0) + (lineCounts[ingredient.ordinal] ?? 0));
      catalog.ingredientsById.get(id)?.madeFromIds.forEach((sourceId) => usedIds.add(sourceId));
    }
  }
  return useCounts;
});

/** Returns the number of ingredient lines that call for `id` or for something made from it. */
export function getUseCount(index: RecipeIndex, id: string): number {
  return getUseCounts(index).get(id) ?? 0;
}
