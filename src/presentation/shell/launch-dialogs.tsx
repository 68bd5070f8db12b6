import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { acknowledgeStorageDamage } from '@application/start-app';
import { Button } from '@presentation/components/base/button';
import { Dialog } from '@presentation/components/overlays/dialog';
import { DraftDialog } from '@presentation/components/recipes/draft-dialog';
import { useApp, useAppState } from '@presentation/hooks/use-app';

/** Reports storage damage and then offers the unfinished draft, each once per launch. */
export function LaunchDialogs(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const hasDamage = useAppState((state) => state.hasStorageDamage);
  const [draft, setDraft] = useState(() => app.store.getState().editorDraft);

  if (hasDamage) {
    return (
      <Dialog
        artwork="error"
        title="Some data couldn’t be read"
        message="Everything else is safe. If you have a backup, restore it with Merge to bring back what is missing."
        onClose={() => acknowledgeStorageDamage(app)}
      >
        <Button label="OK" onPress={() => acknowledgeStorageDamage(app)} />
      </Dialog>
    );
  }
  if (draft === null) {
    return null;
  }
  return (
    <DraftDialog
      draft={draft}
      onContinue={() => {
        setDraft(null);
        navigation.navigate('RecipeEditor', { shouldResumeDraft: true });
      }}
      onDiscarded={() => setDraft(null)}
      onClose={() => setDraft(null)}
    />
  );
}
