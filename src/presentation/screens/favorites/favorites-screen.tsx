import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { applyPendingFavorites, setFavorite } from '@application/favorites/favorite-workflows';
import type { Favorite } from '@domain/favorites/favorite';
import { listFavoriteRecipes, type FavoriteRecipe } from '@domain/favorites/favorite-list';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { TabHeader } from '@presentation/components/layout/headers';
import { PageList } from '@presentation/components/layout/page-list';
import { Screen } from '@presentation/components/layout/screen';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { DURATIONS_MS } from '@presentation/theme/tokens';

import { FavoriteRow } from './favorite-row';

const ROW_ANIMATION = LayoutAnimation.create(DURATIONS_MS.long, 'easeInEaseOut', 'opacity');

export function FavoritesScreen(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const favorites = useAppState((state) => state.favorites);
  const pendingFavorites = useAppState((state) => state.pendingFavorites);
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const listRef = useRef<FlashListRef<FavoriteRecipe>>(null);

  function changeFavorite(recipeId: string, favorite: Favorite | null): void {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_ANIMATION);
    }
    setFavorite(app, recipeId, favorite).catch(showSaveError);
  }

  function removeFavorite({ favorite, recipe }: FavoriteRecipe): void {
    changeFavorite(recipe.id, null);
    showToast({
      title: `Removed ${recipe.name}`,
      // The original addedAt restores the row's position.
      action: { label: 'Undo', onPress: () => changeFavorite(recipe.id, favorite) },
    });
  }

  return (
    <Screen>
      <TabHeader title="Favorites" />
      <PageList
        ref={listRef}
        data={listFavoriteRecipes(applyPendingFavorites(favorites, pendingFavorites), recipeIndex)}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item }) => (
          <FavoriteRow recipe={item.recipe} onRemove={() => removeFavorite(item)} />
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
    </Screen>
  );
}
