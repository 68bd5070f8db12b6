interface Fraction {
  value: number;
  symbol: string;
}

const FRACTIONS: readonly Fraction[] = [
  { value: 0, symbol: '' },
  { value: 1 / 4, symbol: '¼' },
  { value: 1 / 3, symbol: '⅓' },
  { value: 1 / 2, symbol: '½' },
  { value: 2 / 3, symbol: '⅔' },
  { value: 3 / 4, symbol: '¾' },
  { value: 1, symbol: '' },
];
const FRACTIONS_BELOW_ONE: readonly Fraction[] = [...FRACTIONS, { value: 1 / 8, symbol: '⅛' }];

/** Both the absolute and the relative distance within which an amount counts as a fraction. */
const TOLERANCE = 0.03;
const FLOATING_POINT_MARGIN = 1e-9;

function findNearestFraction(amount: number): { value: number; text: string } {
  const integerPart = Math.floor(amount);
  const remainder = amount - integerPart;
  const fraction = (integerPart === 0 ? FRACTIONS_BELOW_ONE : FRACTIONS).reduce((nearest, next) =>
    Math.abs(next.value - remainder) < Math.abs(nearest.value - remainder) ? next : nearest,
  );
  const value = integerPart + fraction.value;
  const integerText = value > 0 && value < 1 ? '' : String(Math.floor(value));
  return { value, text: integerText + fraction.symbol };
}

/** Returns the integer or kitchen fraction nearest to `amount`. */
export function roundToFraction(amount: number): number {
  return findNearestFraction(amount).value;
}

/** Returns `amount` as a kitchen fraction when it is close to one, or with up to 2 decimals. */
export function formatAmount(amount: number): string {
  const fraction = findNearestFraction(amount);
  const maxDistance = TOLERANCE * Math.min(1, fraction.value) * (1 + FLOATING_POINT_MARGIN);
  if (Math.abs(amount - fraction.value) <= maxDistance) {
    return fraction.text;
  }
  const roundedAmount = Math.round(amount * 100 + FLOATING_POINT_MARGIN) / 100;
  return roundedAmount === 0 ? '<0.01' : String(roundedAmount);
}
