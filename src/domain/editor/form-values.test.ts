import { buildIngredientLine } from '@test/builders';

import { appendTags, convertLineToRow, createFormValues } from './form-values';

test.each([
  ['metric', 'ml'],
  ['us', 'oz'],
] as const)('starts a %s form with one blank row in %s', (unitSystem, expectedUnit) => {
  expect(createFormValues(unitSystem).ingredients).toMatchObject([
    { name: '', amount: '', unit: expectedUnit },
  ]);
});

test('prefills the name, the ingredients and the collection', () => {
  const prefill = { name: 'Cooler', ingredientNames: ['mint', 'lime'], collectionId: 'picnic' };

  expect(createFormValues('metric', prefill)).toMatchObject({
    name: 'Cooler',
    ingredients: [{ name: 'Mint' }, { name: 'Lime' }],
    collectionIds: ['picnic'],
  });
});

test.each([
  [1.5, '1½'],
  [0.33, '0.33'],
  [null, ''],
])('shows the stored amount %j as %j', (amount, expectedText) => {
  expect(convertLineToRow(buildIngredientLine({ amount })).amount).toBe(expectedText);
});

test.each([
  ['splits at commas', ' Picnic ,Camping', ['Sour', 'Picnic', 'Camping']],
  ['uses the spelling of a library tag', 'kid friendly', ['Sour', 'Kid-friendly']],
  ['skips a tag that the recipe has', 'SOUR', ['Sour']],
  ['adds a repeated tag once', 'Fête, fete', ['Sour', 'Fête']],
  ['skips blank tags', ' , ', ['Sour']],
])('appendTags %s', (_description, tagText, expectedTags) => {
  expect(appendTags(['Sour'], tagText)).toEqual(expectedTags);
});
