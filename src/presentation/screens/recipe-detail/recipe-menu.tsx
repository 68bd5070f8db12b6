import { useState, type ReactNode } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/base/icon-button';
import { ActionSheet, type SheetAction } from '@presentation/components/overlays/action-sheet';

import { AddToListSheet } from './add-to-list-sheet';

interface RecipeMenuProps {
  recipe: Recipe;
  servings: number;
  /** The actions that depend on whether the recipe is built-in or personal. */
  actions: readonly SheetAction[];
}

export function RecipeMenu({ recipe, servings, actions }: RecipeMenuProps): ReactNode {
  const [sheet, setSheet] = useState<'actions' | 'shoppingList' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const shoppingAction: SheetAction = {
    icon: 'cart-outline',
    title: 'Add to shopping list',
    onPress: () => setSheet('shoppingList'),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && (
        <ActionSheet
          title={recipe.name}
          actions={[shoppingAction, ...actions]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'shoppingList' && (
        <AddToListSheet recipe={recipe} servings={servings} onClose={closeSheet} />
      )}
    </>
  );
}
