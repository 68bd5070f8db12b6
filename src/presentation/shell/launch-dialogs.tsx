import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@presentation/components/base/button';
import { Dialog } from '@presentation/components/overlays/dialog';
import { DraftDialog } from '@presentation/components/recipes/draft-dialog';
import { useApp } from '@presentation/hooks/use-app';

/** Reports storage damage and then offers the unfinished draft, each once per launch. */
export function LaunchDialogs(): ReactNode {
  const { store } = useApp();
  const navigation = useNavigation();
  const [hasDamage, setHasDamage] = useState(() => store.getState().hasStorageDamage);
  const [draft, setDraft] = useState(() => store.getState().editorDraft);

  if (hasDamage) {
    return (
      <Dialog
        artwork="error"
        title="Some data couldn’t be read"
        message="Everything else is safe. If you have a backup, restore it with Merge to bring back what is missing."
        onClose={() => setHasDamage(false)}
      >
        <Button label="OK" onPress={() => setHasDamage(false)} />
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
