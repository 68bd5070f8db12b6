import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';
import { startTimeSlice } from '@domain/user-data/time-slice';

import { writeCommitRecord, type ActiveSlots } from './commit-record';
import { ignoreError } from './ignore-error';
import type { ShardRecords } from './shard-records';
import { getInactiveSlot, getSlotKey, serializeShard } from './shards';

interface Commit {
  activeSlots: ActiveSlots;
  replacedKeys: string[];
}

/** Writes `changedShards` to their inactive slots, then activates them all in one write. */
export async function commitShards(
  storage: KeyValueStorage,
  previousSlots: ActiveSlots,
  changedShards: ShardRecords,
): Promise<Commit> {
  const timeSlice = startTimeSlice();
  const activeSlots = { ...previousSlots };
  const entries: StorageEntry[] = [];
  const replacedKeys: string[] = [];
  for (const [shardId, records] of changedShards) {
    await timeSlice.yieldIfExpired();
    const previousSlot = previousSlots[shardId];
    const slot = getInactiveSlot(previousSlot);
    activeSlots[shardId] = slot;
    entries.push([getSlotKey(shardId, slot), serializeShard(shardId, records)]);
    if (previousSlot) {
      replacedKeys.push(getSlotKey(shardId, previousSlot));
    }
  }
  const stagedKeys = entries.map(([key]) => key);

  try {
    await storage.multiSet(entries);
  } catch (error) {
    await removeInactiveSlots(storage, stagedKeys);
    throw error;
  }

  try {
    await writeCommitRecord(storage, activeSlots);
  } catch (error) {
    // iOS keeps a failed value in memory and would persist it with a later write. For the same
    // reason, the rollback takes effect there even when it rejects.
    await writeCommitRecord(storage, previousSlots).then(
      () => removeInactiveSlots(storage, stagedKeys),
      ignoreError,
    );
    throw error;
  }
  return { activeSlots, replacedKeys };
}

/** Never rejects: the next commit to a shard overwrites a slot that remains. */
export async function removeInactiveSlots(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  await Promise.all(keys.map((key) => storage.remove(key).catch(ignoreError)));
}
