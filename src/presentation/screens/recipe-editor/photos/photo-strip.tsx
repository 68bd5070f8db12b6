import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { CategoryId } from '@domain/recipes/category';
import type { Photo } from '@domain/recipes/recipe';
import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { ActionSheet, type SheetAction } from '@presentation/components/overlays/action-sheet';
import { PhotoImage } from '@presentation/components/recipes/photo-image';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

const TILE_SIZE = 104;

interface PhotoStripProps {
  photos: readonly Photo[];
  category: CategoryId;
  isImporting: boolean;
  onChange: (photos: Photo[]) => void;
}

export function PhotoStrip({
  photos,
  category,
  isImporting,
  onChange,
}: PhotoStripProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [selectedPhoto, setSelectedPhoto] = useState<Photo | null>(null);

  function listActions(photo: Photo): SheetAction[] {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    const coverAction: SheetAction = {
      icon: 'image-outline',
      title: 'Make cover photo',
      onPress: () => onChange([photo, ...otherPhotos]),
    };
    const removeAction: SheetAction = {
      icon: 'trash-outline',
      title: 'Remove photo',
      isDestructive: true,
      onPress: () => onChange(otherPhotos),
    };
    return photo.id === photos[0]?.id ? [removeAction] : [coverAction, removeAction];
  }

  return (
    <>
      <HorizontalScroller>
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            aria-label={photoIndex === 0 ? 'Cover photo' : `Photo ${photoIndex + 1}`}
            onPress={() => setSelectedPhoto(photo)}
            style={styles.tile}
          >
            <PhotoImage photo={photo} category={category} />
            <View style={[styles.badge, styles.menuBadge]}>
              <Icon name="ellipsis-horizontal" size="sm" />
            </View>
            {photoIndex === 0 && (
              <View style={[styles.badge, styles.coverBadge]}>
                <Text variant="footnote">Cover</Text>
              </View>
            )}
          </Touchable>
        ))}
        {isImporting && (
          <ActivityIndicator
            aria-label="Adding photos"
            color={colors.primary}
            style={styles.tile}
          />
        )}
      </HorizontalScroller>
      {selectedPhoto !== null && (
        <ActionSheet
          title="Photo"
          actions={listActions(selectedPhoto)}
          onClose={() => setSelectedPhoto(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  menuBadge: { top: SPACING.xs, right: SPACING.xs },
  coverBadge: { bottom: SPACING.xs, left: SPACING.xs, paddingHorizontal: SPACING.sm },
}));
