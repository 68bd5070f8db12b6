import { memoizeByReference } from './memoize-by-reference';
import type { RecipeIndex } from './recipe-index';

// Built on first use and not on save, because one save shifts the index of every later entry.
const getInvertedIndex = memoizeByReference(({ entries, ingredients }: RecipeIndex) => {
  const entryIndexesByOrdinal = ingredients.map((): number[] => []);
  entries.forEach((entry, entryIndex) => {
    entry.ingredients.forEach(({ ordinal }) => entryIndexesByOrdinal[ordinal]?.push(entryIndex));
  });
  return entryIndexesByOrdinal;
});

/** Returns an index into `index.entries` for each line that names the ingredient `ordinal`. */
export function getEntryIndexes(index: RecipeIndex, ordinal: number): readonly number[] {
  return getInvertedIndex(index)[ordinal] ?? [];
}

const getLineCounts = memoizeByReference((index: RecipeIndex) => {
  const lineCounts = new Map<string, number>();
  for (const { id, ordinal } of index.ingredients) {
    lineCounts.set(id, (lineCounts.get(id) ?? 0) + getEntryIndexes(index, ordinal).length);
  }
  return lineCounts;
});

/** Returns the number of ingredient lines that call for `id`. */
export function getLineCount(index: RecipeIndex, id: string): number {
  return getLineCounts(index).get(id) ?? 0;
}

const getUseCounts = memoizeByReference((index: RecipeIndex) => {
  const useCounts = new Map<string, number>();

  function addUses(id: string, lineCount: number): void {
    useCounts.set(id, (useCounts.get(id) ?? 0) + lineCount);
    const sourceIds = index.catalog.ingredientsById.get(id)?.madeFromIds;
    sourceIds?.forEach((sourceId) => addUses(sourceId, lineCount));
  }

  getLineCounts(index).forEach((lineCount, id) => addUses(id, lineCount));
  return useCounts;
});

/** Returns the number of ingredient lines that call for `id` or for something made from it. */
export function getUseCount(index: RecipeIndex, id: string): number {
  return getUseCounts(index).get(id) ?? 0;
}
