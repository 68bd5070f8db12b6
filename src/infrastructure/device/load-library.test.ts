import { loadLibrary } from './load-library';

test('combines the bundled recipe and ingredient files', () => {
  const { updatedAt, recipes, ingredients } = loadLibrary();

  expect(Date.parse(updatedAt)).not.toBeNaN();
  expect(recipes).toContainEqual(expect.objectContaining({ id: 'margarita' }));
  expect(ingredients[0]).toHaveProperty('ingredientCategory');
});
