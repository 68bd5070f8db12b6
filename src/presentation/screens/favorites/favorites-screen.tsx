import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { applyPendingFavorites, setFavorite } from '@application/favorites/favorite-workflows';
import type { Favorite } from '@domain/favorites/favorite';
import { listFavoriteRecipes, type FavoriteRecipe } from '@domain/favorites/favorite-list';
import type { Recipe } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { TabHeader } from '@presentation/components/layout/headers';
import { PageList } from '@presentation/components/layout/page-list';
import { Screen } from '@presentation/components/layout/screen';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useThrottledAction } from '@presentation/hooks/use-throttled-action';

import { AnimatedCell, ShouldAnimateCellsContext } from './animated-cell';
import { FavoriteRow } from './favorite-row';

export function FavoritesScreen(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const favorites = useAppState((state) => state.favorites);
  const pendingFavorites = useAppState((state) => state.pendingFavorites);
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const [shouldAnimateCells, setShouldAnimateCells] = useState(false);
  const listRef = useRef<FlashListRef<FavoriteRecipe>>(null);

  function changeFavorite(recipeId: string, favorite: Favorite | null): void {
    listRef.current?.prepareForLayoutAnimationRender();
    setShouldAnimateCells(true);
    setFavorite(app, recipeId, favorite).catch(showSaveError);
  }

  function removeFavorite(favorite: Favorite, recipe: Recipe): void {
    changeFavorite(recipe.id, null);
    showToast({
      title: `Removed ${recipe.name}`,
      // The original addedAt restores the row's position.
      action: { label: 'Undo', onPress: () => changeFavorite(recipe.id, favorite) },
    });
  }

  // A swipe is not throttled, because ignoring one would leave its row open.
  const handleStarPress = useThrottledAction(removeFavorite);

  return (
    <Screen>
      <TabHeader title="Favorites" />
      <ShouldAnimateCellsContext value={shouldAnimateCells}>
        <PageList
          ref={listRef}
          CellRendererComponent={AnimatedCell}
          onScrollBeginDrag={() => setShouldAnimateCells(false)}
          data={listFavoriteRecipes(
            applyPendingFavorites(favorites, pendingFavorites),
            recipeIndex,
          )}
          keyExtractor={({ recipe }) => recipe.id}
          renderItem={({ item }) => (
            <FavoriteRow {...item} onRemove={removeFavorite} onStarPress={handleStarPress} />
          )}
          ListEmptyComponent={
            <EmptyState
              artwork="noFavorites"
              title="No favorites yet"
              message="Tap the star on any drink to save it here."
            >
              <Button
                label="Browse drinks"
                onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
              />
            </EmptyState>
          }
        />
      </ShouldAnimateCellsContext>
    </Screen>
  );
}
