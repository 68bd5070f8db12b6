import { StorageFullError } from '@domain/errors';
import type { ImageSize, PhotoStorage } from '@domain/ports/photo-storage';

export class FakePhotoStorage implements PhotoStorage {
  /** File contents by file name. An imported file contains the UTF-8 bytes of its source URI. */
  readonly files = new Map<string, Uint8Array>();
  /** `importImage` rejects for these source URIs. */
  readonly unreadableUris = new Set<string>();
  /** The number of writes that succeed before every write rejects with `StorageFullError`. */
  remainingWriteCount = Infinity;
  /** When set, `remove` rejects with it. */
  removeError: Error | null = null;

  async importImage(sourceUri: string, fileName: string): Promise<ImageSize> {
    if (this.unreadableUris.has(sourceUri)) {
      throw new Error(`sourceUri ${sourceUri} is not a readable image`);
    }
    await this.writeBytes(fileName, new TextEncoder().encode(sourceUri));
    return { width: 1600, height: 1200 };
  }

  getUri(fileName: string): string {
    return `file:///photos/${fileName}`;
  }

  async readBytes(fileName: string): Promise<Uint8Array | null> {
    return this.files.get(fileName) ?? null;
  }

  async getByteCount(fileName: string): Promise<number> {
    return this.files.get(fileName)?.length ?? 0;
  }

  async writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    if (this.remainingWriteCount === 0) {
      throw new StorageFullError(`No disk space to write ${fileName}`);
    }
    this.remainingWriteCount -= 1;
    this.files.set(fileName, bytes);
  }

  async remove(fileName: string): Promise<void> {
    if (this.removeError) {
      throw this.removeError;
    }
    this.files.delete(fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }
}
