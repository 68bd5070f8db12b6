import type { ReactNode } from 'react';

import type { BuiltInRecipe } from '@domain/recipes/recipe';

import { RecipeMenu } from './recipe-menu';
import { useDuplicateAction } from './use-duplicate-action';

interface BuiltInRecipeMenuProps {
  recipe: BuiltInRecipe;
  servings: number;
}

export function BuiltInRecipeMenu({ recipe, servings }: BuiltInRecipeMenuProps): ReactNode {
  const duplicateAction = useDuplicateAction(recipe);
  return <RecipeMenu recipe={recipe} servings={servings} actions={[duplicateAction]} />;
}
