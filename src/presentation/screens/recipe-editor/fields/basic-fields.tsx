import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { isDuplicateName } from '@domain/editor/draft-recipe';
import { Field, FieldMessage } from '@presentation/components/form/field';
import { ServingsStepper } from '@presentation/components/form/servings-stepper';
import { useFieldStyles } from '@presentation/components/form/use-field-styles';
import { CATEGORY_OPTIONS } from '@presentation/components/recipes/filter-options';
import { useAppState } from '@presentation/hooks/use-app';

import { FieldAnchor } from '../focus/field-anchor';
import { useRecipeForm } from '../use-recipe-form';
import { fieldLayout } from './field-layout';
import { FormTextField } from './form-input';
import { SelectInput } from './select-input';

interface BasicFieldsProps {
  /** The recipe being edited, whose own name is not a duplicate. */
  recipeId: string | undefined;
}

function DuplicateNameWarning({ recipeId }: BasicFieldsProps): ReactNode {
  const { control } = useRecipeForm();
  const name = useWatch({ control, name: 'name' });
  const recipeIndex = useAppState((state) => state.recipeIndex);
  return (
    isDuplicateName(recipeIndex, name, recipeId) && (
      <FieldMessage
        severity="warning"
        message="Another recipe has this name. You can still save."
      />
    )
  );
}

export function BasicFields({ recipeId }: BasicFieldsProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { control, setFocus } = useRecipeForm();
  const category = useController({ control, name: 'category' });
  const servings = useController({ control, name: 'servings' });
  return (
    <View style={fieldLayout.stack}>
      <FormTextField
        name="name"
        label="Name"
        placeholder="What do you call it?"
        autoCapitalize="words"
        onNext={() => setFocus('ingredients.0.name')}
      >
        <DuplicateNameWarning recipeId={recipeId} />
      </FormTextField>
      <FieldAnchor name="category" style={fieldLayout.row}>
        <Field
          label="Category"
          errorMessage={category.fieldState.error?.message}
          style={fieldLayout.half}
        >
          <SelectInput
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category.field.value}
            isInvalid={category.fieldState.invalid}
            onChange={category.field.onChange}
          />
        </Field>
        <Field label="Servings" style={fieldLayout.half}>
          <ServingsStepper
            servings={servings.field.value}
            onChange={servings.field.onChange}
            buttonVariant="plain"
            style={[fieldStyles.outline, styles.stepper]}
          />
        </Field>
      </FieldAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 0 },
});
