/** Ingredients that a pantry lacks and that one purchase would supply. */
export interface Shortage {
  missingIds: readonly string[];
  /** The ingredients of which buying any one supplies all of `missingIds`, most direct first. */
  purchaseIds: readonly string[];
}

export const NO_SHORTAGE: Shortage = { missingIds: [], purchaseIds: [] };

function mergeShortages(a: Shortage, b: Shortage): Shortage | null {
  const purchaseIds = a.purchaseIds.filter((id) => b.purchaseIds.includes(id));
  if (purchaseIds.length === 0) {
    return null;
  }
  const addedIds = b.missingIds.filter((id) => !a.missingIds.includes(id));
  return { missingIds: a.missingIds.concat(addedIds), purchaseIds };
}

/** Adds `shortage` to `total`. Null, as `total` or as the result, means more than one purchase. */
export function addShortage(total: Shortage | null, shortage: Shortage): Shortage | null {
  return total === NO_SHORTAGE ? shortage : total && mergeShortages(total, shortage);
}
