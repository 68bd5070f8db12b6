import fc from 'fast-check';

import { ingredientLineSchema } from '@domain/recipes/recipe';

import { parseIngredientLine } from './parse-ingredient-line';

const NAME_ONLY = { amount: null, unit: 'piece', note: '', isOptional: false };

describe('amounts and units', () => {
  test.each([
    '45 ml gin',
    '45ml gin',
    '45 ML of gin.',
    '45 millilitres gin',
    '４５\u00a0ml  gin',
    '**45 ml** gin',
    '45 ml - gin',
    'Gin 45 ml',
    'Gin: 45ml',
    'Gin - 45 ml',
    'Gin....45ml',
    'Gin (45 ml)',
    'Gin\t45\tml',
    '45\tml\tGin',
    '• 45 ml gin',
    '- [x] 45 ml gin',
    '1. 45 ml gin',
  ])('reads %j as 45 ml of gin', (text) => {
    expect(parseIngredientLine(text)).toEqual({
      ...NAME_ONLY,
      name: 'Gin',
      amount: 45,
      unit: 'ml',
    });
  });

  test.each([
    ['3/4oz lime juice', 0.75, 'oz', 'Lime juice'],
    ['1-1/2 fl. oz. rum', 1.5, 'oz', 'Rum'],
    ['4,5cl gin', 4.5, 'cl', 'Gin'],
    ['1/3 cup sugar', 1 / 3, 'cup', 'Sugar'],
    ['one and a half cups milk', 1.5, 'cup', 'Milk'],
    ['1 T honey', 1, 'tbsp', 'Honey'],
    ['1 t honey', 1, 'tsp', 'Honey'],
    ['2 dashes bitters', 2, 'dash', 'Bitters'],
    ['Dash of bitters', 1, 'dash', 'Bitters'],
    ['2 slices orange', 2, 'slice', 'Orange'],
    ['6 limes', 6, 'piece', 'Limes'],
    ['limes 6', 6, 'piece', 'Limes'],
    ['lime x6', 6, 'piece', 'Lime'],
    ['half a lime', 0.5, 'piece', 'Lime'],
    ['100 paper straws', 100, 'piece', 'Paper straws'],
    ['4 cloves', 4, 'piece', 'Cloves'],
    ['2 large, ripe bananas', 2, 'piece', 'Large, ripe bananas'],
    ['2 l soda water', 2000, 'ml', 'Soda water'],
    ['1,1 dl cream', 110, 'ml', 'Cream'],
    ['0,5 kg ice', 500, 'g', 'Ice'],
    ['1 quart cider', 4, 'cup', 'Cider'],
    ['a dozen eggs', 12, 'piece', 'Eggs'],
    ['sugar to taste', null, 'to_taste', 'Sugar'],
  ])('reads %j as %j %s', (text, amount, unit, name) => {
    expect(parseIngredientLine(text)).toEqual({ ...NAME_ONLY, name, amount, unit });
  });
});

