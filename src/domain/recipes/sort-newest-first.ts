/** Returns a copy of `items` sorted by their ISO 8601 timestamps. Ties keep their order. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  const times = items.map((item) => Date.parse(getTimestamp(item)));

  // A typed array sorts natively. Without a JIT, calling a comparator would dominate the cost.
  const ascendingTimes = new Float64Array(times).sort();
  const nextIndexesByTime = new Map<number | undefined, number>();
  ascendingTimes.forEach((time, index) => nextIndexesByTime.set(time, items.length - 1 - index));

  const sortedItems = items.slice();
  items.forEach((item, index) => {
    const sortedIndex = nextIndexesByTime.get(times[index]) ?? 0;
    sortedItems[sortedIndex] = item;
    nextIndexesByTime.set(times[index], sortedIndex + 1);
  });
  return sortedItems;
}
