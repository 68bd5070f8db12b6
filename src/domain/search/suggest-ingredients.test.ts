import { buildDrink, buildIndex, buildIngredientQuery } from '@test/search-fixtures';

import { suggestIngredients } from './suggest-ingredients';

const index = buildIndex(
  buildDrink('Mojito', 'rum', 'mint', 'lime juice', 'ice'),
  buildDrink('Daiquiri', 'Rum', 'lime juice', 'sugar', 'ice'),
  buildDrink('Mule', 'rum', 'ginger beer', 'Yuzu cordial'),
);

test.each([
  ['gin', ['gin', 'ginger beer', 'ginger']],
  ['limes', ['lime', 'lime juice', 'key lime']],
  ['berry', ['strawberries']],
  ['club', ['soda water']],
  ['fresh mint leaves', ['mint']],
  ['yuz', ['Yuzu cordial']],
  ['burbon', ['bourbon']],
  ['zzqx', []],
  ['(', []],
])('completes %j to %j', (text, expectedNames) => {
  expect(suggestIngredients(index, buildIngredientQuery([], text), 3)).toEqual(expectedNames);
});

test('does not complete to an existing chip', () => {
  expect(suggestIngredients(index, buildIngredientQuery(['club soda'], 'soda'), 3)).toEqual([]);
});

test('suggests the companions of the chips by frequency, without ice', () => {
  expect(suggestIngredients(index, buildIngredientQuery(['lime']), 9)).toEqual([
    'rum',
    'mint',
    'sugar',
  ]);
});

test('suggests the most frequent ingredients for an empty query', () => {
  expect(suggestIngredients(index, buildIngredientQuery([]), 2)).toEqual(['rum', 'lime juice']);
});
