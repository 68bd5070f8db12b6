import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ArtworkName } from '@presentation/images/artwork';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { Artwork } from './artwork';
import { Text } from './text';

const MAX_ARTWORK_DIAMETER = 168;

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function EmptyState({ artwork, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  // The artwork would push the text and the buttons behind the keyboard.
  const hasArtwork = useKeyboardState((keyboard) => !keyboard.isVisible);
  return (
    <View style={[styles.container, hasArtwork && { paddingTop: height / 20 }]}>
      {hasArtwork && (
        <Artwork name={artwork} diameter={Math.min(MAX_ARTWORK_DIAMETER, height / 5)} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  text: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
