import type { WriteChunk } from './export-storage';

export interface ZipSource {
  path: string;
  readBytes(): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** Untrusted, with `/` as the separator. */
  path: string;
  /** The declared unpacked size. `extract` never emits more than this. */
  byteCount: number;
  /** Streams the content. Rejects with `InvalidBackupError` on a size or checksum mismatch. */
  extract(writeChunk: WriteChunk): Promise<void>;
}

/**
 * Long operations yield to the event loop. An error thrown by a callback stops the operation and
 * becomes its rejection.
 */
export interface ZipArchiver {
  /** Stores each source uncompressed, and reads it only when the output reaches it. */
  writeArchive(sources: readonly ZipSource[], writeChunk: WriteChunk): Promise<void>;
  /** Lists the entries without unpacking them. Throws `InvalidBackupError`. */
  listEntries(archive: Uint8Array): ZipEntry[];
}
