import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { MAX_RECENT_SEARCH_COUNT } from '@domain/settings/settings';
import { normalizeText } from '@domain/text/normalize-text';

import { addChips, isEmptyInput, type SearchInput } from './search-query';

const INGREDIENT_PREFIX = 'ingredient:';

function encodeRecentSearch({ mode, text, chips }: SearchInput): string {
  if (mode === 'ingredient') {
    return INGREDIENT_PREFIX + addChips(chips, text).join(',');
  }
  const trimmedText = text.trim();
  // A leading space escapes a name search that starts with the prefix.
  return trimmedText.startsWith(INGREDIENT_PREFIX) ? ` ${trimmedText}` : trimmedText;
}

/** Parses one element of `Settings.recentSearches`. */
export function decodeRecentSearch(recentSearch: string): SearchInput {
  if (recentSearch.startsWith(INGREDIENT_PREFIX)) {
    const chips = addChips([], recentSearch.slice(INGREDIENT_PREFIX.length));
    return { mode: 'ingredient', text: '', chips };
  }
  return { mode: 'name', text: recentSearch.trim(), chips: [] };
}

/** Returns a key that ignores case, accents, and the order and plurals of chips. */
function getComparisonKey(recentSearch: string): string {
  const { mode, text, chips } = decodeRecentSearch(recentSearch);
  return [mode, normalizeText(text), ...chips.map(getWordsKey).sort()].join();
}

/** Returns `recentSearches` with `input` first and without an earlier repeat of it. */
export function addRecentSearch(recentSearches: readonly string[], input: SearchInput): string[] {
  if (isEmptyInput(input)) {
    return [...recentSearches];
  }
  const newSearch = encodeRecentSearch(input);
  const newKey = getComparisonKey(newSearch);
  const otherSearches = recentSearches.filter((search) => getComparisonKey(search) !== newKey);
  return [newSearch, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
