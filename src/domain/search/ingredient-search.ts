import type { IndexedIngredient, IndexEntry } from './index-entry';
import type { IngredientTerm } from './ingredient-terms';
import { getEntryIndexes } from './ingredient-usage';
import type { RecipeIndex } from './recipe-index';
import { sortByRank } from './sort-by-rank';

/** Returns the entries that have a line for every term, fewest other lines first, then A-Z. */
export function searchByIngredients(
  index: RecipeIndex,
  terms: readonly IngredientTerm[],
): readonly IndexEntry[] {
  if (terms.length === 0) {
    return index.entries;
  }

  // Both arrays are parallel to index.entries. A term count stops at the first unmatched term.
  const matchedTermCounts = new Uint32Array(index.entries.length);
  const matchedLineCounts = new Uint32Array(index.entries.length);
  const countedIngredients = new Set<IndexedIngredient>();

  terms.forEach((term, termIndex) => {
    for (const ingredient of index.ingredients.filter(term.matchesIngredient)) {
      // A line that matches two terms is still one line.
      const lineIncrement = countedIngredients.has(ingredient) ? 0 : 1;
      countedIngredients.add(ingredient);
      getEntryIndexes(index, ingredient.ordinal).forEach((entryIndex) => {
        matchedLineCounts[entryIndex] = (matchedLineCounts[entryIndex] ?? 0) + lineIncrement;
        if (matchedTermCounts[entryIndex] === termIndex) {
          matchedTermCounts[entryIndex] = termIndex + 1;
        }
      });
    }
  });

  return sortByRank(index.entries, (entry, entryIndex) =>
    matchedTermCounts[entryIndex] === terms.length
      ? entry.ingredients.length - (matchedLineCounts[entryIndex] ?? 0)
      : null,
  );
}
