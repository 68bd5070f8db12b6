import { randomUUID } from 'expo-crypto';
import { File, FileMode, type Directory } from 'expo-file-system';

import type { WriteChunk } from '@domain/ports/export-storage';
import { yieldToEventLoop } from '@domain/user-data/time-slice';

import { detectFullDisk } from './native-errors';

export const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/** `delete` throws when the path does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Passes an empty temporary file to `writeContent` and then moves it to `destination`, because
 * native writes are not atomic. A failure leaves no file behind.
 */
export async function writeAtomically(
  destination: File,
  writeContent: (temporaryFile: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = new File(destination.parentDirectory, `${randomUUID()}.partial`);
  try {
    // A full disk must be detected before the deletion below frees space.
    await detectFullDisk(async () => {
      temporaryFile.create({ intermediates: true });
      await writeContent(temporaryFile);
      await temporaryFile.move(destination, { overwrite: true });
    });
  } catch (error) {
    // Not in a finally block: a successful move points temporaryFile at the destination.
    deleteIfExists(temporaryFile);
    throw error;
  }
}

/** Streams the chunks of `writeContent` to `file`, which must exist. */
export async function writeChunks(
  file: File,
  writeContent: (writeChunk: WriteChunk) => void | Promise<void>,
): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((chunk) => {
      handle.writeBytes(chunk);
    });
  } finally {
    handle.close();
  }
}

/** Reads `file` in chunks. `File.bytes` would exceed Android's Java heap on a large backup. */
export async function readChunks(
  file: File,
  onChunk: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
  const byteCount = file.size;
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < byteCount; offset += READ_CHUNK_BYTES) {
      onChunk(handle.readBytes(READ_CHUNK_BYTES), offset);
      // readBytes is synchronous, and only a macrotask lets the interface update.
      await yieldToEventLoop();
    }
  } finally {
    handle.close();
  }
}
