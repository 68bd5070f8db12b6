import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { GLASSES } from '@domain/recipes/glass';
import { TAGS } from '@domain/recipes/tag';
import { createNameKeys, searchByName } from '@domain/search/name-search';
import type { RecipeIndex } from '@domain/search/recipe-index';
import { completeIngredientName } from '@domain/search/suggest-ingredients';
import { capitalize } from '@domain/text/capitalize';

import type { IngredientRow } from './form-values';

const MAX_SUGGESTION_COUNT = 12;

export const FRACTION_SYMBOLS = ['¼', '⅓', '½', '⅔', '¾', '⅛'];

/** The integer part of "2", "2.5", "2½" and "2 1/2", but not the numerator of "1/2". */
const INTEGER_PART = /^[1-9]\d*(?![\d/])/;

const GLASS_OPTIONS = GLASSES.map((name) => ({ name, ...createNameKeys(name, []) }));
const TAG_OPTIONS = TAGS.map((name) => ({ name, ...createNameKeys(name, []) }));

function takeNames(options: readonly { name: string }[]): string[] {
  return options.slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => capitalize(name));
}

export function suggestIngredientNames(index: RecipeIndex, text: string): string[] {
  return takeNames(completeIngredientName(index, text));
}

export function suggestGlasses(text: string): string[] {
  return takeNames(searchByName(GLASS_OPTIONS, text));
}

export function suggestTags(text: string, currentTags: readonly string[]): string[] {
  return takeNames(
    searchByName(TAG_OPTIONS, text).filter(({ name }) => !currentTags.includes(name)),
  );
}

/** Returns the integer part of `amountText` followed by `fractionSymbol`. */
export function appendFraction(amountText: string, fractionSymbol: string): string {
  return (INTEGER_PART.exec(amountText.trim())?.[0] ?? '') + fractionSymbol;
}

export function hasNewAlcoholicIngredient(
  catalog: IngredientCatalog,
  rows: readonly IngredientRow[],
  initialNames: readonly string[],
): boolean {
  return rows.some(
    ({ name }) => !initialNames.includes(name) && (findIngredient(catalog, name)?.abv ?? 0) > 0,
  );
}
