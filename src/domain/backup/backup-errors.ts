export type InvalidBackupReason =
  | 'not-zip'
  /** The zip is encrypted, or uses a compression method other than Store and Deflate. */
  | 'unsupported-zip'
  | 'not-backup'
  | 'multiple-backups'
  | 'newer-version'
  | 'missing-photo'
  | 'damaged';

export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** `archive` limits the packed and the unpacked size. `data` limits data.json. */
export type BackupLimit = 'archive' | 'data';

/** A backup that is being created or opened exceeds `limit`. */
export class BackupTooLargeError extends Error {
  override name = 'BackupTooLargeError';
  readonly limit: BackupLimit;

  constructor(limit: BackupLimit, message: string) {
    super(message);
    this.limit = limit;
  }
}

/** The caller aborted the operation through its `AbortSignal`. */
export class AbortError extends Error {
  override name = 'AbortError';
}
