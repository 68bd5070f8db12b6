import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { StorageFullError } from '@domain/errors';
import type { ExportedFile } from '@domain/ports/export-storage';
import {
  ANDROID_DISK_FULL_ERROR,
  createCacheFile,
  listAllFileNames,
  resetFileSystem,
} from '@test/fakes/mock-file-system';

import { deviceShareService as shareService } from './device-share-service';
import { READ_CHUNK_BYTES } from './file-operations';

jest.mock('expo-sharing');

function createBackupFile(content = 'zip'): ExportedFile {
  const { uri, name } = createCacheFile('backup.zip', content);
  return { uri, fileName: name, mimeType: 'application/zip' };
}

afterEach(resetFileSystem);

test('shares a file with its MIME type', async () => {
  const file = createBackupFile();

  await shareService.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/zip' });
});

test('shares text as a message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareService.shareText('2 limes');

  expect(shareSpy).toHaveBeenCalledWith({ message: '2 limes' });
});

describe('saveToDirectory', () => {
  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  });

  test('copies every chunk of the file to the picked directory', async () => {
    const file = createBackupFile(`${' '.repeat(READ_CHUNK_BYTES)}last chunk`);

    const isSaved = await shareService.saveToDirectory(file);

    const savedText = await new File(Paths.document, 'backup.zip').text();
    expect(isSaved).toBe(true);
    expect(savedText.slice(READ_CHUNK_BYTES)).toBe('last chunk');
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns false when the picker rejects with %s',
    async (code) => {
      jest
        .mocked(Directory.pickDirectoryAsync)
        .mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await shareService.saveToDirectory(createBackupFile())).toBe(false);
    },
  );

  test('leaves no partial file when the destination is full', async () => {
    const file = createBackupFile();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw ANDROID_DISK_FULL_ERROR;
    });

    await expect(shareService.saveToDirectory(file)).rejects.toThrow(StorageFullError);

    expect(listAllFileNames(Paths.document)).toEqual([]);
  });
});
