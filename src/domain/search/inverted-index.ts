import type { IndexedIngredient, IndexEntry } from './index-entry';

/** For each ingredient ordinal, the entry ordinal of every line that has the ingredient's name. */
export type InvertedIndex = readonly (readonly number[])[];

type LineField = 'ingredients' | 'requiredIngredients';

interface IndexChange {
  /** All ingredients after the change. */
  ingredients: readonly IndexedIngredient[];
  addedEntries: readonly IndexEntry[];
  removedEntries: readonly IndexEntry[];
}

/** Returns a sparse inverted index of `entries`. */
function invertEntries(entries: readonly IndexEntry[], field: LineField): InvertedIndex {
  const invertedIndex: number[][] = [];
  entries.forEach((entry) => {
    const entryOrdinal = entry.ordinal;
    entry[field].forEach(({ ordinal }) => (invertedIndex[ordinal] ??= []).push(entryOrdinal));
  });
  return invertedIndex;
}

/** Returns an updated copy of `invertedIndex` that shares the lists that did not change. */
export function updateInvertedIndex(
  invertedIndex: InvertedIndex,
  field: LineField,
  { ingredients, addedEntries, removedEntries }: IndexChange,
): InvertedIndex {
  const additions = invertEntries(addedEntries, field);
  const removals = invertEntries(removedEntries, field);
  return ingredients.map(({ ordinal }) => {
    let entryOrdinals = invertedIndex[ordinal] ?? [];
    if (removals[ordinal]) {
      const removedOrdinals = new Set(removals[ordinal]);
      entryOrdinals = entryOrdinals.filter((entryOrdinal) => !removedOrdinals.has(entryOrdinal));
    }
    return additions[ordinal] ? entryOrdinals.concat(additions[ordinal]) : entryOrdinals;
  });
}
