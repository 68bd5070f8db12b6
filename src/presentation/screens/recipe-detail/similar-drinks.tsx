import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { findSimilarRecipes } from '@domain/search/find-similar-recipes';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { RecipeThumbnail } from '@presentation/components/recipes/recipe-thumbnail';
import { useAppState } from '@presentation/hooks/use-app';
import { RADII, SPACING } from '@presentation/theme/tokens';

const SIMILAR_RECIPE_COUNT = 8;
const CARD_WIDTH = 104;

export function SimilarDrinks({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const latestRecipeIndex = useAppState((state) => state.recipeIndex);
  // The section starts outside the viewport, so it renders after the first frame of the screen.
  const recipeIndex = useDeferredValue(latestRecipeIndex, null);
  const similarEntries = recipeIndex
    ? findSimilarRecipes(recipeIndex, recipe, SIMILAR_RECIPE_COUNT)
    : [];
  if (similarEntries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Similar drinks" />
      <HorizontalScroller>
        {similarEntries.map(({ recipe: similarRecipe }) => (
          <Touchable
            key={similarRecipe.id}
            onPress={() =>
              navigation.dispatch(StackActions.push('RecipeDetail', { recipeId: similarRecipe.id }))
            }
            style={[styles.card, { width: CARD_WIDTH * fontScale }]}
          >
            <RecipeThumbnail recipe={similarRecipe} style={styles.thumbnail} />
            <Text variant="captionStrong" numberOfLines={3}>
              {similarRecipe.name}
            </Text>
          </Touchable>
        ))}
      </HorizontalScroller>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  thumbnail: { width: '100%', borderRadius: RADII.card },
});
