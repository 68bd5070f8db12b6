import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { useTheme } from '@presentation/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';

/** Large text grows less than body text, as in the system's own text styles. */
const MAX_SCALED_FONT_SIZE = 48;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      style={[
        textStyle,
        { color: colors[color] },
        // iOS shrinks the font to 4 points when rounding leaves the frame just below lineHeight.
        props.adjustsFontSizeToFit && { minHeight: textStyle.lineHeight + 1 },
        style,
      ]}
      {...props}
    />
  );
}
