import { buildIngredientQuery, buildNameQuery } from '@test/search-fixtures';

import { addChips, setQueryText } from './search-query';

test.each([
  [' mint ', ['lime', 'mint']],
  ['mint, rum', ['lime', 'mint', 'rum']],
  ['抹茶、牛乳', ['lime', '抹茶', '牛乳']],
  ['Limes', ['lime']],
  [' , ', ['lime']],
])('adds %j to the chip lime', (text, expectedChips) => {
  expect(addChips(['lime'], text)).toEqual(expectedChips);
});

test('turns the text before a comma into chips in ingredient mode', () => {
  const query = setQueryText(buildIngredientQuery(['rum']), 'mint, lime, soda ');

  expect(query).toMatchObject({ chips: ['rum', 'mint', 'lime'], text: 'soda ' });
});

test('keeps a comma as text in name mode', () => {
  const query = setQueryText(buildNameQuery(''), 'Lemon, Lime');

  expect(query).toMatchObject({ chips: [], text: 'Lemon, Lime' });
});
