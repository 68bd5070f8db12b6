import { buildIndexOfNames, buildNameQuery } from '@test/search-fixtures';

import { suggestCorrection } from './suggest-correction';

const index = buildIndexOfNames(
  'Frozen Margarita',
  'Long Island Iced Tea',
  'Mai Tai',
  'Margarita',
  'Mojito',
  'Piña Colada',
  'Pineapple Soda',
  'Strawberry Lassi',
  'Strawberry Shake',
  'Thai Tea',
);

test.each([
  ['margerita', 'Margarita'],
  ['mojtio', 'Mojito'],
  ['long iland', 'Long Island Iced Tea'],
  ['mai thai', 'Mai Tai'],
  ['maitai', 'Mai Tai'],
  ['pine colada', 'Piña Colada'],
  ['strawbery', 'strawberry'],
])('corrects %j to %j', (text, expected) => {
  expect(suggestCorrection(index, buildNameQuery(text))).toBe(expected);
});

test.each(['zzqx', 'tex', 'mojito zzqx', 'mojito', ''])('suggests nothing for %j', (text) => {
  expect(suggestCorrection(index, buildNameQuery(text))).toBeNull();
});

test('does not suggest a recipe that the filters exclude', () => {
  expect(suggestCorrection(index, buildNameQuery('margerita', { source: 'personal' }))).toBeNull();
});
