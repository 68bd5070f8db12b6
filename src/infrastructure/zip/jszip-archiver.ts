import CRC32 from 'crc-32';
import JSZip from 'jszip';

import { InvalidBackupError } from '@domain/backup/backup-errors';
import type { WriteChunk } from '@domain/ports/export-storage';
import type { ZipArchiver, ZipEntry, ZipSource } from '@domain/ports/zip-archiver';
import { startTimeSlice, yieldToEventLoop, type TimeSlice } from '@domain/user-data/time-slice';

import { readCentralDirectory, type PackedEntry } from './central-directory';
import { consumeStream } from './consume-stream';
import { createSingleEntryArchive } from './single-entry-archive';

declare module 'jszip' {
  // jszip documents this method but omits it from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const CHUNK_BYTE_COUNT = 64 * 1024;

export const jszipArchiver: ZipArchiver = { writeArchive, listEntries };

function writeArchive(sources: readonly ZipSource[], writeChunk: WriteChunk): Promise<void> {
  const timeSlice = startTimeSlice();
  const zip = new JSZip();
  // jszip takes promises, not callbacks. Each read starts when the previous entry is written.
  const deferredReads: (() => void)[] = [];
  for (const source of sources) {
    const bytes = new Promise<Uint8Array>((resolve) => {
      // jszip computes the checksum of a whole entry without yielding.
      deferredReads.push(() => resolve(yieldToEventLoop().then(() => source.readBytes())));
    });
    zip.file(source.path, bytes, { createFolders: false });
  }
  // JPEG data does not shrink, and jszip cannot be paused while it deflates an entry.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });

  let currentPath: string | null = null;
  deferredReads.shift()?.();
  return consumeStream(stream, timeSlice, {
    onChunk(chunk, { currentFile }): void {
      writeChunk(chunk);
      if (currentFile !== currentPath) {
        currentPath = currentFile;
        deferredReads.shift()?.();
      }
    },
  });
}

function listEntries(archive: Uint8Array): ZipEntry[] {
  const timeSlice = startTimeSlice();
  return readCentralDirectory(archive).map((entry) => createEntry(entry, timeSlice));
}

function createEntry(entry: PackedEntry, timeSlice: TimeSlice): ZipEntry {
  const { path } = entry;
  const unpackEntry = entry.isDeflated ? inflateEntry : sliceStoredEntry;
  // The checksum is the main cost of an extraction, so only the first one computes it.
  let isVerified = false;

  async function extract(writeChunk: WriteChunk): Promise<void> {
    let byteCount = 0;
    let crc32 = 0;
    await unpackEntry(entry, timeSlice, (chunk) => {
      byteCount += chunk.length;
      if (byteCount > entry.byteCount) {
        throw new InvalidBackupError('damaged', `${path} exceeds its ${entry.byteCount} bytes`);
      }
      if (!isVerified) {
        crc32 = CRC32.buf(chunk, crc32);
      }
      writeChunk(chunk);
    });
    isVerified ||= byteCount === entry.byteCount && crc32 === entry.crc32;
    if (!isVerified) {
      throw new InvalidBackupError('damaged', `${path} does not match its size or CRC-32`);
    }
  }

  return { path, byteCount: entry.byteCount, extract };
}

async function sliceStoredEntry(
  { packedBytes }: PackedEntry,
  timeSlice: TimeSlice,
  writeChunk: WriteChunk,
): Promise<void> {
  for (let offset = 0; offset < packedBytes.length; offset += CHUNK_BYTE_COUNT) {
    await timeSlice.yieldIfExpired();
    writeChunk(packedBytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
}

async function inflateEntry(
  entry: PackedEntry,
  timeSlice: TimeSlice,
  writeChunk: WriteChunk,
): Promise<void> {
  function mapError(cause: unknown): Error {
    return new InvalidBackupError('damaged', `Cannot inflate ${entry.path}`, { cause });
  }

  const zip = await JSZip.loadAsync(createSingleEntryArchive(entry)).catch((error: unknown) => {
    throw mapError(error);
  });
  for (const file of Object.values(zip.files)) {
    const stream = file.internalStream('uint8array');
    await consumeStream(stream, timeSlice, { onChunk: writeChunk, mapError });
  }
}
