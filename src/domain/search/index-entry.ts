import {
  getAncestorIds,
  isWaterOrIce,
  listMentionedIds,
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { getWordsKey } from '@domain/ingredients/ingredient-words';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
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
  recipe: Recipe;
  /** One element per line of `recipe.ingredients`, in the same order. */
  ingredients: readonly IndexedIngredient[];
  /** `ingredients` without optional lines, water and ice. */
  requiredIngredients: readonly IndexedIngredient[];
}

export function getRecipeAliases(recipe: Recipe): readonly string[] {
  return isPersonalRecipe(recipe) ? [] : recipe.aliases;
}

export function createIndexedIngredient(
  catalog: IngredientCatalog,
  name: string,
  ordinal: number,
): IndexedIngredient {
  const id = resolveIngredientId(catalog, name);
  const catalogIds = catalog.ingredientsById.has(id) ? [id] : listMentionedIds(catalog, name);
  return {
    ordinal,
    name,
    nameKey: normalizeText(name),
    wordsKey: getWordsKey(name),
    id,
    kindIds: catalogIds.concat(...catalogIds.map((item) => getAncestorIds(catalog, item))),
    isWaterOrIce: isWaterOrIce(catalog, id),
  };
}

export function createIndexEntry(
  recipe: Recipe,
  ingredients: readonly IndexedIngredient[],
): IndexEntry {
  const { nameKey, aliasKeys, searchText } = createNameKeys(recipe.name, getRecipeAliases(recipe));
  const requiredIngredients = ingredients.filter(
    (ingredient, lineIndex) =>
      !ingredient.isWaterOrIce && !recipe.ingredients[lineIndex]?.isOptional,
  );
  return { recipe, nameKey, aliasKeys, searchText, ingredients, requiredIngredients };
}

export function compareEntries(a: IndexEntry, b: IndexEntry): number {
  return compareText(a.nameKey, b.nameKey) || compareText(a.recipe.id, b.recipe.id);
}
