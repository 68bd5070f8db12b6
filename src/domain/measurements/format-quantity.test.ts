import { formatQuantity } from './format-quantity';
import type { Unit } from './unit';

test('converts at 29.5735 ml per oz in US mode', () => {
  expect(formatQuantity({ amount: 2957.35, unit: 'ml' }, 'us')).toBe('100 oz');
});

test.each<Unit>(['oz', 'tsp', 'tbsp', 'cup', 'dash', 'slice', 'g'])(
  'keeps the written unit %s in US mode',
  (unit) => {
    expect(formatQuantity({ amount: 1, unit }, 'us')).toBe(`1 ${unit}`);
  },
);

test.each<[number, Unit, string]>([
  [0.5, 'cup', '½ cup'],
  [1.02, 'cup', '1 cup'],
  [1.25, 'cup', '1¼ cups'],
  [0, 'dash', '0 dashes'],
  [3, 'slice', '3 slices'],
  [2, 'tbsp', '2 tbsp'],
])('pluralizes %d %s by the displayed amount', (amount, unit, expected) => {
  expect(formatQuantity({ amount, unit }, 'metric')).toBe(expected);
});
