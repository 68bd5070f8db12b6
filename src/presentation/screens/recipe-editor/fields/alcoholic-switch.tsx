import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { hasNewAlcoholicIngredient } from '@domain/editor/form-suggestions';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { useFieldStyles } from '@presentation/components/form/use-field-styles';
import { useAppState } from '@presentation/hooks/use-app';
import { LIGHT_COLORS } from '@presentation/theme/colors';
import { useTheme } from '@presentation/theme/theme';

import { useRecipeForm } from '../use-recipe-form';

/** Follows the ingredients until the user sets it. */
export function AlcoholicSwitch(): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const { control, getValues, setValue } = useRecipeForm();
  const { field } = useController({ control, name: 'alcoholic' });
  const rows = useWatch({ control, name: 'ingredients' });
  const [wasAlcoholic] = useState(field.value);
  const [initialNames] = useState(() => getValues('ingredients').map((row) => row.name));
  const [isSetByUser, setIsSetByUser] = useState(false);
  // Derived on every keystroke, so that typing "ginger" undoes the effect of its prefix "gin".
  const isAlcoholic = wasAlcoholic || hasNewAlcoholicIngredient(catalog, rows, initialNames);

  useEffect(() => {
    if (!isSetByUser) {
      setValue('alcoholic', isAlcoholic);
    }
  }, [isSetByUser, isAlcoholic, setValue]);

  return (
    <Touchable
      role="switch"
      aria-label="Alcoholic"
      aria-checked={field.value}
      onPress={() => {
        setIsSetByUser(true);
        field.onChange(!field.value);
      }}
      style={[fieldStyles.outline, styles.row]}
    >
      <Text>Alcoholic</Text>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={field.value}
          thumbColor={LIGHT_COLORS.surface}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The whole row is the touch target.
  switch: { pointerEvents: 'none' },
});
