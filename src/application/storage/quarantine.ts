import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';

/** A storage key whose value is unreadable, or missing (null). */
export interface Damage {
  key: string;
  value: string | null;
}

// The keys are consecutive, because KeyValueStorage cannot list its keys.
function getQuarantineKey(index: number): string {
  return `quarantine:${index}`;
}

export async function readQuarantinedValues(storage: KeyValueStorage): Promise<string[]> {
  const values: string[] = [];
  let value = await storage.get(getQuarantineKey(0));
  while (value !== null) {
    values.push(value);
    value = await storage.get(getQuarantineKey(values.length));
  }
  return values;
}

export function createQuarantineEntry({ key, value }: Damage, index: number): StorageEntry {
  // JSON escaping could enlarge the value beyond what Android can read back.
  return [getQuarantineKey(index), `${key}\n${value ?? ''}`];
}
