import type { PhotoStorage } from '@domain/ports/photo-storage';
import { findUnreferencedFileNames } from '@domain/user-data/photo-references';
import { startTimeSlice } from '@domain/user-data/time-slice';
import type { UserData } from '@domain/user-data/user-data';

import { ignoreError } from './ignore-error';

/**
 * Deletes those of `fileNames` that `userData` does not reference. Never rejects: the next launch
 * deletes a file that remains.
 */
export async function removeUnreferencedPhotos(
  photoStorage: PhotoStorage,
  fileNames: Iterable<string>,
  userData: UserData,
): Promise<void> {
  const unreferencedNames = findUnreferencedFileNames(fileNames, userData);
  const timeSlice = startTimeSlice();
  for (const fileName of unreferencedNames) {
    await timeSlice.yieldIfExpired();
    await photoStorage.remove(fileName).catch(ignoreError);
  }
}
