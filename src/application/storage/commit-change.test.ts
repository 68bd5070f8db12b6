import { ZodError } from 'zod';

import { RecordTooLargeError, StorageFullError } from '@domain/errors';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';
import { buildCollection, buildEditorDraft, buildPersonalRecipe, buildPhoto } from '@test/builders';
import { createTestApp, restartTestApp } from '@test/create-test-app';
import { buildFullData, getUserContent } from '@test/durability/data-helpers';

describe('the store', () => {
  test('gets the data and the index in one update', async () => {
    const [deletedRecipe, savedRecipe] = [buildPersonalRecipe(), buildPersonalRecipe()];
    const app = await createTestApp({ recipes: [deletedRecipe] });
    const listener = jest.fn();
    app.store.subscribe(listener);

    await app.commitChange(() => ({
      savedRecipes: [savedRecipe],
      deletedRecipeIds: [deletedRecipe.id],
    }));

    const { recipesById, recipeIndex } = app.store.getState();
    expect(listener).toHaveBeenCalledTimes(1);
    expect([...recipesById.values()]).toEqual([savedRecipe]);
    expect(recipeIndex.entries.map((entry) => entry.recipe)).toEqual([savedRecipe]);
  });

  test('keeps the identity of unchanged fields and records', async () => {
    const app = await createTestApp(buildFullData());
    const previousState = app.store.getState();

    await app.commitChange(({ collections, favorites }) => ({
      collections: [...collections, buildCollection()],
      favorites: [...favorites],
    }));

    const state = app.store.getState();
    expect(state.recipesById).toBe(previousState.recipesById);
    expect(state.recipeIndex).toBe(previousState.recipeIndex);
    expect(state.favorites).toBe(previousState.favorites);
    expect(state.settings).toBe(previousState.settings);
    expect(state.collections[0]).toBe(previousState.collections[0]);
  });

  test('holds the same normalized values as a later launch', async () => {
    const app = await createTestApp();

    await app.commitChange(() => ({ savedRecipes: [buildPersonalRecipe({ name: ' Mojito ' })] }));

    expect(getUserContent(app)).toEqual(getUserContent(await restartTestApp(app)));
  });
});

describe('the queue', () => {
  test('derives each change from the result of the previous commit', async () => {
    const app = await createTestApp();
    const ids = ['gin', 'rum', 'lime'];

    await Promise.all(
      ids.map((id) => app.commitChange(({ pantry }) => ({ pantry: [...pantry, id] }))),
    );

    expect((await restartTestApp(app)).store.getState().pantry).toEqual(ids);
  });

  test('continues after a failed commit', async () => {
    const app = await createTestApp();
    app.services.storage.remainingWriteCount = 0;
    app.services.storage.remainingFailureCount = 1;

    const failedCommit = app.commitChange(() => ({ pantry: ['gin'] }));
    const nextCommit = app.commitChange(({ pantry }) => ({ pantry: [...pantry, 'rum'] }));

    await expect(failedCommit).rejects.toThrow(StorageFullError);
    await nextCommit;
    expect(app.store.getState().pantry).toEqual(['rum']);
  });
});

