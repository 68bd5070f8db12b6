import type { ReactNode } from 'react';

import { createThemedStyles } from '@presentation/theme/theme';
import { RADII } from '@presentation/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';

const LARGE_DIAMETER = 56;

export interface RoundButtonProps extends TouchableProps {
  variant?: 'surface' | 'primary' | 'secondary' | 'plain';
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

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  large: { width: LARGE_DIAMETER, height: LARGE_DIAMETER },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  plain: { backgroundColor: 'transparent' },
}));
