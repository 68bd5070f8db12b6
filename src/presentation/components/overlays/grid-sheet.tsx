import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

import { Sheet } from './sheet';

/** Returns slightly less than an equal share, so that rounding never wraps the last cell of a row. */
function computeCellWidthPercent(columnCount: number): number {
  const tenthsOfPercent = Math.floor(1000 / columnCount) - 1;
  return tenthsOfPercent / 10;
}

interface GridSheetProps {
  title: string;
  /** A cell without a value is disabled. */
  cells: readonly { label: string; value: number | undefined }[];
  columnCount: number;
  selectedValue?: number;
  onPick: (value: number) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

/** A sheet of short choices, such as letters or numbers. */
export function GridSheet({
  title,
  cells,
  columnCount,
  selectedValue,
  onPick,
  onClose,
}: GridSheetProps): ReactNode {
  const styles = useStyles();
  const widthPercent = computeCellWidthPercent(columnCount);

  function pickValue(value: number): void {
    onClose();
    onPick(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        {cells.map(({ label, value }) => {
          const isEnabled = value !== undefined;
          const isSelected = isEnabled && value === selectedValue;
          return (
            <Touchable
              key={label}
              aria-selected={isSelected}
              disabled={!isEnabled}
              onPress={isEnabled ? () => pickValue(value) : null}
              style={[styles.target, { width: `${widthPercent}%` }]}
            >
              <View style={[styles.cell, isSelected && styles.selectedCell]}>
                <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  target: { padding: SPACING.xs },
  cell: {
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
