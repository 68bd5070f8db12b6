import { createStore, del, get, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';

import { detectExceededQuota } from './detect-exceeded-quota';

// In a browser AsyncStorage uses localStorage, whose 5 MB cannot hold a large collection.
const store = createStore('brimful-storage', 'values');

export const browserKeyValueStorage: KeyValueStorage = {
  async get(key: string): Promise<string | null> {
    return (await get<string>(key, store)) ?? null;
  },

  set(key: string, value: string): Promise<void> {
    return detectExceededQuota(set(key, value, store));
  },

  remove(key: string): Promise<void> {
    return del(key, store);
  },

  multiSet(entries: readonly StorageEntry[]): Promise<void> {
    const mutableEntries = entries.map((entry): [string, string] => [...entry]);
    return detectExceededQuota(setMany(mutableEntries, store));
  },
};
