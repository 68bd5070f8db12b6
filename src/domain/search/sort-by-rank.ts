/**
 * Returns `items` in ascending rank, which is a small non-negative integer. This is a bucket sort:
 * it takes linear time and keeps the order of ties.
 */
export function sortByRank<Item>(items: readonly Item[], getRank: (item: Item) => number): Item[] {
  const buckets: Item[][] = [];
  items.forEach((item) => (buckets[getRank(item)] ??= []).push(item));
  // Object.values skips unused ranks, and concat is several times faster than flat.
  return ([] as Item[]).concat(...Object.values(buckets));
}
