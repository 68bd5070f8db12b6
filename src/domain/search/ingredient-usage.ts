import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';

import type { IndexedIngredient } from './index-entry';
import type { InvertedIndex } from './inverted-index';

export function countLines(
  ingredients: readonly IndexedIngredient[],
  invertedIndex: InvertedIndex,
): Map<string, number> {
  const lineCounts = new Map<string, number>();
  ingredients.forEach(({ id, ordinal }) => {
    lineCounts.set(id, (lineCounts.get(id) ?? 0) + (invertedIndex[ordinal]?.length ?? 0));
  });
  return lineCounts;
}

export function countUses(
  catalog: IngredientCatalog,
  lineCounts: ReadonlyMap<string, number>,
): Map<string, number> {
  const useCounts = new Map<string, number>();

  function addUses(id: string, lineCount: number): void {
    useCounts.set(id, (useCounts.get(id) ?? 0) + lineCount);
    const sourceIds = catalog.ingredientsById.get(id)?.madeFromIds;
    sourceIds?.forEach((sourceId) => addUses(sourceId, lineCount));
  }

  lineCounts.forEach((lineCount, id) => addUses(id, lineCount));
  return useCounts;
}
