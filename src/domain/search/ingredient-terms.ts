import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { normalizeText } from '@domain/text/normalize-text';
import { singularizeWord } from '@domain/text/singularize';

import type { IndexedIngredient } from './index-entry';
import { isBlankText, type SearchInput } from './search-query';

export type IngredientMatcher = (ingredient: IndexedIngredient) => boolean;

export interface IngredientTerm {
  text: string;
  matchesIngredient: IngredientMatcher;
}

function createSubstringMatcher(text: string): IngredientMatcher {
  const textKey = normalizeText(text);
  // The singular must end a word. Otherwise the unfinished "whis" would find white rum as "whi".
  const singularKey = `${textKey.split(' ').map(singularizeWord).join(' ')} `;
  return ({ nameKey, wordsKey }) => nameKey.includes(textKey) || wordsKey.includes(singularKey);
}

function createChipMatcher(catalog: IngredientCatalog, chip: string): IngredientMatcher {
  const ingredient = findIngredient(catalog, chip);
  if (!ingredient) {
    return createSubstringMatcher(chip);
  }
  const { id, name } = ingredient;
  const chipKey = getWordsKey(chip);
  const ingredientKey = getWordsKey(name);
  return ({ kindIds, wordsKey }) =>
    kindIds.includes(id) ||
    wordsKey.includes(chipKey) ||
    (ingredientKey !== chipKey && wordsKey.includes(ingredientKey));
}

/** Returns one term per chip, and one for the text in the field unless it is blank. */
export function createIngredientTerms(
  catalog: IngredientCatalog,
  { chips, text }: SearchInput,
): IngredientTerm[] {
  const terms = chips.map((chip) => ({
    text: chip,
    matchesIngredient: createChipMatcher(catalog, chip),
  }));
  if (!isBlankText(text)) {
    terms.push({ text, matchesIngredient: createSubstringMatcher(text) });
  }
  return terms;
}
