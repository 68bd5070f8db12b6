import {
  findIngredient,
  resolveIngredientId,
  type IngredientCatalog,
} from '@domain/ingredients/ingredient-catalog';
import type { Quantity } from '@domain/measurements/format-quantity';
import { scaleAmount } from '@domain/measurements/scale-amount';
import { getAvailableIds, type Pantry } from '@domain/pantry/pantry';
import type { IngredientLine, RecipeContent } from '@domain/recipes/recipe';

import type { ShoppingItem } from './shopping-item';
import { addShoppingItems, type ShoppingList } from './shopping-list';

const SLICE_NAME = /\b(slice|wedge|wheel|twist|peel)s?$/i;

function listQuantities({ name, amount, unit }: IngredientLine): Quantity[] {
  if (amount === null || amount === 0 || unit === 'to_taste') {
    return [];
  }
  // "Lime wedges" resolves to lime, and four wedges must not add four limes.
  return [{ amount, unit: unit === 'piece' && SLICE_NAME.test(name) ? 'slice' : unit }];
}

/** Returns the item for a line that the user typed, under the name that they typed. */
export function createShoppingItem(catalog: IngredientCatalog, line: IngredientLine): ShoppingItem {
  return {
    ingredientId: resolveIngredientId(catalog, line.name),
    name: line.name,
    quantities: listQuantities(line),
    recipeNames: [],
    isBought: false,
  };
}

/** Returns one item per distinct ingredient of `recipe`, scaled to `servings`. */
export function createRecipeShoppingItems(
  catalog: IngredientCatalog,
  recipe: RecipeContent,
  servings: number,
): ShoppingItem[] {
  const items = recipe.ingredients.map((line) => {
    const amount =
      line.amount === null ? null : scaleAmount(line.amount, recipe.servings, servings);
    return {
      ...createShoppingItem(catalog, { ...line, amount }),
      name: findIngredient(catalog, line.name)?.name ?? line.name,
      recipeNames: [recipe.name],
    };
  });
  return addShoppingItems([], items);
}

/** Returns the `items` that `pantry` does not satisfy, which are selected to begin with. */
export function listItemsToBuy(
  catalog: IngredientCatalog,
  items: ShoppingList,
  pantry: Pantry,
): ShoppingItem[] {
  const availableIds = getAvailableIds(catalog, pantry);
  return items.filter((item) => !availableIds.has(item.ingredientId));
}
