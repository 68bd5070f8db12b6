/** Returns a copy of `items` sorted by their ISO 8601 timestamps. Ties keep their order. */
export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, time: Date.parse(getTimestamp(item)) }))
    .sort((a, b) => b.time - a.time)
    .map(({ item }) => item);
}
