import type { z } from 'zod';

import type { PersonalRecipe } from '@domain/recipes/recipe';

import { compiledRecipeSchema } from './compiled-recipe-schema';
import { startTimeSlice } from './time-slice';
import {
  userRecordsSchema,
  type UserData,
  type UserDataChange,
  type UserRecords,
} from './user-data';

export interface ValidatedChange {
  /** Every field after the change. An unchanged field or list record keeps its identity. */
  records: UserRecords;
  savedRecipesById: ReadonlyMap<string, PersonalRecipe>;
  /** Only ids that exist and that the change does not also save. */
  deletedRecipeIds: string[];
}

/** Parses what `change` adds to `userData` and omits the rest. Rejects with `ZodError`. */
export async function validateChange(
  userData: UserData,
  change: UserDataChange,
): Promise<ValidatedChange> {
  const timeSlice = startTimeSlice();
  const savedRecipesById = new Map<string, PersonalRecipe>();
  const deletedIds = new Set(change.deletedRecipeIds?.filter((id) => userData.recipesById.has(id)));
  for (const recipe of change.savedRecipes ?? []) {
    deletedIds.delete(recipe.id);
    if (recipe !== userData.recipesById.get(recipe.id)) {
      await timeSlice.yieldIfExpired();
      savedRecipesById.set(recipe.id, compiledRecipeSchema.parse(recipe));
    }
  }

  const { shape } = userRecordsSchema;
  const records = {
    collections: parseList(shape.collections, change.collections, userData.collections),
    favorites: parseList(shape.favorites, change.favorites, userData.favorites),
    pantry: parseList(shape.pantry.unwrap(), change.pantry, userData.pantry),
    shoppingList: parseList(
      shape.shoppingList.unwrap(),
      change.shoppingList,
      userData.shoppingList,
    ),
    settings: parseValue(shape.settings, change.settings, userData.settings),
    editorDraft: parseValue(shape.editorDraft, change.editorDraft, userData.editorDraft),
  };
  return { records, savedRecipesById, deletedRecipeIds: [...deletedIds] };
}

function parseValue<T>(schema: z.ZodType<T>, value: T | undefined, committedValue: T): T {
  return value === undefined || value === committedValue ? committedValue : schema.parse(value);
}

function parseList<T>(
  schema: z.ZodArray<z.ZodType<T>>,
  list: T[] | undefined,
  committedList: T[],
): T[] {
  if (list === undefined || hasSameRecords(list, committedList)) {
    return committedList;
  }
  const validRecords = new Set(committedList);
  return list.map((record) => (validRecords.has(record) ? record : schema.element.parse(record)));
}

function hasSameRecords<T>(left: readonly T[], right: readonly T[]): boolean {
  return left.length === right.length && left.every((record, index) => record === right[index]);
}
