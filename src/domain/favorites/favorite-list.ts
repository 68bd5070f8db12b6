import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { sortNewestFirst } from '@domain/recipes/sort-newest-first';
import { findEntry, type RecipeIndex } from '@domain/search/recipe-index';

import type { Favorite } from './favorite';

export interface FavoriteRecipe {
  favorite: Favorite;
  recipe: Recipe;
}

export function createFavorite(recipe: Recipe): Favorite {
  return {
    recipeId: recipe.id,
    kind: isPersonalRecipe(recipe) ? 'personal' : 'builtin',
    addedAt: new Date().toISOString(),
  };
}

/** Returns `favorites` with the one for `recipeId` set to `favorite`, or removed for null. */
export function replaceFavorite(
  favorites: readonly Favorite[],
  recipeId: string,
  favorite: Favorite | null,
): Favorite[] {
  const otherFavorites = favorites.filter((other) => other.recipeId !== recipeId);
  return favorite === null ? otherFavorites : [favorite, ...otherFavorites];
}

/** Returns the favorites whose recipe is in `index`, newest first. */
export function listFavoriteRecipes(
  favorites: readonly Favorite[],
  index: RecipeIndex,
): FavoriteRecipe[] {
  const favoriteRecipes: FavoriteRecipe[] = [];
  for (const favorite of favorites) {
    const entry = findEntry(index, favorite.recipeId);
    if (entry !== undefined) {
      favoriteRecipes.push({ favorite, recipe: entry.recipe });
    }
  }
  return sortNewestFirst(favoriteRecipes, ({ favorite }) => favorite.addedAt);
}
