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

interface RoundButtonProps extends TouchableProps {
  variant?: keyof typeof ICON_COLORS;
  isLarge?: boolean;
}

export function RoundButton({
  variant = 'surface',
  isLarge = false,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
      {...props}
    />
  );
}

interface IconButtonProps extends RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <RoundButton aria-label={label} {...props}>
      <Icon
        name={icon}
        size={props.isLarge ? 'xl' : 'md'}
        color={ICON_COLORS[props.variant ?? 'surface']}
      />
    </RoundButton>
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
