import CRC32 from 'crc-32';

import { RecordTooLargeError } from '@domain/errors';
import { userRecordsSchema, type UserRecords } from '@domain/user-data/user-data';

const RECIPE_SHARD_COUNT = 64;

// Android saves a row over about 2 MB and then cannot read it.
const MAX_SHARD_BYTE_COUNT = 1_500_000;

// Short, because commitRecord lists every id and must stay inline in the iOS manifest.
export type RecipeShardId = `r${number}`;
export type ShardId = RecipeShardId | keyof UserRecords;
export type Slot = 'a' | 'b';

export const RECORD_SHARD_IDS = userRecordsSchema.keyof().options;

export const RECIPE_SHARD_IDS = Array.from(
  { length: RECIPE_SHARD_COUNT },
  (_, index): RecipeShardId => `r${index}`,
);

export function getRecipeShardId(recipeId: string): RecipeShardId {
  return `r${(CRC32.str(recipeId) >>> 0) % RECIPE_SHARD_COUNT}`;
}

export function getSlotKey(shardId: ShardId, slot: Slot): string {
  return `shard:${shardId}:${slot}`;
}

export function getInactiveSlot(activeSlot: Slot | undefined): Slot {
  return activeSlot === 'a' ? 'b' : 'a';
}

export function serializeShard(shardId: ShardId, records: readonly unknown[]): string {
  const value = JSON.stringify(records);
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_SHARD_BYTE_COUNT) {
    throw new RecordTooLargeError(
      `Shard ${shardId} has ${byteCount} bytes, over the limit of ${MAX_SHARD_BYTE_COUNT}`,
    );
  }
  return value;
}
