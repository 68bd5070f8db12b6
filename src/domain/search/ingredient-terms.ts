import type { Ingredient } from '@domain/ingredients/ingredient';
import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { normalizeText } from '@domain/text/normalize-text';

import type { IndexedIngredient } from './index-entry';
import { isBlankText, type SearchInput } from './search-query';

type IngredientMatcher = (ingredient: IndexedIngredient) => boolean;

export interface IngredientTerm {
  text: string;
  matchesIngredient: IngredientMatcher;
}

function createSubstringMatcher(text: string): IngredientMatcher {
  const textKey = normalizeText(text);
  // The singular must end a word. Otherwise the unfinished "whis" would find white rum as "whi".
  const singularKey = `${getWordsKey(text).trim()} `;
  const hasWords = singularKey !== ' ';
  return ({ nameKey, wordsKey }) =>
    nameKey.includes(textKey) || (hasWords && wordsKey.includes(singularKey));
}

/** Returns `ingredient` and all of its more specific kinds. */
function listKinds(catalog: IngredientCatalog, ingredient: Ingredient): Ingredient[] {
  const children = catalog.childrenByParentId.get(ingredient.id) ?? [];
  return [ingredient, ...children.flatMap((child) => listKinds(catalog, child))];
}

function createChipMatcher(catalog: IngredientCatalog, chip: string): IngredientMatcher {
  const ingredient = findIngredient(catalog, chip);
  if (!ingredient) {
    return createSubstringMatcher(chip);
  }
  const chipKey = getWordsKey(chip);
  const ingredientKey = getWordsKey(ingredient.name);
  const kinds = listKinds(catalog, ingredient);
  const kindIds = new Set(kinds.map((kind) => kind.id));
  const kindKeys = kinds.flatMap((kind) => [kind.name, ...kind.aliases]).map(getWordsKey);

  return ({ id, wordsKey }) => {
    if (kindIds.has(id) || wordsKey.includes(chipKey) || wordsKey.includes(ingredientKey)) {
      return true;
    }
    // Aliases and kinds are searched only in names that the catalog lacks, so that whiskey finds
    // "Dad's bourbon" and not the catalog's Scotch bonnet.
    return !catalog.ingredientsById.has(id) && kindKeys.some((key) => wordsKey.includes(key));
  };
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
