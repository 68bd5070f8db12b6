import { z } from 'zod';

import { timestampSchema, type PersonalRecipe } from '@domain/recipes/recipe';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import { userRecordsSchema } from '@domain/user-data/user-data';

import { BackupTooLargeError, type BackupLimit } from './backup-errors';

export const BACKUP_FORMAT = 'drinkbackup';
export const MANIFEST_PATH = 'manifest.json';
export const DATA_PATH = 'data.json';
export const PHOTO_DIRECTORY = 'photos/';

export const MAX_BACKUP_BYTE_COUNTS: Record<BackupLimit, number> = {
  archive: 1024 ** 3,
  data: 64 * 1024 ** 2,
};

const countSchema = z.int().nonnegative();

export const backupManifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().positive(),
  createdAt: timestampSchema,
  counts: z.object({
    recipes: countSchema,
    collections: countSchema,
    favorites: countSchema,
    /** A file that two recipes share counts once. */
    photos: countSchema,
  }),
});

export const backupRecordsSchema = userRecordsSchema.omit({ editorDraft: true });

export type BackupManifest = z.infer<typeof backupManifestSchema>;
export type BackupCounts = BackupManifest['counts'];

/** The content of data.json. */
export interface BackupData extends z.infer<typeof backupRecordsSchema> {
  recipes: PersonalRecipe[];
}

export function countBackupData({ recipes, collections, favorites }: BackupData): BackupCounts {
  return {
    recipes: recipes.length,
    collections: collections.length,
    favorites: favorites.length,
    photos: collectPhotoFileNames(recipes).size,
  };
}

export function assertWithinLimit(limit: BackupLimit, byteCount: number): void {
  const maxByteCount = MAX_BACKUP_BYTE_COUNTS[limit];
  if (byteCount > maxByteCount) {
    throw new BackupTooLargeError(
      limit,
      `byteCount ${byteCount} exceeds the ${limit} limit of ${maxByteCount}`,
    );
  }
}
