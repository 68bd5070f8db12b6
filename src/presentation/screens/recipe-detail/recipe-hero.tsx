import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { getIllustration } from '@presentation/images/recipe-images';
import { SPACING } from '@presentation/theme/tokens';

import { PhotoCarousel } from './photo-carousel';

interface RecipeHeroProps {
  recipe: Recipe;
  height: number;
  scrollOffset: SharedValue<number>;
}

export function RecipeHero({ recipe, height, scrollOffset }: RecipeHeroProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Scrolls at half speed, and stretches to fill the gap when the page is pulled down.
  const parallaxStyle = useAnimatedStyle(() => {
    const offset = Math.min(scrollOffset.get(), isMotionReduced ? 0 : height);
    return { transform: [{ translateY: offset / 2 }, { scale: Math.max(1, 1 - offset / height) }] };
  });

  return (
    <Animated.View style={[{ height }, parallaxStyle]}>
      {isPersonalRecipe(recipe) && recipe.photos.length > 0 ? (
        <PhotoCarousel recipe={recipe} />
      ) : (
        <CategoryGradient
          category={recipe.category}
          style={[styles.gradient, { paddingTop: insets.top }]}
        >
          <Image
            aria-hidden
            source={getIllustration(recipe)}
            contentFit="contain"
            style={styles.image}
          />
        </CategoryGradient>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1, paddingBottom: SPACING.xl },
  image: { flex: 1 },
});
