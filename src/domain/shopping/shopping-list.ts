import { addToPantry, type Pantry } from '@domain/pantry/pantry';

import type { ShoppingItem } from './shopping-item';
import { addQuantity } from './shopping-quantities';

export type ShoppingList = readonly ShoppingItem[];

function mergeItems(existingItem: ShoppingItem, addedItem: ShoppingItem): ShoppingItem {
  // A quantity that is already bought must not be bought a second time.
  if (existingItem.isBought !== addedItem.isBought) {
    return existingItem.isBought ? addedItem : existingItem;
  }
  return {
    ...existingItem,
    quantities: addedItem.quantities.reduce(addQuantity, existingItem.quantities),
    recipeNames: [...new Set([...existingItem.recipeNames, ...addedItem.recipeNames])],
    notes: [...existingItem.notes, ...addedItem.notes],
  };
}

/**
 * Returns `list` with `items` merged in by ingredient. Adding a removed item restores it, since the
 * display order does not depend on the order of `list`.
 */
export function addShoppingItems(list: ShoppingList, items: ShoppingList): ShoppingItem[] {
  const itemsById = new Map<string, ShoppingItem>();
  for (const item of [...list, ...items]) {
    const existingItem = itemsById.get(item.ingredientId);
    itemsById.set(item.ingredientId, existingItem ? mergeItems(existingItem, item) : item);
  }
  return [...itemsById.values()];
}

export function removeShoppingItems(
  list: ShoppingList,
  ingredientIds: readonly string[],
): ShoppingItem[] {
  return list.filter((item) => !ingredientIds.includes(item.ingredientId));
}

export function setItemBought(
  list: ShoppingList,
  ingredientId: string,
  isBought: boolean,
): ShoppingItem[] {
  return list.map((item) => (item.ingredientId === ingredientId ? { ...item, isBought } : item));
}

export function moveBoughtItemsToPantry(
  list: ShoppingList,
  pantry: Pantry,
): { shoppingList: ShoppingItem[]; pantry: string[] } {
  const boughtIds = list.filter((item) => item.isBought).map((item) => item.ingredientId);
  return {
    shoppingList: list.filter((item) => !item.isBought),
    pantry: addToPantry(pantry, boughtIds),
  };
}
