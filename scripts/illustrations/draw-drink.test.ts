import { GLASSES, type Glass } from '@domain/recipes/glass';

import { drawDrink } from './draw-drink';
import { createDrink, type IllustrationSpecInput } from './drink';
import { illustrationSpecSchema } from '../library/illustration-spec';
import { serializeDrawing } from './graphics/svg';

type SpecOverrides = Partial<IllustrationSpecInput>;

const { shape } = illustrationSpecSchema;

/** Each list starts with a drink that lacks the field, if the field is optional. */
const VARIANTS_BY_FIELD: Record<string, SpecOverrides[]> = {
  texture: shape.texture.options.map((texture) => ({ texture })),
  ice: [{}, ...shape.ice.unwrap().options.map((ice) => ({ ice }))],
  topping: [{}, ...shape.topping.unwrap().options.map((topping) => ({ topping }))],
  dusting: [{}, ...shape.dusting.unwrap().options.map((dusting) => ({ dusting }))],
  drizzle: [{}, ...shape.drizzle.unwrap().options.map((drizzle) => ({ drizzle }))],
  rim: [{}, ...shape.rim.unwrap().options.map((rim) => ({ rim }))],
  garnishes: [
    {},
    ...shape.garnishes.unwrap().element.options.map((value) => ({ garnishes: [value] })),
  ],
  inclusions: [
    {},
    ...shape.inclusions.unwrap().element.options.map((value) => ({ inclusions: [value] })),
  ],
  effects: [{}, ...shape.effects.unwrap().element.options.map((value) => ({ effects: [value] }))],
  isLayered: [false, true].map((isLayered) => ({ isLayered, colors: ['#F5A623', '#B8161D'] })),
};

function drawMarkup(overrides: SpecOverrides, glass: Glass = 'Rocks', id = 'test-drink'): string {
  const drink = createDrink(id, 'cocktail', glass, {
    colors: ['#E8452B'],
    texture: 'clear',
    ...overrides,
  });
  return serializeDrawing(drawDrink(drink));
}

test('draws the same markup for the same recipe', () => {
  const spec: SpecOverrides = { ice: 'cubed', inclusions: ['mint'], effects: ['bubbles'] };

  expect(drawMarkup(spec)).toBe(drawMarkup(spec));
});

test.each<Glass>(['Martini', 'Copper mug', 'Teacup'])(
  'draws different markup for two ids with the same spec in a %s',
  (glass) => {
    expect(drawMarkup({}, glass, 'first-id')).not.toBe(drawMarkup({}, glass, 'second-id'));
  },
);

test('draws each glass differently', () => {
  const markups = GLASSES.map((glass) => drawMarkup({}, glass));

  expect(new Set(markups).size).toBe(GLASSES.length);
});

test.each(Object.entries(VARIANTS_BY_FIELD))(
  'draws each value of %s differently',
  (_, variants) => {
    const markups = variants.map((overrides) => drawMarkup(overrides));

    expect(new Set(markups).size).toBe(variants.length);
  },
);

test.each(shape.topping.unwrap().options)('paints %s in toppingColor', (topping) => {
  expect(drawMarkup({ topping, toppingColor: '#88BB55' })).not.toBe(drawMarkup({ topping }));
});

test('draws each glaze differently', () => {
  const glazes = shape.glaze.unwrap().options;

  const markups = glazes.map((glaze) => drawMarkup({ glaze, colors: ['#FFFFFF'] }, 'Mug'));

  expect(new Set(markups).size).toBe(glazes.length);
});

test.each([
  { category: 'healthy', glass: 'Tumbler', isOutlined: true },
  { category: 'cocktail', glass: 'Tumbler', isOutlined: false },
  { category: 'healthy', glass: 'Mug', isOutlined: false },
] as const)(
  'outlines an orange $category drink in a $glass: $isOutlined',
  ({ category, glass, isOutlined }) => {
    const drink = createDrink('test-drink', category, glass, {
      colors: ['#F9A12B'],
      texture: 'cloudy',
    });

    const markup = serializeDrawing(drawDrink(drink));

    expect(markup.includes('result="outline"')).toBe(isOutlined);
  },
);

test('hides the lower layers of a drink in an opaque vessel', () => {
  const layeredMarkup = drawMarkup(
    { colors: ['#E8452B', '#2A150B'], isLayered: true },
    'Copper mug',
  );

  expect(layeredMarkup).toBe(drawMarkup({ colors: ['#E8452B'] }, 'Copper mug'));
});

test.each(GLASSES)('writes only finite coordinates for a fully garnished %s', (glass) => {
  const markup = drawMarkup(
    {
      ice: 'cubed',
      rim: 'salt',
      drizzle: 'berry',
      garnishes: ['pineapple', 'olive', 'celery'],
      inclusions: ['orange', 'tapioca'],
      effects: ['straw', 'bubbles'],
    },
    glass,
  );

  expect(markup).not.toMatch(/NaN|Infinity|undefined/);
});
