import { getAncestorIds, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';

/** The ids of the ingredients that the user has, as returned by `resolveIngredientId`. */
export type Pantry = readonly string[];

export function addToPantry(pantry: Pantry, ingredientIds: readonly string[]): string[] {
  return [...new Set([...pantry, ...ingredientIds])];
}

export function removeFromPantry(pantry: Pantry, ingredientId: string): string[] {
  return pantry.filter((id) => id !== ingredientId);
}

/**
 * Returns every id that `pantry` satisfies without a substitute: its own, water and ice, their more
 * general kinds, and whatever can be made from these.
 */
export function getAvailableIds(catalog: IngredientCatalog, pantry: Pantry): ReadonlySet<string> {
  const availableIds = new Set<string>();
  const isAvailable = (id: string): boolean => availableIds.has(id);

  let newIds = [...pantry, ...catalog.waterAndIceIds];
  while (newIds.length > 0) {
    for (const id of newIds) {
      availableIds.add(id);
      getAncestorIds(catalog, id).forEach((ancestorId) => availableIds.add(ancestorId));
    }
    newIds = catalog.madeIngredients
      .filter(({ id, madeFromIds }) => madeFromIds.every(isAvailable) && !isAvailable(id))
      .map(({ id }) => id);
  }
  return availableIds;
}
