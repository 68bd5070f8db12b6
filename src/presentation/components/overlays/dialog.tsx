import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@presentation/components/base/artwork';
import { Card } from '@presentation/components/base/card';
import { Text } from '@presentation/components/base/text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import type { ArtworkName } from '@presentation/images/artwork';
import { SCRIM_COLOR } from '@presentation/theme/colors';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { DIALOG_HOST_NAME } from './overlay-provider';
import { useOverlay } from './use-overlay';

const ARTWORK_DIAMETER = 112;

interface DialogProps {
  title: string;
  message?: string;
  artwork?: ArtworkName;
  onClose: () => void;
  /** Rendered in a portal, outside the navigation and form contexts of the caller. */
  children: ReactNode;
}

/**
 * A dialog that is open for as long as it is mounted. It is not a native modal, because iOS draws
 * toasts behind one and cannot present the share sheet while one is being dismissed.
 */
export function Dialog({ title, message, artwork, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const textStyle = artwork !== undefined && styles.centeredText;

  useOverlay(onClose);
  useAnnouncement(title);

  return (
    <Portal hostName={DIALOG_HOST_NAME}>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(DURATIONS_MS.short)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            <Card role="dialog" style={styles.dialog}>
              {artwork !== undefined && <Artwork name={artwork} diameter={ARTWORK_DIAMETER} />}
              <View style={styles.text}>
                <Text role="heading" variant="subtitle" style={textStyle}>
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="textSecondary" style={textStyle}>
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // zIndex lifts the dialog above sheets, whose host is a later sibling.
  scrim: { zIndex: 1, backgroundColor: SCRIM_COLOR },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  text: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  centeredText: { textAlign: 'center' },
});
