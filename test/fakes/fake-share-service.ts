import type { ExportedFile } from '@domain/ports/export-storage';
import type { ShareService } from '@domain/ports/share-service';

export class FakeShareService implements ShareService {
  readonly sharedFiles: ExportedFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly savedFiles: ExportedFile[] = [];
  /** When set, every method rejects with it. */
  error: Error | null = null;

  async shareFile(file: ExportedFile): Promise<void> {
    this.throwIfFailing();
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.throwIfFailing();
    this.sharedTexts.push(text);
  }

  async saveToDirectory(file: ExportedFile): Promise<boolean> {
    this.throwIfFailing();
    this.savedFiles.push(file);
    return true;
  }

  private throwIfFailing(): void {
    if (this.error) {
      throw this.error;
    }
  }
}
