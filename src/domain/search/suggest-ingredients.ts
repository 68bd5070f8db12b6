import { resolveIngredientId } from '@domain/ingredients/ingredient-catalog';
import { findClosestText } from '@domain/text/find-closest-text';
import { normalizeText } from '@domain/text/normalize-text';

import { searchByIngredients } from './ingredient-search';
import { createIngredientTerms } from './ingredient-terms';
import {
  listKnownIngredients,
  searchKnownIngredients,
  type KnownIngredient,
} from './known-ingredients';
import { filterEntries } from './recipe-filters';
import { getUseCount, type RecipeIndex } from './recipe-index';
import { isBlankText, type SearchQuery } from './search-query';

function sortByDescendingCount(
  ingredients: readonly KnownIngredient[],
  getCount: (id: string) => number,
): KnownIngredient[] {
  return ingredients
    .map((ingredient) => ({ ingredient, count: getCount(ingredient.id) }))
    .sort((a, b) => b.count - a.count)
    .map(({ ingredient }) => ingredient);
}

/**
 * Returns the ingredients that `text` could be completed to, best match first and then most used
 * first. When there are none, it returns the ingredient that `text` most likely misspells.
 */
export function completeIngredientName(
  index: RecipeIndex,
  text: string,
): readonly KnownIngredient[] {
  const ingredients = sortByDescendingCount(listKnownIngredients(index), (id) =>
    getUseCount(index, id),
  );
  const matches = searchKnownIngredients(index.catalog, ingredients, text);
  if (matches.length > 0) {
    return matches;
  }
  const nameKeys = ingredients.map(({ nameKey }) => nameKey);
  const closestKey = findClosestText(normalizeText(text), nameKeys);
  return ingredients.filter(({ nameKey }) => nameKey === closestKey);
}

/** Returns the other required ingredients of the results of `query`, most frequent first. */
function listCompanions(index: RecipeIndex, query: SearchQuery): KnownIngredient[] {
  const terms = createIngredientTerms(index.catalog, query);
  const results = filterEntries(searchByIngredients(index, terms), query.filters);
  const isResult = new Array<boolean>(index.nextEntryOrdinal).fill(false);
  results.forEach(({ ordinal }) => {
    isResult[ordinal] = true;
  });

  const countsById = new Map<string, number>();
  index.ingredients.forEach((ingredient) => {
    const entryOrdinals = index.requiredInvertedIndex[ingredient.ordinal] ?? [];
    const lineCount = entryOrdinals.filter((ordinal) => isResult[ordinal]).length;
    if (lineCount > 0 && !terms.some((term) => term.matchesIngredient(ingredient))) {
      countsById.set(ingredient.id, (countsById.get(ingredient.id) ?? 0) + lineCount);
    }
  });
  const companions = listKnownIngredients(index).filter(({ id }) => countsById.has(id));
  return sortByDescendingCount(companions, (id) => countsById.get(id) ?? 0);
}

/**
 * Returns up to `count` names to offer as the next chip: completions of the text in the field or,
 * while the field is blank, the most frequent companions of the current chips.
 */
export function suggestIngredients(
  index: RecipeIndex,
  query: SearchQuery,
  count: number,
): string[] {
  const chipIds = query.chips.map((chip) => resolveIngredientId(index.catalog, chip));
  const ingredients = isBlankText(query.text)
    ? listCompanions(index, query)
    : completeIngredientName(index, query.text);
  return ingredients
    .filter(({ id }) => !chipIds.includes(id))
    .slice(0, count)
    .map(({ name }) => name.replaceAll(',', ''));
}
