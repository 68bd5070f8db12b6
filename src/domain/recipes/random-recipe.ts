import type { Recipe } from './recipe';

/** Returns a random element of `recipes` other than `excludedRecipe`. */
export function pickRandomRecipe(
  recipes: readonly Recipe[],
  excludedRecipe?: Recipe,
): Recipe | undefined {
  const candidates = recipes.filter((recipe) => recipe !== excludedRecipe);
  return candidates[Math.floor(Math.random() * candidates.length)];
}
