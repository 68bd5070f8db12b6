import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { FONT_FAMILIES, TEXT_STYLES } from '@presentation/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the theme's font and colors. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS derives the caret from this, while Android would paint the selection opaque.
      selectionColor={Platform.select({ ios: colors.primary })}
      keyboardAppearance={colorScheme}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
