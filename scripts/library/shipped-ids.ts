import path from 'node:path';

import { readOptionalFile, type OutputFile } from './output-file';
import type { Problem } from './problem';

const SHIPPED_IDS_FILE_NAME = 'shipped-ids.txt';

/** Favorites and duplicates on users' devices reference shipped ids, so none may disappear. */
export function checkShippedIds(sourceDirectory: string, recipeIds: readonly string[]): Problem[] {
  const content = readOptionalFile(path.join(sourceDirectory, SHIPPED_IDS_FILE_NAME)) ?? '';
  return content
    .split('\n')
    .filter((id) => id !== '' && !recipeIds.includes(id))
    .map((id) => ({
      filePath: SHIPPED_IDS_FILE_NAME,
      entryId: id,
      field: 'id',
      message: 'was shipped, but no valid recipe has it',
    }));
}

/** `recipeIds` must have passed `checkShippedIds`, so that the file only gains lines. */
export function createShippedIdsFile(
  sourceDirectory: string,
  recipeIds: readonly string[],
): OutputFile {
  const lines = recipeIds.map((id) => `${id}\n`).sort();
  return { filePath: path.join(sourceDirectory, SHIPPED_IDS_FILE_NAME), content: lines.join('') };
}
