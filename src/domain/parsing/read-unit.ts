import { extractMeasurements, type UnitOfMeasure } from 'parse-ingredient';

import type { Quantity } from '@domain/measurements/format-quantity';

/**
 * The exact size of each unit, by its parse-ingredient id. The pint is absent because the US and
 * the imperial pint are both in common use.
 */
const SIZES_BY_UNIT_ID: Record<string, Quantity> = {
  milliliter: { amount: 1, unit: 'ml' },
  centiliter: { amount: 1, unit: 'cl' },
  deciliter: { amount: 100, unit: 'ml' },
  liter: { amount: 1000, unit: 'ml' },
  ounce: { amount: 1, unit: 'oz' },
  'fluid ounce': { amount: 1, unit: 'oz' },
  teaspoon: { amount: 1, unit: 'tsp' },
  tablespoon: { amount: 1, unit: 'tbsp' },
  cup: { amount: 1, unit: 'cup' },
  quart: { amount: 4, unit: 'cup' },
  gallon: { amount: 16, unit: 'cup' },
  dash: { amount: 1, unit: 'dash' },
  piece: { amount: 1, unit: 'piece' },
  dozen: { amount: 12, unit: 'piece' },
  slice: { amount: 1, unit: 'slice' },
  gram: { amount: 1, unit: 'g' },
  kilogram: { amount: 1000, unit: 'g' },
  pound: { amount: 453.59237, unit: 'g' },
};

// Each entry lists the spellings that parse-ingredient lacks for one unit, starting with its id.
const MEASURING_UNITS = [
  'milliliter, millilitre, millilitres, mls, cc',
  'centiliter, centiliters, centilitre, centilitres, cl',
  'deciliter, decilitre, decilitres',
  'liter, litre, litres, ltr, lt',
  'ounce, ozs',
  'fluid ounce, fl. oz, fl.oz',
  'teaspoon, tea spoon, tea spoons, tsps, teaspoonfuls',
  'tablespoon, table spoon, table spoons, tbsps, tbs, tbl, tblsp, tablespoonfuls',
  'gram, gramme, grammes, gr, gm, gms',
  'kilogram, kilo, kilos, kgs',
  'slice, slices',
  'bar spoon, bar spoons, barspoon, barspoons, bsp',
  'splash, splashes',
  'glass, glasses, shot glass, shot glasses',
  ...'part shot jigger measure spoon spoonful handful dollop drizzle sprinkle squeeze pump knob'
    .split(' ')
    .map(appendRegularPlural),
];
const COUNTING_UNITS = [
  'leaf, leaves',
  ...'bottle jar tin packet sachet scoop stalk wedge wheel twist strip cube'
    .split(' ')
    .map(appendRegularPlural),
];

const PARSER_OPTIONS = {
  additionalUOMs: Object.fromEntries([
    ...MEASURING_UNITS.map((spellings) => defineUnit(spellings, 'other')),
    ...COUNTING_UNITS.map((spellings) => defineUnit(spellings, 'count')),
  ]),
};

/** Units of parse-ingredient that belong to the name in a drink recipe: "4 cloves", "2 large eggs". */
const IGNORED_UNIT_IDS = new Set(['clove', 'large', 'medium', 'small', 'meter', 'foot', 'yard']);

// parse-ingredient finds a unit only after a number. It gets a constant because it misreads
// "0,5" and "1-1/2", and takes the digits of "Licor 43" for an amount.
const AMOUNT_PREFIX = '1 ';
const LEADING_LETTER = /^[a-z]/i;
// Matches the unit's period, if any, and fails for the first letter of "C&C" or "L-theanine".
const UNIT_END = /^\.?(?=$|[ /+])|^\.|^(?=[-–]\d)/;

export interface UnitMatch {
  id: string;
  /** The unit as typed. */
  text: string;
  /** The exact equivalent of one unit, or null if it has none: a pinch, a part, a bottle. */
  size: Quantity | null;
  /** True for a container or a cut, which can be counted in pieces: a bottle, a sprig. */
  isCountable: boolean;
}

function appendRegularPlural(noun: string): string {
  return `${noun}, ${noun}s`;
}

function defineUnit(spellings: string, type: 'count' | 'other'): [string, UnitOfMeasure] {
  const [id = '', ...alternates] = spellings.split(', ');
  return [id, { short: id, plural: id, alternates, type }];
}

/** Returns the unit at the start of `text`, or null when `text` starts with another word. */
export function readUnit(text: string): UnitMatch | null {
  const [measurement] = extractMeasurements(AMOUNT_PREFIX + text, PARSER_OPTIONS);
  if (
    measurement?.startIndex !== 0 ||
    !LEADING_LETTER.test(text) ||
    measurement.quantity2 !== null ||
    IGNORED_UNIT_IDS.has(measurement.unitOfMeasureID)
  ) {
    return null;
  }
  const unitText = measurement.text.slice(AMOUNT_PREFIX.length);
  const period = UNIT_END.exec(text.slice(unitText.length))?.[0];
  if (period === undefined && !unitText.endsWith('.')) {
    return null;
  }
  return {
    id: measurement.unitOfMeasureID,
    text: unitText + (period ?? ''),
    size: SIZES_BY_UNIT_ID[measurement.unitOfMeasureID] ?? null,
    isCountable: measurement.unitType === 'count',
  };
}
