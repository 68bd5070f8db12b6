import { buildBuiltInRecipe, buildFavorite, buildPersonalRecipe } from '@test/builders';
import { buildIndex } from '@test/search-fixtures';

import { createFavorite, listFavoriteRecipes, replaceFavorite } from './favorite-list';

const builtInRecipe = buildBuiltInRecipe();
const personalRecipe = buildPersonalRecipe();
const builtInFavorite = buildFavorite(builtInRecipe, { addedAt: '2026-06-01T12:00:00.000Z' });
const personalFavorite = buildFavorite(personalRecipe);

describe('createFavorite', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test.each([
    ['builtin', builtInRecipe],
    ['personal', personalRecipe],
  ])('creates a %s favorite at the current time', (kind, recipe) => {
    const addedAt = '2026-07-04T18:30:00.000Z';
    jest.useFakeTimers({ now: new Date(addedAt) });

    expect(createFavorite(recipe)).toEqual({ recipeId: recipe.id, kind, addedAt });
  });
});

describe('replaceFavorite', () => {
  test('adds a new favorite first', () => {
    const favorites = replaceFavorite([builtInFavorite], personalRecipe.id, personalFavorite);

    expect(favorites).toEqual([personalFavorite, builtInFavorite]);
  });

  test('keeps one favorite per recipe', () => {
    const laterFavorite = { ...builtInFavorite, addedAt: '2026-07-01T12:00:00.000Z' };

    const favorites = replaceFavorite([builtInFavorite], builtInRecipe.id, laterFavorite);

    expect(favorites).toEqual([laterFavorite]);
  });

  test('removes only the favorite of recipeId for null', () => {
    const favorites = replaceFavorite([builtInFavorite, personalFavorite], builtInRecipe.id, null);

    expect(favorites).toEqual([personalFavorite]);
  });
});

describe('listFavoriteRecipes', () => {
  test.each(['2026-06-01T13:00:00.000Z', '2026-06-01T08:00:00-05:00'])(
    'lists a favorite added at %s before one added at 12:00 UTC',
    (addedAt) => {
      const favorites = [builtInFavorite, { ...personalFavorite, addedAt }];

      const rows = listFavoriteRecipes(favorites, buildIndex(builtInRecipe, personalRecipe));

      expect(rows.map(({ recipe }) => recipe)).toEqual([personalRecipe, builtInRecipe]);
    },
  );

  test('omits a favorite whose recipe is unavailable', () => {
    const index = buildIndex(personalRecipe);

    const rows = listFavoriteRecipes([builtInFavorite, personalFavorite], index);

    expect(rows).toEqual([{ favorite: personalFavorite, recipe: personalRecipe }]);
  });
});
