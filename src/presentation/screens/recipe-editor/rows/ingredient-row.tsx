import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { isBlankIngredientRow } from '@domain/editor/form-values';
import { getUnitLabel } from '@domain/measurements/format-quantity';
import { unitSchema } from '@domain/measurements/unit';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { Text } from '@presentation/components/base/text';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { FormError, FormInput } from '../fields/form-input';
import { SelectInput } from '../fields/select-input';
import { useRecipeForm } from '../use-recipe-form';
import { RowCard, type RowProps } from './row-card';

const UNIT_OPTIONS = unitSchema.options.map((unit) => ({ value: unit, label: getUnitLabel(unit) }));

export function IngredientRow(props: RowProps): ReactNode {
  const { rowIndex, shouldAutoFocus, onNext } = props;
  const { control, getValues, setFocus } = useRecipeForm();
  const { hasLargeText } = usePageLayout();
  const path = `ingredients.${rowIndex}` as const;
  const label = `Ingredient ${rowIndex + 1}`;
  const unitField = useController({ control, name: `${path}.unit` }).field;
  const optionalField = useController({ control, name: `${path}.isOptional` }).field;

  return (
    <RowCard noun="ingredient" {...props}>
      <FormInput
        name={`${path}.name`}
        sectionName="ingredients"
        label={`${label} name`}
        placeholder="Ingredient"
        autoFocus={shouldAutoFocus}
        // Return on a blank row ends the list.
        onNext={() =>
          setFocus(isBlankIngredientRow(getValues(path)) ? 'steps.0.text' : `${path}.amount`)
        }
      />
      <FormError name={`${path}.name`} />
      <View style={styles.quantityRow}>
        <FormInput
          name={`${path}.amount`}
          sectionName="ingredients"
          label={`${label} amount`}
          placeholder="Qty"
          inputMode="decimal"
          onNext={onNext}
          style={styles.amount}
        />
        <SelectInput
          label={`${label} unit`}
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
        <FormInput
          name={`${path}.note`}
          sectionName="ingredients"
          label={`${label} note`}
          placeholder="Note"
          onNext={onNext}
          style={hasLargeText ? styles.fullWidthNote : styles.note}
        />
      </View>
      <FormError name={`${path}.amount`} />
      <CheckboxRow
        label={`${label} is optional`}
        isChecked={optionalField.value}
        onPress={() => optionalField.onChange(!optionalField.value)}
        style={styles.optional}
      >
        <Text variant="caption" color="textSecondary">
          Optional or garnish
        </Text>
      </CheckboxRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  quantityRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  amount: { flexGrow: 1, flexBasis: 64 },
  note: { flexGrow: 6, flexBasis: 88 },
  fullWidthNote: { flexBasis: '100%' },
  optional: {
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
    paddingHorizontal: 0,
  },
});
