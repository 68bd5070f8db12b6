import type { AppContext } from '@application/app-context';
import {
  addShoppingItems,
  moveBoughtItemsToPantry,
  removeShoppingItems,
  setItemBought,
  type ShoppingList,
} from '@domain/shopping/shopping-list';

export function addToShoppingList(app: AppContext, items: ShoppingList): Promise<void> {
  return app.commitChange(({ shoppingList }) => ({
    shoppingList: addShoppingItems(shoppingList, items),
  }));
}

export function removeFromShoppingList(app: AppContext, items: ShoppingList): Promise<void> {
  return app.commitChange(({ shoppingList }) => ({
    shoppingList: removeShoppingItems(
      shoppingList,
      items.map((item) => item.ingredientId),
    ),
  }));
}

export function markItemBought(
  app: AppContext,
  ingredientId: string,
  isBought: boolean,
): Promise<void> {
  return app.commitChange(({ shoppingList }) => ({
    shoppingList: setItemBought(shoppingList, ingredientId, isBought),
  }));
}

export function transferBoughtItems(app: AppContext): Promise<void> {
  return app.commitChange(({ shoppingList, pantry }) =>
    moveBoughtItemsToPantry(shoppingList, pantry),
  );
}
