import {
  findIngredient,
  isWaterOrIce,
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import { capitalize } from '@domain/text/capitalize';

import type { RecipeContent } from './recipe';

const SUMMARY_NAME_COUNT = 3;

/** Returns `name` as written in the middle of a sentence: "lime juice", but "Campari". */
export function formatInlineName(catalog: IngredientCatalog, name: string): string {
  const ingredient = findIngredient(catalog, name);
  if (ingredient === undefined) {
    return name;
  }
  const lowercaseName = name.toLowerCase();
  const catalogSpelling = [ingredient.name, ...ingredient.aliases].find(
    (spelling) => spelling.toLowerCase() === lowercaseName,
  );
  const hasProperNoun = ingredient.name !== ingredient.name.toLowerCase();
  return catalogSpelling ?? (hasProperNoun ? name : lowercaseName);
}

/** Returns the defining ingredients of `recipe`: "White rum, lime juice, mint". */
export function summarizeIngredients(recipe: RecipeContent, catalog: IngredientCatalog): string {
  const definingLines = recipe.ingredients.filter(
    (line) => !line.isOptional && !isWaterOrIce(catalog, resolveIngredientId(catalog, line.name)),
  );
  const names = (definingLines.length > 0 ? definingLines : recipe.ingredients)
    .slice(0, SUMMARY_NAME_COUNT)
    .map((line) => formatInlineName(catalog, line.name));
  return capitalize([...new Set(names)].join(', '));
}
