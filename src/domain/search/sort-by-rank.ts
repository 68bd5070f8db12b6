/**
 * Returns `items` in ascending rank, without those whose rank is null. A rank is a small
 * non-negative integer. This is a bucket sort: it takes linear time and keeps the order of ties.
 */
export function sortByRank<Item>(
  items: readonly Item[],
  getRank: (item: Item, index: number) => number | null,
): Item[] {
  const buckets: Item[][] = [];
  items.forEach((item, index) => {
    const rank = getRank(item, index);
    if (rank !== null) {
      (buckets[rank] ??= []).push(item);
    }
  });
  // Object.values skips unused ranks, and concat is several times faster than flat.
  return ([] as Item[]).concat(...Object.values(buckets));
}
