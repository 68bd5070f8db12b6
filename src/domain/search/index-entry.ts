import {
  getAncestorIds,
  isWaterOrIce,
  listMentionedIds,
  resolveIngredientName,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { formatWordsKey } from '@domain/ingredients/ingredient-words';
import { isPersonalRecipe, type PersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { compareText } from '@domain/text/compare-text';
import { normalizeText } from '@domain/text/normalize-text';

import { createNameKeys, type NameKeys } from './name-search';

/** One distinct ingredient name, shared by every ingredient line that has this exact spelling. */
export interface IndexedIngredient {
  /** The index into `RecipeIndex.ingredients` and into any array that is mapped from it. */
  ordinal: number;
  name: string;
  nameKey: string;
  wordsKey: string;
  /** The result of `resolveIngredientId`. */
  id: string;
  /** The catalog ids that this is a kind of: bourbon and whiskey, also for "Dad's bourbon". */
  kindIds: readonly string[];
  isWaterOrIce: boolean;
}

export interface IndexEntry extends NameKeys {
  /** A small integer that is unique to this entry and, unlike its A-Z index, never changes. */
  ordinal: number;
  recipe: Recipe;
  /** One element per line of `recipe.ingredients`, in the same order. */
  ingredients: readonly IndexedIngredient[];
  /** `ingredients` without optional lines, water and ice. */
  requiredIngredients: readonly IndexedIngredient[];
}

export function getRecipeAliases(recipe: Recipe): readonly string[] {
  return isPersonalRecipe(recipe) ? [] : recipe.aliases;
}

export function selectPersonalRecipes(entries: readonly IndexEntry[]): PersonalRecipe[] {
  return entries.map(({ recipe }) => recipe).filter(isPersonalRecipe);
}

type SortKeys = Pick<IndexEntry, 'nameKey' | 'recipe'>;

export function compareEntries(a: SortKeys, b: SortKeys): number {
  return compareText(a.nameKey, b.nameKey) || compareText(a.recipe.id, b.recipe.id);
}

export function createIndexedIngredient(
  catalog: IngredientCatalog,
  name: string,
  ordinal: number,
): IndexedIngredient {
  const { words, ingredient, id } = resolveIngredientName(catalog, name);
  const catalogIds = ingredient ? [id] : listMentionedIds(catalog, words);
  return {
    ordinal,
    name,
    nameKey: normalizeText(name),
    wordsKey: formatWordsKey(words),
    id,
    kindIds: catalogIds.concat(...catalogIds.map((item) => getAncestorIds(catalog, item))),
    isWaterOrIce: isWaterOrIce(catalog, id),
  };
}

export function createIndexEntry(
  recipe: Recipe,
  nameKey: string,
  ingredients: readonly IndexedIngredient[],
  ordinal: number,
): IndexEntry {
  const { aliasKeys, searchText } = createNameKeys(recipe.name, getRecipeAliases(recipe), nameKey);
  const requiredIngredients = ingredients.filter(
    (ingredient, lineIndex) =>
      !ingredient.isWaterOrIce && !recipe.ingredients[lineIndex]?.isOptional,
  );
  return { ordinal, recipe, nameKey, aliasKeys, searchText, ingredients, requiredIngredients };
}
