import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ArtworkName } from '@presentation/images/artwork';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { Artwork } from './artwork';
import { Text } from './text';

/** The window height below which full-size artwork would push the buttons off the screen. */
const SHORT_WINDOW_HEIGHT = 700;
const REGULAR_LAYOUT = { diameter: 168, paddingTop: 40 };
const SHORT_LAYOUT = { diameter: 96, paddingTop: SPACING.sm };

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function EmptyState({ artwork, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const { diameter, paddingTop } = height < SHORT_WINDOW_HEIGHT ? SHORT_LAYOUT : REGULAR_LAYOUT;
  // The artwork would push the text and the buttons behind the keyboard.
  const hasArtwork = useKeyboardState((keyboard) => !keyboard.isVisible);
  return (
    <View style={[styles.container, hasArtwork && { paddingTop }]}>
      {hasArtwork && <Artwork name={artwork} diameter={diameter} />}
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
  text: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  centered: { textAlign: 'center' },
});
