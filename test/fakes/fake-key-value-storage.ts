import { StorageFullError } from '@domain/errors';
import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';

export type StoragePlatform = 'android' | 'ios';

const IOS_MAX_INLINE_LENGTH = 1024;

/**
 * An in-memory model of AsyncStorage's native code, down to its individual disk writes.
 *
 * On Android each call is one transaction. On iOS a long value is a file of its own and a short
 * one is inline in a manifest file. A call there continues after an error, and a failed write
 * still changes the in-memory manifest, which the next successful write persists.
 */
export class FakeKeyValueStorage implements KeyValueStorage {
  /** The number of disk writes that succeed before writes reject with `StorageFullError`. */
  remainingWriteCount = Infinity;
  /** The number of disk writes that then fail before writes succeed again. */
  remainingFailureCount = Infinity;
  /** When set, `get` rejects with it. */
  readError: Error | null = null;
  /** The number of attempted disk writes. */
  writeCount = 0;
  /** The total size of the values passed to `set` and `multiSet`. */
  writtenByteCount = 0;

  private readonly platform: StoragePlatform;
  private readonly files = new Map<string, string>();
  private readonly fileCache = new Map<string, string>();
  /** A null value refers to `files`. */
  private manifest = new Map<string, string | null>();
  private persistedManifest: Map<string, string | null>;
  private onKill: (() => void) | null = null;

  constructor(platform: StoragePlatform = 'android', entries: Record<string, string> = {}) {
    this.platform = platform;
    this.persistedManifest = new Map(Object.entries(entries));
    this.restart();
  }

  async get(key: string): Promise<string | null> {
    if (this.readError) {
      throw this.readError;
    }
    const value = this.manifest.get(key);
    if (value === null) {
      return this.fileCache.get(key) ?? this.files.get(key) ?? null;
    }
    return value ?? null;
  }

  set(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: readonly StorageEntry[]): Promise<void> {
    let areFilesWritten = true;
    for (const [key, value] of entries) {
      this.writtenByteCount += Buffer.byteLength(value);
      if (this.platform === 'android' || value.length <= IOS_MAX_INLINE_LENGTH) {
        this.deleteFile(key);
        this.manifest.set(key, value);
        continue;
      }
      this.fileCache.set(key, value);
      if (await this.attemptWrite()) {
        this.files.set(key, value);
        this.manifest.set(key, null);
      } else {
        areFilesWritten = false;
      }
    }
    await this.persistManifest();
    if (!areFilesWritten) {
      throw new StorageFullError('Failed to write a value file');
    }
  }

  async remove(key: string): Promise<void> {
    this.deleteFile(key);
    if (this.manifest.delete(key)) {
      await this.persistManifest();
    }
  }

  /** Lets `writeCount` more disk writes succeed. Resolves at the next, which never returns. */
  killAfterWrites(writeCount: number): Promise<void> {
    this.remainingWriteCount = writeCount;
    return new Promise((resolve) => {
      this.onKill = resolve;
    });
  }

  /** Discards what only the process's memory holds, and ends every injected fault. */
  restart(): void {
    this.manifest = new Map(this.persistedManifest);
    this.fileCache.clear();
    this.remainingWriteCount = Infinity;
    this.remainingFailureCount = Infinity;
    this.readError = null;
    this.onKill = null;
  }

  /** Returns what a restarted process would read. */
  getPersistedEntries(): Record<string, string> {
    const entries = [...this.persistedManifest].flatMap(([key, inlineValue]) => {
      const value = inlineValue ?? this.files.get(key);
      return value === undefined ? [] : [[key, value] as const];
    });
    return Object.fromEntries(entries);
  }

  private deleteFile(key: string): void {
    this.files.delete(key);
    this.fileCache.delete(key);
  }

  private async persistManifest(): Promise<void> {
    if (await this.attemptWrite()) {
      this.persistedManifest = new Map(this.manifest);
      return;
    }
    if (this.platform === 'android') {
      this.manifest = new Map(this.persistedManifest);
    }
    throw new StorageFullError('The database or disk is full');
  }

  private async attemptWrite(): Promise<boolean> {
    this.writeCount += 1;
    if (this.remainingWriteCount > 0) {
      this.remainingWriteCount -= 1;
      return true;
    }
    if (this.onKill) {
      this.onKill();
      return new Promise(() => {});
    }
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount -= 1;
      return false;
    }
    return true;
  }
}
