import { compareText } from '@domain/text/compare-text';
import { normalizeText } from '@domain/text/normalize-text';

/** Returns a copy of `items`, A-Z, ignoring case and accents. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, nameKey: normalizeText(item.name) }))
    .sort((a, b) => compareText(a.nameKey, b.nameKey))
    .map(({ item }) => item);
}
