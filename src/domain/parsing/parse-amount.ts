import { numericQuantity } from 'numeric-quantity';

import { formatAmount } from '@domain/measurements/format-amount';

import { cleanText, normalizeNumerals } from './clean-text';

// `String` writes amounts below 0.000001 with a negative exponent.
const DECIMAL = /^\d*\.?\d+(?:e-\d+)?$/;
const FRACTION = /^(?:\d+ )?\d+ ?\/ ?\d+$|^(?:\d+ ?)?[¼-¾⅐-⅞]$/;
const MIXED_NUMBER_HYPHEN = /^(\d+) ?[-\u2010-\u2014] ?(?=\d+ ?\/|[¼-¾⅐-⅞])/;
const TRAILING_DECIMAL_POINT = /^(\d+)\.$/;

/** The forms whose thousands separator, the capture group, cannot be a decimal separator. */
const GROUPED_NUMBERS = [
  /^\d{1,3}( )\d{3}(?:[.,]\d+)?$/,
  /^\d{1,3}(,)\d{3}\.\d+$/,
  /^\d{1,3}(\.)\d{3},\d+$/,
];

// A point is ambiguous only with a trailing zero, which a decimal does not need: "1.500".
const THOUSANDS_OR_DECIMAL = /^([1-9]\d{0,2})(?:,|\.(?=\d\d0))(\d{3})$/;
// "11/2" is usually "1 1/2" that lost its space when it was copied from a web page.
const MIXED_OR_IMPROPER_FRACTION = /^([1-9])(1\/[2-48]|2\/3|3\/4)$/;

export class InvalidAmountError extends Error {
  override name = 'InvalidAmountError';
  readonly reason: 'ambiguous' | 'not-a-number';
  /** The two values that the text can mean. Defined only when `reason` is "ambiguous". */
  readonly candidates: [number, number] | undefined;

  constructor(text: string, candidates?: [number, number]) {
    super(
      candidates
        ? `Amount "${text}" is ambiguous: ${candidates.join(' or ')}`
        : `Amount "${text}" is not a non-negative finite number`,
    );
    this.reason = candidates ? 'ambiguous' : 'not-a-number';
    this.candidates = candidates;
  }
}

function evaluateNumeral(numeral: string): number {
  return numericQuantity(numeral, { round: false });
}

function findCandidates(numeral: string): [number, number] | undefined {
  if (THOUSANDS_OR_DECIMAL.test(numeral)) {
    return [
      evaluateNumeral(numeral.replace(THOUSANDS_OR_DECIMAL, '$1$2')),
      evaluateNumeral(numeral.replace(THOUSANDS_OR_DECIMAL, '$1.$2')),
    ];
  }
  if (MIXED_OR_IMPROPER_FRACTION.test(numeral)) {
    return [
      evaluateNumeral(numeral.replace(MIXED_OR_IMPROPER_FRACTION, '$1 $2')),
      evaluateNumeral(numeral),
    ];
  }
  return undefined;
}

/** numeric-quantity reads "0,5" as 5 and rejects "1-1/2", "1 000" and "1.". */
function normalizeSeparators(numeral: string): string {
  const thousandsSeparator = GROUPED_NUMBERS.map((form) => form.exec(numeral)?.[1]).find(Boolean);
  const ungroupedNumeral = thousandsSeparator ? numeral.replace(thousandsSeparator, '') : numeral;
  return ungroupedNumeral
    .replace(',', '.')
    .replace(TRAILING_DECIMAL_POINT, '$1')
    .replace(MIXED_NUMBER_HYPHEN, '$1 ');
}

/**
 * Returns the value of a typed decimal, fraction or mixed number, or null when `text` is blank.
 *
 * @throws InvalidAmountError when `text` is not a non-negative number or can mean two numbers.
 */
export function parseAmount(text: string): number | null {
  const numeral = normalizeNumerals(cleanText(text));
  if (numeral === '') {
    return null;
  }
  const candidates = findCandidates(numeral);
  if (candidates) {
    throw new InvalidAmountError(text, candidates);
  }
  const plainNumeral = normalizeSeparators(numeral);
  const amount = evaluateNumeral(plainNumeral);
  if (!(DECIMAL.test(plainNumeral) || FRACTION.test(plainNumeral)) || !Number.isFinite(amount)) {
    throw new InvalidAmountError(text);
  }
  return amount;
}

/** Returns the initial text of an amount field, from which `parseAmount` returns `amount` exactly. */
export function formatEditableAmount(amount: number | null): string {
  if (amount === null) {
    return '';
  }
  const displayText = formatAmount(amount);
  return evaluateNumeral(displayText) === amount ? displayText : String(amount);
}
