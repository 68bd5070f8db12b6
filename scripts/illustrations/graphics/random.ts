import seedrandom from 'seedrandom';

import { getEllipsePoint, type Point } from './geometry';

export interface Random {
  getNumber(min: number, max: number): number;
  /** Returns a uniformly distributed point within `radius` of the origin. */
  getDiskPoint(radius: number): Point;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: string): Random {
  const getFraction = seedrandom(seed);
  return {
    getNumber: (min, max) => min + (max - min) * getFraction(),
    getDiskPoint: (radius) =>
      getEllipsePoint(360 * getFraction(), radius * Math.sqrt(getFraction())),
    pickItem: (items) => {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
