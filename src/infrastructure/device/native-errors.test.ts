import { Paths } from 'expo-file-system';

import { StorageFullError } from '@domain/errors';

import { detectFullDisk } from './native-errors';

const LOCALIZED_IOS_ERROR = new Error('Die Datei konnte nicht gesichert werden.');

function mockAvailableDiskSpace(byteCount: number | null): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount as number);
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  "Unable to write to a file handle: 'No space left on device'",
  'database or disk is full (code 13 SQLITE_FULL)',
  'Failed to write value.',
  'Failed to write manifest file.',
])('reports a full disk for the message "%s"', async (message) => {
  const write = detectFullDisk(() => Promise.reject(new Error(message)));

  await expect(write).rejects.toThrow(StorageFullError);
});

test('reports a full disk for an unknown message when little space is available', async () => {
  mockAvailableDiskSpace(4096);

  const write = detectFullDisk(() => Promise.reject(LOCALIZED_IOS_ERROR));

  await expect(write).rejects.toThrow(StorageFullError);
});

test.each([8e9, null])(
  'rethrows an unknown error when availableDiskSpace is %p',
  async (byteCount) => {
    mockAvailableDiskSpace(byteCount);

    const write = detectFullDisk(() => Promise.reject(LOCALIZED_IOS_ERROR));

    await expect(write).rejects.toBe(LOCALIZED_IOS_ERROR);
  },
);
