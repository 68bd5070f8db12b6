import { buildBuiltInRecipe } from '@test/builders';

import { pickRandomRecipe } from './random-recipe';

const recipes = ['Bellini', 'Mojito', 'Zombie'].map((name) => buildBuiltInRecipe({ name }));

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [0, 'Bellini'],
  [0.5, 'Mojito'],
  [0.999, 'Zombie'],
])('for the random value %d picks %s', (randomValue, expected) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(pickRandomRecipe(recipes)?.name).toBe(expected);
});

test('skips excludedRecipe', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  expect(pickRandomRecipe(recipes, recipes[0])?.name).toBe('Mojito');
});

test('returns undefined when there is no other recipe', () => {
  const recipe = buildBuiltInRecipe();

  expect(pickRandomRecipe([recipe], recipe)).toBeUndefined();
});
