import type { PersonalRecipe, Photo } from '@domain/recipes/recipe';
import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { findUnreferencedFileNames } from '@domain/user-data/photo-references';
import { userRecordsSchema, type UserRecords } from '@domain/user-data/user-data';
import {
  buildBuiltInRecipe,
  buildCollection,
  buildFavorite,
  buildPersonalRecipe,
  buildPhoto,
  buildShoppingItem,
} from '@test/builders';
import type { TestApp } from '@test/create-test-app';

interface FullData extends UserRecords {
  recipes: [PersonalRecipe, PersonalRecipe, PersonalRecipe];
}

interface PhotoContent extends Omit<Photo, 'fileName'> {
  /** Undefined when the file is missing. */
  bytes: number[] | undefined;
}

interface UserContent extends UserRecords {
  recipes: Record<string, Omit<PersonalRecipe, 'photos'> & { photos: PhotoContent[] }>;
}

/** Returns 3 recipes with 4 photos, 1 collection, 2 favorites and every other backed-up record. */
export function buildFullData(): FullData {
  const collection = buildCollection();
  const recipes: FullData['recipes'] = [
    // The long notes make iOS store this shard in a file of its own.
    buildPersonalRecipe({ photos: [buildPhoto(), buildPhoto()], notes: 'Très bon. '.repeat(120) }),
    buildPersonalRecipe({ photos: [buildPhoto()], collectionIds: [collection.id] }),
    buildPersonalRecipe({ photos: [buildPhoto()], name: '抹茶 🍵' }),
  ];
  return {
    recipes,
    collections: [collection],
    favorites: [buildFavorite(recipes[0]), buildFavorite(buildBuiltInRecipe())],
    settings: { ...DEFAULT_SETTINGS, units: 'us', recentSearches: [collection.id] },
    pantry: ['gin'],
    shoppingList: [buildShoppingItem('lime')],
    editorDraft: null,
  };
}

/** Returns the user data with each photo's bytes in place of its file name, which a restore changes. */
export function getUserContent({ store, services }: TestApp): UserContent {
  const state = store.getState();
  const recipes: UserContent['recipes'] = {};
  for (const recipe of state.recipesById.values()) {
    const photos = recipe.photos.map(({ fileName, ...photo }) => {
      const bytes = services.photoStorage.files.get(fileName);
      return { ...photo, bytes: bytes && [...bytes] };
    });
    recipes[recipe.id] = { ...recipe, photos };
  }
  return { ...userRecordsSchema.parse(state), recipes };
}

export function listOrphanedFileNames({ store, services }: TestApp): string[] {
  return findUnreferencedFileNames(services.photoStorage.files.keys(), store.getState());
}
