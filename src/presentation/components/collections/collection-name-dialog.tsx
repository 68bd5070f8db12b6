import { useState, type ReactNode } from 'react';

import { createCollection, renameCollection } from '@application/collections/collection-workflows';
import type { Collection } from '@domain/collections/collection';
import { validateCollectionName } from '@domain/collections/collection-name';
import { Button } from '@presentation/components/base/button';
import { Field } from '@presentation/components/form/field';
import { OutlinedInput } from '@presentation/components/form/outlined-input';
import { Dialog } from '@presentation/components/overlays/dialog';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { SPACING } from '@presentation/theme/tokens';

interface CollectionNameDialogProps {
  /** The collection to rename. Without it, the dialog creates one. */
  collection?: Collection;
  onCreated?: (collectionId: string) => void;
  onClose: () => void;
}

function CollectionNameForm({
  collection,
  onCreated,
  onClose,
}: CollectionNameDialogProps): ReactNode {
  const app = useApp();
  const [name, setName] = useState(collection?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function saveName(): Promise<unknown> {
    return collection
      ? renameCollection(app, collection.id, name)
      : createCollection(app, name).then(onCreated);
  }

  const [submitName] = useExclusiveAction(async () => {
    const otherCollections = app.store
      .getState()
      .collections.filter(({ id }) => id !== collection?.id);
    const validationMessage = validateCollectionName(name, otherCollections);
    setErrorMessage(validationMessage);
    if (validationMessage !== undefined) {
      return;
    }
    await saveName().then(onClose, showSaveError);
  });

  return (
    <>
      <Field label="Name" errorMessage={errorMessage} style={{ marginBottom: SPACING.sm }}>
        <OutlinedInput
          autoFocus
          label="Collection name"
          placeholder="Summer party"
          value={name}
          isInvalid={errorMessage !== undefined}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={(text) => {
            setName(text);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={submitName}
        />
      </Field>
      <Button label={collection ? 'Rename' : 'Create'} onPress={submitName} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

export function CollectionNameDialog(props: CollectionNameDialogProps): ReactNode {
  // The form keeps its state inside the portal, which delivers props one render late.
  return (
    <Dialog
      title={props.collection ? 'Rename collection' : 'New collection'}
      onClose={props.onClose}
    >
      <CollectionNameForm {...props} />
    </Dialog>
  );
}
