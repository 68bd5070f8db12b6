import { buildBuiltInRecipe, buildPersonalRecipe } from '@test/builders';
import {
  buildDrink,
  buildIndex,
  buildIngredientQuery,
  buildNameQuery,
  getRecipeNames,
} from '@test/search-fixtures';

import type { RecipeFilters } from './recipe-filters';
import type { RecipeIndex } from './recipe-index';
import type { SearchQuery } from './search-query';
import { searchRecipes } from './search-recipes';

function searchNames(index: RecipeIndex, query: SearchQuery): string[] {
  return getRecipeNames(searchRecipes(index, query).entries);
}

function matchesLine(query: SearchQuery, lineName: string): boolean {
  return searchRecipes(buildIndex(buildDrink('Drink', lineName)), query).totalCount === 1;
}

describe('ingredient mode', () => {
  test.each([
    ['gin', 'London dry gin'],
    ['gin', 'rhubarb gin'],
    ['whiskey', 'bourbon'],
    ['whisky', 'Islay malt'],
    ['whiskey', "Dad's best bourbon"],
    ['club soda', 'soda water'],
    ['soda water', 'Lemon club soda'],
    ['lime', 'lime juice'],
    ['limes', 'juice of 1 lime'],
    ['mint', 'fresh mint leaves'],
    ['fresh mint', 'mint syrup'],
    ['berry', 'strawberries'],
  ])('the chip %j matches %j', (chip, lineName) => {
    expect(matchesLine(buildIngredientQuery([chip]), lineName)).toBe(true);
  });

  test.each([
    ['gin', 'ginger beer'],
    ['ice', 'lime juice'],
    ['bourbon', 'whiskey'],
    ['whiskey', 'Scotch bonnet'],
    ['(', 'lime juice'],
  ])('the chip %j does not match %j', (chip, lineName) => {
    expect(matchesLine(buildIngredientQuery([chip]), lineName)).toBe(false);
  });

  test.each([
    ['lime', 'limes'],
    ['berry', 'berries'],
    ['leaf', 'leaves'],
    ['cookie', 'cookies'],
  ])('matches %s and %s in both directions', (singular, plural) => {
    expect(matchesLine(buildIngredientQuery([], singular), plural)).toBe(true);
    expect(matchesLine(buildIngredientQuery([], plural), singular)).toBe(true);
  });

  test('matches the text in the field by substring', () => {
    expect(matchesLine(buildIngredientQuery([], 'gin'), 'ginger beer')).toBe(true);
  });

  test('does not read an unfinished word as a plural', () => {
    expect(matchesLine(buildIngredientQuery([], 'whis'), 'white rum')).toBe(false);
  });

  test('requires every chip and the text in the field', () => {
    const index = buildIndex(
      buildDrink('Mojito', 'rum', 'mint', 'lime juice'),
      buildDrink('Southside', 'gin', 'mint', 'lime juice'),
      buildDrink('Daiquiri', 'rum', 'lime juice'),
    );

    expect(searchNames(index, buildIngredientQuery(['mint', 'lime'], 'ru'))).toEqual(['Mojito']);
  });

  test('orders by fewest unmatched lines, then A-Z', () => {
    const index = buildIndex(
      buildDrink('Daiquiri', 'rum', 'lime juice', 'ice'),
      buildDrink('Limeade', 'lime juice', 'limes', 'sugar'),
      buildDrink('Gimlet', 'gin', 'lime juice'),
    );

    expect(searchNames(index, buildIngredientQuery(['lime']))).toEqual([
      'Gimlet',
      'Limeade',
      'Daiquiri',
    ]);
  });
});

describe('filters', () => {
  const index = buildIndex(
    buildBuiltInRecipe({ name: 'Hot Toddy', category: 'tea', alcoholic: true }),
    buildBuiltInRecipe({ name: 'Latte', category: 'coffee' }),
    buildPersonalRecipe({ name: 'My Chai', category: 'tea', tags: ['Spiced'] }),
  );

  test.each<[Partial<RecipeFilters>, string[]]>([
    [{}, []],
    [{ category: 'tea' }, ['Hot Toddy', 'My Chai']],
    [{ alcoholic: true }, ['Hot Toddy']],
    [{ alcoholic: false }, ['Latte', 'My Chai']],
    [{ source: 'builtin' }, ['Hot Toddy', 'Latte']],
    [{ source: 'personal' }, ['My Chai']],
    [{ tag: 'Spiced' }, ['My Chai']],
    [{ category: 'tea', alcoholic: false }, ['My Chai']],
  ])('an empty query with %j lists %j', (filters, expectedNames) => {
    expect(searchNames(index, buildNameQuery('', filters))).toEqual(expectedNames);
  });

  test('counts the matches that the filters exclude', () => {
    const result = searchRecipes(index, buildNameQuery('latte', { category: 'tea' }));

    expect(result).toEqual({ entries: [], totalCount: 0, unfilteredCount: 1 });
  });
});

describe('result limit', () => {
  const index = buildIndex(
    ...Array.from({ length: 429 }, () => buildBuiltInRecipe({ name: 'Apple Punch' })),
    buildBuiltInRecipe({ name: 'Punch' }),
    buildPersonalRecipe({ name: 'Zesty Punch' }),
  );

  test('returns the first 200 and the total count', () => {
    const { entries, totalCount } = searchRecipes(index, buildNameQuery('punch'));

    expect([entries.length, totalCount]).toEqual([200, 431]);
  });

  test('ranks before limiting', () => {
    expect(searchNames(index, buildNameQuery('punch'))[0]).toBe('Punch');
  });

  test('filters before limiting', () => {
    expect(searchNames(index, buildNameQuery('punch', { source: 'personal' }))).toEqual([
      'Zesty Punch',
    ]);
  });
});
