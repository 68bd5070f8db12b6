import type { Unit } from '@domain/measurements/unit';
import { RECIPE_LIMITS } from '@domain/recipes/recipe';

import { NUMBER_PATTERN, parseNumberPhrase, RANGE_SEPARATOR_PATTERN } from './number-phrase';
import { readUnit, type UnitMatch } from './read-unit';

const APPROXIMATION_PATTERN = String.raw`about|approximately|approx\.?|around|roughly|ca\.|up to|scant|heaping|generous|~`;
const VAGUE_AMOUNT_PATTERN = String.raw`(?:(?:a )?(?:few|couple)|a little|several|some)\b`;
/** Captures the approximation, the number and the rest of a range. */
const LEADING_AMOUNT = new RegExp(
  `^(?:(${APPROXIMATION_PATTERN}) ?)?` +
    `(?:${VAGUE_AMOUNT_PATTERN}|(${NUMBER_PATTERN})(${RANGE_SEPARATOR_PATTERN}${NUMBER_PATTERN})?)`,
  'i',
);
/** "5/6 mint leaves" and "6/8 ice cubes" are ranges, since no recipe uses these fractions. */
const SLASH_RANGE = /^(?![57]\/8)(?:[4-9]|\d\d)\/\d+$/;
const UPPER_BOUND = new RegExp(`^${RANGE_SEPARATOR_PATTERN}${NUMBER_PATTERN} ?`, 'i');
const UNIT_PREFIX =
  /^(?: of)?[ -]?(?:(heaped|heaping|level|rounded|scant|generous|packed|good|big|large|medium|small|tiny|thin|thick) )?/i;
// A count is a separate word, unlike the digits of "7UP", "7-Up" and "2% milk".
const COUNT_END = /^(?: ?[x×](?: |$|(?=\d))| (?!%)|$)/i;
const UNIT_WITH_IMPLIED_AMOUNT = /^(?:dash|pinch|splash|handful|sprig)(?:e?s)?$/i;
const LEADING_OF = /^ of /i;
const NAME_PREFIX = /^ ?(?:of (?:the )?|[-–—] )?/i;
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

interface MeasureParts {
  /** The number of characters that the parts cover. */
  length: number;
  /** The typed number, or null for a range or a number that cannot be read. */
  amount: number | null;
  unitMatch: UnitMatch | null;
  /** Words such as "about" and "heaped". */
  modifiers: (string | undefined)[];
}

function readAmountParts(text: string): MeasureParts {
  const [amountText = '', approximation, number = '', rangeEnd] = LEADING_AMOUNT.exec(text) ?? [];
  const isRange = rangeEnd !== undefined || SLASH_RANGE.test(number);
  const amount = isRange ? null : parseNumberPhrase(number);
  return { length: amountText.length, amount, unitMatch: null, modifiers: [approximation] };
}

function extendWithUnit(text: string, parts: MeasureParts): MeasureParts {
  const [prefix = '', modifier] = UNIT_PREFIX.exec(text.slice(parts.length)) ?? [];
  const unitMatch = readUnit(text.slice(parts.length + prefix.length));
  if (!unitMatch) {
    return parts;
  }
  const length = parts.length + prefix.length + unitMatch.text.length;
  return { ...parts, length, unitMatch, modifiers: [...parts.modifiers, modifier] };
}

/** Extends "1 oz" to "1 oz to 2 oz". A different unit is an equivalent: "2 oz or 60 ml". */
function extendWithUpperBound(text: string, parts: MeasureParts): MeasureParts {
  const [bound = ''] = UPPER_BOUND.exec(text.slice(parts.length)) ?? [];
  const boundUnit = readUnit(text.slice(parts.length + bound.length));
  if (!boundUnit || boundUnit.id !== parts.unitMatch?.id) {
    return parts;
  }
  return { ...parts, amount: null, length: parts.length + bound.length + boundUnit.text.length };
}

function readMeasureParts(text: string): MeasureParts | null {
  const amountParts = readAmountParts(text);
  const hasAmount = amountParts.length > 0;
  const parts = extendWithUnit(text, amountParts);
  const remainingText = text.slice(parts.length);
  if (!parts.unitMatch) {
    const countEnd = hasAmount ? COUNT_END.exec(remainingText) : null;
    return countEnd && { ...parts, length: parts.length + countEnd[0].length };
  }
  if (hasAmount) {
    return extendWithUpperBound(text, parts);
  }
  // "Dash bitters" and "slice of lemon" imply one unit. "Bottle opener" is a name.
  const unitText = parts.unitMatch.text;
  if (UNIT_WITH_IMPLIED_AMOUNT.test(unitText) || LEADING_OF.test(remainingText)) {
    return { ...parts, amount: PLURAL_ENDING.test(unitText) ? null : 1 };
  }
  return null;
}

function convertAmount({ amount, unitMatch }: MeasureParts): number | null {
  if (amount === null || (unitMatch && !unitMatch.size && !unitMatch.isCountable)) {
    return null;
  }
  const factor = unitMatch?.size?.amount ?? 1;
  const convertedAmount =
    factor === 1 ? amount : Number((amount * factor).toPrecision(CONVERSION_PRECISION));
  return convertedAmount <= RECIPE_LIMITS.maxAmount ? convertedAmount : null;
}

/** Returns the amount and unit at the start of `text`, or null when it starts with neither. */
export function readMeasure(text: string): Measure | null {
  const parts = readMeasureParts(text);
  if (!parts) {
    return null;
  }
  const { length, unitMatch, modifiers } = parts;
  const measureText = text.slice(0, length).trim();
  const amount = convertAmount(parts);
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
