import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@domain/errors';
import type { ExportedFile, WriteChunk } from '@domain/ports/export-storage';
import {
  ANDROID_DISK_FULL_ERROR,
  failNextFileHandle,
  listAllFileNames,
  resetFileSystem,
} from '@test/fakes/mock-file-system';

import { deviceExportStorage as exportStorage } from './device-export-storage';

async function writeTwoChunks(writeChunk: WriteChunk): Promise<void> {
  writeChunk(Uint8Array.of(1, 2));
  await Promise.resolve();
  writeChunk(Uint8Array.of(3));
}

function writeBackup(writeContent = writeTwoChunks): Promise<ExportedFile> {
  return exportStorage.writeFile('backup.zip', 'application/zip', writeContent);
}

afterEach(resetFileSystem);

test('writes the chunks in order', async () => {
  const { uri } = await writeBackup();

  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('uses the final name only once the file is complete', async () => {
  let fileNamesDuringWrite: string[] = [];

  await writeBackup(async (writeChunk) => {
    await writeTwoChunks(writeChunk);
    fileNamesDuringWrite = listAllFileNames(Paths.cache);
  });

  expect(fileNamesDuringWrite).toEqual([expect.stringMatching(/\.partial$/)]);
  expect(listAllFileNames(Paths.cache)).toEqual(['backup.zip']);
});

test('replaces an earlier export of the same name', async () => {
  await writeBackup();

  const { uri } = await writeBackup(() => Promise.resolve());

  expect(new File(uri).size).toBe(0);
});

test('leaves no partial file when the disk is full', async () => {
  failNextFileHandle(ANDROID_DISK_FULL_ERROR);

  await expect(writeBackup()).rejects.toThrow(StorageFullError);

  expect(listAllFileNames(Paths.cache)).toEqual([]);
});

test('leaves no partial file when writeContent rejects', async () => {
  const error = new Error('Photo read failed');

  await expect(writeBackup(() => Promise.reject(error))).rejects.toBe(error);

  expect(listAllFileNames(Paths.cache)).toEqual([]);
});

test('removeAllFiles deletes the exports', async () => {
  await writeBackup();

  await exportStorage.removeAllFiles();

  expect(listAllFileNames(Paths.cache)).toEqual([]);
});

test('removeAllFiles succeeds before the first export', async () => {
  await expect(exportStorage.removeAllFiles()).resolves.toBeUndefined();
});
