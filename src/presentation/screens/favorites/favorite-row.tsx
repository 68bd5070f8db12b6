import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Favorite } from '@domain/favorites/favorite';
import type { Recipe } from '@domain/recipes/recipe';
import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { FavoriteButton } from '@presentation/components/recipes/favorite-button';
import { RecipeRow } from '@presentation/components/recipes/recipe-row';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

const ACTION_WIDTH = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from Favorites' }];

function RemoveIndicator(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="star-outline" color="onError" />
      <Text variant="footnote" color="onError" allowFontScaling={false}>
        Remove
      </Text>
    </View>
  );
}

interface FavoriteRowProps {
  recipe: Recipe;
  favorite: Favorite;
  onRemove: (favorite: Favorite, recipe: Recipe) => void;
  onStarPress: (favorite: Favorite, recipe: Recipe) => void;
}

// The list calls renderItem for every row when any favorite changes, so the row is memoized.
export const FavoriteRow = memo(function FavoriteRow({
  recipe,
  favorite,
  onRemove,
  onStarPress,
}: FavoriteRowProps): ReactNode {
  const removeRow = (): void => onRemove(favorite, recipe);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles a swiped row for another recipe.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    // reset leaves the indicator opaque.
    swipeableRef.current?.close();
  }, [recipe.id]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={() => <RemoveIndicator />}
      onSwipeableWillOpen={removeRow}
    >
      <RecipeRow
        recipe={recipe}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeRow}
        trailingAction={
          <FavoriteButton recipe={recipe} onToggle={() => onStarPress(favorite, recipe)} />
        }
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    marginLeft: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.error,
  },
}));
