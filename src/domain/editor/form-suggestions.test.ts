import { buildIngredientLines, buildPersonalRecipe } from '@test/builders';
import { TEST_CATALOG } from '@test/library-fixtures';
import { buildIndex } from '@test/search-fixtures';

import {
  appendFraction,
  hasNewAlcoholicIngredient,
  suggestGlasses,
  suggestIngredientNames,
  suggestTags,
} from './form-suggestions';
import { convertLineToRow } from './form-values';

test('suggests catalog ingredients with a capital letter', () => {
  expect(suggestIngredientNames(buildIndex(), 'lemo')).toEqual(['Lemon', 'Lemon juice']);
});

test('suggests an ingredient that only a personal recipe names', () => {
  const index = buildIndex(
    buildPersonalRecipe({ ingredients: buildIngredientLines('Quince jam') }),
  );

  expect(suggestIngredientNames(index, 'quin')).toEqual(['Quince jam']);
});

test('suggests glasses with the best match first', () => {
  expect(suggestGlasses('mug')).toEqual(['Mug', 'Copper mug', 'Tiki mug', 'Glass mug']);
});

test('limits the suggestions for a blank field to 12', () => {
  expect(suggestGlasses('')).toHaveLength(12);
});

test('does not suggest a tag that the recipe has', () => {
  expect(suggestTags('spic', ['Spiced'])).toEqual(['Spicy']);
});

test.each([
  ['', '½'],
  ['0', '½'],
  ['3/4', '½'],
  [' 12 ', '12½'],
  ['2¼', '2½'],
  ['2.25', '2½'],
  ['2,25', '2½'],
  ['2 1/4', '2½'],
])('appending ½ to the amount %j gives %j', (amountText, expectedText) => {
  expect(appendFraction(amountText, '½')).toBe(expectedText);
});

test.each([
  { names: ['Lime', 'Gin'], initialNames: ['Lime'], expected: true },
  { names: ['Gin', 'Rum'], initialNames: ['Gin'], expected: true },
  { names: ['Gin', 'Lime'], initialNames: ['Gin'], expected: false },
  { names: ['Ginger'], initialNames: [], expected: false },
])(
  'hasNewAlcoholicIngredient is $expected for $names after $initialNames',
  ({ names, initialNames, expected }) => {
    const rows = buildIngredientLines(...names).map(convertLineToRow);

    expect(hasNewAlcoholicIngredient(TEST_CATALOG, rows, initialNames)).toBe(expected);
  },
);
