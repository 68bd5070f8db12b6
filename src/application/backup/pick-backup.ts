import type { AppContext } from '@application/app-context';
import { InvalidBackupError } from '@domain/backup/backup-errors';
import {
  assertWithinLimit,
  BACKUP_FORMAT,
  DATA_PATH,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  type BackupData,
  type BackupManifest,
} from '@domain/backup/backup-format';
import { parseBackupData, parseManifest } from '@domain/backup/parse-backup';
import type { ZipEntry } from '@domain/ports/zip-archiver';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';

import { startProgress, type ProgressListener } from './progress';
import { readEntryText } from './read-entry';

const MAX_MANIFEST_BYTE_COUNT = 64 * 1024;

/** Keeps the whole archive in memory for as long as it is referenced. */
export interface ValidatedBackup {
  manifest: BackupManifest;
  data: BackupData;
  /** The entry of each photo in `data`, by file name. */
  photoEntries: ReadonlyMap<string, ZipEntry>;
}

interface BackupRoot {
  manifest: BackupManifest;
  /** Empty, or the wrapping directory with a trailing slash. */
  directory: string;
}

/**
 * Lets the user pick a file and validates all of it, without writing. Resolves to null when the
 * user dismisses the picker. Rejects with `InvalidBackupError`, `BackupTooLargeError`,
 * `StorageFullError` or `AbortError`.
 */
export async function pickBackup(
  { services }: AppContext,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ValidatedBackup | null> {
  const file = await services.filePicker.pickFile();
  if (file === null) {
    return null;
  }
  assertWithinLimit('archive', file.byteCount);
  // Reading a large file takes seconds, so progress starts before its total is known.
  onProgress(0);
  const entries = services.zipArchiver.listEntries(await file.readBytes());
  assertWithinLimit('archive', sumByteCounts(entries));

  const { manifest, directory } = await findBackupRoot(entries);
  const dataEntry = entries.find((entry) => entry.path === directory + DATA_PATH);
  if (!dataEntry) {
    throw new InvalidBackupError('damaged', `The archive lacks ${DATA_PATH}`);
  }
  assertWithinLimit('data', dataEntry.byteCount);

  const addProgress = startProgress(sumByteCounts(entries), onProgress, signal);
  const data = await parseBackupData(await readEntryText(dataEntry, addProgress), manifest);
  const photoEntries = findPhotoEntries(entries, directory, data);
  for (const entry of photoEntries.values()) {
    await entry.extract((chunk) => addProgress(chunk.length));
  }
  // The total includes the manifest and any files that the backup does not reference.
  addProgress(sumByteCounts(entries) - sumByteCounts([dataEntry, ...photoEntries.values()]));
  return { manifest, data, photoEntries };
}

async function findBackupRoot(entries: readonly ZipEntry[]): Promise<BackupRoot> {
  const roots: BackupRoot[] = [];
  for (const entry of entries) {
    const directory = entry.path.slice(0, entry.path.lastIndexOf('/') + 1);
    if (entry.path === directory + MANIFEST_PATH && entry.byteCount <= MAX_MANIFEST_BYTE_COUNT) {
      const manifest = parseManifest(await readEntryText(entry));
      if (manifest) {
        roots.push({ manifest, directory });
      }
    }
  }
  const [root] = roots;
  if (!root) {
    throw new InvalidBackupError('not-backup', `No ${MANIFEST_PATH} has format ${BACKUP_FORMAT}`);
  }
  if (roots.length > 1) {
    throw new InvalidBackupError('multiple-backups', `The archive has ${roots.length} manifests`);
  }
  return root;
}

function findPhotoEntries(
  entries: readonly ZipEntry[],
  directory: string,
  data: BackupData,
): Map<string, ZipEntry> {
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  for (const fileName of collectPhotoFileNames(data.recipes)) {
    const entry = entriesByPath.get(directory + PHOTO_DIRECTORY + fileName);
    if (!entry) {
      throw new InvalidBackupError('missing-photo', `The archive lacks the photo ${fileName}`);
    }
    photoEntries.set(fileName, entry);
  }
  return photoEntries;
}

function sumByteCounts(entries: readonly ZipEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0);
}
