import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_IDS, CATEGORY_LABELS, type CategoryId } from '@domain/recipes/category';
import { countRecipesByCategory } from '@domain/recipes/category-list';
import { formatCount } from '@domain/text/format-count';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { useAppState } from '@presentation/hooks/use-app';
import { CATEGORY_IMAGES } from '@presentation/images/recipe-images';
import { CATEGORY_COLORS } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

const TILE_GAP = 10;

interface CategoryTileProps {
  category: CategoryId;
  recipeCount: number;
  width: number;
}

function CategoryTile({ category, recipeCount, width }: CategoryTileProps): ReactNode {
  const navigation = useNavigation();
  const labelStyle = { color: CATEGORY_COLORS[category].label };
  const countText = formatCount(recipeCount, 'drink');
  return (
    <Touchable
      aria-label={`${CATEGORY_LABELS[category]}, ${countText}`}
      onPress={() => navigation.navigate('CategoryList', { category })}
      style={{ width }}
    >
      <CategoryGradient category={category} style={styles.tile}>
        <Image aria-hidden source={CATEGORY_IMAGES[category]} style={styles.image} />
        <Text variant="tileTitle" numberOfLines={1} adjustsFontSizeToFit style={labelStyle}>
          {CATEGORY_LABELS[category]}
        </Text>
        <Text variant="footnote" numberOfLines={1} adjustsFontSizeToFit style={labelStyle}>
          {countText}
        </Text>
      </CategoryGradient>
    </Touchable>
  );
}

export function CategoryGrid(): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const { contentWidth, hasLargeText } = usePageLayout();
  const recipeCounts = countRecipesByCategory(recipeIndex);
  const columnCount = hasLargeText ? 2 : 3;
  const tileWidth = Math.floor((contentWidth - TILE_GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.grid}>
      {CATEGORY_IDS.map((category) => (
        <CategoryTile
          key={category}
          category={category}
          recipeCount={recipeCounts.get(category) ?? 0}
          width={tileWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: TILE_GAP,
  },
  tile: {
    alignItems: 'center',
    padding: SPACING.xs,
    paddingBottom: SPACING.md,
    borderRadius: RADII.tile,
  },
  image: { width: '84%', aspectRatio: 1, marginTop: SPACING.xs },
});
