import type { IndexEntry } from './index-entry';
import type { IngredientMatcher, IngredientTerm } from './ingredient-terms';
import { getEntryIndexes } from './ingredient-usage';
import type { RecipeIndex } from './recipe-index';
import { sortByRank } from './sort-by-rank';

/** Returns a matcher that tests each distinct ingredient name at most once. */
function createCachedMatcher({ matchesIngredient }: IngredientTerm): IngredientMatcher {
  const resultsByOrdinal: boolean[] = [];
  return (ingredient) => (resultsByOrdinal[ingredient.ordinal] ??= matchesIngredient(ingredient));
}

/** Returns the number of lines that match `term`, for each of `index.entries`. */
function countMatchingLines(index: RecipeIndex, term: IngredientTerm): Uint32Array {
  const lineCounts = new Uint32Array(index.entries.length);
  for (const { ordinal } of index.ingredients.filter(term.matchesIngredient)) {
    getEntryIndexes(index, ordinal).forEach((entryIndex) => {
      lineCounts[entryIndex] = (lineCounts[entryIndex] ?? 0) + 1;
    });
  }
  return lineCounts;
}

function hasLineForEach(entry: IndexEntry, matchers: readonly IngredientMatcher[]): boolean {
  return matchers.every((matcher) => entry.ingredients.some(matcher));
}

function countExtraLines(entry: IndexEntry, matchers: readonly IngredientMatcher[]): number {
  return entry.ingredients.filter((line) => !matchers.some((matcher) => matcher(line))).length;
}

/** Returns the entries that have a line for every term, fewest other lines first, then A-Z. */
export function searchByIngredients(
  index: RecipeIndex,
  terms: readonly IngredientTerm[],
): readonly IndexEntry[] {
  const [firstTerm] = terms;
  if (!firstTerm) {
    return index.entries;
  }
  const firstTermLineCounts = countMatchingLines(index, firstTerm);
  const matchers = terms.map(createCachedMatcher);
  const otherMatchers = matchers.slice(1);

  return sortByRank(index.entries, (entry, entryIndex) => {
    const firstTermLineCount = firstTermLineCounts[entryIndex];
    if (!firstTermLineCount) {
      return null;
    }
    if (otherMatchers.length === 0) {
      return entry.ingredients.length - firstTermLineCount;
    }
    return hasLineForEach(entry, otherMatchers) ? countExtraLines(entry, matchers) : null;
  });
}
