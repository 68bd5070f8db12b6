import type { Recipe } from '@domain/recipes/recipe';

import { useAppState } from './use-app';

export function useRecipe(recipeId: string): Recipe | undefined {
  return useAppState((state) => state.recipeIndex.entriesById.get(recipeId)?.recipe);
}
