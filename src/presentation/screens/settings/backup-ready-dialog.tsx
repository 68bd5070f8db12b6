import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { BackupResult } from '@application/backup/create-backup';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { FieldMessage } from '@presentation/components/form/field';
import { Dialog } from '@presentation/components/overlays/dialog';
import { useApp } from '@presentation/hooks/use-app';

import { BackupCountTable } from './count-table';
import { saveBackupToDirectory, shareBackup } from './share-backup';

interface BackupReadyDialogProps {
  result: BackupResult;
  onClose: () => void;
}

/** The share sheet does not report whether the file was kept, so this never says "saved". */
export function BackupReadyDialog({ result, onClose }: BackupReadyDialogProps): ReactNode {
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
