import { buildCollection } from '@test/builders';

import { validateCollectionName } from './collection-name';

const otherCollections = [buildCollection({ name: 'Café drinks' })];

test.each(['a', ` ${'a'.repeat(40)} `, 'Café', '夏の飲み物'])('accepts the name %j', (name) => {
  expect(validateCollectionName(name, otherCollections)).toBeUndefined();
});

test.each([
  ['', 'Give the collection a name.'],
  ['  ', 'Give the collection a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ['Café drinks', 'You already have a collection called “Café drinks”.'],
  [' CAFE  drinks ', 'You already have a collection called “Café drinks”.'],
])('rejects the name %j', (name, expectedMessage) => {
  expect(validateCollectionName(name, otherCollections)).toBe(expectedMessage);
});
