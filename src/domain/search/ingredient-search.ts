import type { IndexedIngredient, IndexEntry } from './index-entry';
import type { IngredientTerm } from './ingredient-terms';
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

  let matchingEntries = index.entries;
  let isExtra = index.ingredients.map(() => true);
  for (const term of terms) {
    // A term is tested once per distinct name. Each line then costs one array access.
    const isMatch = index.ingredients.map(term.matchesIngredient);
    const matchesLine = ({ ordinal }: IndexedIngredient): boolean => isMatch[ordinal] === true;
    matchingEntries = matchingEntries.filter((entry) => entry.ingredients.some(matchesLine));
    isExtra = isExtra.map((wasExtra, ordinal) => wasExtra && !isMatch[ordinal]);
  }

  const countExtra = (count: number, { ordinal }: IndexedIngredient): number =>
    isExtra[ordinal] ? count + 1 : count;
  return sortByRank(matchingEntries, (entry) => entry.ingredients.reduce(countExtra, 0));
}
