import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { formatCount } from '@domain/text/format-count';
import { IconButton } from '@presentation/components/base/icon-button';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { GridSheet } from '@presentation/components/overlays/grid-sheet';

const SERVINGS_CELLS = Array.from({ length: RECIPE_LIMITS.maxServings }, (_, index) => ({
  label: String(index + 1),
  value: index + 1,
}));

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
  buttonVariant: 'secondary' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function ServingsStepper({
  servings,
  onChange,
  buttonVariant,
  style,
}: ServingsStepperProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeServings(nextServings: number): void {
    onChange(nextServings);
    AccessibilityInfo.announceForAccessibility(formatCount(nextServings, 'serving'));
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        label="Fewer servings"
        variant={buttonVariant}
        disabled={servings <= RECIPE_LIMITS.minServings}
        onPress={() => changeServings(servings - 1)}
      />
      <Touchable
        aria-label={formatCount(servings, 'serving')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.value}
      >
        <Text variant="heading">{servings}</Text>
      </Touchable>
      <IconButton
        icon="add"
        label="More servings"
        variant={buttonVariant}
        disabled={servings >= RECIPE_LIMITS.maxServings}
        onPress={() => changeServings(servings + 1)}
      />
      {isSheetOpen && (
        <GridSheet
          title="Servings"
          cells={SERVINGS_CELLS}
          columnCount={5}
          selectedValue={servings}
          onPick={changeServings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { alignItems: 'center', justifyContent: 'center' },
});
