import { useEffect, useState, type ComponentType } from 'react';
import { useFieldArray } from 'react-hook-form';

import type { RecipeFormValues } from '@domain/editor/editor-draft';
import { hideToast, showToast } from '@presentation/components/overlays/toast';
import { useThrottledAction } from '@presentation/hooks/use-throttled-action';

import { useFocusTracker } from '../focus/focus-tracker';
import { useRecipeForm, type SectionName, type TextFieldName } from '../use-recipe-form';
import type { ListItem } from './reorderable-list';
import type { RowProps } from './row-card';

type Row = RecipeFormValues[SectionName][number];

interface RowSectionOptions {
  name: SectionName;
  blankRow: Row;
  RowComponent: ComponentType<RowProps>;
  getFirstInputName: (rowIndex: number) => TextFieldName;
}

interface RowSection {
  items: ListItem[];
  appendRow: () => void;
  replaceRows: (rows: Row[]) => void;
}

/** Manages the rows of the ingredient section or of the step section. */
export function useRowSection({
  name,
  blankRow,
  RowComponent,
  getFirstInputName,
}: RowSectionOptions): RowSection {
  const { control, getValues, setFocus } = useRecipeForm();
  const focusTracker = useFocusTracker();
  const { fields, append, insert, move, remove, replace } = useFieldArray({ control, name });
  const [appendedRowIndex, setAppendedRowIndex] = useState<number | null>(null);

  function appendRow(): void {
    setAppendedRowIndex(fields.length);
    append(blankRow, { shouldFocus: false });
  }

  /** Focus is tracked by row index, so it must be cleared before indexes change. */
  function clearFocus(): void {
    setAppendedRowIndex(null);
    focusTracker.clearFocus();
  }

  function moveRow(rowIndex: number, offset: number): number {
    const targetIndex = Math.min(fields.length - 1, Math.max(0, rowIndex + offset));
    clearFocus();
    move(rowIndex, targetIndex);
    return targetIndex - rowIndex;
  }

  function restoreRow(rowIndex: number, row: Row): void {
    clearFocus();
    insert(rowIndex, row, { shouldFocus: false });
  }

  const removeRow = useThrottledAction((rowIndex: number) => {
    const row = getValues(`${name}.${rowIndex}`);
    clearFocus();
    remove(rowIndex);
    showToast({
      title: 'Row removed',
      action: { label: 'Undo', onPress: () => restoreRow(rowIndex, row) },
    });
  });

  // Undo has no effect once the editor is closed.
  useEffect(() => hideToast, []);

  function replaceRows(rows: Row[]): void {
    clearFocus();
    replace(rows);
  }

  function focusOrAppendRow(rowIndex: number): void {
    if (rowIndex < fields.length) {
      setFocus(getFirstInputName(rowIndex));
    } else {
      appendRow();
    }
  }

  const items = fields.map((field, rowIndex): ListItem => ({
    key: field.id,
    moveBy: (offset) => moveRow(rowIndex, offset),
    renderContent: (dragState) => (
      <RowComponent
        {...dragState}
        rowIndex={rowIndex}
        shouldAutoFocus={rowIndex === appendedRowIndex}
        onMove={(offset) => moveRow(rowIndex, offset)}
        onRemove={() => removeRow(rowIndex)}
        onNext={() => focusOrAppendRow(rowIndex + 1)}
      />
    ),
  }));

  return { items, appendRow, replaceRows };
}
