import type { ReactNode } from 'react';

import { CATEGORY_LABELS } from '@domain/recipes/category';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { formatMinutes } from '@domain/text/format-time';
import { Text } from '@presentation/components/base/text';

interface RecipeFootnoteProps {
  recipe: Recipe;
  hasCategory?: boolean;
  hasOwner?: boolean;
}

/** "Cocktails · 5 min", or "My recipe · 5 min" for a personal recipe. */
export function RecipeFootnote({
  recipe,
  hasCategory = true,
  hasOwner = true,
}: RecipeFootnoteProps): ReactNode {
  const isPersonal = hasOwner && isPersonalRecipe(recipe);
  const hasPrepTime = recipe.prepMinutes > 0;
  return (
    <>
      {isPersonal && (
        <Text variant="footnote" color="primary">
          My recipe
        </Text>
      )}
      {!isPersonal && hasCategory && CATEGORY_LABELS[recipe.category]}
      {hasPrepTime && (isPersonal || hasCategory) && ' · '}
      {hasPrepTime && formatMinutes(recipe.prepMinutes)}
    </>
  );
}
