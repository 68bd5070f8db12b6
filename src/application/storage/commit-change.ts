import type { StoreApi } from 'zustand/vanilla';

import type { AppContext, AppState } from '@application/app-context';
import type { PhotoStorage } from '@domain/ports/photo-storage';
import { updateRecipeIndex } from '@domain/search/recipe-index';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';
import { validateChange, type ValidatedChange } from '@domain/user-data/validate-change';

import type { Database } from './database';
import { ignoreError } from './ignore-error';
import { createPhotoReferenceCounter } from './photo-reference-counter';
import { removePhotos } from './remove-photos';

export function createCommitChange(
  store: StoreApi<AppState>,
  database: Database,
  photoStorage: PhotoStorage,
): AppContext['commitChange'] {
  const photoReferences = createPhotoReferenceCounter(store.getState());
  let queue: Promise<void> = Promise.resolve();

  async function runCommit(deriveChange: (userData: UserData) => UserDataChange): Promise<void> {
    const userData = store.getState();
    const change = await validateChange(userData, deriveChange(userData));
    const updateState = prepareStateUpdate(userData, change);
    await database.writeChange(change, () => store.setState(updateState));

    const unreferencedFileNames = photoReferences
      .applyChange(userData, change)
      .filter((fileName) => !database.quarantinedValues.some((value) => value.includes(fileName)));
    await removePhotos(photoStorage, unreferencedFileNames);
  }

  return (deriveChange) => {
    const commit = queue.then(() => runCommit(deriveChange));
    queue = commit.catch(ignoreError);
    return commit;
  };
}

/** Copies `recipesById` before the write, so that the copy and the render use separate frames. */
function prepareStateUpdate(
  userData: UserData,
  change: ValidatedChange,
): (state: AppState) => Partial<AppState> {
  const { records, deletedRecipeIds } = change;
  const savedRecipes = [...change.savedRecipesById.values()];
  if (savedRecipes.length === 0 && deletedRecipeIds.length === 0) {
    return () => records;
  }
  const recipesById = new Map(userData.recipesById);
  deletedRecipeIds.forEach((id) => recipesById.delete(id));
  savedRecipes.forEach((recipe) => recipesById.set(recipe.id, recipe));
  // The index comes from the later state, because reloadLibrary can replace it during the write.
  return ({ recipeIndex }) => ({
    ...records,
    recipesById,
    recipeIndex: updateRecipeIndex(recipeIndex, savedRecipes, deletedRecipeIds),
  });
}
