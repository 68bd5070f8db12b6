import type { Recipe } from '@domain/recipes/recipe';
import { findEntry } from '@domain/search/recipe-index';

import { useAppState } from './use-app';

export function useRecipe(recipeId: string): Recipe | undefined {
  return useAppState((state) => findEntry(state.recipeIndex, recipeId)?.recipe);
}
