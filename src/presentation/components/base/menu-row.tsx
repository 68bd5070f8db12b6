import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const ICON_TILE_SIZE = 38;

interface MenuRowProps extends TouchableProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  hasChevron = false,
  isDestructive = false,
  ...props
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      style={styles.row}
      {...props}
    >
      <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.primaryContainer,
  },
  destructiveIconTile: { backgroundColor: colors.errorContainer },
  text: { flex: 1 },
}));
