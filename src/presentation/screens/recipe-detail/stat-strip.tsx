import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { formatMinutes } from '@domain/text/format-time';
import { Card } from '@presentation/components/base/card';
import { Icon, type IconName } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { createThemedStyles } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

interface StatProps {
  icon: IconName;
  value: string;
  caption: string;
}

function Stat({ icon, value, caption }: StatProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      <Icon name={icon} color="primary" />
      <Text variant="tileTitle" style={styles.centered}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.centered}>
        {caption}
      </Text>
    </View>
  );
}

interface StatStripProps {
  recipe: Recipe;
  strengthPercent: number | null;
}

export function StatStrip({ recipe, strengthPercent }: StatStripProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = usePageLayout();
  return (
    <Card style={[styles.strip, !hasLargeText && styles.row]}>
      <Stat
        icon="time-outline"
        value={recipe.prepMinutes === 0 ? 'Not set' : formatMinutes(recipe.prepMinutes)}
        caption="Prep"
      />
      <View style={styles.divider} />
      <Stat
        icon="wine-outline"
        value={recipe.glass.trim().replace(/ glass$/i, '') || 'Any'}
        caption="Glass"
      />
      <View style={styles.divider} />
      <Stat
        icon="water-outline"
        value={recipe.alcoholic ? 'Alcoholic' : 'Non-alcoholic'}
        caption={
          recipe.alcoholic && strengthPercent !== null ? `About ${strengthPercent}%` : 'Drink'
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '24%', alignItems: 'center', gap: 2 },
  centered: { textAlign: 'center' },
  divider: { flexBasis: 1, backgroundColor: colors.border },
}));
