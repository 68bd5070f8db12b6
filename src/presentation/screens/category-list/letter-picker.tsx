import { useState, type ReactNode } from 'react';

import { indexEntriesByInitial } from '@domain/recipes/category-list';
import type { IndexEntry } from '@domain/search/recipe-index';
import { RoundButton } from '@presentation/components/base/round-button';
import { Text } from '@presentation/components/base/text';
import { GridSheet } from '@presentation/components/overlays/grid-sheet';

const TITLE = 'Jump to a letter';
const INITIALS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

interface LetterPickerProps {
  /** Sorted A-Z. */
  entries: readonly IndexEntry[];
  onPick: (entryIndex: number) => void;
}

export function LetterPicker({ entries, onPick }: LetterPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const firstIndexes = isOpen ? indexEntriesByInitial(entries) : null;
  return (
    <>
      <RoundButton aria-label={TITLE} onPress={() => setIsOpen(true)}>
        <Text variant="footnote" allowFontScaling={false}>
          ABC
        </Text>
      </RoundButton>
      {firstIndexes !== null && (
        <GridSheet
          title={TITLE}
          cells={INITIALS.map((initial) => ({ label: initial, value: firstIndexes.get(initial) }))}
          columnCount={6}
          onPick={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
