import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { deleteRecipe } from '@application/recipes/recipe-workflows';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import { IconButton } from '@presentation/components/base/icon-button';
import { ConfirmDialog } from '@presentation/components/overlays/confirm-dialog';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';

import { CollectionSheet } from './collection-sheet';
import { RecipeMenu } from './recipe-menu';

interface PersonalRecipeMenuProps {
  recipe: PersonalRecipe;
  servings: number;
}

export function PersonalRecipeMenu({ recipe, servings }: PersonalRecipeMenuProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'collections' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openEditor = (): void => navigation.navigate('RecipeEditor', { recipeId: recipe.id });

  function confirmDeletion(): void {
    navigation.goBack();
    deleteRecipe(app, recipe.id).then(() => showToast({ title: 'Recipe deleted' }), showSaveError);
  }

  return (
    <>
      <IconButton icon="pencil" label="Edit" onPress={openEditor} />
      <RecipeMenu
        recipe={recipe}
        servings={servings}
        actions={[
          {
            icon: 'folder-open-outline',
            title: 'Add to collection',
            onPress: () => setOverlay('collections'),
          },
          { icon: 'pencil', title: 'Edit recipe', onPress: openEditor },
          {
            icon: 'trash-outline',
            title: 'Delete recipe',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      {overlay === 'collections' && <CollectionSheet recipe={recipe} onClose={closeOverlay} />}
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
