import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findIngredient } from '@domain/ingredients/ingredient-catalog';
import type { AmountOptions } from '@domain/measurements/format-ingredient-amount';
import type { IngredientLine } from '@domain/recipes/recipe';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { IconButton } from '@presentation/components/base/icon-button';
import {
  describeIngredientLine,
  IngredientLineText,
} from '@presentation/components/recipes/ingredient-line-text';
import { SIZES } from '@presentation/theme/tokens';

import { IngredientSheet } from './ingredient-sheet';

interface IngredientChecklistRowProps {
  line: IngredientLine;
  amountOptions: AmountOptions;
}

export function IngredientChecklistRow({
  line,
  amountOptions,
}: IngredientChecklistRowProps): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ingredient = findIngredient(amountOptions.catalog, line.name);
  return (
    <View style={styles.row}>
      <CheckboxRow
        label={describeIngredientLine(line, amountOptions)}
        isChecked={isChecked}
        onPress={() => setIsChecked(!isChecked)}
        style={styles.checkbox}
      >
        <IngredientLineText line={line} amountOptions={amountOptions} isDimmed={isChecked} />
      </CheckboxRow>
      <View style={styles.infoColumn}>
        {ingredient !== undefined && (
          <IconButton
            icon="information-circle-outline"
            label={`About ${line.name}`}
            variant="plain"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {isSheetOpen && ingredient !== undefined && (
        <IngredientSheet ingredient={ingredient} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, paddingRight: 0 },
  infoColumn: { width: SIZES.touchTarget },
});
