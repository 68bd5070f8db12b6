import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ValidatedBackup } from '@application/backup/pick-backup';
import type { RestoreMode } from '@domain/backup/restore-change';
import { formatCount } from '@domain/text/format-count';
import { formatDate } from '@domain/text/format-time';
import { collectPhotoFileNames } from '@domain/user-data/photo-references';
import type { UserData } from '@domain/user-data/user-data';
import { Button } from '@presentation/components/base/button';
import { Text } from '@presentation/components/base/text';
import { Dialog } from '@presentation/components/overlays/dialog';
import { useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

import { BackupCountTable, type CountRow } from './count-table';

/** Returns "3 recipes, 1 favorite", or an empty string when there is nothing to remove. */
function describeDeviceData({
  recipesById,
  collections,
  favorites,
  pantry,
  shoppingList,
}: UserData): string {
  const counts: CountRow[] = [
    ['recipe', recipesById.size],
    ['photo', collectPhotoFileNames(recipesById.values()).size],
    ['collection', collections.length],
    ['favorite', favorites.length],
    ['pantry item', pantry.length],
    ['shopping item', shoppingList.length],
  ];
  return counts
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

interface RestorePreviewDialogProps {
  backup: ValidatedBackup;
  onRestore: (mode: RestoreMode) => void;
  onClose: () => void;
}

export function RestorePreviewDialog({
  backup: { manifest },
  onRestore,
  onClose,
}: RestorePreviewDialogProps): ReactNode {
  const deviceDataText = useAppState(describeDeviceData);
  const hasDeviceData = deviceDataText !== '';
  return (
    <Dialog
      title="Restore this backup?"
      message={`Made on ${formatDate(manifest.createdAt)}`}
      onClose={onClose}
    >
      <BackupCountTable counts={manifest.counts} />
      <Button label="Merge" onPress={() => onRestore('merge')} />
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        Keeps what you have and adds the rest. Of two versions of a recipe, the newer one stays.
      </Text>
      <Button
        label="Replace all"
        variant={hasDeviceData ? 'destructive' : 'secondary'}
        onPress={() => onRestore('replace')}
      />
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        {hasDeviceData
          ? `Removes what is on this device first: ${deviceDataText}.`
          : 'Also restores your settings. There is nothing on this device to remove.'}
      </Text>
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.xs, textAlign: 'center' },
});
