import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ShoppingItem } from '@domain/shopping/shopping-item';
import {
  formatShoppingEquivalent,
  formatShoppingQuantities,
} from '@domain/shopping/shopping-quantities';
import { capitalize } from '@domain/text/capitalize';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { Text } from '@presentation/components/base/text';
import { useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

interface ShoppingItemCheckboxProps {
  item: ShoppingItem;
  caption: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function ShoppingItemCheckbox({
  item,
  caption,
  isChecked,
  onChange,
  style,
}: ShoppingItemCheckboxProps): ReactNode {
  const unitSystem = useAppState((state) => state.settings.units);
  const ingredient = useAppState((state) =>
    state.recipeIndex.catalog.ingredientsById.get(item.ingredientId),
  );
  const name = capitalize(item.name);
  const quantityText = formatShoppingQuantities(item.quantities, unitSystem);
  const equivalent = formatShoppingEquivalent(item.quantities, unitSystem, ingredient);
  const color = item.isBought ? 'textSecondary' : 'text';
  return (
    <CheckboxRow
      label={[name, quantityText, equivalent].filter(Boolean).join(', ')}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={style}
    >
      <View style={styles.row}>
        <View style={styles.nameColumn}>
          <Text color={color} style={item.isBought && styles.boughtName}>
            {name}
          </Text>
          {caption !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.quantityColumn}>
          <Text variant="amount" color={color} style={styles.quantity}>
            {quantityText}
          </Text>
          {equivalent !== null && (
            <Text variant="caption" color="textSecondary" style={styles.quantity}>
              {equivalent}
            </Text>
          )}
        </View>
      </View>
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameColumn: { flex: 1 },
  boughtName: { textDecorationLine: 'line-through' },
  quantityColumn: { maxWidth: '55%' },
  quantity: { textAlign: 'right' },
});
