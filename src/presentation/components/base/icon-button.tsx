import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII } from '@presentation/theme/tokens';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const ICON_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

const LARGE_DIAMETER = 56;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  isLarge?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isLarge = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
      {...props}
    >
      <Icon name={icon} size={isLarge ? 'xl' : 'md'} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  large: { width: LARGE_DIAMETER, height: LARGE_DIAMETER },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  plain: { backgroundColor: 'transparent' },
}));
