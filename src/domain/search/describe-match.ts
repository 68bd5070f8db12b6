import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { getSingularWords } from '@domain/ingredients/ingredient-words';
import { highlightText, type HighlightedText } from '@domain/text/highlight-text';
import { getNormalizedWords } from '@domain/text/normalize-text';

import { getRecipeAliases, type IndexEntry } from './index-entry';
import { createIngredientTerms, type IngredientTerm } from './ingredient-terms';
import { createNameKeys } from './name-search';
import type { SearchInput } from './search-query';

export interface MatchDescription {
  name: HighlightedText;
  /** The alias that explains the match, or null when the name does. */
  alias: HighlightedText | null;
  /** The name of every ingredient line, matched lines first. */
  ingredients: HighlightedText[];
  /** The number of lines that no term matches, or null when there are no ingredient terms. */
  extraCount: number | null;
}

function listAbsentWords(name: string, words: readonly string[]): string[] {
  const { searchText } = createNameKeys(name, []);
  return words.filter((word) => !searchText.includes(word));
}

function findMatchedAlias({ recipe }: IndexEntry, words: readonly string[]): string | undefined {
  const absentWords = listAbsentWords(recipe.name, words);
  const aliases = getRecipeAliases(recipe).filter(
    (alias) => listAbsentWords(alias, absentWords).length < absentWords.length,
  );
  return aliases.find((alias) => listAbsentWords(alias, words).length === 0) ?? aliases[0];
}

function describeNameMatch(entry: IndexEntry, words: readonly string[]): MatchDescription {
  const alias = findMatchedAlias(entry, words);
  return {
    name: highlightText(entry.recipe.name, words),
    alias: alias === undefined ? null : highlightText(alias, words),
    ingredients: entry.ingredients.map(({ name }) => highlightText(name, [])),
    extraCount: null,
  };
}

/** Highlights all of `name` when it has no word of `terms`, as bourbon for the chip whiskey. */
function highlightIngredient(name: string, terms: readonly IngredientTerm[]): HighlightedText {
  const words = terms.flatMap(({ text }) => [
    ...getNormalizedWords(text),
    ...getSingularWords(text),
  ]);
  const { ranges } = highlightText(name, words);
  return { text: name, ranges: ranges.length > 0 ? ranges : [{ start: 0, end: name.length }] };
}

function describeIngredientMatch(
  entry: IndexEntry,
  terms: readonly IngredientTerm[],
): MatchDescription {
  const matchedLines: HighlightedText[] = [];
  const extraLines: HighlightedText[] = [];
  for (const ingredient of entry.ingredients) {
    const matchingTerms = terms.filter((term) => term.matchesIngredient(ingredient));
    if (matchingTerms.length > 0) {
      matchedLines.push(highlightIngredient(ingredient.name, matchingTerms));
    } else {
      extraLines.push({ text: ingredient.name, ranges: [] });
    }
  }
  return {
    name: { text: entry.recipe.name, ranges: [] },
    alias: null,
    ingredients: [...matchedLines, ...extraLines],
    extraCount: terms.length > 0 ? extraLines.length : null,
  };
}

/** Returns a function that explains why an entry matches `input`. Call it per visible row. */
export function createMatchDescriber(
  catalog: IngredientCatalog,
  input: SearchInput,
): (entry: IndexEntry) => MatchDescription {
  if (input.mode === 'name') {
    const words = getNormalizedWords(input.text);
    return (entry) => describeNameMatch(entry, words);
  }
  const terms = createIngredientTerms(catalog, input);
  return (entry) => describeIngredientMatch(entry, terms);
}
