import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';

import { detectFullDisk } from './native-errors';

export const deviceKeyValueStorage: KeyValueStorage = {
  get(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key);
  },

  set(key: string, value: string): Promise<void> {
    return detectFullDisk(() => AsyncStorage.setItem(key, value));
  },

  remove(key: string): Promise<void> {
    return detectFullDisk(() => AsyncStorage.removeItem(key));
  },

  async multiSet(entries: readonly StorageEntry[]): Promise<void> {
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length > 0) {
      await detectFullDisk(() => AsyncStorage.multiSet(entries));
    }
  },
};
