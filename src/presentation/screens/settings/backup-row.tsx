import { useState, type ReactNode } from 'react';

import { createBackup, type BackupResult } from '@application/backup/create-backup';
import { AbortError } from '@domain/backup/backup-errors';
import { formatCount } from '@domain/text/format-count';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import { MenuRow } from '@presentation/components/base/menu-row';
import { describeBackupError, type ErrorText } from '@presentation/error-messages';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

import { BackupReadyDialog } from './backup-ready-dialog';
import { FailureDialog } from './failure-dialog';
import { ProgressDialog } from './progress-dialog';
import { shareBackup } from './share-backup';
import { useProgressTask } from './use-progress-task';

export function BackupRow(): ReactNode {
  const app = useApp();
  const recipesById = useAppState((state) => state.recipesById);
  const { progress, runTask } = useProgressTask();
  const [result, setResult] = useState<BackupResult | null>(null);
  const [failure, setFailure] = useState<ErrorText | null>(null);

  function showAndShareBackup(backupResult: BackupResult): void {
    setResult(backupResult);
    shareBackup(app.services.shareService, backupResult.file);
  }

  function showFailure(error: unknown): void {
    setFailure(error instanceof AbortError ? null : describeBackupError(error));
  }

  const [startBackup] = useExclusiveAction(() => {
    setFailure(null);
    return runTask('Backing up', (onProgress, signal) =>
      createBackup(app, onProgress, signal),
    ).then(showAndShareBackup, showFailure);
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
