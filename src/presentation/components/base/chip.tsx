import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  secondary: 'primary',
} satisfies Record<string, ColorName>;

interface ChipProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  variant = 'surface',
  leadingIcon,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, styles[variant]]}>
        {leadingIcon !== undefined && <Icon name={leadingIcon} size="sm" color={labelColor} />}
        <Text variant="captionStrong" color={labelColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon !== undefined && <Icon name={trailingIcon} size="sm" color={labelColor} />}
      </View>
    </Touchable>
  );
}

interface CheckboxChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxChip({ label, isChecked, onPress }: CheckboxChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      variant={isChecked ? 'primary' : 'surface'}
      leadingIcon={isChecked ? 'checkmark' : 'add'}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
