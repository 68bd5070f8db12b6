export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** A storage value would exceed the size that Android can read back. */
export class RecordTooLargeError extends Error {
  override name = 'RecordTooLargeError';
}

export class CameraPermissionError extends Error {
  override name = 'CameraPermissionError';
}
