import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { createShoppingItem } from '@domain/shopping/create-shopping-items';
import type { ShoppingItem } from '@domain/shopping/shopping-item';

import { parseIngredientLine } from './parse-ingredient-line';

/** The text up to a line break, or to a comma that is neither decimal nor inside parentheses. */
const ITEM_TEXT = /(?:\([^)\n]*\)|\d,(?=\d)|[^,\n])+/g;

function parseShoppingItem(catalog: IngredientCatalog, text: string): ShoppingItem {
  const line = parseIngredientLine(text);
  const item = createShoppingItem(catalog, line);
  // A note can change what the amount counts, as in "2 bottles gin", so the text is kept whole.
  return line.note === '' ? item : { ...item, quantities: [], notes: [text] };
}

/** Parses typed items such as "6 limes, milk". */
export function parseShoppingItems(catalog: IngredientCatalog, text: string): ShoppingItem[] {
  return (text.match(ITEM_TEXT) ?? [])
    .map((itemText) => itemText.trim())
    .filter((itemText) => itemText !== '')
    .map((itemText) => parseShoppingItem(catalog, itemText));
}
