import {
  groupByIngredientCategory,
  type IngredientGroup,
} from '@domain/ingredients/group-by-ingredient-category';
import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { UnitSystem } from '@domain/measurements/unit';
import { capitalize } from '@domain/text/capitalize';
import { sortByName } from '@domain/text/sort-by-name';

import type { ShoppingItem } from './shopping-item';
import type { ShoppingList } from './shopping-list';
import { formatShoppingEquivalent, formatShoppingQuantities } from './shopping-quantities';

/** Groups `list` by category, A-Z within each, so that `isBought` never affects the order. */
export function groupShoppingItems(
  catalog: IngredientCatalog,
  list: ShoppingList,
): IngredientGroup<ShoppingItem>[] {
  return groupByIngredientCategory(catalog, sortByName(list));
}

function formatItemLine(
  catalog: IngredientCatalog,
  { ingredientId, name, quantities, notes }: ShoppingItem,
  unitSystem: UnitSystem,
): string {
  const quantityText = formatShoppingQuantities(quantities, unitSystem);
  const equivalent = formatShoppingEquivalent(
    quantities,
    unitSystem,
    catalog.ingredientsById.get(ingredientId),
  );
  const remarks = equivalent === null ? notes : [equivalent, ...notes];
  const noteText = remarks.length === 0 ? '' : ` (${remarks.join(', ')})`;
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
    [label, ...items.map((item) => formatItemLine(catalog, item, unitSystem))].join('\n'),
  );
  return ['Shopping list', ...sections].join('\n\n');
}
