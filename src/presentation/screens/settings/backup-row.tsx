import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { createBackup, type BackupResult } from '@application/backup/create-backup';
import { AbortError } from '@domain/backup/backup-errors';
import type { ExportedFile } from '@domain/ports/export-storage';
import type { ShareService } from '@domain/ports/share-service';
import { formatCount } from '@domain/text/format-count';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import { Button } from '@presentation/components/base/button';
import { MenuRow } from '@presentation/components/base/menu-row';
import { FieldMessage } from '@presentation/components/form/field';
import { Dialog } from '@presentation/components/overlays/dialog';
import { showErrorToast, showSaveError, showToast } from '@presentation/components/overlays/toast';
import {
  describeBackupError,
  describeShareError,
  type ErrorText,
} from '@presentation/error-messages';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

import { BackupCountTable } from './count-table';
import { FailureDialog } from './failure-dialog';
import { ProgressDialog, useProgressTask } from './progress-dialog';

function shareBackup(shareService: ShareService, file: ExportedFile): void {
  shareService.shareFile(file).catch((error: unknown) => showErrorToast(describeShareError(error)));
}

function saveBackupToDirectory(shareService: ShareService, file: ExportedFile): void {
  shareService
    .saveToDirectory(file)
    .then(
      (isSaved) => isSaved && showToast({ title: 'Backup saved', message: file.fileName }),
      showSaveError,
    );
}

/** The share sheet does not report whether the file was kept, so this never says "saved". */
function BackupReadyDialog({
  result,
  onClose,
}: {
  result: BackupResult;
  onClose: () => void;
}): ReactNode {
  const { shareService } = useApp().services;
  const { file, counts, missingPhotoCount } = result;
  return (
    <Dialog
      title="Your backup is ready"
      message="Keep the file somewhere other than this device."
      onClose={onClose}
    >
      <BackupCountTable counts={counts} />
      {missingPhotoCount > 0 && (
        <FieldMessage
          severity="warning"
          message={`Left out ${formatCount(missingPhotoCount, 'photo')} that this device no longer has.`}
        />
      )}
      <Button
        label="Share backup"
        icon="share-outline"
        onPress={() => shareBackup(shareService, file)}
      />
      {/* Android's share sheet may have no target that saves locally. */}
      {Platform.OS === 'android' && (
        <Button
          label="Save to a folder"
          icon="folder-open-outline"
          variant="secondary"
          onPress={() => saveBackupToDirectory(shareService, file)}
        />
      )}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

export function BackupRow(): ReactNode {
  const app = useApp();
  const recipesById = useAppState((state) => state.recipesById);
  const { progress, runTask } = useProgressTask();
  const [result, setResult] = useState<BackupResult | null>(null);
  const [failure, setFailure] = useState<ErrorText | null>(null);

  function offerBackup(backupResult: BackupResult): void {
    setResult(backupResult);
    shareBackup(app.services.shareService, backupResult.file);
  }

  const [startBackup] = useExclusiveAction(() => {
    setFailure(null);
    return runTask('Backing up', (onProgress, signal) =>
      createBackup(app, onProgress, signal),
    ).then(offerBackup, (error: unknown) =>
      setFailure(error instanceof AbortError ? null : describeBackupError(error)),
    );
  });

  const photoCount = collectPhotoFileNames(recipesById.values()).size;
  return (
    <>
      <MenuRow
        hasChevron
        icon="archive-outline"
        title="Back up"
        subtitle={`${formatCount(recipesById.size, 'recipe')}, ${formatCount(photoCount, 'photo')}`}
        onPress={startBackup}
      />
      {progress !== null && <ProgressDialog {...progress} />}
      {result !== null && <BackupReadyDialog result={result} onClose={() => setResult(null)} />}
      {failure !== null && (
        <FailureDialog
          {...failure}
          retryLabel="Retry"
          onRetry={startBackup}
          onClose={() => setFailure(null)}
        />
      )}
    </>
  );
}
