import type { PhotoStorage } from '@domain/ports/photo-storage';
import { startTimeSlice } from '@domain/user-data/time-slice';

import { ignoreError } from './ignore-error';

/** Never rejects: the next launch deletes an unreferenced file that remains. */
export async function removePhotos(
  photoStorage: PhotoStorage,
  fileNames: readonly string[],
): Promise<void> {
  const timeSlice = startTimeSlice();
  for (const fileName of fileNames) {
    await photoStorage.remove(fileName).catch(ignoreError);
    await timeSlice.yieldIfExpired();
  }
}
