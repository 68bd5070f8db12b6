import { createStore } from 'zustand/vanilla';

import { createIngredientCatalog } from '@domain/ingredients/ingredient-catalog';
import type { AppServices } from '@domain/ports/app-services';
import type { Library } from '@domain/recipes/library';
import { buildRecipeIndex } from '@domain/search/recipe-index';
import { findUnreferencedFileNames } from '@domain/user-data/photo-references';
import type { UserData } from '@domain/user-data/user-data';

import type { AppContext, AppState } from './app-context';
import { acquireStorage } from './storage/acquire-storage';
import { createCommitChange } from './storage/commit-change';
import { openDatabase } from './storage/database';
import { ignoreError } from './storage/ignore-error';
import { removePhotos } from './storage/remove-photos';

/**
 * Loads the user data and the library. Rejects, having written nothing, with `NewerDataError` or
 * the error of a failed storage read.
 */
export async function startApp(services: AppServices): Promise<AppContext> {
  const { photoStorage, exportStorage } = services;

  // A listing that finishes after the database opens could include new photos, so it goes unused.
  let photoFileNames: string[] = [];
  photoStorage.listFileNames().then((fileNames) => {
    photoFileNames = fileNames;
  }, ignoreError);

  const { database, userData, hasStorageDamage } = await openDatabase(acquireStorage(services));
  const store = createStore<AppState>(() => ({
    ...userData,
    ...loadLibraryState(services, userData),
    pendingFavorites: new Map(),
    hasStorageDamage,
  }));

  // Android can read a shared file after the share sheet closes, so exports stay until a launch.
  exportStorage.removeAllFiles().catch(ignoreError);
  if (database.quarantinedValues.length === 0) {
    void removePhotos(photoStorage, findUnreferencedFileNames(photoFileNames, userData));
  }

  return { services, store, commitChange: createCommitChange(store, database, photoStorage) };
}

/** Loads the library again and rebuilds the index. `library` stays null when it fails again. */
export function reloadLibrary({ services, store }: AppContext): void {
  store.setState((state) => loadLibraryState(services, state));
}

export function acknowledgeStorageDamage({ store }: AppContext): void {
  store.setState({ hasStorageDamage: false });
}

function loadLibraryState(
  services: AppServices,
  { recipesById }: UserData,
): Pick<AppState, 'library' | 'recipeIndex'> {
  const library = loadLibraryOrNull(services);
  const recipes = [...(library?.recipes ?? []), ...recipesById.values()];
  const catalog = createIngredientCatalog(library?.ingredients ?? []);
  return { library, recipeIndex: buildRecipeIndex(recipes, catalog) };
}

function loadLibraryOrNull(services: AppServices): Library | null {
  try {
    return services.loadLibrary();
  } catch {
    return null;
  }
}
