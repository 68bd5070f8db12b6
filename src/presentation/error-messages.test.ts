import {
  BackupTooLargeError,
  InvalidBackupError,
  type BackupLimit,
  type InvalidBackupReason,
} from '@domain/backup/backup-errors';
import { RecordTooLargeError, StorageFullError } from '@domain/errors';
import { NewerDataError } from '@domain/user-data/schema-version';

import {
  describeBackupError,
  describePdfError,
  describePhotoError,
  describeRestoreError,
  describeSaveError,
  describeShareError,
  describeStartupError,
} from './error-messages';

const INVALID_BACKUP_TITLE = "This isn't a valid backup";

describe.each([
  ['Couldn’t open your recipes', describeStartupError],
  ['Couldn’t save', describeSaveError],
  ['Couldn’t add the photo', describePhotoError],
  ["Couldn't create PDF", describePdfError],
  ['Couldn’t share', describeShareError],
  ['Couldn’t back up', describeBackupError],
  ['Couldn’t restore', describeRestoreError],
])('"%s"', (title, describeError) => {
  test('names a full disk as the cause', () => {
    expect(describeError(new StorageFullError())).toEqual({
      title,
      message: expect.stringContaining('short of space'),
    });
  });

  test('hides the technical message of an unknown error', () => {
    expect(describeError(new Error('EIO: read failed'))).toEqual({
      title,
      message: expect.not.stringContaining('EIO'),
    });
  });
});

test.each<[InvalidBackupReason, string]>([
  ['not-zip', 'not a zip'],
  ['unsupported-zip', 'password'],
  ['not-backup', 'wasn’t made by Brimful'],
  ['multiple-backups', 'more than one backup'],
  ['newer-version', 'newer version'],
  ['missing-photo', 'photos is missing'],
  ['damaged', 'damaged'],
])('reports the reason %s as an invalid backup with its cause', (reason, cause) => {
  expect(describeRestoreError(new InvalidBackupError(reason, 'Invalid archive'))).toEqual({
    title: INVALID_BACKUP_TITLE,
    message: expect.stringContaining(cause),
  });
});

describe.each<[BackupLimit, string]>([
  ['archive', '1 GB'],
  ['data', '64 MB'],
])('the exceeded %s limit of %s', (limit, size) => {
  const error = new BackupTooLargeError(limit, 'byteCount exceeds the limit');

  test('is named for a backup', () => {
    expect(describeBackupError(error).message).toContain(size);
  });

  test('is named for a restore', () => {
    expect(describeRestoreError(error).message).toContain(size);
  });
});

test('a failed restore says that the recipes are unchanged', () => {
  expect(describeRestoreError(new StorageFullError()).message).toContain('recipes are unchanged');
});

test('a save past the record size limit names the amount of text as the cause', () => {
  expect(describeSaveError(new RecordTooLargeError()).message).toContain('more text than');
});

test('stored data from a newer version asks for an update', () => {
  expect(describeStartupError(new NewerDataError()).message).toContain('Update the app');
});
