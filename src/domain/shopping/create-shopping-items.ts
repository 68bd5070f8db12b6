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

const CUT_IN_NAME = /\b(slice|wedge|wheel|twist|peel)s?$/i;
/** Matches "Wedge, to garnish" and "Long twist", but not "Cut into wedges" or "Peel it first". */
const CUT_IN_NOTE =
  /^((long|wide|thin),? )*(slice|wedge|wheel|twist|peel|strip)s?($|,| (of|to|for) )/i;

const HERB_PART = /\b(sprig|leaf|leaves)s?\b/i;

/** Returns a note such as "72 sprigs" for a counted herb, whose bare count would be unclear. */
function listHerbNotes({ name, amount, unit, note }: IngredientLine): string[] {
  const herbPart = HERB_PART.exec(`${name} ${note}`)?.[1]?.toLowerCase();
  if (unit !== 'piece' || amount === null || amount <= 1 || herbPart === undefined) {
    return [];
  }
  return [`${Math.ceil(amount)} ${herbPart === 'sprig' ? 'sprigs' : 'leaves'}`];
}

function listQuantities({ name, amount, unit, note }: IngredientLine): Quantity[] {
  if (amount === null || amount === 0 || unit === 'to_taste') {
    return [];
  }
  // Four lime wedges must not add four limes.
  const isCut = unit === 'piece' && (CUT_IN_NAME.test(name) || CUT_IN_NOTE.test(note));
  return [{ amount, unit: isCut ? 'slice' : unit }];
}

/** Returns the item for a line that the user typed, under the name that they typed. */
export function createShoppingItem(catalog: IngredientCatalog, line: IngredientLine): ShoppingItem {
  return {
    ingredientId: resolveIngredientId(catalog, line.name),
    name: line.name,
    quantities: listQuantities(line),
    recipeNames: [],
    notes: [],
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
      notes: listHerbNotes({ ...line, amount }),
    };
  });
  return addShoppingItems([], items);
}

/** Returns the `items` that `pantry` does not satisfy, which are the initial selection. */
export function listItemsToBuy(
  catalog: IngredientCatalog,
  items: ShoppingList,
  pantry: Pantry,
): ShoppingItem[] {
  const availableIds = getAvailableIds(catalog, pantry);
  return items.filter((item) => !availableIds.has(item.ingredientId));
}
