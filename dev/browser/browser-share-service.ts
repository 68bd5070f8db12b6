import type { ExportedFile } from '@domain/ports/export-storage';
import type { ShareService } from '@domain/ports/share-service';

import { createExportedFile } from './browser-export-storage';

function openInTab({ uri, fileName }: ExportedFile): void {
  if (window.open(uri) === null) {
    throw new Error(`The browser blocked the tab for ${fileName}`);
  }
}

function downloadFile({ uri, fileName }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export const browserShareService: ShareService = {
  async shareFile(file: ExportedFile): Promise<void> {
    if (file.mimeType === 'text/html') {
      openInTab(file);
    } else {
      downloadFile(file);
    }
  },

  async shareText(text: string): Promise<void> {
    openInTab(createExportedFile('shared-text.txt', 'text/plain;charset=utf-8', [text]));
  },

  async saveToDirectory(file: ExportedFile): Promise<boolean> {
    downloadFile(file);
    return true;
  },
};
