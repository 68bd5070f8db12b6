import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRecipePhotos } from '@domain/recipes/recipe';
import { Text } from '@presentation/components/base/text';
import { StackHeader } from '@presentation/components/layout/headers';
import { Pager } from '@presentation/components/layout/pager';
import { Screen } from '@presentation/components/layout/screen';
import { MissingRecipe } from '@presentation/components/recipes/missing-recipe';
import { PhotoImage } from '@presentation/components/recipes/photo-image';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useRecipe } from '@presentation/hooks/use-recipe';
import type { ScreenProps } from '@presentation/navigation/routes';
import { ThemeContext, THEMES } from '@presentation/theme/theme';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const insets = useSafeAreaInsets();
  const recipe = useRecipe(route.params.recipeId);
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  useAnnouncement(`Photo ${photoIndex + 1}`);
  if (recipe === undefined) {
    return <MissingRecipe />;
  }
  const photos = getRecipePhotos(recipe);
  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      <Screen>
        <StackHeader hasCloseButton title={recipe.name}>
          <Text variant="label" color="textSecondary">
            {photoIndex + 1} of {photos.length}
          </Text>
        </StackHeader>
        <Pager
          pageIndex={photoIndex}
          onPageChange={setPhotoIndex}
          pages={photos.map((photo) => (
            <View
              key={photo.id}
              accessible
              role="img"
              aria-label={`Photo of ${recipe.name}`}
              style={[styles.page, { marginBottom: insets.bottom }]}
            >
              <PhotoImage photo={photo} category={recipe.category} contentFit="contain" />
            </View>
          ))}
        />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
