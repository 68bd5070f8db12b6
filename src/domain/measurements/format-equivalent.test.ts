import { buildIngredient } from '@test/builders';

import { formatEquivalent } from './format-equivalent';
import type { Unit, UnitSystem } from './unit';

const banana = buildIngredient('banana', { gramsPerPiece: 120, pieceNames: ['banana', 'bananas'] });
const sugar = buildIngredient('sugar', { gramsPerCup: 200 });

test.each<[number, Unit, UnitSystem, string]>([
  [0.75, 'oz', 'metric', '22 ml'],
  [1, 'cup', 'metric', '235 ml'],
  [120, 'ml', 'us', '½ cup'],
  [1200, 'ml', 'us', '5 cups'],
  [8, 'tbsp', 'us', '½ cup'],
  [6, 'tsp', 'metric', '2 tbsp'],
  [8, 'dash', 'metric', '1½ tsp'],
])('gives %d %s in %s mode the equivalent %s', (amount, unit, unitSystem, expected) => {
  expect(formatEquivalent({ amount, unit }, unitSystem, undefined)).toBe(expected);
});

test.each<[number, Unit, UnitSystem]>([
  [240, 'ml', 'metric'],
  [60, 'ml', 'us'],
  [2, 'cup', 'us'],
  [2, 'tsp', 'metric'],
  [8, 'slice', 'us'],
])(
  'gives %d %s, which is easy to measure in %s mode, no equivalent',
  (amount, unit, unitSystem) => {
    expect(formatEquivalent({ amount, unit }, unitSystem, undefined)).toBeNull();
  },
);

test.each([
  [60, '½ banana'],
  [130, '1 banana'],
  [180, '1½ bananas'],
  [640, '5 bananas'],
])('counts %d g of an ingredient with gramsPerPiece as %s', (amount, expected) => {
  expect(formatEquivalent({ amount, unit: 'g' }, 'metric', banana)).toBe(expected);
});

test.each([
  [4, '1 tsp'],
  [25, '2 tbsp'],
  [100, '½ cup'],
  [450, '2¼ cups'],
])('measures %d g of an ingredient with gramsPerCup as %s', (amount, expected) => {
  expect(formatEquivalent({ amount, unit: 'g' }, 'us', sugar)).toBe(expected);
});

test('gives the weight of an unknown ingredient no equivalent', () => {
  expect(formatEquivalent({ amount: 240, unit: 'g' }, 'us', undefined)).toBeNull();
});

test.each([banana, sugar])('omits an equivalent of $name that rounds to 0', (ingredient) => {
  expect(formatEquivalent({ amount: 0.1, unit: 'g' }, 'us', ingredient)).toBeNull();
});
