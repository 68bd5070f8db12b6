import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { createThemedStyles } from '@presentation/theme/theme';
import { DURATIONS_MS, FLOATING_SHADOW, RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { hideToast, type ToastContent } from './toast';

/** Clears the tab bar and the footer of a screen. */
const BOTTOM_OFFSET = 84;

function ToastCard({ title, message, isError = false, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentWidth } = usePageLayout();
  // The library avoids the keyboard on iOS only, and edge-to-edge Android does not resize for it.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const marginBottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + SPACING.md);
  return (
    <View role="alert" style={[styles.toast, { width: contentWidth, marginBottom }]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'inverseError' : 'inversePrimary'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="inverseText">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="inverseText">
            {message}
          </Text>
        )}
      </View>
      {action !== undefined && (
        <Touchable
          // The toast's swipe gesture would otherwise take a tap that moves by 2 points.
          cancelable={false}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="rowTitle" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps the last toast mounted off screen.
  themed: ({ isVisible, props }: ToastConfigParams<ToastContent>): ReactNode => (
    <View aria-hidden={!isVisible} pointerEvents={isVisible ? 'box-none' : 'none'}>
      <ToastCard {...props} />
    </View>
  ),
};

export function ToastHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="themed"
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATIONS_MS.long }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.inverseSurface,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
