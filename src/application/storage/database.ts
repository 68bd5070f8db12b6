import type { KeyValueStorage, StorageEntry } from '@domain/ports/key-value-storage';
import type { UserData, UserRecords } from '@domain/user-data/user-data';
import type { ValidatedChange } from '@domain/user-data/validate-change';

import { writeCommitRecord } from './commit-record';
import { commitShards, removeInactiveSlots } from './commit-shards';
import { ignoreError } from './ignore-error';
import { createQuarantineEntry, readQuarantinedValues } from './quarantine';
import { readStoredData } from './read-stored-data';
import { getChangedRecipeShards, listShardRecords } from './shard-records';
import { getSlotKey, RECORD_SHARD_IDS, serializeShard } from './shards';

/** The user data in key-value storage. docs/data.md describes the format. */
export interface Database {
  /** The text of every value that this or an earlier launch found unreadable. */
  quarantinedValues: readonly string[];
  /**
   * Stores `change` atomically and calls `onCommit` at the commit point. Does neither when
   * `change` is empty. Calls must not overlap.
   */
  writeChange(change: ValidatedChange, onCommit: () => void): Promise<void>;
}

interface OpenResult {
  database: Database;
  userData: UserData;
  hasStorageDamage: boolean;
}

/** Rejects, having written nothing, when a read fails or the data is of a newer version. */
export async function openDatabase(storage: KeyValueStorage): Promise<OpenResult> {
  const [storedData, previousQuarantinedValues] = await Promise.all([
    readStoredData(storage),
    readQuarantinedValues(storage),
  ]);
  const { userData, damages } = storedData;
  const quarantineEntries: StorageEntry[] = damages.map((damage, index) =>
    createQuarantineEntry(damage, previousQuarantinedValues.length + index),
  );
  const recipeShards = getChangedRecipeShards(new Map(), {
    savedRecipesById: userData.recipesById,
    deletedRecipeIds: [],
  });
  let records: UserRecords = userData;
  let { activeSlots } = storedData;
  let needsRepair = damages.length > 0 || !storedData.hasCommitRecord;

  // No step removes a valid record, so a repair can be interrupted and repeated.
  async function repairStorage(): Promise<void> {
    if (!needsRepair) {
      return;
    }
    for (const [key, value] of quarantineEntries) {
      await storage.set(key, value);
    }
    const shardRecords = listShardRecords(recipeShards, records, RECORD_SHARD_IDS);
    for (const { shardId, activeSlot, needsRewrite } of storedData.shards) {
      if (activeSlot && needsRewrite) {
        const value = serializeShard(shardId, shardRecords.get(shardId) ?? []);
        await storage.set(getSlotKey(shardId, activeSlot), value);
      }
    }
    await writeCommitRecord(storage, activeSlots);
    needsRepair = false;
  }

  async function writeChange(change: ValidatedChange, onCommit: () => void): Promise<void> {
    const changedRecipeShards = getChangedRecipeShards(recipeShards, change);
    const changedFields = RECORD_SHARD_IDS.filter((name) => change.records[name] !== records[name]);
    const changedShards = listShardRecords(changedRecipeShards, change.records, changedFields);
    if (changedShards.size === 0) {
      return;
    }
    await repairStorage();
    const commit = await commitShards(storage, activeSlots, changedShards);
    activeSlots = commit.activeSlots;
    records = change.records;
    changedRecipeShards.forEach((shard, shardId) => recipeShards.set(shardId, shard));
    onCommit();
    await removeInactiveSlots(storage, commit.replacedKeys);
  }

  // A full disk must not prevent reading. The next write retries the repair and reports the error.
  await repairStorage().catch(ignoreError);

  const quarantinedValues = [
    ...previousQuarantinedValues,
    ...quarantineEntries.map(([, value]) => value),
  ];
  return {
    database: { quarantinedValues, writeChange },
    userData,
    hasStorageDamage: damages.length > 0,
  };
}
