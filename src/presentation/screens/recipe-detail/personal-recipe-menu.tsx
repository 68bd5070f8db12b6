import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { deleteRecipe } from '@application/recipes/recipe-workflows';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/base/icon-button';
import { ActionSheet } from '@presentation/components/overlays/action-sheet';
import { ConfirmDialog } from '@presentation/components/overlays/confirm-dialog';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';

import { AddToListSheet } from './add-to-list-sheet';
import { CollectionSheet } from './collection-sheet';

type Overlay = 'actions' | 'collections' | 'shoppingList' | 'delete';

interface PersonalRecipeMenuProps {
  recipe: PersonalRecipe;
  servings: number;
}

export function PersonalRecipeMenu({ recipe, servings }: PersonalRecipeMenuProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openEditor = (): void => navigation.navigate('RecipeEditor', { recipeId: recipe.id });

  function confirmDeletion(): void {
    navigation.goBack();
    deleteRecipe(app, recipe.id).then(() => showToast({ title: 'Recipe deleted' }), showSaveError);
  }

  return (
    <>
      <IconButton icon="pencil" label="Edit" onPress={openEditor} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={recipe.name}
          actions={[
            { icon: 'pencil', title: 'Edit recipe', onPress: openEditor },
            {
              icon: 'folder-open-outline',
              title: 'Add to collection',
              onPress: () => setOverlay('collections'),
            },
            {
              icon: 'cart-outline',
              title: 'Add to shopping list',
              onPress: () => setOverlay('shoppingList'),
            },
            {
              icon: 'trash-outline',
              title: 'Delete recipe',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'collections' && <CollectionSheet recipe={recipe} onClose={closeOverlay} />}
      {overlay === 'shoppingList' && (
        <AddToListSheet recipe={recipe} servings={servings} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this recipe?"
          message={`“${recipe.name}”${recipe.photos.length > 0 ? ' and its photos' : ''} will be deleted. This can’t be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
