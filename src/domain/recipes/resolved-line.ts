import type { Ingredient } from '@domain/ingredients/ingredient';
import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';

import type { IngredientLine } from './recipe';

/** An ingredient line with the catalog entry that it names. */
export interface ResolvedLine extends IngredientLine {
  ingredient: Ingredient;
}

/** Omits the lines whose name is not in `catalog`. */
export function resolveLines(
  lines: readonly IngredientLine[],
  catalog: IngredientCatalog,
): ResolvedLine[] {
  return lines.flatMap((line) => {
    const ingredient = findIngredient(catalog, line.name);
    return ingredient === undefined ? [] : [{ ...line, ingredient }];
  });
}

export function isIceLine({ ingredient }: ResolvedLine): boolean {
  return (
    ingredient.ingredientCategory === 'water-and-ice' && /\bice\b(?! water)/.test(ingredient.name)
  );
}
