import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@presentation/theme/theme';
import { ICON_SIZES, SIZES, SPACING } from '@presentation/theme/tokens';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface CheckboxRowProps extends TouchableProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  isChecked: boolean;
  children: ReactNode;
}

export function CheckboxRow({
  label,
  isChecked,
  children,
  style,
  ...props
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.row, style]}
      {...props}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size="sm" color="onPrimary" />}
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  box: {
    width: ICON_SIZES.lg,
    height: ICON_SIZES.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderRadius: SPACING.sm,
    borderWidth: 1.5,
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
  content: { flex: 1 },
}));
