import { Paths } from 'expo-file-system';

import { StorageFullError } from '@domain/errors';

/** The messages of Android's file system, Android's AsyncStorage and iOS's AsyncStorage. */
const DISK_FULL_PATTERN =
  /No space left on device|database or disk is full|Failed to write (value|manifest)/;

const LOW_DISK_SPACE_BYTES = 100 * 1024 * 1024;

function isDiskSpaceLow(): boolean {
  // The declared type is number, but iOS returns null when it cannot read the volume's attributes.
  const availableByteCount = Paths.availableDiskSpace as number | null;
  return availableByteCount !== null && availableByteCount < LOW_DISK_SPACE_BYTES;
}

/** Runs `write`, and rejects with `StorageFullError` when it fails because the disk is full. */
export async function detectFullDisk<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    // String() also joins the array of errors that AsyncStorage.multiSet rejects with.
    const message = String(error);
    // iOS localizes its file errors, so only the free space identifies their cause.
    if (DISK_FULL_PATTERN.test(message) || isDiskSpaceLow()) {
      throw new StorageFullError(`Write failed on a full disk: ${message}`, { cause: error });
    }
    throw error;
  }
}

/** Expo modules derive `code` from the class name of the native exception. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
