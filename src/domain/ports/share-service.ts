import type { ExportedFile } from './export-storage';

export interface ShareService {
  /** Resolves identically whether the user shares or cancels. */
  shareFile(file: ExportedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /**
   * Copies `file` to a directory that the user picks. Resolves to false on cancellation.
   * Intended for Android, whose share sheet may have no equivalent of "Save to Files".
   */
  saveToDirectory(file: ExportedFile): Promise<boolean>;
}
