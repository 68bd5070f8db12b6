import type { Unit } from '@domain/measurements/unit';

import { addQuantity, formatShoppingQuantities } from './shopping-quantities';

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
