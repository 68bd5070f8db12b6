import type { z } from 'zod';

import { collectionSchema } from '@domain/collections/collection';
import { editorDraftSchema } from '@domain/editor/editor-draft';
import { favoriteSchema } from '@domain/favorites/favorite';
import type { KeyValueStorage } from '@domain/ports/key-value-storage';
import { idSchema, type PersonalRecipe } from '@domain/recipes/recipe';
import { DEFAULT_SETTINGS, settingsSchema } from '@domain/settings/settings';
import { shoppingItemSchema } from '@domain/shopping/shopping-item';
import { compiledRecipeSchema } from '@domain/user-data/compiled-recipe-schema';
import { isNewerVersion } from '@domain/user-data/recipe-version';
import { removeDuplicateRecords } from '@domain/user-data/record-lists';
import type { UserData } from '@domain/user-data/user-data';

import { COMMIT_RECORD_KEY, parseCommitRecord, type ActiveSlots } from './commit-record';
import type { Damage } from './quarantine';
import { readShard, type ShardContent } from './read-shard';
import { RECIPE_SHARD_IDS, type ShardId } from './shards';

interface StoredData {
  userData: UserData;
  activeSlots: ActiveSlots;
  hasCommitRecord: boolean;
  shards: ShardContent<unknown>[];
  damages: Damage[];
}

/** Reads every valid record without writing. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const commitRecordValue = await storage.get(COMMIT_RECORD_KEY);
  const committedSlots = parseCommitRecord(commitRecordValue);
  const shards: ShardContent<unknown>[] = [];

  async function readRecords<T>(shardId: ShardId, schema: z.ZodType<T>): Promise<T[]> {
    const shard = await readShard(storage, committedSlots, shardId, schema);
    shards.push(shard);
    return shard.records;
  }

  const [recipes, collections, favorites, pantry, shoppingList, settings, editorDrafts] =
    await Promise.all([
      Promise.all(RECIPE_SHARD_IDS.map((shardId) => readRecords(shardId, compiledRecipeSchema))),
      readRecords('collections', collectionSchema),
      readRecords('favorites', favoriteSchema),
      readRecords('pantry', idSchema),
      readRecords('shoppingList', shoppingItemSchema),
      readRecords('settings', settingsSchema),
      readRecords('editorDraft', editorDraftSchema),
    ]);
  const userData: UserData = {
    recipesById: indexLatestVersions(recipes.flat()),
    collections: removeDuplicateRecords(collections),
    favorites: removeDuplicateRecords(favorites),
    pantry: removeDuplicateRecords(pantry),
    shoppingList: removeDuplicateRecords(shoppingList),
    settings: settings[0] ?? DEFAULT_SETTINGS,
    editorDraft: editorDrafts[0] ?? null,
  };

  const activeSlots: ActiveSlots = Object.fromEntries(
    shards.flatMap(({ shardId, activeSlot }) => (activeSlot ? [[shardId, activeSlot]] : [])),
  );
  const damages = shards.flatMap((shard) => shard.damages);
  const hasCommitRecord = committedSlots !== null;
  const isFirstLaunch = commitRecordValue === null && Object.keys(activeSlots).length === 0;
  if (!hasCommitRecord && !isFirstLaunch) {
    damages.push({ key: COMMIT_RECORD_KEY, value: commitRecordValue });
  }
  return { userData, activeSlots, hasCommitRecord, shards, damages };
}

function indexLatestVersions(recipes: readonly PersonalRecipe[]): Map<string, PersonalRecipe> {
  const recipesById = new Map<string, PersonalRecipe>();
  for (const recipe of recipes) {
    if (isNewerVersion(recipe, recipesById.get(recipe.id))) {
      recipesById.set(recipe.id, recipe);
    }
  }
  return recipesById;
}
