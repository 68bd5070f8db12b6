/**
 * Orders two results of `normalizeText` by code unit. `localeCompare` is avoided because Hermes
 * builds a collator on every call.
 */
export function compareText(a: string, b: string): number {
  if (a < b) {
    return -1;
  }
  return a > b ? 1 : 0;
}
