import { AbortError, type InvalidBackupReason } from '@domain/backup/backup-errors';
import { MAX_BACKUP_BYTE_COUNTS } from '@domain/backup/backup-format';
import { StorageFullError } from '@domain/errors';
import { createTestApp, type TestApp } from '@test/create-test-app';
import {
  abortAtProgress,
  createArchive,
  ignoreProgress,
  pickArchive,
  replaceText,
  setHeaderField,
  unzipFiles,
  zipFiles,
  type ArchiveFiles,
} from '@test/durability/backup-helpers';
import { buildFullData, getUserContent } from '@test/durability/data-helpers';

import { pickBackup } from './pick-backup';

const data = buildFullData();
const [firstRecipe, secondRecipe] = data.recipes;
let app: TestApp;
let archive: Uint8Array;
let files: ArchiveFiles;

beforeEach(async () => {
  app = await createTestApp(data);
  archive = await createArchive(app);
  files = await unzipFiles(archive);
  app.services.filePicker.bytes = archive;
});

function editArchive(path: string, pattern: string | RegExp, text: string): Promise<Uint8Array> {
  return zipFiles(replaceText(files, path, pattern, text));
}

function removeEntries(pattern: RegExp): Promise<Uint8Array> {
  return zipFiles(
    Object.fromEntries(Object.entries(files).filter(([path]) => !pattern.test(path))),
  );
}

test('resolves to the manifest for the preview without writing', async () => {
  app.services.storage.remainingWriteCount = 0;
  app.services.photoStorage.remainingWriteCount = 0;

  const backup = await pickBackup(app, ignoreProgress);

  expect(backup?.manifest.counts).toEqual({ recipes: 3, collections: 1, favorites: 2, photos: 4 });
});

test('reports increasing progress from 0 to 1', async () => {
  const fractions: number[] = [];

  await pickBackup(app, (fraction) => fractions.push(fraction));

  expect([fractions.at(0), fractions.at(-1)]).toEqual([0, 1]);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test('resolves to null when the user dismisses the picker', async () => {
  app.services.filePicker.bytes = null;

  await expect(pickBackup(app, ignoreProgress)).resolves.toBeNull();
});

test.each([0, 0.5])('rejects when aborted at progress %d', async (abortFraction) => {
  await expect(pickBackup(app, ...abortAtProgress(abortFraction))).rejects.toThrow(AbortError);
});

test('reports a full disk as such, not as an invalid backup', async () => {
  app.services.filePicker.readError = new StorageFullError('No disk space for the copy');

  await expect(pickBackup(app, ignoreProgress)).rejects.toThrow(StorageFullError);
});

test.each<[string, InvalidBackupReason, () => Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', 'not-zip', () => new Uint8Array()],
  ['a JPEG', 'not-zip', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0xff, 0xd9)],
  ['an empty zip', 'not-backup', () => zipFiles({})],
  ['a zip of other files', 'not-backup', () => zipFiles({ 'notes.txt': 'Buy limes' })],
  ["another app's backup", 'not-backup', () => editArchive('manifest.json', 'drink', 'notes')],
  [
    'two backups',
    'multiple-backups',
    () => zipFiles({ ...files, 'old/manifest.json': files['manifest.json'] ?? '' }),
  ],
  [
    'a newer manifest',
    'newer-version',
    () => editArchive('manifest.json', /Version":1.*/, 'Version":2}'),
  ],
  ['newer settings', 'newer-version', () => editArchive('data.json', 'Version":1', 'Version":2')],
  ['an encrypted zip', 'unsupported-zip', () => setHeaderField(archive, 'data.json', 'flags', 1)],
  ['a bzip2 entry', 'unsupported-zip', () => setHeaderField(archive, 'data.json', 'method', 12)],
  ['an absent photo', 'missing-photo', () => removeEntries(/^photos/)],
  ['an absent data.json', 'damaged', () => removeEntries(/^data/)],
  ['a truncated zip', 'damaged', () => archive.slice(0, -30)],
])('refuses %s as %s', async (_name, reason, createFile) => {
  const previousContent = getUserContent(app);

  const backup = pickArchive(app, await createFile());

  await expect(backup).rejects.toMatchObject({ name: 'InvalidBackupError', reason });
  expect(getUserContent(app)).toEqual(previousContent);
});

test.each([
  ['invalid JSON', /}$/, '', 'data.json is not JSON'],
  ['an invalid recipe', '"servings":1', '"servings":0', 'servings'],
  ['a photo name with ../', '"fileName":"', '"fileName":"../', 'fileName'],
  ['a wrong count', /"favorites":\[.*?\]/, '"favorites":[]', 'manifest.counts.favorites is 2'],
  ['a repeated id', `"id":"${secondRecipe.id}"`, `"id":"${firstRecipe.id}"`, 'recipes repeats'],
  ['an unknown collection', '"collectionIds":[]', '"collectionIds":["x"]', 'collections lacks'],
  ['a favorite of an unknown recipe', '"kind":"builtin"', '"kind":"personal"', 'recipes lacks'],
])('refuses data.json with %s as damaged', async (_name, pattern, text, expectedMessage) => {
  const backup = pickArchive(app, await editArchive('data.json', pattern, text));

  await expect(backup).rejects.toMatchObject({ reason: 'damaged' });
  await expect(backup).rejects.toThrow(expectedMessage);
});

test('refuses data.json in another encoding, which would corrupt its text', async () => {
  const latin1Data = Buffer.from(String(files['data.json']), 'latin1');

  const backup = pickArchive(app, await zipFiles({ ...files, 'data.json': latin1Data }));

  await expect(backup).rejects.toThrow('data.json is not UTF-8 text');
});

test('refuses a photo whose checksum does not match', async () => {
  archive[Buffer.from(archive).indexOf('JPEG')] = 0;

  await expect(pickArchive(app, archive)).rejects.toThrow(/^photos\/.*CRC-32/);
});

test('refuses a file past the archive limit without reading it', async () => {
  app.services.filePicker.byteCount = MAX_BACKUP_BYTE_COUNTS.archive + 1;
  app.services.filePicker.readError = new Error('readBytes was called');

  await expect(pickBackup(app, ignoreProgress)).rejects.toMatchObject({ limit: 'archive' });
});

test.each(['archive', 'data'] as const)(
  'refuses an unpacked size past the %s limit',
  async (limit) => {
    const byteCount = MAX_BACKUP_BYTE_COUNTS[limit] + 1;

    const backup = pickArchive(
      app,
      setHeaderField(archive, 'data.json', 'unpackedSize', byteCount),
    );

    await expect(backup).rejects.toMatchObject({ name: 'BackupTooLargeError', limit });
  },
);
