import { compareText } from './compare-text';
import { normalizeText } from './normalize-text';

/** Returns a copy of `items`, A-Z, ignoring case and accents. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, nameKey: normalizeText(item.name) }))
    .sort((a, b) => compareText(a.nameKey, b.nameKey))
    .map(({ item }) => item);
}
