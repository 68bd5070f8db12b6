import type { PersonalRecipe } from '@domain/recipes/recipe';
import type { UserRecords } from '@domain/user-data/user-data';
import type { ValidatedChange } from '@domain/user-data/validate-change';

import { getRecipeShardId, type RecipeShardId, type ShardId } from './shards';

export type RecipeShards = Map<RecipeShardId, Map<string, PersonalRecipe>>;

/** The array that each shard stores. */
export type ShardRecords = ReadonlyMap<ShardId, readonly unknown[]>;

/** Returns updated copies of only those `recipeShards` that `change` affects. */
export function getChangedRecipeShards(
  recipeShards: RecipeShards,
  change: Pick<ValidatedChange, 'savedRecipesById' | 'deletedRecipeIds'>,
): RecipeShards {
  const changedShards: RecipeShards = new Map();

  function getShardCopy(recipeId: string): Map<string, PersonalRecipe> {
    const shardId = getRecipeShardId(recipeId);
    const shard = changedShards.get(shardId) ?? new Map(recipeShards.get(shardId));
    changedShards.set(shardId, shard);
    return shard;
  }

  change.deletedRecipeIds.forEach((id) => getShardCopy(id).delete(id));
  change.savedRecipesById.forEach((recipe, id) => getShardCopy(id).set(id, recipe));
  return changedShards;
}

/** Returns the arrays of `recipeShards` and of those `records` that `fieldNames` selects. */
export function listShardRecords(
  recipeShards: RecipeShards,
  records: UserRecords,
  fieldNames: readonly (keyof UserRecords)[],
): ShardRecords {
  const shardRecords = new Map<ShardId, readonly unknown[]>();
  for (const [shardId, recipesById] of recipeShards) {
    shardRecords.set(shardId, [...recipesById.values()]);
  }
  for (const fieldName of fieldNames) {
    const value = records[fieldName] ?? [];
    shardRecords.set(fieldName, Array.isArray(value) ? value : [value]);
  }
  return shardRecords;
}
