import type { Recipe } from '@domain/recipes/recipe';
import { buildBuiltInRecipe } from '@test/builders';
import {
  buildDrink,
  buildIndex,
  buildIngredientQuery,
  buildNameQuery,
} from '@test/search-fixtures';

import { createMatchDescriber, type MatchDescription } from './describe-match';
import type { SearchQuery } from './search-query';

const cubaLibre = buildBuiltInRecipe({ name: 'Cuba Libre', aliases: ['Cubata', 'Rum and Coke'] });
const smash = buildDrink('Smash', 'Bourbon', 'Sugar', 'Lime juice', 'Ice');

function describeMatch(recipe: Recipe, query: SearchQuery): MatchDescription | undefined {
  const { catalog, entries } = buildIndex(recipe);
  return entries.map(createMatchDescriber(catalog, query))[0];
}

test('highlights the name and gives no alias when the name matches', () => {
  expect(describeMatch(cubaLibre, buildNameQuery('cuba'))).toMatchObject({
    name: { text: 'Cuba Libre', ranges: [{ start: 0, end: 4 }] },
    alias: null,
  });
});

test('gives the alias that matched', () => {
  const description = describeMatch(cubaLibre, buildNameQuery('coke'));

  expect(description?.alias).toEqual({ text: 'Rum and Coke', ranges: [{ start: 8, end: 12 }] });
});

test('lists matched ingredients first, with the matched word highlighted', () => {
  expect(describeMatch(smash, buildIngredientQuery(['limes']))?.ingredients).toEqual([
    { text: 'Lime juice', ranges: [{ start: 0, end: 4 }] },
    { text: 'Bourbon', ranges: [] },
    { text: 'Sugar', ranges: [] },
    { text: 'Ice', ranges: [] },
  ]);
});

test('highlights the whole name of a more specific kind', () => {
  const description = describeMatch(smash, buildIngredientQuery(['whiskey']));

  expect(description?.ingredients[0]).toEqual({ text: 'Bourbon', ranges: [{ start: 0, end: 7 }] });
});

test.each([
  [['whiskey', 'lime'], 2],
  [[], null],
])('counts the extra lines for the chips %j', (chips, expectedCount) => {
  expect(describeMatch(smash, buildIngredientQuery(chips))?.extraCount).toBe(expectedCount);
});