describe('writes', () => {
  test.each<[string, (userData: UserData) => UserDataChange]>([
    ['no fields', () => ({})],
    ['an unknown deleted id', () => ({ deletedRecipeIds: ['unknown'] })],
    ['the committed recipes', ({ recipesById }) => ({ savedRecipes: [...recipesById.values()] })],
    ['a copy of a list', ({ favorites }) => ({ favorites: [...favorites] })],
    ['a draft that is already null', () => ({ editorDraft: null })],
  ])('are skipped for a change with %s', async (_name, deriveChange) => {
    const app = await createTestApp(buildFullData());
    const previousState = app.store.getState();
    app.services.storage.writeCount = 0;

    await app.commitChange(deriveChange);

    expect(app.services.storage.writeCount).toBe(0);
    expect(app.store.getState()).toBe(previousState);
  });

  test.each<[string, UserDataChange, unknown]>([
    ['an invalid recipe', { savedRecipes: [buildPersonalRecipe({ servings: NaN })] }, ZodError],
    ['an invalid list record', { collections: [buildCollection({ name: ' ' })] }, ZodError],
    ['invalid settings', { settings: { ...DEFAULT_SETTINGS, schemaVersion: 0 } }, ZodError],
    ['an invalid draft', { editorDraft: buildEditorDraft([buildPhoto({ width: 0 })]) }, ZodError],
    [
      'a shard over 1.5 MB of UTF-8',
      { savedRecipes: [buildPersonalRecipe({ info: '茶'.repeat(500_000) })] },
      RecordTooLargeError,
    ],
  ])('are refused for %s', async (_name, change, errorClass) => {
    const app = await createTestApp();
    app.services.storage.writeCount = 0;

    const commit = app.commitChange(() => ({ pantry: ['gin'], ...change }));

    await expect(commit).rejects.toBeInstanceOf(errorClass);
    expect(app.services.storage.writeCount).toBe(0);
    expect(app.store.getState().pantry).toEqual([]);
  });

  test('leave one slot of a shard', async () => {
    const app = await createTestApp({ pantry: ['gin'] });

    await app.commitChange(() => ({ pantry: ['rum'] }));

    const keys = Object.keys(app.services.storage.getPersistedEntries());
    expect(keys).toEqual(['commitRecord', 'shard:pantry:b']);
  });

  test('keep commitRecord under 1,024 characters when all 70 shards exist', async () => {
    const recipes = Array.from({ length: 1000 }, () => buildPersonalRecipe());

    const app = await createTestApp({
      ...buildFullData(),
      recipes,
      editorDraft: buildEditorDraft([]),
    });

    const { commitRecord, ...slots } = app.services.storage.getPersistedEntries();
    expect(Object.keys(slots)).toHaveLength(70);
    expect(commitRecord?.length).toBeLessThan(1024);
  });
});

describe('a photo file', () => {
  const photo = buildPhoto();
  const recipe = buildPersonalRecipe({ photos: [photo] });
  const copy = buildPersonalRecipe({ photos: [photo] });
  const editorDraft = buildEditorDraft([photo]);
  const deletion = { deletedRecipeIds: [recipe.id] };

  test.each([
    ['its recipe is deleted', { recipes: [recipe] }, deletion],
    ['an edit removes it', { recipes: [recipe] }, { savedRecipes: [{ ...recipe, photos: [] }] }],
    ['its draft is discarded', { editorDraft }, { editorDraft: null }],
    [
      'both of its recipes are deleted',
      { recipes: [recipe, copy] },
      { deletedRecipeIds: [recipe.id, copy.id] },
    ],
  ])('is deleted when %s', async (_name, testData, change) => {
    const app = await createTestApp(testData);

    await app.commitChange(() => change);

    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
  });

  test.each([
    ['another recipe shares it', { recipes: [recipe, copy] }, deletion],
    ['the draft still references it', { recipes: [recipe], editorDraft }, deletion],
    [
      'an edit of its recipe is discarded',
      { recipes: [recipe], editorDraft },
      { editorDraft: null },
    ],
    ['its draft is saved', { editorDraft }, { savedRecipes: [recipe], editorDraft: null }],
  ])('is kept when %s', async (_name, testData, change) => {
    const app = await createTestApp(testData);

    await app.commitChange(() => change);

    expect(await app.services.photoStorage.listFileNames()).toEqual([photo.fileName]);
  });

  test('that cannot be deleted does not fail the commit', async () => {
    const app = await createTestApp({ recipes: [recipe] });
    app.services.photoStorage.removeError = new Error('I/O error');

    await app.commitChange(() => deletion);

    expect(app.store.getState().recipesById.size).toBe(0);
  });
});
