import {
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { getSingularWords } from '@domain/ingredients/ingredient-words';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { compareText } from '@domain/text/compare-text';
import { normalizeText } from '@domain/text/normalize-text';

/** One distinct ingredient name, shared by every ingredient line that has this exact spelling. */
export interface IndexedIngredient {
  /** The index into `RecipeIndex.ingredients` and `RecipeIndex.lineCounts`. */
  ordinal: number;
  name: string;
  nameKey: string;
  /** The singular words of `name`, with a space before and after each. */
  wordsKey: string;
  /** The result of `resolveIngredientId`. */
  id: string;
}

export interface IndexEntry {
  recipe: Recipe;
  /** `normalizeText(recipe.name)`, which is the A-Z sort key. */
  nameKey: string;
  /** The normalized name and aliases. */
  searchKeys: readonly string[];
  /** One element per line of `recipe.ingredients`, in the same order. */
  ingredients: readonly IndexedIngredient[];
}

export function createIndexedIngredient(
  catalog: IngredientCatalog,
  name: string,
  ordinal: number,
): IndexedIngredient {
  return {
    ordinal,
    name,
    nameKey: normalizeText(name),
    wordsKey: ` ${getSingularWords(name).join(' ')} `,
    id: resolveIngredientId(catalog, name),
  };
}

export function createIndexEntry(
  recipe: Recipe,
  ingredients: readonly IndexedIngredient[],
): IndexEntry {
  const nameKey = normalizeText(recipe.name);
  const aliases = isPersonalRecipe(recipe) ? [] : recipe.aliases;
  return { recipe, nameKey, searchKeys: [nameKey, ...aliases.map(normalizeText)], ingredients };
}

export function compareEntries(a: IndexEntry, b: IndexEntry): number {
  return compareText(a.nameKey, b.nameKey) || compareText(a.recipe.id, b.recipe.id);
}
