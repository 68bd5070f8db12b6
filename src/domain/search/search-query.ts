import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { normalizeText } from '@domain/text/normalize-text';

import { hasActiveFilters, type RecipeFilters } from './recipe-filters';

export type SearchMode = 'name' | 'ingredient';

export interface SearchInput {
  mode: SearchMode;
  /** The content of the text field. */
  text: string;
  /** Ignored in name mode. */
  chips: readonly string[];
}

export interface SearchQuery extends SearchInput {
  filters: RecipeFilters;
}

// The ASCII, Arabic, ideographic and full-width commas.
const COMMA = /[,،、，]/;

export function isBlankText(text: string): boolean {
  return normalizeText(text) === '';
}

export function isEmptyInput({ mode, text, chips }: SearchInput): boolean {
  return isBlankText(text) && (mode === 'name' || chips.length === 0);
}

/** Returns whether `query` has no terms and no filters, in which case nothing is searched. */
export function isEmptyQuery(query: SearchQuery): boolean {
  return isEmptyInput(query) && !hasActiveFilters(query.filters);
}

/** Returns `chips` plus each comma-separated part of `text` that is neither blank nor a repeat. */
export function addChips(chips: readonly string[], text: string): string[] {
  const nextChips = [...chips];
  for (const part of text.split(COMMA)) {
    const isRepeat = nextChips.some((chip) => getWordsKey(chip) === getWordsKey(part));
    if (!isBlankText(part) && !isRepeat) {
      nextChips.push(part.trim());
    }
  }
  return nextChips;
}

/** Applies an edit of the text field. In ingredient mode, text before a comma becomes chips. */
export function setQueryText(query: SearchQuery, text: string): SearchQuery {
  if (query.mode === 'name') {
    return { ...query, text };
  }
  const parts = text.split(COMMA);
  const remainingText = parts.pop() ?? '';
  return { ...query, text: remainingText.trimStart(), chips: addChips(query.chips, parts.join()) };
}
