import type { IndexEntry } from './index-entry';
import type { IngredientMatcher, IngredientTerm } from './ingredient-terms';
import type { RecipeIndex } from './recipe-index';
import { sortByRank } from './sort-by-rank';

/** Returns a matcher that tests each distinct ingredient name at most once. */
function createCachedMatcher(matchesIngredient: IngredientMatcher): IngredientMatcher {
  const resultsByOrdinal: boolean[] = [];
  return (ingredient) => (resultsByOrdinal[ingredient.ordinal] ??= matchesIngredient(ingredient));
}

/** Returns, by entry ordinal, the number of lines that `matcher` accepts. */
export function countMatchingLines(index: RecipeIndex, matcher: IngredientMatcher): Uint32Array {
  const lineCounts = new Uint32Array(index.nextEntryOrdinal);
  index.ingredients.filter(matcher).forEach(({ ordinal }) => {
    index.invertedIndex[ordinal]?.forEach((entryOrdinal) => {
      lineCounts[entryOrdinal] = (lineCounts[entryOrdinal] ?? 0) + 1;
    });
  });
  return lineCounts;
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
  const lineCounts = countMatchingLines(index, firstTerm.matchesIngredient);
  let entries = index.entries.filter(({ ordinal }) => lineCounts[ordinal] !== 0);
  if (terms.length === 1) {
    return sortByRank(
      entries,
      ({ ingredients, ordinal }) => ingredients.length - (lineCounts[ordinal] ?? 0),
    );
  }

  const matchers = terms.map((term) => createCachedMatcher(term.matchesIngredient));
  for (const matcher of matchers.slice(1)) {
    entries = entries.filter(({ ingredients }) => ingredients.some(matcher));
  }
  const isExtra = createCachedMatcher((line) => !matchers.some((matcher) => matcher(line)));
  return sortByRank(entries, ({ ingredients }) => ingredients.filter(isExtra).length);
}
