type Comparator<Item> = (a: Item, b: Item) => number;

interface ListChange<Item> {
  /** Sorted like the list. */
  addedItems: readonly Item[];
  removedItems: readonly Item[];
}

/** Returns the index at which `item` belongs in `sortedItems`. */
function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  compareItems: Comparator<Item>,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleItem = sortedItems[middle];
    if (middleItem && compareItems(middleItem, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns a changed copy of `sortedItems`, with one binary search for each added item. */
export function updateSortedList<Item>(
  sortedItems: readonly Item[],
  { addedItems, removedItems }: ListChange<Item>,
  compareItems: Comparator<Item>,
): Item[] {
  const removedItemSet = new Set(removedItems);
  const keptItems =
    removedItems.length === 0
      ? sortedItems
      : sortedItems.filter((item) => !removedItemSet.has(item));
  const mergedItems: Item[] = [];
  let startIndex = 0;
  addedItems.forEach((addedItem) => {
    const endIndex = findInsertionIndex(keptItems, addedItem, compareItems);
    keptItems.slice(startIndex, endIndex).forEach((item) => mergedItems.push(item));
    mergedItems.push(addedItem);
    startIndex = endIndex;
  });
  return mergedItems.concat(keptItems.slice(startIndex));
}
