import type { AppContext, AppState } from '@application/app-context';
import type { Favorite } from '@domain/favorites/favorite';
import { createFavorite, replaceFavorite } from '@domain/favorites/favorite-list';
import type { Recipe } from '@domain/recipes/recipe';
import { memoizeByReference } from '@domain/search/memoize-by-reference';

// Every mounted star runs selectIsFavorite on every state change, so the lookup must not scan.
const getFavoriteIds = memoizeByReference(
  (favorites: readonly Favorite[]) => new Set(favorites.map((favorite) => favorite.recipeId)),
);

export function selectIsFavorite(
  { favorites, pendingFavorites }: AppState,
  recipeId: string,
): boolean {
  const pendingChange = pendingFavorites.get(recipeId);
  return pendingChange ? pendingChange.favorite !== null : getFavoriteIds(favorites).has(recipeId);
}

export function applyPendingFavorites(
  favorites: readonly Favorite[],
  pendingFavorites: AppState['pendingFavorites'],
): readonly Favorite[] {
  let visibleFavorites = favorites;
  for (const [recipeId, { favorite }] of pendingFavorites) {
    visibleFavorites = replaceFavorite(visibleFavorites, recipeId, favorite);
  }
  return visibleFavorites;
}

/** Sets the favorite of `recipeId`, or removes it for null. Optimistic: reverts on failure. */
export async function setFavorite(
  app: AppContext,
  recipeId: string,
  favorite: Favorite | null,
): Promise<void> {
  const { store } = app;
  const pendingChange = { favorite };
  store.setState({
    pendingFavorites: new Map(store.getState().pendingFavorites).set(recipeId, pendingChange),
  });
  try {
    await app.commitChange(({ favorites, recipesById }) => {
      const isRecipeDeleted = favorite?.kind === 'personal' && !recipesById.has(recipeId);
      return isRecipeDeleted ? {} : { favorites: replaceFavorite(favorites, recipeId, favorite) };
    });
  } finally {
    const pendingFavorites = new Map(store.getState().pendingFavorites);
    // A later call for the same recipe replaces pendingChange and stays visible until it settles.
    if (pendingFavorites.get(recipeId) === pendingChange) {
      pendingFavorites.delete(recipeId);
      store.setState({ pendingFavorites });
    }
  }
}

export function toggleFavorite(app: AppContext, recipe: Recipe): Promise<void> {
  const isFavorite = selectIsFavorite(app.store.getState(), recipe.id);
  return setFavorite(app, recipe.id, isFavorite ? null : createFavorite(recipe));
}
