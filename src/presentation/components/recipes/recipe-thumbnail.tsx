import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getRecipePhotos, type Recipe } from '@domain/recipes/recipe';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { getIllustration } from '@presentation/images/recipe-images';
import { RADII, SIZES } from '@presentation/theme/tokens';

import { Illustration } from './illustration';
import { PhotoImage } from './photo-image';

interface RecipeThumbnailProps {
  recipe: Recipe;
  style?: StyleProp<ViewStyle>;
}

/** The cover photo of `recipe`, or its illustration over the category gradient. */
export function RecipeThumbnail({ recipe, style }: RecipeThumbnailProps): ReactNode {
  const [coverPhoto] = getRecipePhotos(recipe);
  return (
    <CategoryGradient aria-hidden category={recipe.category} style={[styles.thumbnail, style]}>
      {coverPhoto ? (
        <PhotoImage photo={coverPhoto} category={recipe.category} />
      ) : (
        <Illustration source={getIllustration(recipe)} />
      )}
    </CategoryGradient>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZES.thumbnail,
    aspectRatio: 1,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
