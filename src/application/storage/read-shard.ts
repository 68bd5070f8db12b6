import type { z } from 'zod';

import type { KeyValueStorage } from '@domain/ports/key-value-storage';
import { parseJson } from '@domain/user-data/parse-json';

import { assertSupportedVersion, type ActiveSlots } from './commit-record';
import type { Damage } from './quarantine';
import { getInactiveSlot, getSlotKey, type ShardId, type Slot } from './shards';

interface SlotContent<T> {
  slot: Slot;
  exists: boolean;
  records: T[];
  damage: Damage | null;
}

export interface ShardContent<T> {
  shardId: ShardId;
  /** Undefined when neither slot exists. */
  activeSlot: Slot | undefined;
  /** The valid records. After damage they come from both slots, so an id can repeat. */
  records: T[];
  damages: Damage[];
  /** Whether `records` differs from the stored value of `activeSlot`. */
  needsRewrite: boolean;
}

/** Reads one shard without writing. `activeSlots` is null when commitRecord is unreadable. */
export async function readShard<T>(
  storage: KeyValueStorage,
  activeSlots: ActiveSlots | null,
  shardId: ShardId,
  schema: z.ZodType<T>,
): Promise<ShardContent<T>> {
  async function readSlot(slot: Slot): Promise<SlotContent<T>> {
    const key = getSlotKey(shardId, slot);
    const value = await storage.get(key);
    const json = parseJson(value);
    const items: unknown[] = Array.isArray(json) ? json : [];
    if (shardId === 'settings' && activeSlots === null) {
      // Without commitRecord, only the settings state the version.
      assertSupportedVersion(items[0]);
    }
    const records = items
      .map((item) => schema.safeParse(item).data)
      .filter((record) => record !== undefined);
    const isIntact = Array.isArray(json) && records.length === items.length;
    return { slot, exists: value !== null, records, damage: isIntact ? null : { key, value } };
  }

  if (activeSlots === null) {
    // Either slot may be the committed one. Their union can undo a deletion but loses no record.
    const slots = await Promise.all([readSlot('a'), readSlot('b')]);
    return combineSlots(
      shardId,
      slots.filter((slot) => slot.exists),
    );
  }
  const activeSlot = activeSlots[shardId];
  if (activeSlot === undefined) {
    return combineSlots(shardId, []);
  }
  const active = await readSlot(activeSlot);
  const fallback = active.damage ? await readSlot(getInactiveSlot(activeSlot)) : null;
  return combineSlots(shardId, fallback?.exists ? [active, fallback] : [active]);
}

function combineSlots<T>(shardId: ShardId, slots: readonly SlotContent<T>[]): ShardContent<T> {
  const existingSlots = slots.filter((slot) => slot.exists);
  return {
    shardId,
    activeSlot: existingSlots[0]?.slot,
    records: slots.flatMap((slot) => slot.records),
    damages: slots.flatMap((slot) => slot.damage ?? []),
    needsRewrite: existingSlots.length > 1 || existingSlots.some((slot) => slot.damage !== null),
  };
}
