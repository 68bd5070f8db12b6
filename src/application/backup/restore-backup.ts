import type { AppContext } from '@application/app-context';
import { removePhotos } from '@application/storage/remove-photos';
import {
  deriveRestoreChange,
  isRecipeRestored,
  type RestoreMode,
} from '@domain/backup/restore-change';
import { summarizeRestore, type RestoreSummary } from '@domain/backup/restore-summary';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import {
  collectPhotoFileNames,
  findUnreferencedFileNames,
} from '@domain/user-data/photo-references';

import type { ValidatedBackup } from './pick-backup';
import { startProgress, throwIfAborted, type ProgressListener } from './progress';
import { readEntryBytes } from './read-entry';

/**
 * Applies `backup` in one commit. Rejects, having changed nothing, with `StorageFullError`,
 * `RecordTooLargeError` or `AbortError`. `signal` has no effect once the commit has started.
 */
export async function restoreBackup(
  app: AppContext,
  { data, photoEntries }: ValidatedBackup,
  mode: RestoreMode,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<RestoreSummary> {
  const { services, store } = app;
  const initialData = store.getState();
  const plannedRecipes = new Set(
    data.recipes.filter((recipe) => isRecipeRestored(initialData, recipe, mode)),
  );
  // New names overwrite no existing photo, and keep names from the backup out of file paths.
  const newFileNames = new Map(
    [...collectPhotoFileNames(plannedRecipes)].map((name) => [
      name,
      `${services.generateId()}.jpg`,
    ]),
  );
  // One step for each photo, and one for the commit.
  const addProgress = startProgress(newFileNames.size + 1, onProgress, signal);
  let summary = summarizeRestore(initialData, {});

  try {
    for (const [fileName, entry] of photoEntries) {
      const newFileName = newFileNames.get(fileName);
      if (newFileName !== undefined) {
        await services.photoStorage.writeBytes(newFileName, await readEntryBytes(entry));
        addProgress(1);
      }
    }
    await app.commitChange((userData) => {
      throwIfAborted(signal);
      // Only plannedRecipes have photo files, so a recipe that became restorable through a
      // concurrent commit is skipped.
      const recipes = data.recipes
        .filter((recipe) => plannedRecipes.has(recipe) || !isRecipeRestored(userData, recipe, mode))
        .map((recipe) => renamePhotos(recipe, newFileNames));
      const change = deriveRestoreChange(userData, { ...data, recipes }, mode);
      summary = summarizeRestore(userData, change);
      return change;
    });
  } finally {
    const unusedNames = findUnreferencedFileNames(newFileNames.values(), store.getState());
    await removePhotos(services.photoStorage, unusedNames);
  }
  onProgress(1);
  return summary;
}

function renamePhotos(
  recipe: PersonalRecipe,
  newFileNames: ReadonlyMap<string, string>,
): PersonalRecipe {
  const photos = recipe.photos.map((photo) => ({
    ...photo,
    fileName: newFileNames.get(photo.fileName) ?? photo.fileName,
  }));
  return { ...recipe, photos };
}
