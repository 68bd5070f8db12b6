import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { findSimilarRecipes } from '@domain/search/find-similar-recipes';
import { ChipScroller } from '@presentation/components/base/chip-group';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { RecipeThumbnail } from '@presentation/components/recipes/recipe-image';
import { useAppState } from '@presentation/hooks/use-app';
import { RADII, SPACING } from '@presentation/theme/tokens';

const SIMILAR_RECIPE_COUNT = 8;
const CARD_WIDTH = 104;

export function SimilarDrinks({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const currentIndex = useAppState((state) => state.recipeIndex);
  // The section starts below the fold, so it renders after the first frame of the screen.
  const recipeIndex = useDeferredValue(currentIndex, null);
  const similarEntries = recipeIndex
    ? findSimilarRecipes(recipeIndex, recipe, SIMILAR_RECIPE_COUNT)
    : [];
  if (similarEntries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Similar drinks" />
      <ChipScroller>
        {similarEntries.map(({ recipe: similarRecipe }) => (
          <Touchable
            key={similarRecipe.id}
            onPress={() =>
              navigation.dispatch(StackActions.push('RecipeDetail', { recipeId: similarRecipe.id }))
            }
            style={styles.card}
          >
            <RecipeThumbnail recipe={similarRecipe} style={styles.thumbnail} />
            <Text variant="captionStrong" numberOfLines={3}>
              {similarRecipe.name}
            </Text>
          </Touchable>
        ))}
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, gap: SPACING.xs },
  thumbnail: { width: CARD_WIDTH, borderRadius: RADII.card },
});
