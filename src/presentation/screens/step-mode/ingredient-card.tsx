import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AmountOptions } from '@domain/measurements/format-ingredient-amount';
import type { IngredientLine } from '@domain/recipes/recipe';
import { CardList } from '@presentation/components/base/card';
import { IngredientLineText } from '@presentation/components/recipes/ingredient-line-text';
import { SIZES, SPACING } from '@presentation/theme/tokens';

interface IngredientCardProps {
  lines: readonly IngredientLine[];
  amountOptions: AmountOptions;
}

export function IngredientCard({ lines, amountOptions }: IngredientCardProps): ReactNode {
  return (
    <CardList>
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} accessible style={styles.row}>
          <IngredientLineText line={line} amountOptions={amountOptions} />
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
