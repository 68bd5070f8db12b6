import { buildBuiltInRecipe } from '@test/builders';
import { buildIndex, buildIndexOfNames, getRecipeNames } from '@test/search-fixtures';

import { searchByName } from './name-search';

test.each([
  ['pina', 'Piña Colada'],
  ['PIÑA', 'Pina Colada'],
  ['glogg', 'Gløgg'],
  ['bees knees', "Bee's Knees"],
  ['bee’s', "Bee's Knees"],
  ['island tea', 'Long Island Iced Tea'],
  ['  tea   long-island ', 'Long Island Iced Tea'],
  ['b52', 'B-52'],
  ['b 52', 'B-52'],
  ['gin & tonic', 'Gin and Tonic'],
  ['gin and tonic', 'Gin & Tonic'],
  ['(', 'Punch (big batch)'],
  ['*', 'Five * Fizz'],
  ['\\', 'Half\\Half'],
  ['抹茶', '宇治抹茶ラテ'],
  ['МОРС', 'Клюквенный морс'],
])('finds for %j only %s', (text, name) => {
  const { entries } = buildIndexOfNames(name, 'Zombie');

  expect(getRecipeNames(searchByName(entries, text))).toEqual([name]);
});

test.each(['zzqx', '.*', 'mojito royale'])('finds nothing for %j', (text) => {
  expect(searchByName(buildIndexOfNames('Mojito').entries, text)).toEqual([]);
});

test('orders by exact name, name prefix, word prefix and substring, then A-Z', () => {
  const expectedNames = [
    'Gin',
    'Gin Fizz',
    'Ginger Tea',
    'Apple Ginger',
    'Pink Gin',
    'A Virgin Mary',
  ];
  const { entries } = buildIndexOfNames(...expectedNames);

  expect(getRecipeNames(searchByName(entries, 'gin'))).toEqual(expectedNames);
});

test('finds a recipe by part of an alias', () => {
  const { entries } = buildIndex(
    buildBuiltInRecipe({ name: 'Cuba Libre', aliases: ['Rum and Coke'] }),
  );

  expect(getRecipeNames(searchByName(entries, 'coke'))).toEqual(['Cuba Libre']);
});

test('ranks an exact alias before a name prefix', () => {
  const { entries } = buildIndex(
    buildBuiltInRecipe({ name: 'Chai Latte' }),
    buildBuiltInRecipe({ name: 'Masala Chai', aliases: ['Chai'] }),
  );

  expect(getRecipeNames(searchByName(entries, 'chai'))).toEqual(['Masala Chai', 'Chai Latte']);
});
