import { StackActions, useNavigation } from '@react-navigation/native';

import { duplicateRecipe } from '@application/recipes/recipe-workflows';
import type { BuiltInRecipe } from '@domain/recipes/recipe';
import type { SheetAction } from '@presentation/components/overlays/action-sheet';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

export function useDuplicateAction(recipe: BuiltInRecipe): SheetAction {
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
