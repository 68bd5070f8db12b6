import type { ReactNode } from 'react';

import type { RestoreSummary } from '@domain/backup/restore-summary';
import { Button } from '@presentation/components/base/button';
import { Dialog } from '@presentation/components/overlays/dialog';

import { CountTable, type CountRow } from './count-table';

function listChanges({
  recipes,
  restoredPhotoCount,
  collections,
  favorites,
  pantry,
  shoppingList,
}: RestoreSummary): CountRow[] {
  const rows: CountRow[] = [
    ['Recipes added', recipes.addedCount],
    ['Recipes updated', recipes.updatedCount],
    ['Recipes removed', recipes.removedCount],
    ['Photos restored', restoredPhotoCount],
    ['Collections added', collections.addedCount],
    ['Collections removed', collections.removedCount],
    ['Favorites added', favorites.addedCount],
    ['Favorites removed', favorites.removedCount],
    ['Pantry items added', pantry.addedCount],
    ['Pantry items removed', pantry.removedCount],
    ['Shopping items added', shoppingList.addedCount],
    ['Shopping items removed', shoppingList.removedCount],
  ];
  return rows.filter(([, count]) => count > 0);
}

interface RestoreSummaryDialogProps {
  summary: RestoreSummary;
  onClose: () => void;
}

export function RestoreSummaryDialog({ summary, onClose }: RestoreSummaryDialogProps): ReactNode {
  const changes = listChanges(summary);
  return (
    <Dialog
      artwork="cheers"
      title="Backup restored"
      message={changes.length > 0 ? 'Here is what changed.' : 'You already had all of its recipes.'}
      onClose={onClose}
    >
      {changes.length > 0 && <CountTable rows={changes} />}
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}
