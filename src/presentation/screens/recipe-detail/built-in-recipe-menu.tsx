import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { duplicateRecipe } from '@application/recipes/recipe-workflows';
import type { BuiltInRecipe } from '@domain/recipes/recipe';
import { Card } from '@presentation/components/base/card';
import { IconButton } from '@presentation/components/base/icon-button';
import { MenuRow } from '@presentation/components/base/menu-row';
import { ActionSheet, type SheetAction } from '@presentation/components/overlays/action-sheet';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

import { AddToListSheet } from './add-to-list-sheet';

function useDuplicateAction(recipe: BuiltInRecipe): SheetAction {
  const app = useApp();
  const navigation = useNavigation();

  function openCopy(recipeId: string): void {
    navigation.dispatch(StackActions.push('RecipeDetail', { recipeId }));
    showToast({ title: 'Copied to My Recipes', message: 'Tap the pencil to make it your own.' });
  }

  const [createCopy] = useExclusiveAction(() =>
    duplicateRecipe(app, recipe).then(openCopy, showSaveError),
  );
  return { icon: 'copy-outline', title: 'Duplicate to My Recipes', onPress: createCopy };
}

export function DuplicateCard({ recipe }: { recipe: BuiltInRecipe }): ReactNode {
  const duplicateAction = useDuplicateAction(recipe);
  return (
    <Card>
      <MenuRow {...duplicateAction} hasChevron subtitle="Add your own twist, notes and photos" />
    </Card>
  );
}

interface BuiltInRecipeMenuProps {
  recipe: BuiltInRecipe;
  servings: number;
}

export function BuiltInRecipeMenu({ recipe, servings }: BuiltInRecipeMenuProps): ReactNode {
  const duplicateAction = useDuplicateAction(recipe);
  const [overlay, setOverlay] = useState<'actions' | 'shoppingList' | null>(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={recipe.name}
          actions={[
            duplicateAction,
            {
              icon: 'cart-outline',
              title: 'Add to shopping list',
              onPress: () => setOverlay('shoppingList'),
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'shoppingList' && (
        <AddToListSheet recipe={recipe} servings={servings} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}