describe('notes', () => {
  test.each([
    ['2-3 dashes bitters', 'Bitters', '2-3 dashes'],
    ['1/2 to 3/4 oz syrup', 'Syrup', '1/2 to 3/4 oz'],
    ['1 oz - 2 oz gin', 'Gin', '1 oz - 2 oz'],
    ['5/6 mint leaves', 'Mint leaves', '5/6'],
    ['a few mint leaves', 'Mint leaves', 'a few'],
    ['a pinch of salt', 'Salt', 'a pinch'],
    ['Salt a pinch', 'Salt', 'a pinch'],
    ['2 parts gin', 'Gin', '2 parts'],
    ['splash of soda', 'Soda', 'splash'],
    ['1 pint milk', 'Milk', '1 pint'],
    ['1,000 ml water', 'Water', '1,000 ml'],
    ['1/0 oz gin', 'Gin', '1/0 oz'],
    ['20 l water', 'Water', '20 l'],
  ])('moves the measure of %j to the note', (text, name, note) => {
    expect(parseIngredientLine(text)).toMatchObject({ name, amount: null, note });
  });

  test.each([
    ['1 lime, halved', 1, 'Lime', 'halved'],
    ['1 lime cut into wedges', 1, 'Lime', 'cut into wedges'],
    ['Juice of 2 limes', 2, 'Limes', 'juice'],
    ['2 sprigs mint', 2, 'Mint', 'sprigs'],
    ['about 2 heaped tsp cocoa', 2, 'Cocoa', 'about heaped'],
    ['60 ml (2 oz) gin', 60, 'Gin', '2 oz'],
    ['60ml/2oz gin', 60, 'Gin', '2oz'],
    ['15 ml syrup (2:1)', 15, 'Syrup', '2:1'],
    ['2 750 ml bottles of wine', 2, 'Wine', '750 ml bottles'],
    ['1 cup, plus 2 tbsp sugar', 1, 'Sugar', 'plus 2 tbsp'],
    ['1 tbsp rum or 1 tsp vanilla', 1, 'Rum', 'or 1 tsp vanilla'],
    ['1 lime, plus a wedge, for garnish', 1, 'Lime', 'plus a wedge, for garnish'],
    ['1 oz rum ((dark))', 1, 'Rum', 'dark'],
    ['1 oz rum (dark (aged) or gold)', 1, 'Rum', 'dark (aged) or gold'],
    ['1 tsp sugar, to taste', 1, 'Sugar', 'to taste'],
    ['1 cup berries plus more for garnish', 1, 'Berries', 'plus more for garnish'],
  ])('keeps the amount of %j and notes the remaining words', (text, amount, name, note) => {
    expect(parseIngredientLine(text)).toMatchObject({ name, amount, note, isOptional: false });
  });

  test.each([
    ['1 cherry (optional)', ''],
    ['Optional: 1 cherry', ''],
    ['1 cherry for garnish', 'for garnish'],
    ['Garnish with a cherry', 'for garnish'],
    ['1 cherry, if desired', 'if desired'],
  ])('marks %j as optional', (text, note) => {
    const expected = { name: 'Cherry', amount: 1, unit: 'piece', note, isOptional: true };

    expect(parseIngredientLine(text)).toEqual(expected);
  });
});

describe.each([
  'Milk',
  '7UP',
  '7 Up',
  '151 rum',
  'Bacardi 151',
  'Licor 43',
  '100% agave tequila',
  '2% milk',
  '12 year Scotch',
  'Half-and-half',
  'Half and half',
  'Five spice powder',
  'A&W root beer',
  "Pimm's No. 1 Cup",
  'Mint sprig',
  '抹茶',
])('the name %j', (name) => {
  test('is unchanged without a measure', () => {
    expect(parseIngredientLine(name)).toEqual({ ...NAME_ONLY, name });
  });

  test.each([`1/2 oz ${name}`, `${name} 1/2 oz`])('is unchanged in %j', (text) => {
    expect(parseIngredientLine(text)).toEqual({ ...NAME_ONLY, name, amount: 0.5, unit: 'oz' });
  });
});

test.each(['2 oz', '-', '()'])('uses all of %j as the name when it names nothing', (text) => {
  expect(parseIngredientLine(text)).toEqual({ ...NAME_ONLY, name: text });
});

test('returns a schema-valid line for any non-blank text', () => {
  const tokens = '1 0 ½ 99999 . , / - ( ) : x a of to oz kg pinch gin optional \t \u200b'.split(
    ' ',
  );
  const texts = fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...tokens),
        fc.constant(' '),
        fc.string({ unit: 'binary', maxLength: 1 }),
      ),
    })
    .filter((text) => text.trim() !== '');

  fc.assert(
    fc.property(texts, (text) => {
      expect(ingredientLineSchema.safeParse(parseIngredientLine(text)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 3000 },
  );
});
