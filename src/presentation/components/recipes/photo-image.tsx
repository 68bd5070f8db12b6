import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CategoryId } from '@domain/recipes/category';
import type { Photo } from '@domain/recipes/recipe';
import { CategoryGradient } from '@presentation/components/base/category-gradient';
import { useApp } from '@presentation/hooks/use-app';
import { CATEGORY_IMAGES } from '@presentation/images/recipe-images';

import { Illustration } from './illustration';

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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
