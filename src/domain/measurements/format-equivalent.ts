import type { Ingredient } from '@domain/ingredients/ingredient';

import { formatAmount, roundToFraction } from './format-amount';
import { convertQuantity, formatQuantity, type Quantity } from './format-quantity';
import { isVolumeUnit, MILLILITERS_PER_UNIT, type UnitSystem, type VolumeUnit } from './unit';

/** The amounts from which a larger measure is easier than repeating the written one. */
const LARGE_AMOUNTS: Partial<Record<VolumeUnit, number>> = { dash: 6, tsp: 6, tbsp: 8, oz: 4 };

function roundToMultiple(amount: number, step: number): number {
  return Math.round(amount / step) * step;
}

/** Rounds to the precision that people measure with, which decreases as `count` grows. */
function roundCount(count: number): number {
  if (count < 2) {
    return roundToFraction(count);
  }
  return roundToMultiple(count, count < 6 ? 0.25 : 0.5);
}

function formatCupsOrSpoons(milliliters: number): string | null {
  let unit: VolumeUnit = 'tsp';
  if (milliliters >= MILLILITERS_PER_UNIT.tbsp * 3.75) {
    unit = 'cup';
  } else if (milliliters >= MILLILITERS_PER_UNIT.tsp * 2.75) {
    unit = 'tbsp';
  }
  const exactAmount = milliliters / MILLILITERS_PER_UNIT[unit];
  const amount = unit === 'tbsp' ? roundToMultiple(exactAmount, 0.5) : roundCount(exactAmount);
  return amount === 0 ? null : formatQuantity({ amount, unit }, 'us');
}

function formatPieces(exactCount: number, [singular, plural]: [string, string]): string | null {
  let count = Math.round(exactCount);
  if (exactCount < 3) {
    count = roundToMultiple(exactCount, exactCount < 1 ? 0.25 : 0.5);
  }
  return count === 0 ? null : `${formatAmount(count)} ${count > 1 ? plural : singular}`;
}

function formatWeightEquivalent(grams: number, ingredient: Ingredient | undefined): string | null {
  if (ingredient?.gramsPerPiece && ingredient.pieceNames) {
    return formatPieces(grams / ingredient.gramsPerPiece, ingredient.pieceNames);
  }
  if (ingredient?.gramsPerCup) {
    return formatCupsOrSpoons((grams / ingredient.gramsPerCup) * MILLILITERS_PER_UNIT.cup);
  }
  return null;
}

/**
 * Returns a rounded equivalent of `quantity` that is easier to measure ("1 cup", "2 bananas"), or
 * null when the quantity is already easy to measure.
 */
export function formatEquivalent(
  quantity: Quantity,
  unitSystem: UnitSystem,
  ingredient: Ingredient | undefined,
): string | null {
  const { amount, unit } = convertQuantity(quantity, unitSystem);
  if (unit === 'g') {
    return formatWeightEquivalent(amount, ingredient);
  }
  if (!isVolumeUnit(unit)) {
    return null;
  }
  const milliliters = amount * MILLILITERS_PER_UNIT[unit];
  if (unitSystem === 'metric' && (unit === 'oz' || unit === 'cup')) {
    const roundedAmount = roundToMultiple(milliliters, milliliters < 25 ? 1 : 5);
    return roundedAmount === 0 ? null : `${roundedAmount} ml`;
  }
  return amount >= (LARGE_AMOUNTS[unit] ?? Infinity) ? formatCupsOrSpoons(milliliters) : null;
}
