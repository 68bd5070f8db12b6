import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@domain/errors';
import {
  ANDROID_DISK_FULL_ERROR,
  createCacheFile,
  listAllFileNames,
  resetFileSystem,
} from '@test/fakes/mock-file-system';

import { deviceFilePicker as filePicker } from './device-file-picker';
import { READ_CHUNK_BYTES } from './file-operations';

jest.mock('expo-document-picker');

const BYTES = Uint8Array.of(80, 75, 3, 4);

function mockPickedDocument(bytes: Uint8Array, size: number | null = bytes.length): void {
  const { uri, name } = createCacheFile('backup.zip', bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, size: size as number, lastModified: 0 }],
  });
}

afterEach(resetFileSystem);

test('returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('opens the picker for every type and without its blocking copy', async () => {
  mockPickedDocument(BYTES);

  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('reports the size without copying the document', async () => {
  mockPickedDocument(BYTES, 2e9);
  const copySpy = jest.spyOn(File.prototype, 'copy');

  const pickedFile = await filePicker.pickFile();

  expect(pickedFile?.byteCount).toBe(2e9);
  expect(copySpy).not.toHaveBeenCalled();
});

test('measures a document whose provider reports no size', async () => {
  mockPickedDocument(BYTES, null);

  const pickedFile = await filePicker.pickFile();

  expect(pickedFile?.byteCount).toBe(BYTES.length);
});

test('reads the bytes on both sides of a chunk boundary', async () => {
  const offset = READ_CHUNK_BYTES - 2;
  const content = new Uint8Array(offset + BYTES.length);
  content.set(BYTES, offset);
  mockPickedDocument(content);
  const pickedFile = await filePicker.pickFile();

  const bytes = await pickedFile?.readBytes();

  expect(bytes?.slice(offset)).toEqual(BYTES);
});

test('deletes its local copy after reading', async () => {
  mockPickedDocument(BYTES);
  const pickedFile = await filePicker.pickFile();

  await pickedFile?.readBytes();

  expect(listAllFileNames(Paths.cache)).toEqual(['backup.zip']);
});

test('reports a full disk when the local copy does not fit', async () => {
  mockPickedDocument(BYTES);
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(ANDROID_DISK_FULL_ERROR);
  const pickedFile = await filePicker.pickFile();

  await expect(pickedFile?.readBytes()).rejects.toThrow(StorageFullError);
});
