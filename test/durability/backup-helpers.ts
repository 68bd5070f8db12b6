import JSZip from 'jszip';

import { createBackup } from '@application/backup/create-backup';
import { pickBackup, type ValidatedBackup } from '@application/backup/pick-backup';
import type { ProgressListener } from '@application/backup/progress';
import { restoreBackup } from '@application/backup/restore-backup';
import type { RestoreMode } from '@domain/backup/restore-change';
import type { RestoreSummary } from '@domain/backup/restore-summary';
import type { ExportedFile } from '@domain/ports/export-storage';
import { CENTRAL_HEADER } from '@infrastructure/zip/zip-layout';
import type { TestApp } from '@test/create-test-app';

/** File contents by path. */
export type ArchiveFiles = Record<string, Buffer | string>;

export function ignoreProgress(): void {}

/** Returns the `onProgress` and `signal` arguments that abort once progress reaches `fraction`. */
export function abortAtProgress(fraction: number): [ProgressListener, AbortSignal] {
  const controller = new AbortController();

  function handleProgress(reportedFraction: number): void {
    if (reportedFraction >= fraction) {
      controller.abort();
    }
  }

  return [handleProgress, controller.signal];
}

export function getExportedBytes(app: TestApp, { fileName }: ExportedFile): Uint8Array {
  const bytes = app.services.exportStorage.files.get(fileName);
  if (!bytes) {
    throw new Error(`exportStorage lacks ${fileName}`);
  }
  return bytes;
}

export async function createArchive(app: TestApp): Promise<Uint8Array> {
  const { file } = await createBackup(app, ignoreProgress);
  return getExportedBytes(app, file);
}

export async function pickArchive(app: TestApp, archive: Uint8Array): Promise<ValidatedBackup> {
  app.services.filePicker.bytes = archive;
  const backup = await pickBackup(app, ignoreProgress);
  if (!backup) {
    throw new Error('pickBackup resolved to null');
  }
  return backup;
}

export async function restoreArchive(
  app: TestApp,
  archive: Uint8Array,
  mode: RestoreMode,
): Promise<RestoreSummary> {
  return restoreBackup(app, await pickArchive(app, archive), mode, ignoreProgress);
}

export async function unzipFiles(archive: Uint8Array): Promise<ArchiveFiles> {
  const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
  const files: ArchiveFiles = {};
  for (const file of Object.values(zip.files)) {
    files[file.name] = await file.async('nodebuffer');
  }
  return files;
}

export function zipFiles(
  files: ArchiveFiles,
  options: JSZip.JSZipGeneratorOptions<'uint8array'> = {},
): Promise<Uint8Array> {
  const zip = new JSZip();
  Object.entries(files).forEach(([path, content]) => zip.file(path, content));
  return zip.generateAsync({ ...options, type: 'uint8array' });
}

/** Returns `files` with the first match of `pattern` in the text of `path` replaced. */
export function replaceText(
  files: ArchiveFiles,
  path: string,
  pattern: string | RegExp,
  replacement: string,
): ArchiveFiles {
  return { ...files, [path]: String(files[path]).replace(pattern, replacement) };
}

/** Returns a copy of `archive` with 4 bytes overwritten in the central header of `path`. */
export function setHeaderField(
  archive: Uint8Array,
  path: string,
  field: keyof typeof CENTRAL_HEADER,
  value: number,
): Uint8Array {
  const copy = Buffer.from(archive);
  const headerOffset = copy.lastIndexOf(path) - CENTRAL_HEADER.size;
  copy.writeUInt32LE(value, headerOffset + CENTRAL_HEADER[field]);
  return new Uint8Array(copy);
}
