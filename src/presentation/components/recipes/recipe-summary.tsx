import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeIngredients } from '@domain/recipes/ingredient-summary';
import type { Recipe } from '@domain/recipes/recipe';
import { Text } from '@presentation/components/base/text';
import { useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { RecipeFootnote } from './recipe-footnote';
import { RecipeThumbnail } from './recipe-thumbnail';

const FEATURED_THUMBNAIL_SIZE = 92;

/** `title`, `caption` and `footnote` are inline text that replaces the default of that line. */
export interface RecipeSummaryProps {
  recipe: Recipe;
  title?: ReactNode;
  caption?: ReactNode;
  footnote?: ReactNode;
  isFeatured?: boolean;
}

export function RecipeSummary({
  recipe,
  title,
  caption,
  footnote,
  isFeatured = false,
}: RecipeSummaryProps): ReactNode {
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const { hasLargeText } = usePageLayout();
  const isEnlarged = isFeatured && !hasLargeText;
  return (
    <View style={styles.summary}>
      <RecipeThumbnail recipe={recipe} style={isEnlarged && styles.featuredThumbnail} />
      <View style={styles.text}>
        <Text
          variant={isEnlarged ? 'heading' : 'rowTitle'}
          numberOfLines={hasLargeText ? undefined : 2}
        >
          {title ?? recipe.name}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={isFeatured || hasLargeText ? 2 : 1}
        >
          {caption ?? summarizeIngredients(recipe, catalog)}
        </Text>
        <Text variant="footnote" color="textSecondary" style={styles.footnote}>
          {footnote ?? <RecipeFootnote recipe={recipe} />}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featuredThumbnail: { width: FEATURED_THUMBNAIL_SIZE },
  text: { flex: 1 },
  footnote: { marginTop: SPACING.xs },
});
