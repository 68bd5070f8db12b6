import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { isVolumeUnit, MILLILITERS_PER_UNIT, type Unit } from '@domain/measurements/unit';

import { detectDilutionMethod, type DilutionMethod } from './dilution-method';
import { isIceLine, type ResolvedLine } from './resolved-line';

/** The volume of all servings together. */
export interface DrinkVolume {
  undilutedMilliliters: number;
  dilutedMilliliters: number;
}

/** The water that ice adds, as a fraction of the undiluted volume. */
const DILUTION_RATIOS: Record<DilutionMethod, number> = {
  none: 0,
  built: 0.2,
  stirred: 0.25,
  shaken: 0.3,
  blended: 0.8,
};

const DRY_UNITS: readonly Unit[] = ['g', 'tsp', 'tbsp'];
const INFUSED_CATEGORIES: readonly IngredientCategory[] = ['coffee-and-tea', 'herbs', 'spices'];
const SOLID_CATEGORIES: readonly IngredientCategory[] = ['produce', 'frozen', 'groceries'];

const STRAINING_PATTERN = /\b(strain|sieve|juicer|juice the|cheesecloth|nut.milk bag)/i;
const STRAINED_SOLID_YIELD = 0.5;

/** Counts a gram as a milliliter. Returns null for a count or a line without an amount. */
export function measureMilliliters({ amount, unit }: ResolvedLine): number | null {
  if (amount === null) {
    return null;
  }
  if (isVolumeUnit(unit)) {
    return amount * MILLILITERS_PER_UNIT[unit];
  }
  return unit === 'g' ? amount : null;
}

export function estimateDrinkVolume(
  lines: readonly ResolvedLine[],
  steps: readonly string[],
): DrinkVolume {
  const isStrained = steps.some((step) => STRAINING_PATTERN.test(step));
  const iceMilliliters = sumMilliliters(lines.filter(isIceLine), isStrained);
  const undilutedMilliliters = sumMilliliters(lines, isStrained) - iceMilliliters;
  const method = detectDilutionMethod(lines, steps);
  const dilutionMilliliters =
    method === 'blended' && iceMilliliters > 0
      ? iceMilliliters
      : undilutedMilliliters * DILUTION_RATIOS[method];
  return { undilutedMilliliters, dilutedMilliliters: undilutedMilliliters + dilutionMilliliters };
}

function sumMilliliters(lines: readonly ResolvedLine[], isStrained: boolean): number {
  return lines.reduce(
    (sum, line) => sum + (measureMilliliters(line) ?? 0) * getYield(line, isStrained),
    0,
  );
}

/** Returns the fraction of the line's amount that stays in the drink. */
function getYield({ unit, ingredient }: ResolvedLine, isStrained: boolean): number {
  if (!DRY_UNITS.includes(unit) || ingredient.abv > 0) {
    return 1;
  }
  if (INFUSED_CATEGORIES.includes(ingredient.ingredientCategory)) {
    return 0;
  }
  return isStrained && SOLID_CATEGORIES.includes(ingredient.ingredientCategory)
    ? STRAINED_SOLID_YIELD
    : 1;
}
