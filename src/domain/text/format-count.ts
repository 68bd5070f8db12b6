const numberFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return numberFormat.format(value);
}

/** Returns `count` followed by `noun`, which must have a regular plural: "1 drink", "2 drinks". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
