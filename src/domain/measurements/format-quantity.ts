import { formatAmount } from './format-amount';
import { MILLILITERS_PER_UNIT, type Unit, type UnitSystem } from './unit';

export interface Quantity {
  amount: number;
  unit: Unit;
}

const PLURAL_UNIT_LABELS: Partial<Record<Unit, string>> = {
  cup: 'cups',
  dash: 'dashes',
  slice: 'slices',
};

export function getUnitLabel(unit: Unit): string {
  return unit === 'to_taste' ? 'to taste' : unit;
}

/** Converts ml and cl to oz for the US system. Every other quantity keeps its written unit. */
export function convertQuantity({ amount, unit }: Quantity, unitSystem: UnitSystem): Quantity {
  if (unitSystem === 'us' && (unit === 'ml' || unit === 'cl')) {
    return { amount: (amount * MILLILITERS_PER_UNIT[unit]) / MILLILITERS_PER_UNIT.oz, unit: 'oz' };
  }
  return { amount, unit };
}

export function formatQuantity(quantity: Quantity, unitSystem: UnitSystem): string {
  const { amount, unit } = convertQuantity(quantity, unitSystem);
  if (unit === 'to_taste') {
    return getUnitLabel(unit);
  }
  const amountText = formatAmount(amount);
  if (unit === 'piece') {
    return amountText;
  }
  const isSingular = amountText === '1' || (amount > 0 && amount < 1);
  return `${amountText} ${isSingular ? unit : (PLURAL_UNIT_LABELS[unit] ?? unit)}`;
}
