import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { deleteCollection } from '@application/collections/collection-workflows';
import type { Collection } from '@domain/collections/collection';
import { IconButton } from '@presentation/components/base/icon-button';
import { ActionSheet } from '@presentation/components/overlays/action-sheet';
import { ConfirmDialog } from '@presentation/components/overlays/confirm-dialog';
import { showSaveError, showToast } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';

import { CollectionNameDialog } from './collection-name-dialog';

interface CollectionMenuProps {
  collection: Collection;
  buttonVariant: 'surface' | 'plain';
  /** Called when the user confirms the deletion, before it is committed. */
  onDelete?: () => void;
}

export function CollectionMenu({
  collection,
  buttonVariant,
  onDelete,
}: CollectionMenuProps): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function confirmDeletion(): void {
    onDelete?.();
    deleteCollection(app, collection.id).then(
      () => showToast({ title: 'Collection deleted' }),
      showSaveError,
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${collection.name}`}
        variant={buttonVariant}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={collection.name}
          actions={[
            {
              icon: 'add',
              title: 'Add or remove recipes',
              onPress: () =>
                navigation.navigate('CollectionRecipePicker', { collectionId: collection.id }),
            },
            { icon: 'create-outline', title: 'Rename', onPress: () => setOverlay('rename') },
            {
              icon: 'trash-outline',
              title: 'Delete collection',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <CollectionNameDialog collection={collection} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this collection?"
          message={`The recipes in “${collection.name}” stay in My Recipes.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
