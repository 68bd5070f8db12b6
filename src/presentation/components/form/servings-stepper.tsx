import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { formatCount } from '@domain/text/format-count';
import { IconButton } from '@presentation/components/base/icon-button';
import { Text } from '@presentation/components/base/text';
import { SIZES } from '@presentation/theme/tokens';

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
      <Text aria-label={formatCount(servings, 'serving')} variant="heading" style={styles.value}>
        {servings}
      </Text>
      <IconButton
        icon="add"
        label="More servings"
        variant={buttonVariant}
        disabled={servings >= RECIPE_LIMITS.maxServings}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: SIZES.touchTarget, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
