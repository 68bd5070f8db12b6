import type { AmountOptions } from '@domain/measurements/format-ingredient-amount';
import type { Recipe } from '@domain/recipes/recipe';

import { useAppState } from './use-app';

/** Returns the options that format the amounts of `recipe` at `servings` in the user's units. */
export function useAmountOptions(recipe: Recipe, servings: number): AmountOptions {
  const unitSystem = useAppState((state) => state.settings.units);
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  return { baseServings: recipe.servings, targetServings: servings, unitSystem, catalog };
}
