import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { Card } from '@presentation/components/base/card';
import { Touchable } from '@presentation/components/base/touchable';
import { SPACING } from '@presentation/theme/tokens';

import { FavoriteButton } from './favorite-button';
import { RecipeSummary, type RecipeSummaryProps } from './recipe-summary';

interface RecipeRowProps
  extends
    RecipeSummaryProps,
    Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  /** Replaces the favorite button. */
  trailingAction?: ReactNode;
  /** Called before Recipe Detail opens. */
  onOpen?: () => void;
}

export function RecipeRow({
  trailingAction,
  onOpen,
  accessibilityActions,
  onAccessibilityAction,
  ...summaryProps
}: RecipeRowProps): ReactNode {
  const navigation = useNavigation();
  const { recipe } = summaryProps;

  function openRecipe(): void {
    onOpen?.();
    navigation.navigate('RecipeDetail', { recipeId: recipe.id });
  }

  return (
    <Card style={styles.row}>
      <Touchable
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
        onPress={openRecipe}
        style={styles.summary}
      >
        <RecipeSummary {...summaryProps} />
      </Touchable>
      {trailingAction ?? <FavoriteButton recipe={recipe} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
});
