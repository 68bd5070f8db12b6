import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatInteger } from '@domain/text/format-count';
import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: { label: string; onPress: () => void } | undefined;
}

export function SectionHeader({ title, count = 0, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {count === 0 ? title : `${title} · ${formatInteger(count)}`}
      </Text>
      <View style={styles.rule} />
      {action !== undefined && (
        <Touchable
          aria-label={`${action.label}, ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
