import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { pickRandomRecipe } from '@domain/recipes/random-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/base/icon-button';
import { SectionHeader } from '@presentation/components/base/section-header';
import { RecipeRow } from '@presentation/components/recipes/recipe-row';
import { SPACING } from '@presentation/theme/tokens';

export function RandomDrink({ recipes }: { recipes: readonly Recipe[] }): ReactNode {
  const [recipe, setRecipe] = useState(() => pickRandomRecipe(recipes));

  function shuffleRecipe(): void {
    const nextRecipe = pickRandomRecipe(recipes, recipe);
    if (nextRecipe) {
      setRecipe(nextRecipe);
      AccessibilityInfo.announceForAccessibility(nextRecipe.name);
    }
  }

  if (recipe === undefined) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Random drink" />
      <RecipeRow
        isFeatured
        recipe={recipe}
        trailingAction={
          <IconButton
            icon="shuffle"
            label="Shuffle"
            variant="secondary"
            onPress={shuffleRecipe}
            style={styles.shuffleButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  shuffleButton: { marginHorizontal: SPACING.sm },
});
