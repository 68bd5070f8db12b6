import type { IndexEntry } from './index-entry';
import { searchByIngredients } from './ingredient-search';
import { createIngredientTerms } from './ingredient-terms';
import { searchByName } from './name-search';
import { filterEntries } from './recipe-filters';
import type { RecipeIndex } from './recipe-index';
import { isEmptyQuery, type SearchQuery } from './search-query';

export const MAX_RESULT_COUNT = 200;

export interface SearchResult {
  /** The best `MAX_RESULT_COUNT` matches, best first. */
  entries: readonly IndexEntry[];
  /** The number of matches that pass the filters. */
  totalCount: number;
  /** The number of matches with the filters cleared. */
  unfilteredCount: number;
}

function findMatches(index: RecipeIndex, query: SearchQuery): readonly IndexEntry[] {
  if (isEmptyQuery(query)) {
    return [];
  }
  return query.mode === 'name'
    ? searchByName(index.entries, query.text)
    : searchByIngredients(index, createIngredientTerms(index.catalog, query));
}

export function searchRecipes(index: RecipeIndex, query: SearchQuery): SearchResult {
  const matches = findMatches(index, query);
  const filteredMatches = filterEntries(matches, query.filters);
  return {
    entries: filteredMatches.slice(0, MAX_RESULT_COUNT),
    totalCount: filteredMatches.length,
    unfilteredCount: matches.length,
  };
}
