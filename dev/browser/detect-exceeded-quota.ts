import { StorageFullError } from '@domain/errors';

/** Awaits `write`, and rejects with `StorageFullError` when it exceeds the IndexedDB quota. */
export async function detectExceededQuota(write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'QuotaExceededError') {
      throw new StorageFullError('Write exceeded the IndexedDB quota', { cause: error });
    }
    throw error;
  }
}
