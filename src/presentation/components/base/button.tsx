import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles, useTheme } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onError',
  plain: 'primary',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName | undefined;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? null : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={labelColor} />}
      <Text
        variant={size === 'compact' ? 'label' : 'rowTitle'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.card, paddingHorizontal: SPACING.md },
  compact: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  destructive: { backgroundColor: colors.error },
  plain: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
}));
