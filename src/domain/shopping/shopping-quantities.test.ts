import type { Quantity } from '@domain/measurements/format-quantity';
import type { Unit } from '@domain/measurements/unit';
import { buildIngredient } from '@test/builders';

import {
  addQuantity,
  formatShoppingEquivalent,
  formatShoppingQuantities,
} from './shopping-quantities';

test.each<[number, Unit, number, Unit, string]>([
  [30, 'ml', 15, 'ml', '45 ml'],
  [2, 'cl', 4, 'cl', '6 cl'],
  [4.5, 'cl', 15, 'ml', '60 ml'],
  [1, 'oz', 30, 'ml', '59.57 ml'],
  [3, 'tsp', 1, 'tbsp', '2 tbsp'],
  [1, 'cup', 4, 'oz', '1½ cups'],
  [2, 'piece', 120, 'g', '2 + 120 g'],
  [100, 'g', 1, 'cup', '100 g + 1 cup'],
  [0.5, 'piece', 0.5, 'piece', '1'],
  [0.5, 'piece', 0.75, 'piece', '2'],
  [0.5, 'slice', 1, 'slice', '2 slices'],
])('shows %d %s plus %d %s as %s', (amount, unit, addedAmount, addedUnit, expectedText) => {
  const quantities = addQuantity([{ amount, unit }], { amount: addedAmount, unit: addedUnit });

  expect(formatShoppingQuantities(quantities, 'metric')).toBe(expectedText);
});

test('does not round a floating-point error up to another piece', () => {
  expect(formatShoppingQuantities([{ amount: (0.1 + 0.2) * 10, unit: 'piece' }], 'us')).toBe('3');
});

describe('formatShoppingEquivalent', () => {
  const orange = buildIngredient('orange', {
    gramsPerPiece: 130,
    pieceNames: ['orange', 'oranges'],
  });

  test.each<[Quantity[], string | null]>([
    [[{ amount: 1, unit: 'slice' }], 'about 1 orange'],
    [[{ amount: 300, unit: 'g' }], 'about 3 oranges'],
    [
      [
        { amount: 2, unit: 'piece' },
        { amount: 12, unit: 'slice' },
      ],
      'about 4 oranges',
    ],
    [[{ amount: 2, unit: 'piece' }], null],
    [[{ amount: 1, unit: 'cup' }], null],
  ])('counts %j of oranges as %j', (quantities, expectedText) => {
    expect(formatShoppingEquivalent(quantities, 'metric', orange)).toBe(expectedText);
  });

  test('gives cups for a large volume in US units', () => {
    expect(formatShoppingEquivalent([{ amount: 2160, unit: 'ml' }], 'us', undefined)).toBe(
      'about 9 cups',
    );
  });
});
