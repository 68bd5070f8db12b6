import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/base/button';
import { Card } from '@presentation/components/base/card';
import { Icon, type IconName } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { Touchable, type TouchableProps } from '@presentation/components/base/touchable';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useApp } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { useRecipeForm } from '../use-recipe-form';
import { PhotoStrip } from './photo-strip';
import type { PhotoImport } from './use-photo-import';

/** Selects the placeholder of a missing photo until the form has a category. */
const DEFAULT_PLACEHOLDER_CATEGORY = 'cocktail';

interface SourceButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

function SourceButton({ icon, label, ...props }: SourceButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.sourceButton} {...props}>
      <Icon name={icon} size="lg" color="primary" />
      <Text variant="captionStrong" color="primary" style={styles.centered}>
        {label}
      </Text>
    </Touchable>
  );
}

function CameraDeniedCard(): ReactNode {
  const styles = useStyles();
  const { photoPicker } = useApp().services;
  const title = 'Camera access is off';
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.deniedCard}>
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          Turn it on in Settings, or choose a photo from your library.
        </Text>
      </View>
      <Button
        label="Open Settings"
        size="compact"
        onPress={() => photoPicker.openPermissionSettings()}
      />
    </Card>
  );
}

export function PhotosField({ photoImport }: { photoImport: PhotoImport }): ReactNode {
  const styles = useStyles();
  const { control } = useRecipeForm();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const category = useWatch({ control, name: 'category' });
  const { isImporting } = photoImport;
  const isFull = photos.length >= RECIPE_LIMITS.maxPhotoCount;
  return (
    <View style={styles.field}>
      {(photos.length > 0 || isImporting) && (
        <PhotoStrip
          photos={photos}
          category={category ?? DEFAULT_PLACEHOLDER_CATEGORY}
          isImporting={isImporting}
          onChange={onChange}
        />
      )}
      {isFull && (
        <Text variant="caption" color="textSecondary">
          That’s all {RECIPE_LIMITS.maxPhotoCount} photos. Tap one to remove it.
        </Text>
      )}
      <View style={styles.sourceRow}>
        <SourceButton
          icon="camera-outline"
          label="Take photo"
          disabled={isFull || isImporting}
          onPress={photoImport.takePhoto}
        />
        <SourceButton
          icon="images-outline"
          label="Choose from library"
          disabled={isFull || isImporting}
          onPress={photoImport.chooseFromLibrary}
        />
      </View>
      {photoImport.isCameraDenied && <CameraDeniedCard />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm, marginBottom: SPACING.md },
  sourceRow: { flexDirection: 'row', gap: SPACING.sm },
  sourceButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  centered: { textAlign: 'center' },
  deniedCard: { gap: SPACING.md, padding: SPACING.lg },
}));
