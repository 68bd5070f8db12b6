import type { ReactNode } from 'react';

import type { ColorName } from '@presentation/theme/colors';

import { Icon, type IconName } from './icon';
import { RoundButton, type RoundButtonProps } from './round-button';

const ICON_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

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
