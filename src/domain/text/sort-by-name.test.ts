import { buildCollection } from '@test/builders';

import { sortByName } from './sort-by-name';

test('sorts A-Z, ignoring case and accents', () => {
  const collections = ['Winter', 'Été', 'brunch'].map((name) => buildCollection({ name }));

  expect(sortByName(collections).map(({ name }) => name)).toEqual(['brunch', 'Été', 'Winter']);
});
