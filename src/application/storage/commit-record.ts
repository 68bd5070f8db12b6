import { z } from 'zod';

import type { KeyValueStorage } from '@domain/ports/key-value-storage';
import { parseJson } from '@domain/user-data/parse-json';
import {
  findNewerSchemaVersion,
  NewerDataError,
  SCHEMA_VERSION,
} from '@domain/user-data/schema-version';

import type { ShardId, Slot } from './shards';

export const COMMIT_RECORD_KEY = 'commitRecord';

/** A shard that has never been written has no active slot. */
export type ActiveSlots = Partial<Record<ShardId, Slot>>;

const commitRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  activeSlots: z.record(z.string(), z.enum(['a', 'b'])),
});

/** Throws `NewerDataError` when a later release of the app wrote `record`. */
export function assertSupportedVersion(record: unknown): void {
  const version = findNewerSchemaVersion(record);
  if (version !== null) {
    throw new NewerDataError(
      `Stored schemaVersion ${version} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
}

/** Returns null when `value` is missing or invalid. */
export function parseCommitRecord(value: string | null): ActiveSlots | null {
  const record = parseJson(value);
  assertSupportedVersion(record);
  return commitRecordSchema.safeParse(record).data?.activeSlots ?? null;
}

export function writeCommitRecord(
  storage: KeyValueStorage,
  activeSlots: ActiveSlots,
): Promise<void> {
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, activeSlots });
  return storage.set(COMMIT_RECORD_KEY, value);
}
