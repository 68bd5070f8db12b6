import { deleteRecipe } from '@application/recipes/recipe-workflows';
import { StorageFullError } from '@domain/errors';
import { buildBuiltInRecipe, buildFavorite, buildPersonalRecipe } from '@test/builders';
import { createTestApp, restartTestApp, type TestApp } from '@test/create-test-app';

import {
  applyPendingFavorites,
  selectIsFavorite,
  setFavorite,
  toggleFavorite,
} from './favorite-workflows';

const recipe = buildBuiltInRecipe();
const favorite = buildFavorite(recipe);

function isShownAsFavorite({ store }: TestApp): boolean {
  return selectIsFavorite(store.getState(), recipe.id);
}

async function listPersistedRecipeIds(app: TestApp): Promise<string[]> {
  const { store } = await restartTestApp(app);
  return store.getState().favorites.map(({ recipeId }) => recipeId);
}

function toggleConcurrently(app: TestApp, toggleCount: number): Promise<void>[] {
  return Array.from({ length: toggleCount }, () => toggleFavorite(app, recipe));
}

describe.each([
  { action: 'adding', favorites: [], isFavorite: true, expectedIds: [recipe.id] },
  { action: 'removing', favorites: [favorite], isFavorite: false, expectedIds: [] },
])('$action a favorite', ({ favorites, isFavorite, expectedIds }) => {
  test('changes the star before the commit', async () => {
    const app = await createTestApp({ favorites });

    void toggleFavorite(app, recipe);

    expect(isShownAsFavorite(app)).toBe(isFavorite);
    expect(app.store.getState().favorites).toEqual(favorites);
  });

  test('changes the list before the commit', async () => {
    const app = await createTestApp({ favorites });

    void toggleFavorite(app, recipe);

    const shownFavorites = applyPendingFavorites(favorites, app.store.getState().pendingFavorites);
    expect(shownFavorites.map(({ recipeId }) => recipeId)).toEqual(expectedIds);
  });

  test('survives a restart', async () => {
    const app = await createTestApp({ favorites });

    await toggleFavorite(app, recipe);

    expect(await listPersistedRecipeIds(app)).toEqual(expectedIds);
  });

  test('reverts when the commit fails', async () => {
    const app = await createTestApp({ favorites });
    app.services.storage.remainingWriteCount = 0;

    await expect(toggleFavorite(app, recipe)).rejects.toThrow(StorageFullError);

    expect(isShownAsFavorite(app)).toBe(!isFavorite);
  });
});

describe('rapid toggles', () => {
  test.each([
    [50, []],
    [51, [recipe.id]],
  ])('persist the result of the last of %d', async (toggleCount, expectedIds) => {
    const app = await createTestApp();

    await Promise.all(toggleConcurrently(app, toggleCount));

    expect(await listPersistedRecipeIds(app)).toEqual(expectedIds);
  });

  test('show only the last result while the earlier commits finish', async () => {
    const app = await createTestApp();
    const shownStates = new Set<boolean>();

    const commits = toggleConcurrently(app, 50);
    app.store.subscribe(() => shownStates.add(isShownAsFavorite(app)));
    await Promise.all(commits);

    expect([...shownStates]).toEqual([false]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'end showing the persisted state when storage fills after %d writes',
    async (writeCount) => {
      const app = await createTestApp();
      app.services.storage.remainingWriteCount = writeCount;

      await Promise.allSettled(toggleConcurrently(app, 50));

      const persistedIds = await listPersistedRecipeIds(app);
      expect(isShownAsFavorite(app)).toBe(persistedIds.includes(recipe.id));
    },
  );

  test('of two recipes revert only the one whose commit fails', async () => {
    const otherRecipe = buildBuiltInRecipe();
    const app = await createTestApp();
    app.services.storage.remainingWriteCount = 0;
    app.services.storage.remainingFailureCount = 1;

    await Promise.allSettled([toggleFavorite(app, recipe), toggleFavorite(app, otherRecipe)]);

    expect(await listPersistedRecipeIds(app)).toEqual([otherRecipe.id]);
  });
});

test('keeps the favorite of an unavailable built-in recipe through other changes', async () => {
  const personalRecipe = buildPersonalRecipe();
  const app = await createTestApp({
    recipes: [personalRecipe],
    favorites: [favorite],
    library: null,
  });

  await toggleFavorite(app, personalRecipe);

  expect(await listPersistedRecipeIds(app)).toEqual([personalRecipe.id, recipe.id]);
});

test('changes neither updatedAt nor isSample of a starred recipe', async () => {
  const sample = buildPersonalRecipe({ isSample: true });
  const app = await createTestApp({ recipes: [sample] });

  await toggleFavorite(app, sample);

  expect(app.store.getState().recipesById.get(sample.id)).toEqual(sample);
});

test('does not restore the favorite of a deleted recipe', async () => {
  const personalRecipe = buildPersonalRecipe();
  const app = await createTestApp({ recipes: [personalRecipe] });
  await deleteRecipe(app, personalRecipe.id);

  await setFavorite(app, personalRecipe.id, buildFavorite(personalRecipe));

  expect(app.store.getState().favorites).toEqual([]);
});
