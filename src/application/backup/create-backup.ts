import type { AppContext } from '@application/app-context';
import {
  assertWithinLimit,
  DATA_PATH,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  type BackupCounts,
} from '@domain/backup/backup-format';
import { createBackupSnapshot, type BackupSnapshot } from '@domain/backup/backup-snapshot';
import type { AppServices } from '@domain/ports/app-services';
import type { ExportedFile } from '@domain/ports/export-storage';
import type { ZipSource } from '@domain/ports/zip-archiver';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';

import { startProgress, throwIfAborted, type ProgressListener } from './progress';

export interface BackupResult {
  file: ExportedFile;
  counts: BackupCounts;
  /** Referenced photos that were omitted because their files do not exist. */
  missingPhotoCount: number;
}

class PhotoRemovedError extends Error {
  override name = 'PhotoRemovedError';
}

/**
 * Writes the committed data and its photos to a zip in export storage. Rejects, leaving no file,
 * with `StorageFullError`, `BackupTooLargeError` or `AbortError`.
 */
export async function createBackup(
  app: AppContext,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<BackupResult> {
  const userData = app.store.getState();
  const storedFileNames = new Set(await app.services.photoStorage.listFileNames());
  const snapshot = createBackupSnapshot(userData, storedFileNames, new Date());

  // A concurrent commit can delete photos of the snapshot, which then has to be taken again.
  function isSnapshotOutdated(): boolean {
    return app.store.getState().recipesById !== userData.recipesById;
  }

  if (isSnapshotOutdated()) {
    return createBackup(app, onProgress, signal);
  }
  try {
    const file = await writeBackupFile(app.services, snapshot, onProgress, signal);
    return {
      file,
      counts: snapshot.manifest.counts,
      missingPhotoCount: snapshot.missingPhotoCount,
    };
  } catch (error) {
    if (error instanceof PhotoRemovedError && isSnapshotOutdated()) {
      return createBackup(app, onProgress, signal);
    }
    throw error;
  }
}

async function writeBackupFile(
  { exportStorage, photoStorage, zipArchiver }: AppServices,
  { manifest, data }: BackupSnapshot,
  onProgress: ProgressListener,
  signal: AbortSignal | undefined,
): Promise<ExportedFile> {
  // One step for each photo, and one for completing the archive.
  const addProgress = startProgress(manifest.counts.photos + 1, onProgress, signal);
  const dataBytes = encodeJson(data);
  const photoFileNames = [...collectPhotoFileNames(data.recipes)];
  const photoByteCounts = await Promise.all(
    photoFileNames.map((fileName) => photoStorage.getByteCount(fileName)),
  );
  const contentByteCount = photoByteCounts.reduce((sum, count) => sum + count, dataBytes.length);
  assertWithinLimit('data', dataBytes.length);
  assertWithinLimit('archive', contentByteCount);

  async function readPhoto(fileName: string): Promise<Uint8Array> {
    const bytes = await photoStorage.readBytes(fileName);
    if (bytes === null) {
      throw new PhotoRemovedError(`Photo ${fileName} was removed during the backup`);
    }
    addProgress(1);
    return bytes;
  }

  const sources: ZipSource[] = [
    { path: MANIFEST_PATH, readBytes: () => Promise.resolve(encodeJson(manifest)) },
    { path: DATA_PATH, readBytes: () => Promise.resolve(dataBytes) },
    ...photoFileNames.map((fileName) => ({
      path: PHOTO_DIRECTORY + fileName,
      readBytes: () => readPhoto(fileName),
    })),
  ];
  const archiveName = formatArchiveName(new Date(manifest.createdAt));
  return exportStorage.writeFile(archiveName, 'application/zip', async (writeChunk) => {
    let byteCount = 0;
    await zipArchiver.writeArchive(sources, (chunk) => {
      throwIfAborted(signal);
      byteCount += chunk.length;
      // The zip headers can take content that is within the limit past it.
      assertWithinLimit('archive', byteCount);
      writeChunk(chunk);
    });
    addProgress(1);
  });
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Uses the local date, which is the one that the user expects. */
function formatArchiveName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `brimful-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}
