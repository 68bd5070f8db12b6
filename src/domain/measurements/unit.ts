import { z } from 'zod';

export const unitSchema = z.enum([
  'ml',
  'oz',
  'cl',
  'tsp',
  'tbsp',
  'cup',
  'dash',
  'piece',
  'slice',
  'g',
  'to_taste',
]);

export type Unit = z.infer<typeof unitSchema>;

export const unitSystemSchema = z.enum(['metric', 'us']);

export type UnitSystem = z.infer<typeof unitSystemSchema>;

const MILLILITERS_PER_OUNCE = 29.5735;

/** US customary measures. A dash is the bar convention of 1/32 oz. */
export const MILLILITERS_PER_UNIT = {
  ml: 1,
  cl: 10,
  oz: MILLILITERS_PER_OUNCE,
  cup: MILLILITERS_PER_OUNCE * 8,
  tbsp: MILLILITERS_PER_OUNCE / 2,
  tsp: MILLILITERS_PER_OUNCE / 6,
  dash: MILLILITERS_PER_OUNCE / 32,
} as const satisfies Partial<Record<Unit, number>>;

export type VolumeUnit = keyof typeof MILLILITERS_PER_UNIT;

export function isVolumeUnit(unit: Unit): unit is VolumeUnit {
  return unit in MILLILITERS_PER_UNIT;
}
