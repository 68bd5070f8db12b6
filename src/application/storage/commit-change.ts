import type { StoreApi } from 'zustand/vanilla';

import type { AppContext, AppState } from '@application/app-context';
import type { PhotoStorage } from '@domain/ports/photo-storage';
import { updateRecipeIndex } from '@domain/search/recipe-index';
import {
  collectPhotoFileNames,
  findUnreferencedFileNames,
} from '@domain/user-data/photo-references';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';
import { validateChange, type ValidatedChange } from '@domain/user-data/validate-change';

import type { Database } from './database';
import { ignoreError } from './ignore-error';
import { removeUnreferencedPhotos } from './remove-photos';

export function createCommitChange(
  store: StoreApi<AppState>,
  database: Database,
  photoStorage: PhotoStorage,
): AppContext['commitChange'] {
  let queue: Promise<void> = Promise.resolve();

  async function runCommit(deriveChange: (userData: UserData) => UserDataChange): Promise<void> {
    const userData = store.getState();
    const change = await validateChange(userData, deriveChange(userData));
    await database.writeChange(change, () => store.setState((state) => applyChange(state, change)));

    const releasedNames = findReleasedFileNames(userData, change).filter(
      (fileName) => !database.quarantinedValues.some((value) => value.includes(fileName)),
    );
    await removeUnreferencedPhotos(photoStorage, releasedNames, store.getState());
  }

  return (deriveChange) => {
    const commit = queue.then(() => runCommit(deriveChange));
    queue = commit.catch(ignoreError);
    return commit;
  };
}

function applyChange(state: AppState, change: ValidatedChange): Partial<AppState> {
  const { records, deletedRecipeIds } = change;
  const savedRecipes = [...change.savedRecipesById.values()];
  if (savedRecipes.length === 0 && deletedRecipeIds.length === 0) {
    return records;
  }
  const recipesById = new Map(state.recipesById);
  deletedRecipeIds.forEach((id) => recipesById.delete(id));
  savedRecipes.forEach((recipe) => recipesById.set(recipe.id, recipe));
  const recipeIndex = updateRecipeIndex(state.recipeIndex, savedRecipes, deletedRecipeIds);
  return { ...records, recipesById, recipeIndex };
}

/** Returns the photo files that the changed records referenced before `change` but not after. */
function findReleasedFileNames(userData: UserData, change: ValidatedChange): string[] {
  const changedIds = [...change.savedRecipesById.keys(), ...change.deletedRecipeIds];
  const previousRecipes = changedIds.flatMap((id) => userData.recipesById.get(id) ?? []);
  const previousDrafts = userData.editorDraft ? [userData.editorDraft.values] : [];
  return findUnreferencedFileNames(collectPhotoFileNames([...previousRecipes, ...previousDrafts]), {
    recipesById: change.savedRecipesById,
    editorDraft: change.records.editorDraft,
  });
}
