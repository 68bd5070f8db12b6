import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ARTWORK, type ArtworkName } from '@presentation/images/artwork';

import { CategoryGradient } from './category-gradient';

interface ArtworkProps {
  name: ArtworkName;
  diameter: number;
}

export function Artwork({ name, diameter }: ArtworkProps): ReactNode {
  const { image, category } = ARTWORK[name];
  return (
    <CategoryGradient
      aria-hidden
      category={category}
      style={[styles.circle, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}
    >
      <Image source={image} style={styles.image} />
    </CategoryGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  image: { width: '90%', height: '90%' },
});
