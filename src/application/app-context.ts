import type { StoreApi } from 'zustand/vanilla';

import type { Favorite } from '@domain/favorites/favorite';
import type { AppServices } from '@domain/ports/app-services';
import type { Library } from '@domain/recipes/library';
import type { RecipeIndex } from '@domain/search/recipe-index';
import type { UserData, UserDataChange } from '@domain/user-data/user-data';

/** The committed user data, and the state derived from it and from the library. */
export interface AppState extends UserData {
  /** Null when the library failed to load. */
  library: Library | null;
  recipeIndex: RecipeIndex;
  /** Favorite changes that are shown but not yet committed, by recipe id. Null is a removal. */
  pendingFavorites: ReadonlyMap<string, { favorite: Favorite | null }>;
  /** Whether this launch quarantined unreadable data that the user has yet to be told about. */
  hasStorageDamage: boolean;
}

/** The first parameter of every workflow. */
export interface AppContext {
  services: AppServices;
  store: StoreApi<AppState>;
  /**
   * Queues one atomic commit. `deriveChange` runs when the earlier commits have finished, so it
   * receives the last committed data. Rejects and changes nothing when the write fails.
   */
  commitChange(deriveChange: (userData: UserData) => UserDataChange): Promise<void>;
}
