import type { ExportedFile } from '@domain/ports/export-storage';
import type { ShareService } from '@domain/ports/share-service';
import { showErrorToast, showSaveError, showToast } from '@presentation/components/overlays/toast';
import { describeShareError } from '@presentation/error-messages';

export function shareBackup(shareService: ShareService, file: ExportedFile): void {
  shareService.shareFile(file).catch((error: unknown) => showErrorToast(describeShareError(error)));
}

export function saveBackupToDirectory(shareService: ShareService, file: ExportedFile): void {
  shareService.saveToDirectory(file).then((isSaved) => {
    if (isSaved) {
      showToast({ title: 'Backup saved', message: file.fileName });
    }
  }, showSaveError);
}
