import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatIngredientAmount,
  type AmountOptions,
} from '@domain/measurements/format-ingredient-amount';
import { formatLineNote } from '@domain/recipes/format-line-note';
import type { IngredientLine } from '@domain/recipes/recipe';
import { Text } from '@presentation/components/base/text';
import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

/** Returns the text of `IngredientLineText` as one label for screen readers. */
export function describeIngredientLine(line: IngredientLine, amountOptions: AmountOptions): string {
  const { text, caption } = formatIngredientAmount(line, amountOptions);
  return [line.name, text, caption, formatLineNote(line)].filter(Boolean).join(', ');
}

interface IngredientLineTextProps {
  line: IngredientLine;
  amountOptions: AmountOptions;
  isDimmed?: boolean;
}

export function IngredientLineText({
  line,
  amountOptions,
  isDimmed = false,
}: IngredientLineTextProps): ReactNode {
  const { hasLargeText } = usePageLayout();
  const amount = formatIngredientAmount(line, amountOptions);
  const note = formatLineNote(line);
  return (
    <View style={!hasLargeText && styles.row}>
      <View style={!hasLargeText && styles.nameColumn}>
        <Text color={isDimmed ? 'textSecondary' : 'text'}>{line.name}</Text>
        {note !== '' && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      {amount.text !== '' && (
        <View style={!hasLargeText && styles.amountColumn}>
          <Text
            variant={amount.isNumeric ? 'amount' : 'caption'}
            color={amount.isNumeric && !isDimmed ? 'text' : 'textSecondary'}
          >
            {amount.text}
          </Text>
          {amount.caption !== null && (
            <Text variant="caption" color="textSecondary" style={!hasLargeText && styles.caption}>
              {amount.caption}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameColumn: { flex: 1 },
  amountColumn: { maxWidth: '48%', alignItems: 'flex-end' },
  caption: { textAlign: 'right' },
});
