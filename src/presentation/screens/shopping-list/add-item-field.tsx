import { useState, type ReactNode } from 'react';

import { addToShoppingList } from '@application/shopping/shopping-workflows';
import { parseShoppingItems } from '@domain/parsing/parse-shopping-items';
import { SearchField } from '@presentation/components/form/search-field';
import { PageSection } from '@presentation/components/layout/page-section';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

export function AddItemField(): ReactNode {
  const app = useApp();
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const [text, setText] = useState('');
  const [addTypedItems] = useExclusiveAction(() =>
    addToShoppingList(app, parseShoppingItems(catalog, text)).then(
      // Keeps what was typed during the commit.
      () => setText((currentText) => currentText.replace(text, '')),
      showSaveError,
    ),
  );
  return (
    <PageSection>
      <SearchField
        icon="add"
        placeholder="Add an item, such as 6 limes"
        enterKeyHint="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedItems}
      />
    </PageSection>
  );
}
