import { findIngredient, type IngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { IngredientLine } from '@domain/recipes/recipe';
import { formatCount } from '@domain/text/format-count';

import { formatAmount } from './format-amount';
import { formatEquivalent } from './format-equivalent';
import { formatQuantity, getUnitLabel } from './format-quantity';
import { scaleAmount } from './scale-amount';
import type { UnitSystem } from './unit';

export interface AmountOptions {
  baseServings: number;
  targetServings: number;
  unitSystem: UnitSystem;
  catalog: IngredientCatalog;
}

export interface FormattedAmount {
  /** Empty when the line has no amount. */
  text: string;
  /** False when `text` is advice such as "to taste" instead of a number. */
  isNumeric: boolean;
  caption: string | null;
}

const ADJUST_TO_TASTE = 'adjust to taste';

/** Scales the amount of `line`, converts it to `unitSystem` and rounds it once. */
export function formatIngredientAmount(
  { name, amount, unit }: IngredientLine,
  { baseServings, targetServings, unitSystem, catalog }: AmountOptions,
): FormattedAmount {
  const isScaled = targetServings !== baseServings;
  if (unit === 'to_taste') {
    const text = isScaled ? ADJUST_TO_TASTE : getUnitLabel(unit);
    return { text, isNumeric: false, caption: null };
  }
  if (amount === null) {
    return { text: '', isNumeric: false, caption: null };
  }
  if (unit === 'piece' && isScaled) {
    const caption = `${formatAmount(amount)} for ${formatCount(baseServings, 'serving')}`;
    return { text: ADJUST_TO_TASTE, isNumeric: false, caption };
  }
  const quantity = { amount: scaleAmount(amount, baseServings, targetServings), unit };
  const equivalent = formatEquivalent(quantity, unitSystem, findIngredient(catalog, name));
  return {
    text: formatQuantity(quantity, unitSystem),
    isNumeric: true,
    caption: equivalent === null ? null : `about ${equivalent}`,
  };
}
