import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Allergen } from '@domain/ingredients/ingredient';
import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { SPACING } from '@presentation/theme/tokens';

interface ContainsLineProps {
  allergens: readonly Allergen[];
  hasCaffeine: boolean;
}

/** Lists what is known. It shows nothing otherwise, so that it never claims an absence. */
export function ContainsLine({ allergens, hasCaffeine }: ContainsLineProps): ReactNode {
  const contents = hasCaffeine ? [...allergens, 'caffeine'] : allergens;
  if (contents.length === 0) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Icon name="alert-circle-outline" size="sm" color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        Contains {contents.join(', ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
