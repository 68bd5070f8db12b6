import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addToShoppingList } from '@application/shopping/shopping-workflows';
import type { Purchase } from '@domain/pantry/find-best-purchase';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { Text } from '@presentation/components/base/text';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

export function BuyNextCard({
  purchase: { ingredientId, name, recipeCount },
}: {
  purchase: Purchase;
}): ReactNode {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const { hasLargeText } = usePageLayout();
  const isOnList = useAppState((state) =>
    state.shoppingList.some((item) => item.ingredientId === ingredientId),
  );

  function addToList(): void {
    addToShoppingList(app, [
      { ingredientId, name, quantities: [], recipeNames: [], notes: [], isBought: false },
    ]).catch(showSaveError);
  }

  return (
    <View style={[styles.card, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.text}>
        <Text variant="rowTitle">Buy {name} next</Text>
        <Text variant="caption">Makes {formatCount(recipeCount, 'more drink')}</Text>
      </View>
      {isOnList ? (
        <Button
          label="On list"
          icon="checkmark"
          size="compact"
          variant="plain"
          onPress={() => navigation.navigate('ShoppingList')}
        />
      ) : (
        <Button label="Add to list" size="compact" onPress={addToList} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
}));
