import {
  BackupTooLargeError,
  InvalidBackupError,
  type BackupLimit,
  type InvalidBackupReason,
} from '@domain/backup/backup-errors';
import { RecordTooLargeError, StorageFullError } from '@domain/errors';
import { NewerDataError } from '@domain/user-data/schema-version';

export interface ErrorText {
  title: string;
  message: string;
}

const INVALID_BACKUP_CAUSES: Record<InvalidBackupReason, string> = {
  'not-zip': 'It’s not a zip file. Look for a file whose name starts with “brimful-backup”.',
  'unsupported-zip': 'The zip has a password or an unusual compression. Unzip it and zip it again.',
  'not-backup': 'This zip wasn’t made by Brimful.',
  'multiple-backups': 'This zip holds more than one backup. Zip just one of them.',
  'newer-version': 'It was made by a newer version of Brimful. Update the app and try again.',
  'missing-photo': 'The file is damaged: one of its photos is missing.',
  damaged: 'The file is damaged. If you have another copy, try that one.',
};

const BACKUP_LIMIT_CAUSES: Record<BackupLimit, string> = {
  archive: 'A backup can be 1 GB at most, and this one is larger.',
  data: 'A backup can hold 64 MB of recipe text at most, and this one has more.',
};

function describeCause(error: unknown, defaultMessage: string): string {
  if (error instanceof StorageFullError) {
    return 'This device is short of space. Free some up and try again.';
  }
  if (error instanceof RecordTooLargeError) {
    return 'That’s more text than Brimful can store in one piece.';
  }
  if (error instanceof NewerDataError) {
    return 'Your data was saved by a newer version of Brimful. Update the app to open it.';
  }
  if (error instanceof InvalidBackupError) {
    return INVALID_BACKUP_CAUSES[error.reason];
  }
  if (error instanceof BackupTooLargeError) {
    return BACKUP_LIMIT_CAUSES[error.limit];
  }
  return defaultMessage;
}

export function describeStartupError(error: unknown): ErrorText {
  return {
    title: 'Couldn’t open your recipes',
    message: describeCause(error, 'Nothing was changed or deleted. Please try again.'),
  };
}

export function describeSaveError(error: unknown): ErrorText {
  return {
    title: 'Couldn’t save',
    message: describeCause(error, 'Nothing was changed. Please try again.'),
  };
}

export function describePhotoError(error: unknown): ErrorText {
  return {
    title: 'Couldn’t add the photo',
    message: describeCause(error, 'Try again, or choose another one.'),
  };
}

export function describePdfError(error: unknown): ErrorText {
  return {
    title: "Couldn't create PDF",
    message: describeCause(error, 'The recipe is unchanged.'),
  };
}

export function describeShareError(error: unknown): ErrorText {
  return { title: 'Couldn’t share', message: describeCause(error, 'Please try again.') };
}

export function describeBackupError(error: unknown): ErrorText {
  return {
    title: 'Couldn’t back up',
    message: describeCause(error, 'No file was created. Please try again.'),
  };
}

export function describeRestoreError(error: unknown): ErrorText {
  const isInvalidFile = error instanceof InvalidBackupError || error instanceof BackupTooLargeError;
  return {
    title: isInvalidFile ? "This isn't a valid backup" : 'Couldn’t restore',
    message: `${describeCause(error, 'Please try again.')} Your recipes are unchanged.`,
  };
}
