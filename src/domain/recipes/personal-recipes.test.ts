import { updateRecipeIndex } from '@domain/search/recipe-index';
import { buildBuiltInRecipe, buildPersonalRecipe, buildRecipeContent } from '@test/builders';
import { buildIndex } from '@test/search-fixtures';

import {
  createPersonalRecipe,
  editPersonalRecipe,
  listPersonalRecipes,
  searchPersonalRecipes,
} from './personal-recipes';

const CURRENT_TIMESTAMP = '2026-07-01T09:00:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(CURRENT_TIMESTAMP) });
});

test('creates a recipe without the fields that only built-in recipes have', () => {
  expect(createPersonalRecipe('copy', buildBuiltInRecipe())).toEqual({
    ...buildRecipeContent(),
    id: 'copy',
    photos: [],
    notes: '',
    collectionIds: [],
    isSample: false,
    originId: null,
    createdAt: CURRENT_TIMESTAMP,
    updatedAt: CURRENT_TIMESTAMP,
  });
});

describe('an edit', () => {
  test('changes only the given fields and updatedAt', () => {
    const recipe = buildPersonalRecipe({ originId: 'limeade' });

    expect(editPersonalRecipe(recipe, { name: 'Cooler' })).toEqual({
      ...recipe,
      name: 'Cooler',
      updatedAt: CURRENT_TIMESTAMP,
    });
  });

  test('clears isSample', () => {
    expect(editPersonalRecipe(buildPersonalRecipe({ isSample: true }), {}).isSample).toBe(false);
  });

  test('increases updatedAt after the clock was set back', () => {
    const recipe = buildPersonalRecipe({ updatedAt: '2030-01-01T00:00:00.000Z' });

    expect(editPersonalRecipe(recipe, {}).updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });
});

describe('the list', () => {
  const punch = buildPersonalRecipe({
    name: 'Äpfelpunsch',
    updatedAt: '2026-06-01T13:00:00+02:00',
  });
  const bellini = buildPersonalRecipe({ name: 'bellini', updatedAt: '2026-06-01T12:00:00Z' });
  const zombie = buildPersonalRecipe({ name: 'Zombie', updatedAt: '2026-06-01T12:00:00Z' });
  const index = buildIndex(zombie, buildBuiltInRecipe({ name: 'Bellini' }), bellini, punch);

  test('holds the personal recipes A-Z, ignoring case and accents', () => {
    expect(listPersonalRecipes(index, 'name')).toEqual([punch, bellini, zombie]);
  });

  test('sorts by the latest update, and ties A-Z', () => {
    expect(listPersonalRecipes(index, 'updated')).toEqual([bellini, zombie, punch]);
  });

  test('moves an edited recipe to the top', () => {
    const editedPunch = { ...punch, updatedAt: '2026-06-02T12:00:00Z' };

    const nextIndex = updateRecipeIndex(index, [editedPunch], []);

    expect(listPersonalRecipes(nextIndex, 'updated')).toEqual([editedPunch, bellini, zombie]);
  });

  test('keeps the position of a recipe that is saved without an edit', () => {
    const nextIndex = updateRecipeIndex(index, [{ ...zombie }], []);

    expect(listPersonalRecipes(nextIndex, 'updated')).toEqual([bellini, zombie, punch]);
  });

  test('filters by name', () => {
    expect(searchPersonalRecipes(index, 'BELL')).toEqual([bellini]);
  });
});
