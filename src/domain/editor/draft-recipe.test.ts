import { buildBuiltInRecipe, buildPersonalRecipe } from '@test/builders';
import { buildIndex } from '@test/search-fixtures';

import { findEditedRecipe, isDuplicateName } from './draft-recipe';

const recipe = buildPersonalRecipe({ name: 'Porch Lemonade' });

describe('findEditedRecipe', () => {
  const recipesById = new Map([[recipe.id, recipe]]);
  const baseRecipe = { id: recipe.id, updatedAt: recipe.updatedAt };

  test('returns the recipe that the editor opened', () => {
    expect(findEditedRecipe(recipesById, baseRecipe)).toBe(recipe);
  });

  test.each([
    ['new', null],
    ['changed', { ...baseRecipe, updatedAt: '2020-01-01T00:00:00.000Z' }],
    ['deleted', { ...baseRecipe, id: 'deleted' }],
  ])('returns undefined for a %s recipe', (_description, otherBaseRecipe) => {
    expect(findEditedRecipe(recipesById, otherBaseRecipe)).toBeUndefined();
  });
});

describe('isDuplicateName', () => {
  const index = buildIndex(recipe, buildBuiltInRecipe({ name: 'Piña Colada' }));

  test.each([
    ['Porch Lemonade', true],
    [' pina  COLADA ', true],
    ['Porch', false],
    ['', false],
  ])('for %j is %s', (name, expected) => {
    expect(isDuplicateName(index, name, undefined)).toBe(expected);
  });

  test('ignores the recipe that is being edited', () => {
    expect(isDuplicateName(index, 'Porch Lemonade', recipe.id)).toBe(false);
  });
});
