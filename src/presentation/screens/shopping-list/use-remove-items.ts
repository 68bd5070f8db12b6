import {
  addToShoppingList,
  removeFromShoppingList,
} from '@application/shopping/shopping-workflows';
import type { ShoppingList } from '@domain/shopping/shopping-list';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';
import { useThrottledAction } from '@presentation/hooks/use-throttled-action';

/** Returns a function that removes `items` from the list and offers Undo. */
export function useRemoveItems(): (items: ShoppingList, toastTitle: string) => void {
  const app = useApp();
  return useThrottledAction((items: ShoppingList, toastTitle: string) => {
    const undoAction = {
      label: 'Undo',
      onPress: () => addToShoppingList(app, items).catch(showSaveError),
    };
    removeFromShoppingList(app, items).then(
      () => showToast({ title: toastTitle, action: undoAction }),
      showSaveError,
    );
  });
}
