import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import { buildIngredient } from '@test/builders';
import { buildLine } from '@test/library-fixtures';

import { formatIngredientAmount, type AmountOptions } from './format-ingredient-amount';
import type { Unit, UnitSystem } from './unit';

const catalog = createIngredientCatalog([
  buildIngredient('banana', { gramsPerPiece: 120, pieceNames: ['banana', 'bananas'] }),
]);

function buildOptions(overrides: Partial<AmountOptions> = {}): AmountOptions {
  return { baseServings: 1, targetServings: 1, unitSystem: 'metric', catalog, ...overrides };
}

describe.each<[number, Unit, number, number, string, string]>([
  [30, 'ml', 1, 1, '30 ml', '1 oz'],
  [30, 'ml', 1, 3, '90 ml', '3.04 oz'],
  [22.5, 'ml', 1, 1, '22½ ml', '¾ oz'],
  [4.5, 'cl', 1, 1, '4½ cl', '1½ oz'],
  [1.5, 'oz', 1, 2, '3 oz', '3 oz'],
  [900, 'ml', 3, 4, '1200 ml', '40.58 oz'],
  [0.5, 'cup', 1, 3, '1½ cups', '1½ cups'],
  [0.125, 'tsp', 1, 1, '⅛ tsp', '⅛ tsp'],
  [0.1, 'g', 1, 3, '0.3 g', '0.3 g'],
  [1, 'dash', 1, 2, '2 dashes', '2 dashes'],
])(
  '%d %s scaled from %d to %d servings',
  (amount, unit, baseServings, targetServings, metricText, usText) => {
    test.each<[string, UnitSystem]>([
      [metricText, 'metric'],
      [usText, 'us'],
    ])('is %s in %s mode', (expected, unitSystem) => {
      const options = buildOptions({ baseServings, targetServings, unitSystem });

      const formattedAmount = formatIngredientAmount(buildLine('Juice', amount, unit), options);

      expect(formattedAmount).toMatchObject({ text: expected, isNumeric: true });
    });
  },
);

test('leaves the stored line unchanged', () => {
  const line = buildLine('Juice', 30);

  formatIngredientAmount(line, buildOptions({ targetServings: 3, unitSystem: 'us' }));

  expect(line).toEqual(buildLine('Juice', 30));
});

describe('the caption', () => {
  test.each([
    ['about 1 cup', '8.12 oz', buildLine('Milk', 240), 'us'],
    ['about 2 bananas', '240 g', buildLine('Banana', 240, 'g'), 'metric'],
    ['about 60 ml', '2 oz', buildLine('Gin', 2, 'oz'), 'metric'],
  ] as const)('is "%s" under %s', (caption, text, line, unitSystem) => {
    const formattedAmount = formatIngredientAmount(line, buildOptions({ unitSystem }));

    expect(formattedAmount).toMatchObject({ text, caption });
  });

  test('scales with the amount', () => {
    const line = buildLine('Banana', 240, 'g');

    const formattedAmount = formatIngredientAmount(line, buildOptions({ targetServings: 3 }));

    expect(formattedAmount).toMatchObject({ text: '720 g', caption: 'about 6 bananas' });
  });
});

describe('a piece line', () => {
  const line = buildLine('Cherries', 2, 'piece');

  test('shows its count at the servings of the recipe', () => {
    const options = buildOptions({ baseServings: 4, targetServings: 4 });

    expect(formatIngredientAmount(line, options)).toMatchObject({ text: '2', caption: null });
  });

  test.each([
    [1, 3, '2 for 1 serving'],
    [4, 2, '2 for 4 servings'],
  ])(
    'scaled from %d to %d servings shows "adjust to taste" over "%s"',
    (baseServings, targetServings, caption) => {
      const options = buildOptions({ baseServings, targetServings });

      const formattedAmount = formatIngredientAmount(line, options);

      expect(formattedAmount).toEqual({ text: 'adjust to taste', isNumeric: false, caption });
    },
  );
});

test.each([
  [null, 1, 'to taste'],
  [2, 1, 'to taste'],
  [null, 3, 'adjust to taste'],
])('a to_taste line with amount %s at %d servings shows "%s"', (amount, targetServings, text) => {
  const line = buildLine('Salt', amount, 'to_taste');

  const formattedAmount = formatIngredientAmount(line, buildOptions({ targetServings }));

  expect(formattedAmount).toEqual({ text, isNumeric: false, caption: null });
});

test.each([1, 3])('a null amount shows no number at %d servings', (targetServings) => {
  const line = buildLine('Soda water', null);

  const formattedAmount = formatIngredientAmount(line, buildOptions({ targetServings }));

  expect(formattedAmount).toEqual({ text: '', isNumeric: false, caption: null });
});
