import type { UserRecords } from './user-data';

export const LIST_NAMES = ['collections', 'favorites', 'pantry', 'shoppingList'] as const;

export type ListName = (typeof LIST_NAMES)[number];
type RecordLists = Pick<UserRecords, ListName>;
type ListRecord = RecordLists[ListName][number];

/** Returns the id that is unique within the record's list. */
export function getRecordId(record: ListRecord): string {
  if (typeof record === 'string') {
    return record;
  }
  if ('recipeId' in record) {
    return record.recipeId;
  }
  return 'ingredientId' in record ? record.ingredientId : record.id;
}

/** Keeps the first record of each id. */
export function removeDuplicateRecords<T extends ListRecord>(records: readonly T[]): T[] {
  const recordsById = new Map<string, T>();
  for (const record of records) {
    const id = getRecordId(record);
    recordsById.set(id, recordsById.get(id) ?? record);
  }
  return [...recordsById.values()];
}
