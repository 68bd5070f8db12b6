import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PersonalRecipe } from '@domain/recipes/recipe';
import { Touchable } from '@presentation/components/base/touchable';
import { Pager } from '@presentation/components/layout/pager';
import { PhotoImage } from '@presentation/components/recipes/photo-image';
import { DARK_COLORS, SCRIM_COLOR } from '@presentation/theme/colors';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

export function PhotoCarousel({ recipe }: { recipe: PersonalRecipe }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const { photos } = recipe;
  return (
    <>
      <Pager
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        pages={photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            aria-label={`Open photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { recipeId: recipe.id, photoIndex })}
            style={styles.photo}
          >
            <PhotoImage photo={photo} category={recipe.category} />
          </Touchable>
        ))}
      />
      <LinearGradient
        colors={[SCRIM_COLOR, 'transparent']}
        style={[styles.statusBarScrim, { height: insets.top + SIZES.header }]}
      />
      {photos.length > 1 && (
        <View style={styles.pageIndicator}>
          {photos.map((photo, photoIndex) => (
            <View
              key={photo.id}
              style={[styles.dot, photoIndex === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  pageIndicator: {
    position: 'absolute',
    bottom: RADII.sheet + SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: SCRIM_COLOR,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: DARK_COLORS.outline },
  currentDot: { backgroundColor: DARK_COLORS.text },
});
