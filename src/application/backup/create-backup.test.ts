import { AbortError } from '@domain/backup/backup-errors';
import { MAX_BACKUP_BYTE_COUNTS } from '@domain/backup/backup-format';
import { StorageFullError } from '@domain/errors';
import { buildEditorDraft, buildPersonalRecipe, buildPhoto } from '@test/builders';
import { createTestApp } from '@test/create-test-app';
import {
  abortAtProgress,
  createArchive,
  getExportedBytes,
  ignoreProgress,
  pickArchive,
  unzipFiles,
} from '@test/durability/backup-helpers';
import { buildFullData } from '@test/durability/data-helpers';

import { createBackup } from './create-backup';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('writes the manifest, the data and each referenced photo once', async () => {
  const photo = buildPhoto();
  const recipes = [
    buildPersonalRecipe({ photos: [photo] }),
    buildPersonalRecipe({ photos: [photo] }),
  ];
  const app = await createTestApp({ recipes, editorDraft: buildEditorDraft([buildPhoto()]) });

  const files = await unzipFiles(await createArchive(app));

  expect(Object.keys(files)).toEqual(['manifest.json', 'data.json', `photos/${photo.fileName}`]);
});

test('writes every record except the editor draft to data.json', async () => {
  const data = buildFullData();
  const app = await createTestApp({ ...data, editorDraft: buildEditorDraft([]) });

  const files = await unzipFiles(await createArchive(app));

  expect(JSON.parse(String(files['data.json']))).toEqual({
    ...data,
    recipes: [...app.store.getState().recipesById.values()],
    editorDraft: undefined,
  });
});

test('writes the format, the version, the time and the counts to manifest.json', async () => {
  const app = await createTestApp(buildFullData());

  const files = await unzipFiles(await createArchive(app));

  expect(JSON.parse(String(files['manifest.json']))).toEqual({
    format: 'drinkbackup',
    schemaVersion: 1,
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/) as unknown,
    counts: { recipes: 3, collections: 1, favorites: 2, photos: 4 },
  });
});

test('names the file after the local date', async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 5, 23, 30), advanceTimers: true });

  const { file } = await createBackup(await createTestApp(), ignoreProgress);

  expect(file).toMatchObject({
    fileName: 'brimful-backup-2026-03-05.zip',
    mimeType: 'application/zip',
  });
});

test('reports progress from 0 to 1', async () => {
  const fractions: number[] = [];

  await createBackup(await createTestApp(buildFullData()), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});

test('counts a photo whose file is missing', async () => {
  const missingPhoto = buildPhoto();
  const recipe = buildPersonalRecipe({ photos: [missingPhoto, buildPhoto()] });
  const app = await createTestApp({ recipes: [recipe] });
  app.services.photoStorage.files.delete(missingPhoto.fileName);

  const result = await createBackup(app, ignoreProgress);

  expect(result).toMatchObject({ counts: { photos: 1 }, missingPhotoCount: 1 });
});

test('omits the reference to a photo whose file is missing', async () => {
  const [missingPhoto, photo] = [buildPhoto(), buildPhoto()];
  const recipe = buildPersonalRecipe({ photos: [missingPhoto, photo] });
  const app = await createTestApp({ recipes: [recipe] });
  app.services.photoStorage.files.delete(missingPhoto.fileName);

  const backup = await pickArchive(app, await createArchive(app));

  expect(backup.data.recipes).toEqual([{ ...recipe, photos: [photo] }]);
});

test('stays consistent when a recipe is deleted during the backup', async () => {
  const data = buildFullData();
  const [firstRecipe, secondRecipe, deletedRecipe] = data.recipes;
  const app = await createTestApp(data);

  const result = await createBackup(app, () => {
    void app.commitChange(() => ({ deletedRecipeIds: [deletedRecipe.id] }));
  });

  const backup = await pickArchive(app, getExportedBytes(app, result.file));
  expect(result.missingPhotoCount).toBe(0);
  expect(new Set(backup.data.recipes)).toEqual(new Set([firstRecipe, secondRecipe]));
});

// The 6 entries take 2 chunks each, and the central directory takes 7.
test.each([0, 3, 8, 12, 18])(
  'leaves no file when the disk fills after %i chunks',
  async (count) => {
    const app = await createTestApp(buildFullData());
    app.services.exportStorage.remainingWriteCount = count;

    await expect(createBackup(app, ignoreProgress)).rejects.toThrow(StorageFullError);

    expect(app.services.exportStorage.files.size).toBe(0);
  },
);

test('rejects when a photo cannot be read', async () => {
  const app = await createTestApp(buildFullData());
  app.services.photoStorage.readBytes = () => Promise.reject(new Error('I/O error'));

  await expect(createBackup(app, ignoreProgress)).rejects.toThrow('I/O error');
});

test.each([0, 0.4, 0.8])('leaves no file when aborted at progress %d', async (abortFraction) => {
  const app = await createTestApp(buildFullData());

  const backup = createBackup(app, ...abortAtProgress(abortFraction));

  await expect(backup).rejects.toThrow(AbortError);
  expect(app.services.exportStorage.files.size).toBe(0);
});

test('refuses oversized photos before reading any', async () => {
  const app = await createTestApp(buildFullData());
  jest.spyOn(app.services.photoStorage, 'getByteCount').mockResolvedValue(2 * 1024 ** 3);
  const readBytes = jest.spyOn(app.services.photoStorage, 'readBytes');

  const backup = createBackup(app, ignoreProgress);

  await expect(backup).rejects.toMatchObject({ name: 'BackupTooLargeError', limit: 'archive' });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each(['archive', 'data'] as const)('writes no backup past the %s limit', async (limit) => {
  jest.replaceProperty(MAX_BACKUP_BYTE_COUNTS, limit, 1000);
  const app = await createTestApp(buildFullData());

  const backup = createBackup(app, ignoreProgress);

  await expect(backup).rejects.toMatchObject({ name: 'BackupTooLargeError', limit });
  expect(app.services.exportStorage.files.size).toBe(0);
});
