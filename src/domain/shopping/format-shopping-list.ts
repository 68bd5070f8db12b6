import {
  groupByIngredientCategory,
  type IngredientGroup,
} from '@domain/ingredients/group-by-ingredient-category';
import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { UnitSystem } from '@domain/measurements/unit';
import { capitalize } from '@domain/text/capitalize';
import { sortByName } from '@domain/user-data/sort-by-name';

import type { ShoppingItem } from './shopping-item';
import type { ShoppingList } from './shopping-list';
import { formatShoppingQuantities } from './shopping-quantities';

/** Groups `list` by category, A-Z within each, so that `isBought` never affects the order. */
export function groupShoppingItems(
  catalog: IngredientCatalog,
  list: ShoppingList,
): IngredientGroup<ShoppingItem>[] {
  return groupByIngredientCategory(catalog, sortByName(list));
}

function formatItemLine({ name, quantities, notes }: ShoppingItem, unitSystem: UnitSystem): string {
  const quantityText = formatShoppingQuantities(quantities, unitSystem);
  const noteText = notes.length === 0 ? '' : ` (${notes.join(', ')})`;
  return `- ${capitalize(name)}${quantityText === '' ? '' : `: ${quantityText}`}${noteText}`;
}

/** Returns the items of `list` that are still to buy, as plain text for the share sheet. */
export function formatShoppingList(
  catalog: IngredientCatalog,
  list: ShoppingList,
  unitSystem: UnitSystem,
): string {
  const itemsToBuy = list.filter((item) => !item.isBought);
  const sections = groupShoppingItems(catalog, itemsToBuy).map(({ label, items }) =>
    [label, ...items.map((item) => formatItemLine(item, unitSystem))].join('\n'),
  );
  return ['Shopping list', ...sections].join('\n\n');
}
