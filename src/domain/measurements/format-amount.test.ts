import { formatAmount } from './format-amount';

test.each([
  [0, '0'],
  [1200, '1200'],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [22.5, '22½'],
])('formats the exact amount %d as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [0.33, '⅓'],
  [0.515, '½'],
  [0.97, '1'],
  [1.03, '1'],
  [1.47, '1½'],
  [2.97, '3'],
  [40.53, '40½'],
])('rounds %d, which is within 0.03 and 3%% of a fraction, to %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [1.031, '1.03'],
  [2.96, '2.96'],
  [40.54, '40.54'],
])('formats %d, which is more than 0.03 from a fraction, as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [0.1, '0.1'],
  [0.27, '0.27'],
  [0.52, '0.52'],
])('formats %d, which is more than 3%% from a fraction, as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test('does not use ⅛ above 1', () => {
  expect(formatAmount(1.125)).toBe('1.13');
});

test.each([
  [1.1, '1.1'],
  [0.1 * 3, '0.3'],
  [1.155, '1.16'],
  [8.1153, '8.12'],
])('rounds %d to at most 2 decimals, without trailing zeros', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [0.02, '0.02'],
  [0.005, '0.01'],
  [0.004, '<0.01'],
])('formats the positive amount %d as %s instead of 0', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});
