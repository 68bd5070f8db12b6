import type { ReactNode } from 'react';

import { isBlankStepRow } from '@domain/editor/form-values';
import { Field } from '@presentation/components/form/field';

import { FormInput } from '../fields/form-input';
import { useRecipeForm } from '../use-recipe-form';
import { RowCard, type RowProps } from './row-card';

export function StepRow(props: RowProps): ReactNode {
  const { rowIndex, shouldAutoFocus, onNext } = props;
  const { getValues, setFocus } = useRecipeForm();
  const label = `Step ${rowIndex + 1}`;
  return (
    <RowCard noun="step" {...props}>
      <Field label={label}>
        <FormInput
          multiline
          name={`steps.${rowIndex}.text`}
          label={label}
          sectionName="steps"
          placeholder="What to do"
          autoFocus={shouldAutoFocus}
          // Return on a blank row ends the list.
          onNext={() =>
            isBlankStepRow(getValues(`steps.${rowIndex}`)) ? setFocus('glass') : onNext()
          }
        />
      </Field>
    </RowCard>
  );
}
