import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { indexEntriesByInitial } from '@domain/recipes/category-list';
import type { IndexEntry } from '@domain/search/recipe-index';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { Sheet } from '@presentation/components/overlays/sheet';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

const INITIALS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

interface LetterPickerProps {
  /** Sorted A-Z. */
  entries: readonly IndexEntry[];
  onPick: (entryIndex: number) => void;
}

function LetterGrid({ entries, onPick }: LetterPickerProps): ReactNode {
  const styles = useStyles();
  const firstIndexes = indexEntriesByInitial(entries);
  return (
    <View style={styles.grid}>
      {INITIALS.map((initial) => {
        const entryIndex = firstIndexes.get(initial);
        return (
          <Touchable
            key={initial}
            disabled={entryIndex === undefined}
            onPress={() => onPick(entryIndex ?? 0)}
            style={styles.cell}
          >
            <View style={styles.letter}>
              <Text variant="heading">{initial}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function LetterPicker({ entries, onPick }: LetterPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Jump to a letter"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="footnote" allowFontScaling={false}>
          ABC
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Jump to a letter" onClose={() => setIsOpen(false)}>
          <LetterGrid
            entries={entries}
            onPick={(entryIndex) => {
              setIsOpen(false);
              onPick(entryIndex);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '16.6%', padding: SPACING.xs },
  letter: {
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
