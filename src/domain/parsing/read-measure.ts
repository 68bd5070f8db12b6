import type { Unit } from '@domain/measurements/unit';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';

import { NUMBER_PATTERN, parseNumberPhrase, RANGE_SEPARATOR_PATTERN } from './number-phrase';
import { readUnit, type UnitMatch } from './read-unit';

const LEADING_AMOUNT = new RegExp(
  String.raw`^(?:(about|approx\.?|approximately|around|roughly|ca\.|up to|scant|heaping|generous|~) ?)?` +
    String.raw`(?:(?:a )?(?:few|couple|little)\b|several\b|some\b|(${NUMBER_PATTERN})(${RANGE_SEPARATOR_PATTERN}${NUMBER_PATTERN})?)`,
  'i',
);
const UNIT_PREFIX =
  /^(?: of)?[ -]?(?:(heaped|heaping|level|rounded|scant|generous|packed|good|big|large|medium|small|tiny|thin|thick) )?/i;
// A count is a separate word, unlike the digits of "7UP", "7-Up" and "2% milk".
const COUNT_END = /^(?: ?[x×](?: |$|(?=\d))| (?!%)|$)/i;
const UNIT_THAT_NEEDS_NO_AMOUNT = /^(?:dash|pinch|splash|handful|sprig)(?:e?s)?$/i;
const NAME_PREFIX = /^ ?(?:of )?/i;
const PLURAL_ENDING = /s$/i;

/** Removes the floating-point error of a unit conversion: 1.1 × 100 is 110.00000000000001. */
const CONVERSION_PRECISION = 12;

export interface Measure {
  amount: number | null;
  unit: Unit;
  /** The typed words that `amount` and `unit` do not represent. */
  note: string;
  /** The whole measure as typed. */
  text: string;
  hasUnit: boolean;
  remainingText: string;
}

function convertAmount(amount: number | null, unitMatch: UnitMatch | null): number | null {
  if (amount === null || (unitMatch && !unitMatch.size && !unitMatch.isCountable)) {
    return null;
  }
  const factor = unitMatch?.size?.amount ?? 1;
  const convertedAmount =
    factor === 1 ? amount : Number((amount * factor).toPrecision(CONVERSION_PRECISION));
  return convertedAmount <= RECIPE_LIMITS.maxAmount ? convertedAmount : null;
}

interface MeasureParts {
  length: number;
  amount: number | null;
  unitMatch: UnitMatch | null;
  /** Words such as "about" and "heaped". */
  modifiers: (string | undefined)[];
}

function readMeasureParts(text: string): MeasureParts | null {
  const [amountText = '', approximation, number, rangeEnd] = LEADING_AMOUNT.exec(text) ?? [];
  const amount = number && !rangeEnd ? parseNumberPhrase(number) : null;
  const textAfterAmount = text.slice(amountText.length);
  const [unitPrefix = '', unitModifier] = UNIT_PREFIX.exec(textAfterAmount) ?? [];
  const unitMatch = readUnit(textAfterAmount.slice(unitPrefix.length));

  if (!unitMatch) {
    const countEnd = COUNT_END.exec(textAfterAmount)?.[0];
    if (amountText === '' || countEnd === undefined) {
      return null;
    }
    const length = amountText.length + countEnd.length;
    return { length, amount, unitMatch, modifiers: [approximation] };
  }

  const length = amountText.length + unitPrefix.length + unitMatch.text.length;
  const modifiers = [approximation, unitModifier];
  if (amountText !== '') {
    return { length, amount, unitMatch, modifiers };
  }
  // "Dash bitters" and "slice of lemon" imply one unit. "Bottle opener" is a name.
  if (
    UNIT_THAT_NEEDS_NO_AMOUNT.test(unitMatch.text) ||
    text.toLowerCase().startsWith(' of ', length)
  ) {
    return { length, amount: PLURAL_ENDING.test(unitMatch.text) ? null : 1, unitMatch, modifiers };
  }
  return null;
}

/** Returns the amount and unit at the start of `text`, or null when it starts with neither. */
export function readMeasure(text: string): Measure | null {
  const parts = readMeasureParts(text);
  if (!parts) {
    return null;
  }
  const { length, unitMatch, modifiers } = parts;
  const measureText = text.slice(0, length).trim();
  const amount = convertAmount(parts.amount, unitMatch);
  const noteWords = unitMatch?.size ? modifiers : [...modifiers, unitMatch?.text];
  return {
    amount,
    unit: unitMatch?.size?.unit ?? 'piece',
    note: amount === null ? measureText : noteWords.filter(Boolean).join(' '),
    text: measureText,
    hasUnit: unitMatch !== null,
    remainingText: text.slice(length).replace(NAME_PREFIX, ''),
  };
}

/** Returns the measure that is all of `text`, or null when `text` holds anything else. */
export function readStandaloneMeasure(text: string): Measure | null {
  const measure = readMeasure(text);
  return measure?.remainingText === '' ? measure : null;
}
