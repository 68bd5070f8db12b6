import fc from 'fast-check';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';

import { formatEditableAmount, InvalidAmountError, parseAmount } from './parse-amount';

describe('parseAmount', () => {
  test.each([
    '1.5',
    '1,5',
    ' 1.5 ',
    '1.50',
    '1 1/2',
    '1  1 / 2',
    '1-1/2',
    '1–½',
    '1½',
    '1 ½',
    '3/2',
    '1 1⁄2',
    '1¹⁄₂',
    '1\u00a01/2',
    '\ufeff1.5\u200b',
    '１．５',
    '１ １／２',
    '١٫٥',
  ])('reads %j as 1.5', (text) => {
    expect(parseAmount(text)).toBe(1.5);
  });

  test.each([
    ['0', 0],
    ['0,5', 0.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['2.', 2],
    ['0,333', 0.333],
    ['1/3', 1 / 3],
    ['⅛', 0.125],
    ['1000', 1000],
    ['1\u202f000', 1000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each(['', '  ', '\u00a0'])('returns null for the blank text %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  test.each([
    'abc',
    '-1',
    '-1/2',
    '1/0',
    '0/0',
    '1/',
    '.',
    '1.2.3',
    '1,2,3',
    '2-3',
    '1 2',
    '1e3',
    '1_0',
    '2 oz',
    'Infinity',
  ])('rejects %j as not a number', (text) => {
    expect(() => parseAmount(text)).toThrow(expect.objectContaining({ reason: 'not-a-number' }));
  });

  test('rejects a number too large to represent', () => {
    expect(() => parseAmount('9'.repeat(400))).toThrow(InvalidAmountError);
  });

  test.each([
    ['1,000', [1000, 1]],
    ['1.500', [1500, 1.5]],
    ['2,250', [2250, 2.25]],
    ['11/2', [1.5, 5.5]],
  ])('rejects %j as ambiguous between %j', (text, candidates) => {
    expect(() => parseAmount(text)).toThrow(
      expect.objectContaining({ reason: 'ambiguous', candidates }),
    );
  });
});

describe('formatEditableAmount', () => {
  test.each([
    [null, ''],
    [0, '0'],
    [0.75, '¾'],
    [1 / 3, '⅓'],
    [22.5, '22½'],
    [0.333, '0.333'],
    [0.001, '0.001'],
    [1.125, '1.125'],
    [1000, '1000'],
  ])('writes %j as %j', (amount, expected) => {
    expect(formatEditableAmount(amount)).toBe(expected);
  });

  test('returns text that parses to exactly the same amount', () => {
    const { maxAmount } = RECIPE_LIMITS;
    const ratios = fc
      .tuple(fc.nat(maxAmount), fc.constantFrom(1, 2, 3, 4, 8, 10, 100, 1000))
      .map(([numerator, denominator]) => numerator / denominator);
    const amounts = fc.oneof(ratios, fc.double({ min: 0, max: maxAmount, noNaN: true }));

    fc.assert(
      fc.property(amounts, (amount) => {
        expect(parseAmount(formatEditableAmount(amount))).toBe(amount);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
