import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { createShoppingItem } from '@domain/shopping/create-shopping-items';
import type { ShoppingItem } from '@domain/shopping/shopping-item';

import { parseIngredientList } from './parse-list';

/** A comma that is neither a decimal comma nor inside parentheses. */
const ITEM_SEPARATOR = /,(?!\d)(?![^(]*\))/g;

/** Parses "6 limes, milk". An item has no note, so a note stays part of the name. */
export function parseShoppingItems(catalog: IngredientCatalog, text: string): ShoppingItem[] {
  return parseIngredientList(text.replace(ITEM_SEPARATOR, '\n')).map((line) => ({
    ...createShoppingItem(catalog, line),
    name: line.note === '' ? line.name : `${line.name} (${line.note})`,
  }));
}
