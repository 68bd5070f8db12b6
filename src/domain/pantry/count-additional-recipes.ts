import type { IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { IndexEntry } from '@domain/search/index-entry';
import { countMatchingLines } from '@domain/search/ingredient-search';

import { createStock, listSubstituteIds, type Stock } from './stock';
import { addSubstitution, type Substitution } from './substitutions';

/** Returns `newIds` and the ingredients that one of them could substitute for. */
function getAffectedIds(catalog: IngredientCatalog, newIds: readonly string[]): Set<string> {
  const isNew = (id: string | undefined): boolean => id !== undefined && newIds.includes(id);
  const replaceableIds = catalog.ingredients
    .filter(({ parentId, substituteIds }) => isNew(parentId) || substituteIds.some(isNew))
    .map(({ id }) => id);
  return new Set([...newIds, ...replaceableIds]);
}

function isEntryReady(entry: IndexEntry, stock: Stock): boolean {
  const substitutions: Substitution[] = [];
  return entry.requiredIngredients.every(
    ({ id }) =>
      stock.availableIds.has(id) ||
      addSubstitution(entry, substitutions, id, listSubstituteIds(stock, id)),
  );
}

/**
 * Returns the number of `entries` that become ready when `purchaseId` joins `stock`. The one-away
 * list alone would omit a recipe in which it supplies one line and substitutes for another.
 */
export function countAdditionalRecipes(
  entries: readonly IndexEntry[],
  stock: Stock,
  purchaseId: string,
): number {
  const { index, pantry, availableIds } = stock;
  const nextStock = createStock(index, [...pantry, purchaseId]);
  const newIds = [...nextStock.availableIds].filter((id) => !availableIds.has(id));
  const affectedIds = getAffectedIds(index.catalog, newIds);
  const affectedLineCounts = countMatchingLines(index, ({ id }) => affectedIds.has(id));
  return entries.filter(
    (entry) =>
      affectedLineCounts[entry.ordinal] !== 0 &&
      isEntryReady(entry, nextStock) &&
      !isEntryReady(entry, stock),
  ).length;
}
