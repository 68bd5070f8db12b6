import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRecipePhotos, isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { CollapsingHeader } from '@presentation/components/layout/collapsing-header';
import { KeepScreenAwake } from '@presentation/components/layout/keep-screen-awake';
import { Screen } from '@presentation/components/layout/screen';
import { FavoriteButton } from '@presentation/components/recipes/favorite-button';
import { MissingRecipe } from '@presentation/components/recipes/missing-recipe';
import { useRecipe } from '@presentation/hooks/use-recipe';
import type { ScreenProps } from '@presentation/navigation/routes';
import { CATEGORY_COLORS } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { BuiltInRecipeMenu } from './built-in-recipe-menu';
import { IngredientSection } from './ingredient-section';
import { PersonalRecipeMenu } from './personal-recipe-menu';
import { RecipeFooter } from './recipe-footer';
import { RecipeHero } from './recipe-hero';
import { RecipeNotes } from './recipe-notes';
import { RecipeOverview } from './recipe-overview';
import { SimilarDrinks } from './similar-drinks';
import { StepSection } from './step-section';
import { useHeroScroll } from './use-hero-scroll';

const HERO_HEIGHT_FRACTION = 0.36;

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pageMargin } = usePageLayout();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_FRACTION);
  const { scrollOffset, isCollapsed, handleScroll } = useHeroScroll(
    heroHeight - RADII.sheet - SIZES.header,
  );
  const [servings, setServings] = useState(recipe.servings);
  const hasPhotos = getRecipePhotos(recipe).length > 0;

  return (
    <Screen>
      <KeepScreenAwake />
      <CollapsingHeader
        title={recipe.name}
        isCollapsed={isCollapsed}
        heroStatusBarStyle={hasPhotos ? 'light' : CATEGORY_COLORS[recipe.category].statusBarStyle}
      >
        <FavoriteButton recipe={recipe} />
        {isPersonalRecipe(recipe) ? (
          <PersonalRecipeMenu recipe={recipe} servings={servings} />
        ) : (
          <BuiltInRecipeMenu recipe={recipe} servings={servings} />
        )}
      </CollapsingHeader>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <RecipeHero recipe={recipe} height={insets.top + heroHeight} scrollOffset={scrollOffset} />
        <View style={[styles.content, { paddingHorizontal: pageMargin }]}>
          <RecipeOverview recipe={recipe} />
          <IngredientSection recipe={recipe} servings={servings} onServingsChange={setServings} />
          <StepSection steps={recipe.steps} />
          <RecipeNotes recipe={recipe} />
          <SimilarDrinks recipe={recipe} />
        </View>
      </Animated.ScrollView>
      <RecipeFooter recipe={recipe} servings={servings} />
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  if (recipe === undefined) {
    return <MissingRecipe />;
  }
  // An edit resets the chosen servings, the checked ingredients and the photo page.
  const version = isPersonalRecipe(recipe) ? recipe.updatedAt : '';
  return <RecipeDetail key={recipe.id + version} recipe={recipe} />;
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
}));
