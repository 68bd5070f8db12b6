import type { EditorDraft } from '@domain/editor/editor-draft';
import { convertRecipeToFormValues } from '@domain/editor/form-values';
import { recipeFormSchema } from '@domain/editor/recipe-form-schema';
import { StorageFullError } from '@domain/errors';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import {
  buildBuiltInRecipe,
  buildCollection,
  buildFavorite,
  buildPersonalRecipe,
  buildPhoto,
  buildRecipeContent,
} from '@test/builders';
import { createTestApp, restartTestApp, type TestApp } from '@test/create-test-app';

import { deleteRecipe, duplicateRecipe, saveEditorDraft, saveRecipe } from './recipe-workflows';

const [oldPhoto, newPhoto] = [buildPhoto(), buildPhoto()];
const recipe = buildPersonalRecipe({ photos: [oldPhoto], originId: 'limeade' });
const baseRecipe = { id: recipe.id, updatedAt: recipe.updatedAt };
const changedRecipe = { ...recipe, notes: 'Restored.', updatedAt: '2026-06-02T12:00:00.000Z' };

/** An edit that renames `recipe` and replaces its photo. */
const editorDraft: EditorDraft = {
  baseRecipe,
  values: { ...convertRecipeToFormValues(recipe), name: 'Cooler', photos: [newPhoto] },
};
const fields = recipeFormSchema.parse(editorDraft.values);

async function readStoredRecipes(app: TestApp): Promise<Record<string, PersonalRecipe>> {
  const { store } = await restartTestApp(app);
  return Object.fromEntries(store.getState().recipesById);
}

describe('saveRecipe', () => {
  test('stores a new recipe', async () => {
    const app = await createTestApp();

    const recipeId = await saveRecipe(app, fields, null);

    expect(await readStoredRecipes(app)).toEqual({ [recipeId]: expect.objectContaining(fields) });
  });

  test('overwrites the recipe that the editor opened', async () => {
    const app = await createTestApp({ recipes: [recipe] });

    const recipeId = await saveRecipe(app, fields, baseRecipe);

    expect(await readStoredRecipes(app)).toEqual({
      [recipeId]: {
        ...recipe,
        ...fields,
        updatedAt: expect.not.stringContaining(recipe.updatedAt),
      },
    });
  });

  test('saves a copy when the recipe has changed since the editor opened it', async () => {
    const app = await createTestApp({ recipes: [changedRecipe] });

    const copyId = await saveRecipe(app, fields, baseRecipe);

    expect(await readStoredRecipes(app)).toEqual({
      [recipe.id]: changedRecipe,
      [copyId]: expect.objectContaining(fields),
    });
  });

  test('saves a copy when the recipe was deleted', async () => {
    const app = await createTestApp();

    const copyId = await saveRecipe(app, fields, baseRecipe);

    expect(copyId).not.toBe(recipe.id);
    expect(app.store.getState().recipesById.get(copyId)).toMatchObject(fields);
  });

  test('clears the draft', async () => {
    const app = await createTestApp({ recipes: [recipe], editorDraft });

    await saveRecipe(app, fields, baseRecipe);

    expect(app.store.getState().editorDraft).toBeNull();
  });

  test('deletes the file of a removed photo', async () => {
    const app = await createTestApp({ recipes: [recipe], editorDraft });

    await saveRecipe(app, fields, baseRecipe);

    expect(await app.services.photoStorage.listFileNames()).toEqual([newPhoto.fileName]);
  });

  test('drops the id of a deleted collection', async () => {
    const collection = buildCollection();
    const app = await createTestApp({ collections: [collection] });
    const collectionIds = ['deleted', collection.id];

    const recipeId = await saveRecipe(app, { ...fields, collectionIds }, null);

    expect(app.store.getState().recipesById.get(recipeId)?.collectionIds).toEqual([collection.id]);
  });

  test('changes nothing when the disk is full', async () => {
    const app = await createTestApp({ recipes: [recipe], editorDraft });
    app.services.storage.remainingWriteCount = 0;

    await expect(saveRecipe(app, fields, baseRecipe)).rejects.toThrow(StorageFullError);

    expect(app.store.getState().editorDraft).toEqual(editorDraft);
    expect(app.services.photoStorage.files.size).toBe(2);
    expect(await readStoredRecipes(app)).toEqual({ [recipe.id]: recipe });
  });
});

describe('duplicateRecipe', () => {
  const content = buildRecipeContent({ name: 'Limeade', tags: ['Sour'], info: 'Tart.' });
  const origin = buildBuiltInRecipe(content);

  test('stores a personal copy that refers to its origin', async () => {
    const app = await createTestApp();

    const copyId = await duplicateRecipe(app, origin);

    expect(await readStoredRecipes(app)).toMatchObject({
      [copyId]: { ...content, originId: origin.id, photos: [], isSample: false },
    });
  });

  test('does not overwrite an earlier copy', async () => {
    const app = await createTestApp();
    await duplicateRecipe(app, origin);

    await duplicateRecipe(app, origin);

    expect(app.store.getState().recipesById.size).toBe(2);
  });
});

describe('deleteRecipe', () => {
  test('removes the recipe with its photos', async () => {
    const app = await createTestApp({ recipes: [recipe] });

    await deleteRecipe(app, recipe.id);

    expect(await app.services.photoStorage.listFileNames()).toEqual([]);
    expect(await readStoredRecipes(app)).toEqual({});
  });

  test('removes only the favorite of the recipe', async () => {
    const otherFavorite = buildFavorite(buildBuiltInRecipe());
    const favorites = [buildFavorite(recipe), otherFavorite];
    const app = await createTestApp({ recipes: [recipe], favorites });

    await deleteRecipe(app, recipe.id);

    expect(app.store.getState().favorites).toEqual([otherFavorite]);
  });

  test('keeps a photo that a copy of the recipe shares', async () => {
    const app = await createTestApp({ recipes: [changedRecipe] });
    await saveRecipe(app, { ...fields, photos: [oldPhoto] }, baseRecipe);

    await deleteRecipe(app, recipe.id);

    expect(await app.services.photoStorage.listFileNames()).toEqual([oldPhoto.fileName]);
  });

  test('keeps the photos when the write fails', async () => {
    const app = await createTestApp({ recipes: [recipe] });
    app.services.storage.remainingWriteCount = 0;

    await expect(deleteRecipe(app, recipe.id)).rejects.toThrow(StorageFullError);

    expect(await app.services.photoStorage.listFileNames()).toEqual([oldPhoto.fileName]);
  });
});

describe('saveEditorDraft', () => {
  test('stores values that are not valid yet', async () => {
    const app = await createTestApp();
    const values = { ...editorDraft.values, name: '', category: null, prepMinutes: 'ten' };

    await saveEditorDraft(app, { baseRecipe: null, values });

    const { store } = await restartTestApp(app);
    expect(store.getState().editorDraft?.values).toEqual(values);
  });

  test('deletes only the new photos of a discarded draft', async () => {
    const app = await createTestApp({ recipes: [recipe], editorDraft });

    await saveEditorDraft(app, null);

    expect(await app.services.photoStorage.listFileNames()).toEqual([oldPhoto.fileName]);
  });
});
