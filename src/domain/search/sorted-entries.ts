import { compareText } from '@domain/text/compare-text';

import type { IndexEntry } from './index-entry';

type SortKeys = Pick<IndexEntry, 'nameKey' | 'recipe'>;

export function compareEntries(a: SortKeys, b: SortKeys): number {
  return compareText(a.nameKey, b.nameKey) || compareText(a.recipe.id, b.recipe.id);
}

/** Returns the index at which `entry` belongs in `sortedEntries`. */
function findInsertionIndex(sortedEntries: readonly IndexEntry[], entry: IndexEntry): number {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleEntry = sortedEntries[middle];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Merges two sorted lists, with one binary search in `entries` for each of `addedEntries`. */
export function mergeEntries(
  entries: readonly IndexEntry[],
  addedEntries: readonly IndexEntry[],
): IndexEntry[] {
  const mergedEntries: IndexEntry[] = [];
  let startIndex = 0;
  addedEntries.forEach((addedEntry) => {
    const endIndex = findInsertionIndex(entries, addedEntry);
    entries.slice(startIndex, endIndex).forEach((entry) => mergedEntries.push(entry));
    mergedEntries.push(addedEntry);
    startIndex = endIndex;
  });
  return mergedEntries.concat(entries.slice(startIndex));
}
