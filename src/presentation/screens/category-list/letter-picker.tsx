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

interface LetterSheetProps extends LetterPickerProps {
  onClose: () => void;
}

function LetterSheet({ entries, onPick, onClose }: LetterSheetProps): ReactNode {
  const firstIndexes = indexEntriesByInitial(entries);
  const cells = INITIALS.map((initial) => ({ label: initial, value: firstIndexes.get(initial) }));
  return (
    <GridSheet title={TITLE} cells={cells} columnCount={6} onPick={onPick} onClose={onClose} />
  );
}

export function LetterPicker({ entries, onPick }: LetterPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton aria-label={TITLE} onPress={() => setIsOpen(true)}>
        <Text variant="footnote" allowFontScaling={false}>
          ABC
        </Text>
      </RoundButton>
      {isOpen && <LetterSheet entries={entries} onPick={onPick} onClose={() => setIsOpen(false)} />}
    </>
  );
}
