import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CATEGORY_LABELS, type CategoryId } from '@domain/recipes/category';
import { formatCount } from '@domain/text/format-count';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { Text } from '@presentation/components/base/text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { CATEGORY_IMAGES } from '@presentation/images/recipe-images';
import { CATEGORY_COLORS } from '@presentation/theme/colors';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

const HERO_HEIGHT = 156;
const MAX_IMAGE_WIDTH_FRACTION = 0.42;

interface CategoryHeroProps {
  category: CategoryId;
  recipeCount: number;
}

export function CategoryHero({ category, recipeCount }: CategoryHeroProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { pageMargin, contentWidth, hasLargeText } = usePageLayout();
  const labelStyle = { color: CATEGORY_COLORS[category].label };
  const imageSize = Math.min(HERO_HEIGHT - SPACING.sm, contentWidth * MAX_IMAGE_WIDTH_FRACTION);
  const countText = formatCount(recipeCount, 'drink');
  useAnnouncement(countText);
  return (
    <CategoryGradient
      category={category}
      style={[
        styles.hero,
        {
          minHeight: insets.top + HERO_HEIGHT,
          paddingTop: insets.top + SIZES.header,
          marginHorizontal: -pageMargin,
          paddingHorizontal: pageMargin,
        },
      ]}
    >
      {!hasLargeText && (
        <Image
          aria-hidden
          source={CATEGORY_IMAGES[category]}
          style={[
            styles.image,
            { width: imageSize, height: imageSize, right: pageMargin + imageSize / 5 },
          ]}
        />
      )}
      <Text role="heading" variant="title" style={labelStyle}>
        {CATEGORY_LABELS[category]}
      </Text>
      <Text style={labelStyle}>{countText}</Text>
    </CategoryGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  image: { position: 'absolute', bottom: 0 },
});
