export type StorageEntry = readonly [key: string, value: string];

/** Writes reject with `StorageFullError` when the disk is full. `multiSet` is not atomic. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
}
