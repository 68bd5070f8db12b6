import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import { removeDuplicateRecords } from '@domain/user-data/record-lists';
import { SCHEMA_VERSION } from '@domain/user-data/schema-version';
import type { UserData } from '@domain/user-data/user-data';

import {
  BACKUP_FORMAT,
  countBackupData,
  type BackupData,
  type BackupManifest,
} from './backup-format';

export interface BackupSnapshot {
  manifest: BackupManifest;
  data: BackupData;
  missingPhotoCount: number;
}

/**
 * Returns `userData` without what a restore would refuse: repeated ids, photos that are not in
 * `storedFileNames`, and references to records that storage damage has removed.
 */
export function createBackupSnapshot(
  userData: UserData,
  storedFileNames: ReadonlySet<string>,
  date: Date,
): BackupSnapshot {
  const { recipesById } = userData;
  const collectionIds = new Set(userData.collections.map((collection) => collection.id));
  const data: BackupData = {
    recipes: [...recipesById.values()].map((recipe) => ({
      ...recipe,
      photos: recipe.photos.filter((photo) => storedFileNames.has(photo.fileName)),
      collectionIds: recipe.collectionIds.filter((id) => collectionIds.has(id)),
    })),
    collections: removeDuplicateRecords(userData.collections),
    favorites: removeDuplicateRecords(userData.favorites).filter(
      ({ kind, recipeId }) => kind === 'builtin' || recipesById.has(recipeId),
    ),
    settings: userData.settings,
    pantry: removeDuplicateRecords(userData.pantry),
    shoppingList: removeDuplicateRecords(userData.shoppingList),
  };
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: date.toISOString(),
    counts: countBackupData(data),
  };
  const referencedPhotoCount = collectPhotoFileNames(recipesById.values()).size;
  return { manifest, data, missingPhotoCount: referencedPhotoCount - manifest.counts.photos };
}
