import type { ReactElement, ReactNode } from 'react';

import {
  convertLineToRow,
  createBlankIngredientRow,
  isBlankIngredientRow,
  isBlankStepRow,
} from '@domain/editor/form-values';
import { parseIngredientList, parseStepList } from '@domain/parsing/parse-list';
import { Button } from '@presentation/components/base/button';
import { useAppState } from '@presentation/hooks/use-app';

import { useRecipeForm } from '../use-recipe-form';
import { IngredientRow } from './ingredient-row';
import { ReorderableList, type ListItem } from './reorderable-list';
import { RowSectionHeader } from './row-section-header';
import { StepRow } from './step-row';
import { useRowSection } from './use-row-section';

interface FormRowsProps {
  /** The fields above the ingredients. */
  header: ReactElement;
  /** The fields below the steps. */
  footer: ReactElement;
}

export function FormRows({ header, footer }: FormRowsProps): ReactNode {
  const { getValues } = useRecipeForm();
  const unitSystem = useAppState((state) => state.settings.units);
  const ingredients = useRowSection({
    name: 'ingredients',
    blankRow: createBlankIngredientRow(unitSystem),
    RowComponent: IngredientRow,
    getFirstInputName: (rowIndex) => `ingredients.${rowIndex}.name`,
  });
  const steps = useRowSection({
    name: 'steps',
    blankRow: { text: '' },
    RowComponent: StepRow,
    getFirstInputName: (rowIndex) => `steps.${rowIndex}.text`,
  });

  function pasteIngredients(text: string): void {
    const typedRows = getValues('ingredients').filter((row) => !isBlankIngredientRow(row));
    ingredients.replaceRows([...typedRows, ...parseIngredientList(text).map(convertLineToRow)]);
  }

  function pasteSteps(text: string): void {
    const typedRows = getValues('steps').filter((row) => !isBlankStepRow(row));
    steps.replaceRows([...typedRows, ...parseStepList(text).map((step) => ({ text: step }))]);
  }

  const sectionDivider: ListItem = {
    key: 'sectionDivider',
    renderContent: () => (
      <>
        <Button
          label="Add ingredient"
          icon="add"
          variant="secondary"
          onPress={ingredients.appendRow}
        />
        <RowSectionHeader name="steps" rowCount={steps.items.length} onPaste={pasteSteps} />
      </>
    ),
  };

  return (
    <ReorderableList
      header={
        <>
          {header}
          <RowSectionHeader
            name="ingredients"
            rowCount={ingredients.items.length}
            onPaste={pasteIngredients}
          />
        </>
      }
      items={[...ingredients.items, sectionDivider, ...steps.items]}
      footer={
        <>
          <Button label="Add step" icon="add" variant="secondary" onPress={steps.appendRow} />
          {footer}
        </>
      }
    />
  );
}
