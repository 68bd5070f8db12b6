import { StorageFullError } from '@domain/errors';
import type { ExportedFile, ExportStorage, WriteChunk } from '@domain/ports/export-storage';

export class FakeExportStorage implements ExportStorage {
  /** File contents by file name. */
  readonly files = new Map<string, Uint8Array>();
  /** The number of chunks that are written before every write throws `StorageFullError`. */
  remainingWriteCount = Infinity;

  async writeFile(
    fileName: string,
    mimeType: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ): Promise<ExportedFile> {
    const chunks: Uint8Array[] = [];
    await writeContent((chunk) => {
      if (this.remainingWriteCount === 0) {
        throw new StorageFullError(`No disk space to write ${fileName}`);
      }
      this.remainingWriteCount -= 1;
      chunks.push(chunk);
    });
    this.files.set(fileName, new Uint8Array(Buffer.concat(chunks)));
    return { uri: `file:///exports/${fileName}`, fileName, mimeType };
  }

  async removeAllFiles(): Promise<void> {
    this.files.clear();
  }
}
