import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { selectIsFavorite, toggleFavorite } from '@application/favorites/favorite-workflows';
import type { Recipe } from '@domain/recipes/recipe';
import { Icon } from '@presentation/components/base/icon';
import { RoundButton } from '@presentation/components/base/round-button';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { DURATIONS_MS } from '@presentation/theme/tokens';

const POP_SCALE = 1.3;
const POP_TIMING = { duration: DURATIONS_MS.long / 2 };

interface FavoriteButtonProps {
  recipe: Recipe;
  /** Replaces the default action, which toggles the favorite. */
  onToggle?: (() => void) | undefined;
}

export function FavoriteButton({ recipe, onToggle }: FavoriteButtonProps): ReactNode {
  const app = useApp();
  // The star subscribes by itself, so that a toggle re-renders neither its list nor other rows.
  const isFavorite = useAppState((state) => selectIsFavorite(state, recipe.id));
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    scale.set(withSequence(withTiming(POP_SCALE, POP_TIMING), withTiming(1, POP_TIMING)));
    if (onToggle) {
      onToggle();
    } else {
      toggleFavorite(app, recipe).catch(showSaveError);
    }
  }

  return (
    <RoundButton
      role="checkbox"
      aria-label={`Favorite ${recipe.name}`}
      aria-checked={isFavorite}
      onPress={handlePress}
    >
      <Animated.View style={popStyle}>
        <Icon
          name={isFavorite ? 'star' : 'star-outline'}
          size="lg"
          color={isFavorite ? 'favorite' : 'textSecondary'}
        />
      </Animated.View>
    </RoundButton>
  );
}
