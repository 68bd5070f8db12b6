import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BackupCounts } from '@domain/backup/backup-format';
import { formatInteger } from '@domain/text/format-count';
import { Text } from '@presentation/components/base/text';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

export type CountRow = readonly [label: string, count: number];

export function CountTable({ rows }: { rows: readonly CountRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map(([label, count]) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="amount">{formatInteger(count)}</Text>
        </View>
      ))}
    </View>
  );
}

export function BackupCountTable({ counts }: { counts: BackupCounts }): ReactNode {
  return (
    <CountTable
      rows={[
        ['Recipes', counts.recipes],
        ['Photos', counts.photos],
        ['Collections', counts.collections],
        ['Favorites', counts.favorites],
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
}));
