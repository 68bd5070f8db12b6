import { useState, type ReactNode } from 'react';

import { pickBackup, type ValidatedBackup } from '@application/backup/pick-backup';
import { restoreBackup } from '@application/backup/restore-backup';
import { AbortError } from '@domain/backup/backup-errors';
import type { RestoreMode } from '@domain/backup/restore-change';
import type { RestoreSummary } from '@domain/backup/restore-summary';
import { MenuRow } from '@presentation/components/base/menu-row';
import { describeRestoreError, type ErrorText } from '@presentation/error-messages';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

import { FailureDialog } from './failure-dialog';
import { ProgressDialog } from './progress-dialog';
import { RestorePreviewDialog } from './restore-preview-dialog';
import { RestoreSummaryDialog } from './restore-summary-dialog';
import { useProgressTask } from './use-progress-task';

export function RestoreRow(): ReactNode {
  const app = useApp();
  const { progress, runTask } = useProgressTask();
  const [backup, setBackup] = useState<ValidatedBackup | null>(null);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  const [failure, setFailure] = useState<ErrorText | null>(null);

  function showFailure(error: unknown): void {
    setFailure(error instanceof AbortError ? null : describeRestoreError(error));
  }

  const [chooseFile] = useExclusiveAction(() => {
    setFailure(null);
    return runTask('Checking the backup', (onProgress, signal) =>
      pickBackup(app, onProgress, signal),
    ).then(setBackup, showFailure);
  });

  const [applyBackup] = useExclusiveAction(
    (validatedBackup: ValidatedBackup, mode: RestoreMode) => {
      setBackup(null);
      return runTask('Restoring', (onProgress, signal) =>
        restoreBackup(app, validatedBackup, mode, onProgress, signal),
      ).then(setSummary, showFailure);
    },
  );

  return (
    <>
      <MenuRow
        hasChevron
        icon="refresh-outline"
        title="Restore"
        subtitle="From a backup file"
        onPress={chooseFile}
      />
      {progress !== null && <ProgressDialog {...progress} />}
      {backup !== null && (
        <RestorePreviewDialog
          backup={backup}
          onRestore={(mode) => applyBackup(backup, mode)}
          onClose={() => setBackup(null)}
        />
      )}
      {summary !== null && (
        <RestoreSummaryDialog summary={summary} onClose={() => setSummary(null)} />
      )}
      {failure !== null && (
        <FailureDialog
          {...failure}
          retryLabel="Choose a file"
          onRetry={chooseFile}
          onClose={() => setFailure(null)}
        />
      )}
    </>
  );
}
