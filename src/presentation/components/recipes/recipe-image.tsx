import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { CategoryId } from '@domain/recipes/category';
import { getRecipePhotos, type Photo, type Recipe } from '@domain/recipes/recipe';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { useApp } from '@presentation/hooks/use-app';
import { CATEGORY_IMAGES, getIllustration } from '@presentation/images/recipe-images';
import { RADII, SIZES } from '@presentation/theme/tokens';

function Illustration({ source }: { source: number }): ReactNode {
  return (
    <Image source={source} recyclingKey={String(source)} contentFit="contain" style={styles.fill} />
  );
}

interface PhotoImageProps {
  photo: Photo;
  /** Selects the placeholder that is shown when the photo's file is missing. */
  category: CategoryId;
  contentFit?: ImageContentFit;
}

export function PhotoImage({ photo, category, contentFit = 'cover' }: PhotoImageProps): ReactNode {
  const { photoStorage } = useApp().services;
  // A file name instead of a flag, because a list recycles this component for other photos.
  const [missingFileName, setMissingFileName] = useState<string | null>(null);
  if (missingFileName === photo.fileName) {
    return (
      <CategoryGradient category={category} style={styles.fill}>
        <Illustration source={CATEGORY_IMAGES[category]} />
      </CategoryGradient>
    );
  }
  return (
    <Image
      source={{ uri: photoStorage.getUri(photo.fileName) }}
      recyclingKey={photo.fileName}
      contentFit={contentFit}
      onError={() => setMissingFileName(photo.fileName)}
      style={styles.fill}
    />
  );
}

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
  fill: { flex: 1 },
  thumbnail: {
    width: SIZES.thumbnail,
    aspectRatio: 1,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
