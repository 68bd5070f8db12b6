import { buildIngredientQuery, buildNameQuery } from '@test/search-fixtures';

import { addRecentSearch, decodeRecentSearch } from './recent-searches';

test('stores a name search as its trimmed text', () => {
  expect(addRecentSearch(['latte'], buildNameQuery(' Mojito '))).toEqual(['Mojito', 'latte']);
});

test('restores an ingredient search with its text as one more chip', () => {
  const searches = addRecentSearch([], buildIngredientQuery(['mint'], 'lime'));

  expect(searches.map(decodeRecentSearch)).toEqual([
    { mode: 'ingredient', text: '', chips: ['mint', 'lime'] },
  ]);
});

test('restores a name search that starts with the ingredient prefix', () => {
  const searches = addRecentSearch([], buildNameQuery('ingredient:x'));

  expect(searches.map(decodeRecentSearch)).toEqual([
    { mode: 'name', text: 'ingredient:x', chips: [] },
  ]);
});

test('moves a repeated search to the top', () => {
  expect(addRecentSearch(['latte', 'piña'], buildNameQuery('Pina'))).toEqual(['Pina', 'latte']);
});

test('treats the same chips in another order as a repeat', () => {
  const searches = addRecentSearch([], buildIngredientQuery(['mint', 'lime']));

  expect(addRecentSearch(searches, buildIngredientQuery(['Limes', 'mint']))).toHaveLength(1);
});

test('keeps the same text once per mode', () => {
  expect(addRecentSearch(['mint'], buildIngredientQuery(['mint']))).toHaveLength(2);
});

test('drops the oldest of 11 searches', () => {
  expect(addRecentSearch([...'abcdefghij'], buildNameQuery('z'))).toEqual([...'zabcdefghi']);
});

test('ignores a blank search', () => {
  expect(addRecentSearch(['latte'], buildNameQuery('  '))).toEqual(['latte']);
});
